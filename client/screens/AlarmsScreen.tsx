import { useState } from 'react';
import { FlatList } from 'react-native';

import { AlarmRow } from '@/components/alarms/AlarmRow';
import { WakingCard } from '@/components/checks/WakingCard';
import { NextRingCard } from '@/components/alarms/NextRingCard';
import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { HonestExitDialog } from '@/components/HonestExitDialog';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notices } from '@/components/Notice';
import { Page, PageScroll, usePageContent } from '@/components/Page';
import { TrialLine } from '@/components/settings/TrialLine';
import { TitleBar } from '@/components/TitleBar';
import { space } from '@/constants/theme';
import { type Alarm, MAX_ALARMS } from '@/domain/alarms/alarm';
import { useAlarmCommands, useAlarmList, useLiveAlarmIds, useNextMorning } from '@/hooks/useAlarms';
import { useMoment } from '@/hooks/useMoment';
import { usePermission } from '@/hooks/usePermission';
import { useTrial } from '@/hooks/usePurchase';
import { useSunrise } from '@/hooks/useSunrise';
import { useIsBooking, useTrouble } from '@/hooks/useTrouble';
import { useWaking } from '@/hooks/useWakeUp';
import { useLocale } from '@/locales/locale';
import type { TabProps } from '@/navigation/routes';
import { useUnlockGate } from '@/navigation/useUnlockGate';

function LeadCard() {
  const { t } = useLocale();
  const moment = useMoment();
  const live = useWaking();
  const next = useNextMorning();
  const booking = useIsBooking();
  const { sunriseOf } = useSunrise();
  if (live) return <WakingCard {...live} moment={moment} />;
  if (next)
    return (
      <NextRingCard next={next} moment={moment} sunrise={sunriseOf(next.date)} booking={booking} />
    );
  return (
    <CardList>
      <ListRow icon="bell-off" title={t('alarms.allOff')} />
    </CardList>
  );
}

type Question = { about: 'limit' | 'permission' } | { about: 'live' | 'lockedOut'; id: string };

export default function AlarmsScreen({ navigation }: TabProps<'Alarms'>) {
  const { t } = useLocale();
  const list = useAlarmList();
  const commands = useAlarmCommands();
  const liveIds = useLiveAlarmIds();
  const booking = useIsBooking();
  const permission = usePermission();
  const { lockedOut, checkLockedOut, ...trial } = useTrial();
  const trialLine = (
    <TrialLine {...trial} onUnlock={() => navigation.navigate('Paywall', { blocked: null })} />
  );
  const gate = useUnlockGate();
  const notices = <Notices notices={useTrouble()} />;
  const content = usePageContent('tabBar');
  const [question, setQuestion] = useState<Question | null>(null);
  const close = () => setQuestion(null);

  function add() {
    if (list.length >= MAX_ALARMS) setQuestion({ about: 'limit' });
    else gate('create', () => navigation.navigate('AlarmEditor', {}));
  }

  const open = ({ id }: Alarm) => navigation.navigate('AlarmEditor', { id });

  function flip({ id }: Alarm, on: boolean) {
    if (on && !permission.granted) setQuestion({ about: 'permission' });
    else if (on) gate('switchOn', () => commands.switchOn(id));
    else if (liveIds.includes(id)) setQuestion({ about: 'live', id });
    else if (checkLockedOut()) setQuestion({ about: 'lockedOut', id });
    else void commands.switchOff(id);
  }

  const answer = (action: () => unknown) => () => {
    close();
    action();
  };

  return (
    <Page
      header={
        <TitleBar
          icon="sunrise"
          title={t('common.appName')}
          end={<Button iconOnly icon="plus" label={t('alarms.add')} onPress={add} />}
        />
      }
    >
      {list.length === 0 ? (
        <PageScroll foot="tabBar">
          {notices}
          {trialLine}
          <EmptyState icon="clock" title={t('alarms.emptyTitle')} body={t('alarms.emptyBody')}>
            <Button icon="plus" label={t('alarms.new')} onPress={add} />
          </EmptyState>
        </PageScroll>
      ) : (
        <FlatList
          data={list}
          keyExtractor={({ alarm }) => alarm.id}
          initialNumToRender={3}
          windowSize={3}
          contentContainerStyle={content}
          ListHeaderComponent={
            <Column gap={space.md}>
              {notices}
              <LeadCard />
              {trialLine}
            </Column>
          }
          renderItem={({ item: { alarm, next, pause } }) => (
            <AlarmRow
              alarm={alarm}
              nextDate={next?.date ?? null}
              skippedDate={pause?.from ?? null}
              unbooked={!booking && next?.steps[0]?.booked === false}
              onOpen={open}
              onSwitch={flip}
            />
          )}
        />
      )}

      {question?.about === 'limit' && (
        <Dialog
          icon="layers"
          title={t('alarms.limitTitle')}
          body={t('alarms.limitBody', { max: MAX_ALARMS })}
          closeLabel={t('common.ok')}
          onClose={close}
        />
      )}
      {question?.about === 'permission' && (
        <Dialog
          icon="bell-off"
          title={t('alarms.permissionTitle')}
          body={t('welcome.permission')}
          confirm={{ label: t('common.openSettings'), onPress: answer(permission.fix) }}
          closeLabel={t('common.cancel')}
          onClose={close}
        />
      )}
      {question?.about === 'live' && (
        <HonestExitDialog
          also={lockedOut && t('alarms.lockedBody')}
          onConfirm={answer(() => commands.switchOff(question.id))}
          onClose={close}
        />
      )}
      {question?.about === 'lockedOut' && (
        <Dialog
          icon="lock"
          title={t('alarms.lockedTitle')}
          body={t('alarms.lockedBody')}
          confirm={{
            label: t('alarms.switchOff'),
            onPress: answer(() => commands.switchOff(question.id)),
          }}
          closeLabel={t('common.cancel')}
          onClose={close}
        />
      )}
    </Page>
  );
}

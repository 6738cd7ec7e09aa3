import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AlarmRow, type AlarmRowProps } from '@/components/alarms/AlarmRow';
import { AllOffCard } from '@/components/alarms/AllOffCard';
import { ButtonPair } from '@/components/alarms/ButtonPair';
import { NextRingCard } from '@/components/alarms/NextRingCard';
import { RehearsalOffer } from '@/components/alarms/RehearsalOffer';
import { SkipAndPause } from '@/components/alarms/SkipAndPause';
import { SwitchOffDialog } from '@/components/alarms/SwitchOffDialog';
import { UNDO_BAR_CLEARANCE, UndoBar, type UndoBarProps } from '@/components/alarms/UndoBar';
import { Button } from '@/components/Button';
import { WakingCard } from '@/components/checks/WakingCard';
import { Dialog } from '@/components/Dialog';
import { loadEditor } from '@/components/editor/loadEditor';
import { EmptyState } from '@/components/EmptyState';
import { Notices } from '@/components/Notice';
import { Page, PageScroll, usePageContent } from '@/components/Page';
import { TrialLine } from '@/components/settings/TrialLine';
import { TitleBar } from '@/components/TitleBar';
import type { TabProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { type Alarm, MAX_ALARMS, repeats } from '@/domain/alarms/alarm';
import {
  type ListedAlarm,
  moveToEnd,
  type NextMorning,
  oneTimeOffIds,
} from '@/domain/alarms/alarmList';
import { dateAt } from '@/domain/time';
import { useAlarmCommands, useAlarmList, useLiveAlarmIds, useNextAlarm } from '@/hooks/useAlarms';
import { useIdleSteps } from '@/hooks/useIdleSteps';
import { useMoment } from '@/hooks/useMoment';
import { useIsRebooking, useListNotices } from '@/hooks/useNotices';
import { useAfterPermission, usePermission } from '@/hooks/usePermission';
import { useTrial } from '@/hooks/usePurchase';
import { useRehearsalOffer } from '@/hooks/useRehearsalOffer';
import { useSteadyHeight } from '@/hooks/useSteadyHeight';
import { useSunrise } from '@/hooks/useSunrise';
import { useUnlockGate } from '@/hooks/useUnlockGate';
import { useAlarmVerdict, useStrayRing } from '@/hooks/useVerdict';
import { useVisitState } from '@/hooks/useVisitState';
import { useEndWaking, useWaking } from '@/hooks/useWakeUp';
import { useLocale } from '@/locales/locale';

interface LeadActions extends Pick<AlarmRowProps, 'onOpen' | 'onSwitch'> {
  /** Called with the alarm as it was before a skip or a pause. */
  onDaysOff(before: Alarm): void;
}

function NextRing({ alarm, next, ...actions }: LeadActions & { alarm: Alarm; next: NextMorning }) {
  const { t } = useLocale();
  const moment = useMoment();
  const commands = useAlarmCommands();
  const verdict = useAlarmVerdict(alarm.id);
  const rebooking = useIsRebooking();
  const sunrise = useSunrise().sunriseOf(next.date);
  const undoably = (command: () => unknown) => {
    actions.onDaysOff(alarm);
    command();
  };
  return (
    <NextRingCard {...{ alarm, next, verdict, moment, sunrise, rebooking }}>
      {repeats(alarm) ? (
        <SkipAndPause
          key={alarm.id}
          alarm={alarm}
          nextDate={next.date}
          moment={moment}
          onSkip={() => undoably(() => commands.skipNext(alarm.id))}
          onPause={(until) => undoably(() => commands.pause(alarm.id, until))}
          onEndPause={() => undoably(() => commands.endPause(alarm.id))}
        />
      ) : (
        <ButtonPair
          buttons={[
            {
              icon: 'bell-off',
              label: t('alarms.switchOff'),
              onPress: () => actions.onSwitch(alarm, false),
            },
            { icon: 'edit-3', label: t('alarms.edit'), onPress: () => actions.onOpen(alarm) },
          ]}
        />
      )}
    </NextRingCard>
  );
}

function Lead(actions: LeadActions) {
  const moment = useMoment();
  const live = useWaking();
  const upcoming = useNextAlarm();
  if (live) return <WakingCard {...live} moment={moment} />;
  return upcoming ? <NextRing {...upcoming} {...actions} /> : <AllOffCard />;
}

const RowWithVerdict = memo(function RowWithVerdict(
  props: Omit<AlarmRowProps, 'verdict' | 'strayRingAt'>,
) {
  const { id } = props.alarm;
  return <AlarmRow {...props} verdict={useAlarmVerdict(id)} strayRingAt={useStrayRing(id)} />;
});

function UndoBarWithVerdict(props: Omit<UndoBarProps, 'strayRingAt'>) {
  return <UndoBar {...props} strayRingAt={useStrayRing(props.alarm.id)} />;
}

type Question =
  | { about: 'limit' }
  | { about: 'permission'; alarm: Alarm }
  | { about: 'switchOff'; alarm: Alarm; live: boolean };

export function AlarmsScreen({ navigation }: TabProps<'Alarms'>) {
  const { t } = useLocale();
  const { now, zone } = useMoment();
  const today = dateAt(now, zone);
  const list = useAlarmList();
  // Rows keep their order during a visit, whatever is switched.
  const [lastIds] = useVisitState(oneTimeOffIds(list));
  const { limits, measure, hold, stopShrinking } = useSteadyHeight();
  const commands = useAlarmCommands();
  const endWaking = useEndWaking();
  const liveIds = useLiveAlarmIds();
  const { granted } = usePermission();
  const afterPermission = useAfterPermission();
  const { lockedOut, checkLockedOut, ...trial } = useTrial();
  const gate = useUnlockGate();
  const rehearsal = useRehearsalOffer();
  const notices = <Notices notices={useListNotices()} />;
  const trialLine = (
    <TrialLine {...trial} onUnlock={() => navigation.navigate('Paywall', { blocked: null })} />
  );
  const content = usePageContent('tabBar');
  const [question, setQuestion] = useState<Question | null>(null);
  const close = () => setQuestion(null);
  const [undoTo, setUndoTo] = useVisitState<Alarm | null>(null);
  const undoable = list.find(({ alarm }) => alarm.id === undoTo?.id);
  const statusOf = ({ alarm, next, pause }: ListedAlarm) => ({
    alarm,
    nextDate: next?.date ?? null,
    pausedFrom: pause?.from ?? null,
    today,
    zone,
  });
  useIdleSteps([() => loadEditor(), () => navigation.preload('Record')]);

  function add() {
    if (list.length >= MAX_ALARMS) setQuestion({ about: 'limit' });
    else gate('create', () => navigation.navigate('AlarmEditor', {}));
  }

  const open = ({ id }: Alarm) => navigation.navigate('AlarmEditor', { id });
  const switchOn = ({ id }: Alarm) => gate('switchOn', () => commands.switchOn(id));

  function switchAlarm(alarm: Alarm, on: boolean) {
    const live = liveIds.includes(alarm.id);
    setUndoTo(null);
    if (!live) hold();
    if (on && !granted) return setQuestion({ about: 'permission', alarm });
    if (!on && (live || checkLockedOut())) return setQuestion({ about: 'switchOff', alarm, live });
    if (on) switchOn(alarm);
    else void commands.switchOff(alarm.id);
  }

  function noteDaysOff(before: Alarm) {
    stopShrinking();
    setUndoTo(before);
  }

  function undoDaysOff({ id, pause }: Alarm) {
    setUndoTo(null);
    void commands.setPause(id, pause);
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
          data={moveToEnd(list, lastIds)}
          keyExtractor={({ alarm }) => alarm.id}
          initialNumToRender={3}
          windowSize={3}
          contentContainerStyle={content}
          ListHeaderComponent={
            <View style={[styles.header, limits]} onLayout={measure}>
              {notices}
              <Lead onOpen={open} onSwitch={switchAlarm} onDaysOff={noteDaysOff} />
              {trialLine}
            </View>
          }
          renderItem={({ item }) => (
            <RowWithVerdict {...statusOf(item)} onOpen={open} onSwitch={switchAlarm} />
          )}
          ListFooterComponent={
            <View style={undoTo && styles.aboveUndoBar}>
              {rehearsal && <RehearsalOffer {...rehearsal} />}
            </View>
          }
        />
      )}

      {undoTo && undoable && (
        <UndoBarWithVerdict
          {...statusOf(undoable)}
          onUndo={() => undoDaysOff(undoTo)}
          onClose={() => setUndoTo(null)}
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
          confirm={{
            label: t('common.openSettings'),
            onPress: answer(() => afterPermission(() => switchOn(question.alarm))),
          }}
          closeLabel={t('common.cancel')}
          onClose={close}
        />
      )}
      {question?.about === 'switchOff' && (
        <SwitchOffDialog
          live={question.live}
          repeating={repeats(question.alarm)}
          lockedOut={lockedOut}
          onSwitchOff={answer(() => commands.switchOff(question.alarm.id))}
          onEndToday={answer(endWaking)}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // While its height is held, anything extra goes up under the title bar.
  header: { gap: space.md, justifyContent: 'flex-end' },
  aboveUndoBar: { paddingBottom: UNDO_BAR_CLEARANCE },
});

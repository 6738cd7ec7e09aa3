import { useIsFocused } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { useAnnouncement } from '@/components/Announcer';
import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice, Notices } from '@/components/Notice';
import { Page, usePageContent } from '@/components/Page';
import { BlindSpots } from '@/components/reliability/BlindSpots';
import { DaySection } from '@/components/reliability/DaySection';
import { MorningRings } from '@/components/reliability/MorningRings';
import { VerdictCard } from '@/components/reliability/VerdictCard';
import { TitleBar } from '@/components/TitleBar';
import type { TabProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import type { ReportedMorning } from '@/domain/rings/report';
import { isAllClear, isAtRisk, isStale, type Verdict } from '@/domain/rings/verdict';
import { dateAt } from '@/domain/time';
import { useBusy } from '@/hooks/useBusy';
import { useMoment, useZone } from '@/hooks/useMoment';
import { useDamageNotices, useFaultNotice } from '@/hooks/useNotices';
import { usePorts } from '@/hooks/usePorts';
import {
  useReliability,
  useRescheduleAll,
  useSystemWatch,
  useTestRing,
} from '@/hooks/useReliability';
import { useRemedy, useVerdict } from '@/hooks/useVerdict';
import { useLocale } from '@/locales/locale';
import { dayAndTime, sentences } from '@/locales/phrases';

interface Props extends Pick<TabProps<'Reliability'>, 'navigation'> {
  verdict: Verdict;
}

function Summary({ verdict, navigation }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const zone = useZone();
  const { platform } = usePorts().device.about();
  const { tally, lostAt, checkedAt, vendorHint } = useReliability();
  const reschedule = useRescheduleAll();
  const test = useTestRing();
  const buttonFor = useRemedy();
  const noticeFor = useFaultNotice();
  const damage = useDamageNotices();
  const [fixing, runFix] = useBusy();
  const [worst, ...rest] = verdict.faults;
  const others = rest.filter(({ cause }) => cause !== 'checking' && cause !== 'nothingOn');
  const rescheduled =
    reschedule.done && tally.wrong + tally.repaired === 0
      ? t('reliability.rescheduled')
      : undefined;
  useAnnouncement(rescheduled ?? '');

  function remedy() {
    if (worst?.remedy === 'alarms') {
      return { label: t('reliability.showAlarms'), onPress: () => navigation.navigate('Alarms') };
    }
    if (!worst || worst.cause === 'checking') return undefined;
    const { label, onPress } = buttonFor(worst.remedy);
    return { label, busy: fixing, onPress: () => runFix(onPress) };
  }

  // The page polls, so its data is out of date only while polling fails.
  function checked() {
    if (checkedAt === null) return t('reliability.notChecked');
    return isStale(verdict)
      ? t('reliability.checkedAt', { time: locale.timeAt(checkedAt, zone) })
      : t('reliability.checkedNow');
  }

  return (
    <Column gap={space.md}>
      <VerdictCard
        verdict={verdict}
        checked={checked()}
        cause={worst && noticeFor(worst)}
        remedy={remedy()}
        test={worst?.cause === 'permission' ? undefined : test}
      />
      <Notices notices={[...others.map(noticeFor), ...damage]} />
      {lostAt !== undefined && tally.repaired > 0 && (
        <Notice
          accent="orange"
          text={sentences(
            t('reliability.repaired', { count: tally.repaired }),
            t('reliability.foundAt', { when: dayAndTime(locale, lostAt, zone) }),
          )}
        />
      )}
      <CardList>
        <ListRow
          inPlace
          icon="refresh-cw"
          title={t('reliability.reschedule')}
          detail={rescheduled}
          busy={reschedule.busy}
          onPress={reschedule.start}
        />
        <ListRow
          icon="list"
          title={t('log.title')}
          detail={t('log.hint')}
          onPress={() => navigation.navigate('WhatHappened')}
        />
      </CardList>
      <BlindSpots
        platform={platform}
        standIns={tally.standIns}
        vendorSettings={vendorHint ? buttonFor('vendor') : undefined}
      />
    </Column>
  );
}

function Report({ verdict, navigation }: Props) {
  const { t } = useLocale();
  const { mornings, alarms } = useReliability();
  const { now, zone } = useMoment();
  useSystemWatch();

  const dateOf = (morning?: ReportedMorning) => morning && dateAt(morning.firstRingAt, zone);
  function renderMorning({ item, index }: { item: ReportedMorning; index: number }) {
    const alarm = alarms.find(({ id }) => id === item.alarmId);
    const rings = (
      <MorningRings
        morning={item}
        label={alarm ? alarm.label || t('common.alarm') : item.title}
        zone={zone}
        allClear={isAllClear(verdict)}
      />
    );
    const date = dateAt(item.firstRingAt, zone);
    if (date === dateOf(mornings[index - 1])) return rings;
    return (
      <DaySection date={date} today={dateAt(now, zone)}>
        {rings}
      </DaySection>
    );
  }

  return (
    <FlatList
      data={mornings}
      keyExtractor={({ id }) => id}
      initialNumToRender={2}
      windowSize={3}
      contentContainerStyle={usePageContent('tabBar')}
      ListHeaderComponent={<Summary verdict={verdict} navigation={navigation} />}
      ListEmptyComponent={
        <EmptyState
          icon="bell-off"
          title={t('reliability.emptyTitle')}
          body={t('reliability.emptyBody')}
        />
      }
      renderItem={renderMorning}
    />
  );
}

/** The report covers every ring and polls, so it is mounted only while the screen is focused. */
export function ReliabilityScreen({ navigation }: TabProps<'Reliability'>) {
  const { t } = useLocale();
  const focused = useIsFocused();
  const verdict = useVerdict();
  return (
    <Page
      backdrop={{ accent: isAtRisk(verdict) ? 'red' : 'orange' }}
      header={<TitleBar icon="shield" title={t('tabs.reliability')} />}
    >
      {focused && <Report verdict={verdict} navigation={navigation} />}
    </Page>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notice, Notices } from '@/components/Notice';
import { Page, usePageContent } from '@/components/Page';
import { MorningRings } from '@/components/reliability/MorningRings';
import { ReliabilitySummary } from '@/components/reliability/ReliabilitySummary';
import { Section } from '@/components/Section';
import { TitleBar } from '@/components/TitleBar';
import { space } from '@/constants/theme';
import type { ReportedMorning } from '@/domain/rings/report';
import { dateAt } from '@/domain/time';
import { useBusy } from '@/hooks/useBusy';
import { useMoment } from '@/hooks/useMoment';
import { usePermission } from '@/hooks/usePermission';
import { usePorts } from '@/hooks/usePorts';
import { useReliability, useReliabilityCommands } from '@/hooks/useReliability';
import { useTrouble } from '@/hooks/useTrouble';
import { useLocale } from '@/locales/locale';
import { dayAndTime, dotted, sentences } from '@/locales/phrases';
import { useOnFocus } from '@/navigation/useOnFocus';

function Report() {
  const locale = useLocale();
  const { t } = locale;
  const { mornings, alarms, tally, lostAt, checkedAt, warnings } = useReliability();
  const commands = useReliabilityCommands();
  const { granted } = usePermission();
  const { platform } = usePorts().device.about();
  const trouble = useTrouble();
  const moment = useMoment();
  const { now, zone } = moment;
  const [rescheduling, runReschedule] = useBusy();
  const [bookingTest, runTest] = useBusy();
  const [testFailed, setTestFailed] = useState(false);
  const testBooked = mornings.some(({ rings }) => rings[0]?.kind === 'test');

  const header = (
    <Column gap={space.md}>
      <ReliabilitySummary
        tally={tally}
        checkedAt={checkedAt}
        moment={moment}
        permitted={granted}
        rescheduling={rescheduling}
        testing={bookingTest || testBooked}
        onReschedule={() => runReschedule(commands.rescheduleAll)}
        onTest={() => runTest(async () => setTestFailed(!(await commands.bookTestRing())))}
      />
      {testBooked && <Notice accent="green" text={t('reliability.testBooked')} />}
      {testFailed && <Notice text={t('reliability.testFailed')} />}
      <Notices notices={trouble} />
      {warnings?.map((warning) => (
        <Notice
          key={warning}
          text={t(`reliability.warning.${warning}`)}
          action={{
            label: t('common.openSettings'),
            onPress: () => commands.openSettings(warning),
          }}
        />
      ))}
      {lostAt !== undefined && tally.repaired > 0 && (
        <Notice
          accent="orange"
          text={sentences(
            t('reliability.repaired', { count: tally.repaired }),
            t('reliability.foundAt', { when: dayAndTime(locale, lostAt, zone) }),
          )}
        />
      )}
      {tally.noRoomAt.length > 0 && (
        <Notice
          accent="orange"
          text={sentences(
            t('reliability.unfitted', {
              count: tally.noRoomAt.length,
              when: dayAndTime(locale, Math.min(...tally.noRoomAt), zone),
            }),
            t('reliability.unfittedHint'),
          )}
        />
      )}
    </Column>
  );

  const dateOf = (morning?: ReportedMorning) => morning && dateAt(morning.firstRingAt, zone);
  function renderMorning({ item, index }: { item: ReportedMorning; index: number }) {
    const alarm = alarms.find(({ id }) => id === item.alarmId);
    const rings = (
      <MorningRings
        morning={item}
        label={alarm ? alarm.label || t('common.alarm') : item.title}
        zone={zone}
      />
    );
    const date = dateAt(item.firstRingAt, zone);
    if (date === dateOf(mornings[index - 1])) return rings;
    return (
      <Section title={dotted(locale.nearDay(date, dateAt(now, zone)), locale.day(date))}>
        {rings}
      </Section>
    );
  }

  return (
    <FlatList
      data={mornings}
      keyExtractor={({ id }) => id}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={usePageContent('tabBar')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="bell-off"
          title={t('reliability.emptyTitle')}
          body={t('reliability.emptyBody')}
        />
      }
      ListFooterComponent={
        <AppText center size="caption" color="secondary">
          {t(`reliability.cannotSee.${platform}`)}
        </AppText>
      }
      renderItem={renderMorning}
    />
  );
}

/** The report covers every ring, so it is worked out only while the user is looking. */
export default function ReliabilityScreen() {
  const { t } = useLocale();
  const focused = useIsFocused();
  useOnFocus(useReliabilityCommands().recheck);
  return (
    <Page header={<TitleBar icon="shield" title={t('tabs.reliability')} />}>
      {focused && <Report />}
    </Page>
  );
}

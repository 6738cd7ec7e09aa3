import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notices } from '@/components/Notice';
import { Page, usePageContent } from '@/components/Page';
import { MonthCalendar } from '@/components/record/MonthCalendar';
import { WakingList } from '@/components/record/WakingList';
import { WeekCapture } from '@/components/record/WeekCapture';
import { Stats, streakStat } from '@/components/Stats';
import { TitleBar } from '@/components/TitleBar';
import { useScreenLayout } from '@/components/useScreenLayout';
import { space } from '@/constants/theme';
import { monthSpan } from '@/domain/calendar';
import {
  MEDIAN_DAYS,
  type RecordedWeek,
  roundTimeToRise,
  weeksWithin,
} from '@/domain/record/record';
import { dateAt, monthOf } from '@/domain/time';
import { useMoment } from '@/hooks/useMoment';
import { useStorageNotices } from '@/hooks/useNotices';
import { useMedian, useMonthRecord, useStreak } from '@/hooks/useRecord';
import { useWeekExport } from '@/hooks/useWeekExport';
import { useLocale } from '@/locales/locale';

/** `scrollToEnd` would leave the last row under the tab bar. */
const PAST_THE_END = 10_000;
/** How many mornings show under the calendar without scrolling. */
const ROWS_IN_VIEW = 2;

function Figures({ today, streak }: { today: string; streak: number | null }) {
  const locale = useLocale();
  const median = useMedian(today);
  return (
    <Stats
      stats={[
        streakStat(locale, streak),
        {
          name: locale.t('record.median'),
          value: median === null ? null : locale.duration(roundTimeToRise(median)),
          note: locale.t('record.inDays', { days: MEDIAN_DAYS }),
        },
      ]}
    />
  );
}

function Record({ today, topOnly }: { today: string; topOnly: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const { narrow, largeText } = useScreenLayout();
  const [month, setMonth] = useState(monthOf(today));
  const [chosen, setChosen] = useState<string | null>(null);
  const { source, tally, nothingRecorded } = useMonthRecord(month, today);
  const streak = useStreak();
  const weekExport = useWeekExport();
  // The button shows that it is busy before the image is drawn.
  const image = useDeferredValue(weekExport.image);
  const notices = useStorageNotices();

  // A day's mornings are under the calendar, which on most phones is out of sight.
  const list = useRef<FlatList<RecordedWeek>>(null);
  useEffect(() => {
    if (chosen !== null)
      requestAnimationFrame(() => list.current?.scrollToOffset({ offset: PAST_THE_END }));
  }, [chosen]);

  const shown = chosen === null ? monthSpan(month) : { first: chosen, last: chosen };
  const weeks = weeksWithin(source.events, shown);
  const dateToExport = weeks[0]?.first ?? (today < shown.last ? today : shown.last);
  const range = month.slice(0, 4) === today.slice(0, 4) ? locale.dayRange : locale.fullRange;

  const header = (
    <Column gap={space.md}>
      <Notices notices={notices} />
      {nothingRecorded ? (
        <EmptyState icon="sunrise" title={t('record.emptyTitle')} body={t('record.emptyBody')} />
      ) : (
        <Figures today={today} streak={streak} />
      )}
      <MonthCalendar
        month={month}
        source={source}
        tally={tally}
        marked={chosen ?? today}
        onMonth={(next) => {
          setMonth(next);
          setChosen(null);
        }}
        onDay={(date) => setChosen((current) => (current === date ? null : date))}
      />
      {chosen !== null && (
        <WakingList
          title={locale.longDay(chosen)}
          action={{ label: t('record.showAll'), onPress: () => setChosen(null) }}
          wakings={weeks[0]?.wakings ?? []}
          today={today}
        />
      )}
    </Column>
  );

  return (
    <Page
      header={
        <TitleBar
          icon="calendar"
          title={t('tabs.record')}
          end={
            <Button
              small
              look="tinted"
              icon="share"
              iconOnly={narrow || largeText}
              label={t('week.export')}
              busy={weekExport.image !== null}
              onPress={() => weekExport.start(dateToExport)}
            />
          }
        />
      }
    >
      <FlatList
        ref={list}
        data={chosen === null ? weeks.slice(0, topOnly ? 1 : undefined) : []}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        contentContainerStyle={usePageContent('tabBar')}
        ListHeaderComponent={header}
        renderItem={({ item: week }) => (
          <WakingList
            title={range(week)}
            action={{
              icon: 'share',
              label: t('week.exportShort'),
              onPress: () => weekExport.start(week.first),
            }}
            wakings={topOnly ? week.wakings.slice(0, ROWS_IN_VIEW) : week.wakings}
            today={today}
          />
        )}
      />
      {image && <WeekCapture {...image} onDrawn={weekExport.share} />}
      {weekExport.failed && (
        <Dialog
          icon="alert-triangle"
          accent="red"
          title={t('week.export')}
          body={t('week.failed')}
          closeLabel={t('common.ok')}
          onClose={weekExport.forgetFailure}
        />
      )}
    </Page>
  );
}

/** The key resets the screen when the date changes. */
export function RecordScreen() {
  const { now, zone } = useMoment();
  const today = dateAt(now, zone);
  // When preloaded behind another tab it renders in the background, which a tap can interrupt.
  const preloaded = useDeferredValue(true, false);
  const [visited, setVisited] = useState(false);
  if (useIsFocused() && !visited) setVisited(true);
  const topOnly = useDeferredValue(!visited);
  return (visited || preloaded) && <Record key={today} today={today} topOnly={topOnly} />;
}

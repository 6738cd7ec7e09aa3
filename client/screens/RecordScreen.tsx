import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notice, Notices } from '@/components/Notice';
import { Page, usePageContent } from '@/components/Page';
import { EventRow } from '@/components/record/EventRow';
import { MonthCalendar } from '@/components/record/MonthCalendar';
import { WeekCapture } from '@/components/record/WeekCapture';
import { Section } from '@/components/Section';
import { Stats, streakStat } from '@/components/Stats';
import { TitleBar } from '@/components/TitleBar';
import { useRoom } from '@/components/useRoom';
import { space } from '@/constants/theme';
import { eventsBetween, medianStart, medianTimeToRise, wakingsIn } from '@/domain/record/record';
import { dateAt, monthOf } from '@/domain/time';
import type { WakeEvent } from '@/domain/record/wakeEvent';
import { useMoment } from '@/hooks/useMoment';
import { useRecord } from '@/hooks/useRecord';
import { useSunrise } from '@/hooks/useSunrise';
import { useStorageTrouble } from '@/hooks/useTrouble';
import { useWeekExport } from '@/hooks/useWeekExport';
import { useLocale } from '@/locales/locale';

/** `scrollToEnd` would leave the last row under the tab bar. */
const PAST_THE_END = 10_000;

export default function RecordScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { narrow, largeText } = useRoom();
  const { now, zone } = useMoment();
  const today = dateAt(now, zone);
  const { streak, events, latest, readMonths, readOlder } = useRecord();
  const sunrise = useSunrise();
  const weekExport = useWeekExport();
  const trouble = useStorageTrouble();
  const [month, setMonth] = useState<string | null>(null);
  const [chosen, setChosen] = useState<string | null>(null);

  // A day's mornings lie under the calendar, which on most phones is out of sight.
  const list = useRef<FlatList<WakeEvent>>(null);
  useEffect(() => {
    if (chosen !== null)
      requestAnimationFrame(() => list.current?.scrollToOffset({ offset: PAST_THE_END }));
  }, [chosen]);

  const median = medianTimeToRise(eventsBetween(events, medianStart(today), today));
  const isEmpty = streak !== null && events.length === 0;

  const header = (
    <Column gap={space.md}>
      <Notices notices={trouble} />
      {weekExport.failed && <Notice text={t('week.failed')} />}
      {isEmpty ? (
        <EmptyState icon="sunrise" title={t('record.emptyTitle')} body={t('record.emptyBody')} />
      ) : (
        <Stats
          stats={[
            streakStat(locale, streak),
            {
              icon: 'watch',
              name: t('record.median'),
              value: median === null ? null : locale.duration(median),
            },
          ]}
        />
      )}
      <MonthCalendar
        month={month ?? monthOf(today)}
        today={today}
        marked={chosen ?? today}
        events={events}
        zone={zone}
        {...sunrise}
        onMonth={(next) => {
          setMonth(next);
          setChosen(null);
          void readMonths([next]);
        }}
        onDay={(date) => setChosen((current) => (current === date ? null : date))}
      />
      {(chosen !== null || !isEmpty) && (
        <Section
          title={chosen === null ? t('record.mornings') : locale.longDay(chosen)}
          aside={
            chosen !== null && (
              <Button
                small
                look="link"
                label={t('record.showAll')}
                onPress={() => setChosen(null)}
              />
            )
          }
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
              busy={weekExport.week !== null}
              onPress={() => weekExport.start(chosen ?? today)}
            />
          }
        />
      }
    >
      <FlatList
        ref={list}

        data={wakingsIn(chosen === null ? latest : eventsBetween(events, chosen, chosen))}
        keyExtractor={({ id }) => id}
        initialNumToRender={1}
        windowSize={5}
        contentContainerStyle={usePageContent('tabBar')}
        ListHeaderComponent={header}
        ListEmptyComponent={
          chosen === null ? null : <AppText color="secondary">{t('record.emptyDay')}</AppText>
        }
        renderItem={({ item }) => <EventRow event={item} today={today} />}
        onEndReached={chosen === null ? readOlder : null}
        onEndReachedThreshold={1}
      />
      {weekExport.week && <WeekCapture {...weekExport.week} onDrawn={weekExport.share} />}
    </Page>
  );
}

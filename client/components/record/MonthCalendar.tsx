import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { addMonths, monthGrid } from '@/domain/calendar';
import { dayOutcome, eventsByDate } from '@/domain/record/record';
import type { Sunrise } from '@/domain/sun/sunrise';
import { monthOf } from '@/domain/time';
import type { WakeEvent } from '@/domain/record/wakeEvent';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { CalendarDay, dayMarks } from './CalendarDay';

interface Props {
  month: string;
  today: string;
  marked: string;
  events: WakeEvent[];
  zone: string;
  sunriseOf(date: string): Sunrise;
  /** Only a location reading is close enough to say who was up before the sun. */
  located: boolean;
  onMonth(month: string): void;
  onDay(date: string): void;
}

const wasUpBefore = (sunrise: Sunrise, { confirmedAt }: WakeEvent) =>
  confirmedAt !== null && typeof sunrise === 'number' && confirmedAt < sunrise;

function Key({ name, children }: PropsWithChildren<{ name: string }>) {
  return (
    <Row gap={5}>
      {children}
      <AppText size="caption" color="secondary">
        {name}
      </AppText>
    </Row>
  );
}

export function MonthCalendar({
  month,
  today,
  marked,
  events,
  zone,
  sunriseOf,
  located,
  onMonth,
  onDay,
}: Props) {
  const locale = useLocale();
  const { t } = locale;
  const byDate = eventsByDate(events.filter(({ date }) => monthOf(date) === month));
  const weeks = monthGrid(month, locale.firstWeekday).map((week) =>
    week.map((date) =>
      date === null ? null : { date, sunrise: sunriseOf(date), own: byDate.get(date) ?? [] },
    ),
  );
  const noSunrise = weeks
    .flat()
    .map((day) => day?.sunrise)
    .find((sunrise) => typeof sunrise === 'string');
  return (
    <Card style={styles.card}>
      <Row spread>
        <Button
          iconOnly
          repeatable
          look="quiet"
          icon="chevron-left"
          label={t('record.previousMonth')}
          onPress={() => onMonth(addMonths(month, -1))}
        />
        <AppText
          center
          role="heading"
          aria-level={2}
          aria-live="polite"
          weight="heavy"
          maxScale={1.4}
        >
          {locale.month(month)}
        </AppText>
        <Button
          iconOnly
          repeatable
          look="quiet"
          icon="chevron-right"
          label={t('record.nextMonth')}
          onPress={() => onMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {locale.week.map((weekday) => (
          <AppText
            key={weekday}
            center
            size="caption"
            maxScale={1.3}
            color="secondary"
            style={styles.cell}
          >
            {locale.weekdayLetter(weekday)}
          </AppText>
        ))}
      </Row>
      {weeks.map((week, row) => (
        <Row key={row} gap={0}>
          {week.map((day, column) =>
            day ? (
              <CalendarDay
                key={column}
                date={day.date}
                outcome={dayOutcome(day.own) ?? 'noAlarm'}
                today={today}
                sunrise={day.sunrise}
                beforeSunrise={located && day.own.some((event) => wasUpBefore(day.sunrise, event))}
                marked={day.date === marked}
                zone={zone}
                onPress={onDay}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
      <Row wrap gap={space.md} style={styles.legend}>
        <Key name={t('record.confirmed')}>
          <View style={[styles.dot, dayMarks.confirmed]} />
        </Key>
        <Key name={t('record.missed')}>
          <View style={[styles.dot, dayMarks.missed]} />
        </Key>
        {located && (
          <Key name={t('record.beforeSunrise')}>
            <Icon name="sun" size={13} color="orange" />
          </Key>
        )}
        {noSunrise && <Key name={`– ${t(`sunrise.${noSunrise}`)}`} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingHorizontal: space.sm, paddingBottom: 14 },
  weekdays: { marginBottom: space.xs },
  cell: { flex: 1 },
  legend: { justifyContent: 'center', marginTop: space.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
});

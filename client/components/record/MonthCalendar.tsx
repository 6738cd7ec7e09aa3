import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, space } from '@/constants/theme';
import { addMonths, datesOf, monthSpan } from '@/domain/calendar';
import { type DaySource, recordedDay } from '@/domain/record/day';
import { monthOf } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { MonthGrid } from '../MonthGrid';
import { CalendarDay, dayMarks } from './CalendarDay';
import { SwipeArea } from './SwipeArea';

interface Props {
  month: string;
  source: DaySource;
  /** Null until the month has been read. */
  tally: { up: number; days: number } | null;
  marked: string;
  onMonth(month: string): void;
  onDay(date: string): void;
}

type KeyProps = PropsWithChildren<{ name: string; color?: ColorName }>;

function Key({ name, color = 'secondary', children }: KeyProps) {
  return (
    <Row gap={5}>
      {children}
      <AppText size="caption" color={color}>
        {name}
      </AppText>
    </Row>
  );
}

export function MonthCalendar({ month, source, tally, marked, onMonth, onDay }: Props) {
  const { t } = useLocale();
  const { today, location } = source;
  const days = datesOf(monthSpan(month)).map((date) => recordedDay(date, source));
  const sunrises = days.map(({ sunrise }) => sunrise);
  const noSunrise = sunrises.find((sunrise) => typeof sunrise === 'string');

  function summary() {
    if (!tally) return '–';
    if (tally.days === 0) return t('record.noMornings');
    return t('record.tally', { up: tally.up, count: tally.days });
  }

  return (
    <Card style={styles.card}>
      <SwipeArea onSwipe={(step) => onMonth(addMonths(month, step))}>
        <MonthGrid
          month={month}
          summary={summary()}
          onMonth={onMonth}
          renderDay={(date) => {
            const day = days.find((one) => one.date === date);
            return (
              day && (
                <CalendarDay
                  // Otherwise a swipe that began on a cell presses the day that takes its place.
                  key={date}
                  day={day}
                  isToday={date === today}
                  isSettled={date < today && tally !== null}
                  marked={date === marked}
                  onPress={onDay}
                />
              )
            );
          }}
        />
      </SwipeArea>
      <Row wrap gap={space.md} style={styles.legend}>
        <Key name={t('record.confirmed')}>
          <View style={[styles.dot, dayMarks.confirmed]} />
        </Key>
        <Key name={t('record.missed')}>
          <View style={[styles.dot, dayMarks.missed]} />
        </Key>
        {location && (
          <Key name={t('record.beforeSunrise')}>
            <Icon name="sun" size={13} color="orange" />
          </Key>
        )}
        {sunrises.some((sunrise) => typeof sunrise === 'number') && (
          <Key name={t('record.timesAreSunrise')} color="orange">
            <Icon name="sunrise" size={13} color="orange" />
          </Key>
        )}
        {noSunrise && <Key name={`– ${t(`sunrise.${noSunrise}`)}`} color="orange" />}
      </Row>
      {month !== monthOf(today) && (
        <Button
          small
          look="link"
          label={t('record.backToToday')}
          onPress={() => onMonth(monthOf(today))}
          style={styles.today}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingHorizontal: space.sm, paddingBottom: space.md },
  legend: { justifyContent: 'center', marginTop: space.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
  today: { alignSelf: 'center', marginBottom: -space.sm },
});

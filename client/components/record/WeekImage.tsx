import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, type Weight } from '@/constants/theme';
import { roundTimeToRise } from '@/domain/record/record';
import type { WeekChart } from '@/domain/record/weekChart';
import { localTime, weekdayOf } from '@/domain/time';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Row } from '../Layout';
import { Mark } from '../Mark';
import { streakStat } from '../Stats';
import { CANVAS, COLUMN, columnX, minuteY, PLOT } from './weekCanvas';
import { WeekDrawing } from './WeekDrawing';

export interface WeekImageProps {
  chart: WeekChart;
  median: number | null;
  streak: number | null;
}

/**
 * The picture of a week. Its words are ordinary text over the drawing, so every script is shaped by
 * the system.
 */
export function WeekImage({ chart, median, streak }: WeekImageProps) {
  const locale = useLocale();
  const { t } = locale;
  const unit = CANVAS.pixelsPerUnit / PixelRatio.get();

  const at = (x: number, y: number, width: number): ViewStyle => ({
    position: 'absolute',
    left: x * unit,
    top: y * unit,
    width: width * unit,
  });
  const words = (
    text: string,
    size: number,
    color: ColorName,
    weight: Weight = 'semibold',
    center = false,
  ) => (
    <AppText
      center={center}
      weight={weight}
      color={color}
      style={{ fontSize: size * unit, lineHeight: 1.35 * size * unit }}
    >
      {text}
    </AppText>
  );
  const key = (name: string, look: ViewStyle) => (
    <Row gap={4 * unit}>
      <View style={[{ width: 7 * unit, height: 7 * unit, borderRadius: 3.5 * unit }, look]} />
      {words(name, 8.5, 'secondary')}
    </Row>
  );
  const rise = (seconds: number | null) =>
    seconds === null ? '–' : locale.duration(roundTimeToRise(seconds));
  const hasSunrise = chart.days.some(({ sunrise }) => sunrise !== null);
  const spans = chart.days.flatMap((day) => day.spans);
  // Past noon the digits alone would not say which half of the day they are in.
  const axisTime = chart.to > 12 * 60 ? locale.time : locale.digits;

  return (
    <View>
      <WeekDrawing chart={chart} unit={unit} />
      <View style={at(22, 28, 262)}>
        {words(t('week.title'), 22, 'text', 'heavy')}
        {words(locale.fullRange(chart.week), 12, 'orange')}
      </View>
      <View style={[at(286, 28, 60), styles.centered]}>
        <Mark size={44 * unit} />
        {words(t('common.appName'), 10, 'text', 'heavy')}
      </View>
      {chart.ticks.map((tick) => (
        <View key={tick} style={[at(0, minuteY(chart, tick) - 5, PLOT.left - 3), styles.end]}>
          {words(
            axisTime({ hour: Math.floor(tick / 60) % 24, minute: tick % 60 }),
            7.5,
            'secondary',
          )}
        </View>
      ))}
      {chart.days.map(({ date, up }, day) => {
        const upAt = up && localTime(up.closedAt, up.zone);
        const period = upAt && locale.period(upAt);
        return (
          <View
            key={date}
            style={[at(columnX(day) - COLUMN / 2, PLOT.bottom + 9, COLUMN), styles.centered]}
          >
            {words(locale.weekdayShort(weekdayOf(date)), 9, 'secondary')}
            <View style={[styles.centered, locale.periodFirst && styles.reversed]}>
              {words(upAt ? locale.digits(upAt) : '–', 11.5, up ? 'text' : 'muted', 'heavy')}
              {period !== null && words(period, 7, 'text')}
            </View>
            {up?.date === date && words(rise(up.timeToRiseSec), 8, 'green', 'semibold', true)}
          </View>
        );
      })}
      <Row gap={12 * unit} style={[at(14, 336, 332), styles.middle]}>
        {spans.length === 0 && words(t('record.noMornings'), 8.5, 'secondary')}
        {spans.some(({ to }) => to !== null) &&
          key(t('week.legend'), { backgroundColor: colors.green })}
        {spans.some(({ to }) => to === null) &&
          key(t('record.missed'), { borderWidth: 1.4 * unit, borderColor: colors.secondary })}
        {hasSunrise &&
          key(t('sunrise.name'), {
            width: 12 * unit,
            height: 2 * unit,
            backgroundColor: colors.orange,
          })}
      </Row>
      {[
        { x: 24, name: t('week.median'), value: rise(median) },
        { x: 212, ...streakStat(locale, streak) },
      ].map(({ x, name, value }, index) => (
        <View key={x} style={at(x, 376, CANVAS.width - x)}>
          {words(name, 10.5, 'secondary')}
          {words(value ?? '–', 27, index === 0 ? 'orange' : 'text', 'heavy')}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  reversed: { flexDirection: 'column-reverse' },
  middle: { justifyContent: 'center' },
  end: { alignItems: 'flex-end' },
});

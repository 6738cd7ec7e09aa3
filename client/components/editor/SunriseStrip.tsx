import { useId, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { clamp } from '@/domain/range';
import type { Sunrise } from '@/domain/sun/sunrise';
import { localTime, type TimeOfDay } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { spokenLabel, sunrisePhrase } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { AXIS_HOURS, axisShare, labelStarts, sideOffAxis } from './stripLayout';

const INSET = 12;
const HEIGHT = 30;
const LABEL_SCALE = 1.4;
/** The sky's colours, by hours from sunrise. */
const SKY = [
  { hours: -3, color: colors.recessed },
  { hours: -1, color: colors.dusk },
  { hours: 0, color: colors.orange },
  { hours: 3, color: colors.daylight },
];

interface Props {
  alarm: TimeOfDay;
  sunrise: Sunrise;
  zone: string;
}

/** The alarm and sunrise, from 04:00 to 10:00. A time outside that has an arrow at the edge. */
export function SunriseStrip({ alarm, sunrise, zone }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const id = useId();
  const [widths, setWidths] = useState({ strip: 0, sun: 0, alarm: 0 });
  const measure = (name: keyof typeof widths) => (event: LayoutChangeEvent) => {
    const { width } = event.nativeEvent.layout;
    setWidths((known) => ({ ...known, [name]: width }));
  };

  const span = Math.max(0, widths.strip - 2 * INSET);
  const xOf = (time: TimeOfDay) => INSET + clamp(axisShare(time), 0, 1) * span;
  const timeOf = (time: TimeOfDay) => ({
    time: sideOffAxis(time) ? locale.time(time) : locale.digits(time),
  });
  const sun = typeof sunrise === 'number' ? localTime(sunrise, zone) : null;
  const sunriseText = sunrisePhrase(locale, sunrise, zone);
  const dawnX = INSET + (sun ? axisShare(sun) : 0) * span;

  const alarmLabel = {
    name: 'alarm',
    x: xOf(alarm),
    width: widths.alarm,
    side: sideOffAxis(alarm),
    text: t('sunrise.alarmAt', timeOf(alarm)),
  } as const;
  const sunLabel = {
    name: 'sun',
    x: sun ? xOf(sun) : 0,
    width: widths.sun,
    side: sun && sideOffAxis(sun),
    text: sun ? t('sunrise.at', timeOf(sun)) : sunriseText,
  } as const;
  const labels =
    sun && axisShare(sun) > axisShare(alarm)
      ? ([alarmLabel, sunLabel] as const)
      : ([sunLabel, alarmLabel] as const);
  const { starts, stacked } = labelStarts(labels[0], labels[1], widths.strip);
  const lineHeight = 18 * Math.min(locale.textScale, LABEL_SCALE);

  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel(sunriseText, t('sunrise.alarmAt', { time: locale.time(alarm) }))}
      onLayout={measure('strip')}
    >
      <View
        style={{
          height: lineHeight * (stacked ? 2 : 1),
          opacity: widths.strip && widths.alarm ? 1 : 0,
        }}
      >
        {labels.map(({ name, text, side }, order) => (
          <View
            key={name}
            style={[
              styles.label,
              {
                top: stacked ? order * lineHeight : 0,
                transform: [{ translateX: starts[order] ?? 0 }],
              },
            ]}
            onLayout={measure(name)}
          >
            {side === 'left' && <Icon name="arrow-left" size={13} />}
            <AppText
              size="caption"
              maxScale={LABEL_SCALE}
              weight={name === 'sun' ? 'semibold' : 'heavy'}
              color={name === 'sun' ? 'orange' : 'text'}
            >
              {text}
            </AppText>
            {side === 'right' && <Icon name="arrow-right" size={13} />}
          </View>
        ))}
      </View>
      <View style={{ height: HEIGHT }}>
        {span > 0 && (
          <Svg width="100%" height={HEIGHT}>
            <Defs>
              <LinearGradient
                id={id}
                gradientUnits="userSpaceOnUse"
                x1={dawnX - span / 2}
                x2={dawnX + span / 2}
                y1={0}
                y2={0}
              >
                {SKY.map(({ hours, color }) => (
                  <Stop key={hours} offset={0.5 + hours / 6} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              x={INSET}
              y={7}
              width={span}
              height={16}
              rx={8}
              fill={sun ? `url(#${id})` : colors.recessed}
              stroke={colors.border}
            />
            {sun && (
              <Circle
                cx={xOf(sun)}
                cy={HEIGHT / 2}
                r={10}
                fill={colors.daylight}
                stroke={colors.page}
                strokeWidth={3}
              />
            )}
            {!alarmLabel.side && (
              <Rect
                x={xOf(alarm) - 3}
                width={6}
                height={HEIGHT}
                rx={3}
                fill={colors.text}
                stroke={colors.card}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
      </View>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <AppText
            key={hour}
            digits
            center
            size="caption"
            maxScale={LABEL_SCALE}
            color="secondary"
            style={styles.hour}
          >
            {hour}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, flexDirection: 'row', alignItems: 'center', gap: 3 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
  hour: { width: 2 * INSET },
});

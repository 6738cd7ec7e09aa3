import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, space } from '@/constants/theme';
import type { Intensity } from '@/domain/alarms/alarm';
import { clamp } from '@/domain/range';
import { MINUTE, SECOND } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { joinWithDots } from '@/locales/phrases';
import { countdown } from '@/locales/timeFormats';

import { AppText } from '../AppText';
import { IntensityBars } from '../IntensityBars';
import { Column, Row } from '../Layout';
import { CapsHeading } from '../Section';
import { useScreenLayout } from '../useScreenLayout';

export const isUrgent = (leftMs: number) => leftMs <= 30 * SECOND;

export interface CountdownProps {
  title: string;
  /** The alarm's label, or that this is practice. */
  label: string;
  leftMs: number;
  totalMs: number;
  /** What happens when the time runs out. */
  after: { text: string; ring?: { time: string; intensity: Intensity } };
}

const shareLeft = ({ leftMs, totalMs }: CountdownProps) => clamp(leftMs / totalMs, 0, 1);

function NextRingNote({ text, ring, tight }: CountdownProps['after'] & { tight?: boolean }) {
  const type = tight
    ? ({ size: 'caption', maxScale: 1.1 } as const)
    : ({ size: 'small', maxScale: 1.3 } as const);
  return (
    <>
      <AppText {...type} color="secondary" style={styles.right}>
        {text}
      </AppText>
      {ring && (
        <Row>
          <AppText {...type} weight="heavy">
            {ring.time}
          </AppText>
          <IntensityBars intensity={ring.intensity} />
        </Row>
      )}
    </>
  );
}

/** The time left as a line across the top, leaving the screen to the task. */
export function CountdownBar(props: CountdownProps) {
  const urgent = isUrgent(props.leftMs);
  const { t } = useLocale();
  const { short, largeText } = useScreenLayout();
  return (
    <View>
      <CapsHeading maxScale={1.2}>{joinWithDots(props.title, !short && props.label)}</CapsHeading>
      <Row spread>
        <Row accessible gap={6} style={styles.timeLeft}>
          <AppText
            role="timer"
            digits
            size={short ? 'hero' : 'numeral'}
            maxScale={1}
            color={urgent ? 'redText' : 'text'}
          >
            {countdown(props.leftMs)}
          </AppText>
          <AppText
            size="small"
            maxScale={1.1}
            weight={urgent ? 'heavy' : 'regular'}
            color={urgent ? 'redText' : 'secondary'}
          >
            {t('check.leftShort')}
          </AppText>
        </Row>
        <View accessible style={styles.after}>
          <NextRingNote {...props.after} tight={short || largeText} />
        </View>
      </Row>
      <View style={[styles.track, { marginTop: short ? space.xs : space.md }]}>
        <View
          style={[
            styles.fill,
            {
              width: `${shareLeft(props) * 100}%`,
              backgroundColor: urgent ? colors.red : colors.orange,
            },
          ]}
        />
      </View>
    </View>
  );
}

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The time left as a large dial, for a task that needs no room. */
export function CountdownDial({ size, ...props }: CountdownProps & { size: number }) {
  const { t } = useLocale();
  const urgent = isUrgent(props.leftMs);
  return (
    <Column center gap={size / 10}>
      <CapsHeading maxScale={1.2} center>
        {joinWithDots(props.title, props.label)}
      </CapsHeading>
      <View style={[styles.dial, { width: size, height: size }]}>
        <Svg aria-hidden viewBox="-50 -50 100 100" width={size} height={size} style={styles.circle}>
          <Circle r={RADIUS} fill="none" stroke={colors.border} strokeWidth={4.6} />
          <Circle
            r={RADIUS}
            fill="none"
            stroke={urgent ? colors.red : colors.orange}
            strokeWidth={4.6}
            strokeLinecap="round"
            strokeDasharray={[shareLeft(props) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        </Svg>
        <AppText
          role="timer"
          digits
          size={size < 200 ? 'numeral' : 'giant'}
          maxScale={props.totalMs < 10 * MINUTE ? 1 : 0.85}
          color={urgent ? 'redText' : 'text'}
        >
          {countdown(props.leftMs)}
        </AppText>
        <AppText
          center
          size={size < 200 ? 'caption' : 'small'}
          maxScale={1.2}
          weight={urgent ? 'heavy' : 'regular'}
          color="secondary"
        >
          {t('check.left')}
        </AppText>
      </View>
      <Row accessible wrap style={styles.centered}>
        <NextRingNote {...props.after} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timeLeft: { alignItems: 'baseline' },
  after: { flex: 1, alignItems: 'flex-end' },
  right: { textAlign: 'right' },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: 4 },
  dial: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  circle: { position: 'absolute' },
  centered: { justifyContent: 'center' },
});

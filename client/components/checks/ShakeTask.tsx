import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, space } from '@/constants/theme';
import { SHAKES_NEEDED } from '@/domain/checks/shake';
import { useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { AppText } from '../AppText';
import { playHaptic } from '../haptics';
import { Column } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';
import { ShakingPhone } from './ShakingPhone';
import { type Meter, StrengthMeter } from './StrengthMeter';
import { TaskBody, type TaskProps } from './TaskBody';
import { useFeedbackMotion } from './useFeedbackMotion';
import { useHasPainted } from './useHasPainted';
import { type Accelerometer, useShakes } from './useShakes';

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT = (CIRCUMFERENCE / SHAKES_NEEDED) * 0.52;

interface Props extends TaskProps<'shake'> {
  sensor: Accelerometer;
  onNoSensor(): void;
}

export function ShakeTask({ task, round, rounds, sensor, onChange, onNoSensor }: Props) {
  const { t } = useLocale();
  const { short } = useScreenLayout();
  const [countAtStart] = useState(task.count);
  const feedback = useFeedbackMotion();
  const painted = useHasPainted();
  const meter = useRef<Meter>(null);

  useShakes(sensor, {
    onNoSensor,
    onCount(count) {
      playHaptic('heavy');
      feedback.pop();
      onChange({ ...task, count: Math.min(SHAKES_NEEDED, countAtStart + count) });
    },
    onStrength: (strength) => meter.current?.show(strength),
  });

  const size = short ? 180 : 252;
  const total = t('shake.of', { total: SHAKES_NEEDED });
  return (
    <TaskBody round={round} rounds={rounds} title={t('shake.title')}>
      <Column center gap={space.sm} style={styles.stage}>
        <View
          accessible
          role="progressbar"
          aria-label={t('shake.counter')}
          aria-valuemin={0}
          aria-valuemax={SHAKES_NEEDED}
          aria-valuenow={task.count}
          style={[styles.counter, { width: size, height: size }]}
        >
          <Svg viewBox="-50 -50 100 100" width={size} height={size} style={styles.circle}>
            {Array.from({ length: SHAKES_NEEDED }, (_, index) => (
              <Circle
                key={index}
                r={RADIUS}
                fill="none"
                stroke={index < task.count ? colors.green : colors.edge}
                strokeWidth={5.5}
                strokeLinecap="round"
                strokeDasharray={[SEGMENT, CIRCUMFERENCE]}
                transform={`rotate(${(360 * index) / SHAKES_NEEDED - 84})`}
              />
            ))}
          </Svg>
          <View style={{ height: size / 6 }}>{painted && <ShakingPhone size={size / 6} />}</View>
          <Animated.View style={feedback.style}>
            <AppText digits size={short ? 'display' : 'giant'}>
              {task.count}
            </AppText>
          </Animated.View>
          <AppText color="secondary" maxScale={1.4}>
            {total}
          </AppText>
        </View>
        <View style={styles.meter}>{painted && <StrengthMeter ref={meter} />}</View>
        <AppText center size="small" maxScale={1.3} color="secondary" style={styles.explanation}>
          {t('shake.meter')}
        </AppText>
      </Column>
      <Announcer message={task.count > 0 && task.count % 5 === 0 ? `${task.count} ${total}` : ''} />
    </TaskBody>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
  counter: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute' },
  explanation: { maxWidth: 296 },
  meter: { height: 56, alignItems: 'center', justifyContent: 'flex-end' },
});

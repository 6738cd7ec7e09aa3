import { type Ref, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { colors, space } from '@/constants/theme';
import { METER_MARK, type ShakeStrength } from '@/domain/checks/shake';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';

const WIDTH = 200;

export interface Meter {
  show(strength: ShakeStrength): void;
}

/**
 * How hard the phone is being shaken. It is fed through its ref, so that no sample causes a render.
 */
export function StrengthMeter({ ref }: { ref: Ref<Meter> }) {
  const { t } = useLocale();
  const strength = useSharedValue({ level: 0, tooWeak: false });
  const hinting = useRef(false);
  useImperativeHandle(ref, () => ({
    show(next) {
      if (next.tooWeak && !hinting.current)
        AccessibilityInfo.announceForAccessibility(t('shake.harder'));
      hinting.current = next.tooWeak;
      strength.set(next);
    },
  }));

  const hint = useAnimatedStyle(() => ({ display: strength.get().tooWeak ? 'flex' : 'none' }));
  const level = useAnimatedStyle(() => ({
    transform: [{ translateX: (strength.get().level - 1) * WIDTH }],
  }));
  return (
    <>
      <Animated.View style={hint}>
        <AppText color="secondary" maxScale={1.4}>
          {t('shake.harder')}
        </AppText>
      </Animated.View>
      <View aria-hidden style={styles.meter}>
        <View style={styles.track}>
          <Animated.View style={[styles.level, level]} />
        </View>
        <View style={styles.mark} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { width: WIDTH, height: 16, justifyContent: 'center', marginTop: space.sm },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  level: { height: 8, borderRadius: 4, backgroundColor: colors.orange },
  mark: {
    position: 'absolute',
    left: METER_MARK * WIDTH - 1.5,
    width: 3,
    height: 16,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
});

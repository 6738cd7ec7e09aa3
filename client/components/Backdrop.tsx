import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { type Accent, tint } from '@/constants/theme';

const RADIUS = 250;
const RINGS = [
  { size: 222, opacity: 0.17 },
  { size: 332, opacity: 0.12 },
  { size: 452, opacity: 0.06 },
];

const BACKGROUND_IMAGE = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const gradientOf = (accent: Accent) =>
  `radial-gradient(circle closest-side, ${tint(accent, 0.24)}, ${tint(accent, 0.11)} 55%, ${tint(accent, 0)})`;

export interface BackdropProps extends PropsWithChildren {
  accent?: Accent;
  /** How far down the page its centre lies. */
  centerY?: number;
}

/** The glow and rings behind every page. Children are centred on it. */
export function Backdrop({ accent = 'orange', centerY = 126, children }: BackdropProps) {
  return (
    <View
      aria-hidden
      style={[styles.backdrop, { top: centerY - RADIUS, [BACKGROUND_IMAGE]: gradientOf(accent) }]}
    >
      {RINGS.map(({ size, opacity }) => (
        <View
          key={size}
          style={[styles.ring, { width: size, height: size, borderColor: tint(accent, opacity) }]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS },
});

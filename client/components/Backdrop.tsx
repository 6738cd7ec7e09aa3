import { type PropsWithChildren, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { type Accent, colors } from '@/constants/theme';

const RADIUS = 250;
const CIRCLES = [
  { r: 110, opacity: 0.17 },
  { r: 165, opacity: 0.12 },
  { r: 225, opacity: 0.06 },
];

export interface BackdropProps extends PropsWithChildren {
  accent?: Accent;
  /** The distance from the top of the page to its centre. */
  centerY?: number;
}

/** The glow and rings behind every page. Children are centred on it. */
export function Backdrop({ accent = 'orange', centerY = 126, children }: BackdropProps) {
  const id = useId();
  const color = colors[accent];
  return (
    <View aria-hidden style={[styles.backdrop, { top: centerY - RADIUS }]}>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={0.24} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.11} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill={`url(#${id})`} />
        {CIRCLES.map((circle) => (
          <Circle key={circle.r} {...circle} fill="none" stroke={color} strokeWidth={2} />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

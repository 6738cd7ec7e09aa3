import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** A half sun under two arcs: a ring and its backups. It is assets/mark.svg on a tile. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={colors.card} />
      <G fill="none" strokeWidth={5} strokeLinecap="round">
        <Path d="M14.5 62.5a35.5 35.5 0 0 1 71 0" stroke={colors.orange} opacity={0.4} />
        <Path d="M25 62.5a25 25 0 0 1 50 0" stroke={colors.orange} opacity={0.7} />
        <Path d="M34 65a16 16 0 0 1 32 0z" fill={colors.orange} />
        <Path d="M14.5 73h71" stroke={colors.text} />
      </G>
    </Svg>
  );
}

import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { type Accent, type ColorName, colors, radius, textOn, tint } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers, so its meaning must also be given in text. */
export function Icon({ name, size = 18, color = 'secondary' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}

interface TileProps {
  name: IconName;
  accent?: Accent;
  /** Makes it a disc of this diameter. */
  disc?: number;
}

export function IconTile({ name, accent = 'orange', disc }: TileProps) {
  const shape = disc ? { width: disc, height: disc, borderRadius: disc / 2 } : null;
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint(accent, 0.14) }]}>
      <Icon name={name} size={disc ? disc * 0.42 : 20} color={textOn(accent)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

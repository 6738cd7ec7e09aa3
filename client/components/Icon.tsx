import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text, View } from 'react-native';

import { type Accent, type ColorName, colors, radius, textOn, tint } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers, so its meaning must also be given in text. */
export function Icon({ name, size = 18, color = 'secondary' }: IconProps) {
  // The library's component checks that the font is loaded for every icon. The app waits for it once.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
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
  icon: { fontFamily: Feather.getFontFamily() },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { StyleSheet, Text, View } from 'react-native';

import {
  type Accent,
  type ColorName,
  colors,
  iconFont,
  radius,
  textOn,
  tint,
} from '@/constants/theme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers, so its meaning must also be given in text. */
export function Icon({ name, size = 18, color = 'secondary' }: IconProps) {
  // The build embeds the font. The library's component would bundle it again and load it at launch.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(glyphs[name])}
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
  icon: iconFont,
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

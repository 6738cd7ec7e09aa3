import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  colors,
  nunito,
  nunitoOnIos,
  systemFace,
  type TextSize,
  typeScale,
  type Weight,
} from '@/constants/theme';
import { useLocale } from '@/locales/locale';

export interface Typography {
  size?: TextSize;
  weight?: Weight;
  color?: ColorName;
  /** Digits only, which keep Nunito in every language. */
  digits?: boolean;
  /** A tighter limit on the text size setting, for text in a box that cannot grow. */
  maxScale?: number;
}

const NUNITO = Platform.OS === 'ios' ? nunitoOnIos : nunito;

const textStyles = new Map<string, TextStyle>();

/** Cached, since a new style object would be resolved again on every render. */
function textStyle(font: TextStyle, size: TextSize, scale: number, color: ColorName) {
  const key = `${font.fontFamily ?? font.fontWeight} ${size} ${scale} ${color}`;
  const cached = textStyles.get(key);
  if (cached) return cached;
  const { text } = StyleSheet.create({
    text: {
      ...font,
      fontSize: typeScale[size].size * scale,
      lineHeight: Math.round(typeScale[size].line * scale),
      color: colors[color],
    },
  });
  textStyles.set(key, text);
  return text;
}

/** The app applies the phone's text size itself, so that layouts can follow the same figure. */
export function useTypography({
  size = 'body',
  weight,
  color = 'text',
  digits,
  maxScale,
}: Typography) {
  const { language, textScale } = useLocale();
  const step = typeScale[size];
  const scale = Math.min(textScale, maxScale ?? step.maxScale);
  const face = !digits && (language === 'ko' || language === 'zh-Hant') ? systemFace : NUNITO;
  return textStyle(face[weight ?? step.weight], size, scale, color);
}

type Props = TextProps & Typography & { center?: boolean };

export function AppText({ size, weight, color, digits, maxScale, center, style, ...rest }: Props) {
  const typography = useTypography({ size, weight, color, digits, maxScale });
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[typography, styles.text, center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});

import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { type Typography, useTypography } from './AppText';

interface Props extends TextInputProps {
  label: string;
  typography?: Typography;
  ref?: Ref<TextInput>;
}

/** An unframed text input in the app's typography. The parent draws the focus state. */
export function Field({ label, typography = {}, style, ...rest }: Props) {
  // A line height pushes a single line of input off centre on iOS.
  const { lineHeight, ...font } = useTypography(typography);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondary}
      selectionColor={colors.orange}
      style={[font, styles.field, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});

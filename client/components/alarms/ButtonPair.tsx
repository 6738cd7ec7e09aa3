import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Button, type ButtonProps } from '../Button';
import { useScreenLayout } from '../useScreenLayout';

/** Two small buttons that share a line, or stack with large text. */
export function ButtonPair({ buttons }: { buttons: [ButtonProps, ButtonProps] }) {
  const { largeText } = useScreenLayout();
  return (
    <View style={[styles.pair, !largeText && styles.across]}>
      {buttons.map((button, index) => (
        <Button key={index} small look="secondary" style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  across: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '38%', paddingHorizontal: space.sm },
});

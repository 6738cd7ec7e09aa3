import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = space.sm, spread, wrap, style, ...rest }: RowProps) {
  return (
    <View
      style={[styles.row, { columnGap: gap }, spread && styles.spread, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Grows into the remaining space. */
  fill?: boolean;
  center?: boolean;
}

export function Column({ gap = 0, fill, center, style, ...rest }: ColumnProps) {
  return <View style={[{ gap }, fill && styles.fill, center && styles.center, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  fill: { flex: 1 },
  center: { alignItems: 'center' },
});

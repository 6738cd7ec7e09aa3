import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, glow, radius, space } from '@/constants/theme';

import { useScreenLayout } from './useScreenLayout';

export function Card({ lead, style, ...rest }: ViewProps & { lead?: boolean }) {
  const { narrow } = useScreenLayout();

  return (
    <View
      style={[
        styles.card,
        styles.spaced,
        narrow && styles.narrow,
        lead && styles.lead,
        lead && narrow && styles.spaced,
        style,
      ]}
      {...rest}
    />
  );
}

/** A card of rows with a line between each two. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  spaced: { gap: space.sm, padding: space.lg },
  narrow: { padding: space.md },
  lead: { padding: 20, borderRadius: radius.lead, ...glow('orange', 0.1) },
  divider: { height: 1, backgroundColor: colors.border },
});

import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, glow, radius, space } from '@/constants/theme';

import { useRoom } from './useRoom';

export function Card({ lead, style, ...rest }: ViewProps & { lead?: boolean }) {
  const { narrow } = useRoom();
  const padding = (lead ? 20 : space.lg) - (narrow ? space.xs : 0);
  return (
    <View style={[styles.card, styles.spaced, lead && styles.lead, { padding }, style]} {...rest} />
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
  spaced: { gap: space.sm },
  lead: { borderRadius: radius.lead, ...glow('orange', 0.1) },
  divider: { height: 1, backgroundColor: colors.border },
});

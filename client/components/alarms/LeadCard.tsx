import { StyleSheet, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { Card } from '../Card';

/** The card above the rows. Its states share one height, so that the rows keep their place. */
export function LeadCard({ style, ...rest }: ViewProps) {
  return <Card lead style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 308,
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
});

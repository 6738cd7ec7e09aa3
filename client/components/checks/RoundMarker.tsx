import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { type Locale, useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Row } from '../Layout';

export interface Rounds {
  /** From 0. */
  round: number;
  rounds: number;
}

export const roundInWords = ({ t }: Locale, { round, rounds }: Rounds) =>
  t('check.round', { round: round + 1, total: rounds });

/** A dot for each round, and which one this is. `brief` is for a row with little room. */
export function RoundMarker({ round, rounds, brief }: Rounds & { brief?: boolean }) {
  const words = roundInWords(useLocale(), { round, rounds });
  return (
    <Row accessible role="group" aria-label={words} gap={6}>
      <Row gap={space.xs}>
        {Array.from({ length: rounds }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < round && styles.done, index === round && styles.current]}
          />
        ))}
      </Row>
      <AppText size="small" weight="semibold" maxScale={1.2} color="secondary">
        {brief ? `${round + 1}/${rounds}` : words}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.faint },
  done: { backgroundColor: colors.green },
  current: { backgroundColor: colors.orange },
});

import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tint } from '@/constants/theme';
import type { LadderStep } from '@/domain/rings/ladder';
import { localTime } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { spokenLabel } from '@/locales/phrases';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IntensityBars } from './IntensityBars';
import { Row } from './Layout';
import { useScreenLayout } from './useScreenLayout';

interface Props {
  steps: (LadderStep & { booked?: boolean })[];
  zone: string;
}

/** A morning's rings side by side: time, kind and strength. */
export function RingLadder({ steps, zone }: Props) {
  const { t, digits, timeAt } = useLocale();
  const { narrow, largeText } = useScreenLayout();
  return (
    <View style={[styles.ladder, !largeText && styles.across, narrow && styles.close]}>
      {steps.map(({ kind, fireAt, intensity, booked = true }) => {
        const name = t(`kind.${kind}`);
        const label = spokenLabel(
          name,
          timeAt(fireAt, zone),
          booked ? t(`intensity.${intensity}`) : t('verdict.wontRing'),
        );
        return (
          <View
            key={kind + fireAt}
            accessible
            role="group"
            aria-label={label}
            style={[
              styles.step,
              !largeText && styles.third,
              narrow && styles.tight,
              !booked && styles.missing,
            ]}
          >
            <Row spread gap={2}>
              <AppText digits size={narrow ? 'small' : 'body'} weight="heavy">
                {digits(localTime(fireAt, zone))}
              </AppText>
              {booked ? (
                <IntensityBars intensity={intensity} />
              ) : (
                <Icon name="alert-triangle" size={15} color="redText" />
              )}
            </Row>
            <AppText size="caption" color={booked ? 'secondary' : 'redText'}>
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: { gap: space.sm },
  across: { flexDirection: 'row' },
  close: { gap: 6 },
  step: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.border,
  },
  third: { flex: 1 },
  tight: { paddingHorizontal: space.sm },
  missing: { backgroundColor: tint('red', 0.13) },
});

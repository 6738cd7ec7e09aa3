import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { Sunrise } from '@/domain/sun/sunrise';
import { localTime } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { spoken, sunrisePhrase } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const NUMBER_COLORS = { confirmed: 'ink', missed: 'text', noAlarm: 'secondary' } as const;

interface Props {
  date: string;
  outcome: keyof typeof NUMBER_COLORS;
  today: string;
  sunrise: Sunrise;
  beforeSunrise: boolean;
  /** The day that the list and the export are about. */
  marked: boolean;
  zone: string;
  onPress(date: string): void;
}

export function CalendarDay({
  date,
  outcome,
  today,
  sunrise,
  beforeSunrise,
  marked,
  zone,
  onPress,
}: Props) {
  const locale = useLocale();
  const { t } = locale;
  const label = spoken(
    date === today && t('time.today'),
    locale.longDay(date),
    (date < today || outcome !== 'noAlarm') && t(`record.${outcome}`),
    beforeSunrise && t('record.beforeSunrise'),
    sunrisePhrase(locale, sunrise, zone),
  );
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: marked }}
      aria-pressed={marked}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {marked && <View style={styles.marked} />}
      <View style={[styles.disc, outcome !== 'noAlarm' && dayMarks[outcome]]}>
        <AppText
          digits
          size="small"
          maxScale={1.2}
          weight={outcome === 'noAlarm' ? 'regular' : 'heavy'}
          color={NUMBER_COLORS[outcome]}
        >
          {Number(date.slice(8))}
        </AppText>
        {beforeSunrise && (
          <View style={styles.sun}>
            <Icon name="sun" size={13} color="orange" />
          </View>
        )}
      </View>
      <AppText digits size="tiny" color="secondary">
        {typeof sunrise === 'number' ? locale.digits(localTime(sunrise, zone)) : '–'}
      </AppText>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export const dayMarks = StyleSheet.create({
  confirmed: { backgroundColor: colors.green },
  missed: { borderWidth: 2, borderColor: colors.secondary },
});

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingBottom: 5, borderRadius: radius.chip },
  marked: {
    position: 'absolute',
    width: 39,
    height: 39,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colors.orange,
  },
  disc: { ...centered, width: 33, height: 33, margin: 3, borderRadius: 17 },
  sun: {
    ...centered,
    position: 'absolute',
    top: -5,
    right: -8,
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: colors.card,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { RecordedDay } from '@/domain/record/day';
import { localTime } from '@/domain/time';
import { useLocale } from '@/locales/locale';
import { spokenLabel, sunrisePhrase } from '@/locales/phrases';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const NUMBER_COLORS = { confirmed: 'ink', missed: 'text' } as const;

interface Props {
  day: RecordedDay;
  isToday: boolean;
  /** The day is past and its month is loaded, so no outcome means that it had no alarm. */
  isSettled: boolean;
  /** The day that was tapped, or else today. */
  marked: boolean;
  onPress(date: string): void;
}

export function CalendarDay({ day, isToday, isSettled, marked, onPress }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { date, outcome, sunrise, beforeSunrise, zone } = day;
  const label = spokenLabel(
    isToday && t('time.today'),
    locale.longDay(date),
    (outcome || isSettled) && t(`record.${outcome ?? 'noAlarm'}`),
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
      <View style={[styles.disc, outcome && dayMarks[outcome]]}>
        <AppText
          digits
          size="small"
          maxScale={1.15}
          weight={outcome ? 'heavy' : 'regular'}
          color={outcome ? NUMBER_COLORS[outcome] : 'secondary'}
        >
          {Number(date.slice(8))}
        </AppText>
        {beforeSunrise && (
          <View style={styles.sun}>
            <Icon name="sun" size={12} color="orange" />
          </View>
        )}
      </View>
      <AppText digits size="tiny" color="orange" style={styles.sunrise}>
        {typeof sunrise === 'number' ? locale.digits(localTime(sunrise, zone)) : '–'}
      </AppText>
    </Touchable>
  );
}

export const dayMarks = StyleSheet.create({
  confirmed: { backgroundColor: colors.green },
  missed: { borderWidth: 2, borderColor: colors.secondary },
});

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingBottom: 5, borderRadius: radius.chip },
  marked: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    margin: 3,
    borderRadius: 14,
  },
  sunrise: { opacity: 0.85 },
  sun: { position: 'absolute', top: -4, right: -9 },
});

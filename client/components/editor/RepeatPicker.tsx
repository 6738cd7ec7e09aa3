import { StyleSheet, View } from 'react-native';

import { radius, TOUCH_TARGET } from '@/constants/theme';
import { presetOf, REPEAT_PRESETS, toggleDay } from '@/domain/alarms/repeatPresets';
import { useLocale } from '@/locales/locale';

import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Option, OptionGroup } from '../Option';
import { Touchable } from '../Touchable';

interface Props {
  days: number[];
  onChange(days: number[]): void;
}

export function RepeatPicker({ days, onChange }: Props) {
  const { t, week, weekdayLetter, weekdayName } = useLocale();
  const chosen = presetOf(days);
  return (
    <View>
      <Row gap={6}>
        {week.map((day) => (
          <Option
            key={day}
            role="checkbox"
            text={weekdayLetter(day)}
            label={weekdayName(day)}
            selected={days.includes(day)}
            onPress={() => onChange(toggleDay(days, day))}
            style={styles.day}
          />
        ))}
      </Row>
      <OptionGroup label={t('editor.repeat')} style={styles.presets}>
        {REPEAT_PRESETS.map(({ name, days: presetDays }) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`repeat.${name}`)}
            aria-checked={name === chosen}
            onPress={() => onChange(presetDays)}
            style={styles.preset}
          >
            <Chip label={t(`repeat.${name}`)} accent={name === chosen ? 'orange' : undefined} />
          </Touchable>
        ))}
      </OptionGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, minWidth: 0 },
  presets: { flexWrap: 'wrap', rowGap: 0, marginTop: 2, marginBottom: -9 },
  preset: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});

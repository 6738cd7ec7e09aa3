import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { presetOf, REPEAT_PRESETS, toggleDay } from '@/domain/alarms/repeatPresets';
import { useLocale } from '@/locales/locale';

import { Column, Row } from '../Layout';
import { Option } from '../Option';
import { ChipOptions } from './ChipOptions';

interface Props {
  days: number[];
  onChange(days: number[]): void;
}

export function RepeatPicker({ days, onChange }: Props) {
  const { t, week, weekdayLetter, weekdayName } = useLocale();
  return (
    <Column gap={2} style={styles.picker}>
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
      <ChipOptions
        label={t('editor.repeat')}
        options={REPEAT_PRESETS.map((preset) => ({
          text: t(`repeat.${preset.name}`),
          selected: preset.name === presetOf(days),
          onPress: () => onChange(preset.days),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { marginBottom: -space.sm },
  day: { flex: 1, minWidth: 0 },
});

import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { INTENSITIES, type Intensity } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';

import { IntensityBars } from '../IntensityBars';
import { Option, OptionGroup } from '../Option';
import { useScreenLayout } from '../useScreenLayout';

interface Props {
  intensity: Intensity;
  onChange(intensity: Intensity): void;
}

export function IntensityPicker({ intensity, onChange }: Props) {
  const { t } = useLocale();
  const { narrow, largeText } = useScreenLayout();
  return (
    <OptionGroup label={t('editor.intensity')}>
      {INTENSITIES.map((level) => (
        <Option
          key={level}
          text={t(`intensity.${level}`)}
          selected={level === intensity}
          onPress={() => onChange(level)}
          style={[styles.level, !narrow && !largeText && styles.inLine]}
        >
          <IntensityBars intensity={level} />
        </Option>
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  level: { flex: 1, paddingVertical: space.sm },
  inLine: { flexDirection: 'row' },
});

import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Option, OptionGroup } from '../Option';
import { useScreenLayout } from '../useScreenLayout';

interface Props {
  label: string;
  options: { text: string; icon?: IconName; selected: boolean; onPress(): void }[];
}

/** Four tiles across, or two by two with large text. */
export function TileOptions({ label, options }: Props) {
  const { largeText } = useScreenLayout();
  return (
    <OptionGroup label={label} style={largeText && styles.twoRows}>
      {options.map(({ icon, ...option }) => (
        <Option
          key={option.text}
          {...option}
          style={[styles.tile, icon && styles.tall, largeText && styles.half]}
        >
          {icon && <Icon name={icon} size={22} color={option.selected ? 'orange' : 'secondary'} />}
        </Option>
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  twoRows: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: 0 },
  tall: { paddingVertical: space.md },
  half: { flexBasis: '40%' },
});

import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '@/constants/theme';

import { Chip } from '../Chip';
import { OptionGroup } from '../Option';
import { Touchable } from '../Touchable';
import { useScreenLayout } from '../useScreenLayout';

interface Props {
  label: string;
  options: { text: string; selected: boolean; onPress(): void }[];
}

/** Shortcuts that fill in a larger control, as a row of chips. */
export function ChipOptions({ label, options }: Props) {
  const twoByTwo = useScreenLayout().narrow && options.length === 4;
  return (
    <OptionGroup label={label} style={styles.group}>
      {options.map(({ text, selected, onPress }) => (
        <Touchable
          key={text}
          role="radio"
          label={text}
          aria-checked={selected}
          haptic="tick"
          onPress={onPress}
          style={[styles.option, twoByTwo && styles.half]}
        >
          <Chip label={text} accent={selected ? 'orange' : undefined} />
        </Touchable>
      ))}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  half: { minWidth: '45%' },
});

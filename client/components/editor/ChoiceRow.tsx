import { StyleSheet } from 'react-native';

import type { Range } from '@/domain/fields';

import { ListRow } from '../ListRow';
import { Option, OptionGroup } from '../Option';

interface Props {
  name: string;
  detail?: string;
  value: number;
  range: Range;
  onChange(value: number): void;
}

/** A row that sets one of a few small numbers. */
export function ChoiceRow({ name, detail, value, range: { min, max }, onChange }: Props) {
  return (
    <ListRow title={name} detail={detail}>
      <OptionGroup label={name}>
        {Array.from({ length: max - min + 1 }, (_, step) => min + step).map((choice) => (
          <Option
            key={choice}
            text={String(choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
            style={styles.choice}
          />
        ))}
      </OptionGroup>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Three of them are as wide as a stepper.
  choice: { width: 47.3 },
});

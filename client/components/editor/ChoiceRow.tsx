import { StyleSheet } from 'react-native';

import { numbersIn, type Range } from '@/domain/range';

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
export function ChoiceRow({ name, detail, value, range, onChange }: Props) {
  return (
    <ListRow title={name} detail={detail}>
      <OptionGroup label={name}>
        {numbersIn(range).map((choice) => (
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

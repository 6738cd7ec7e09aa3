import { StyleSheet, View } from 'react-native';

import { colors, radius, TOUCH_TARGET, typeScale } from '@/constants/theme';
import type { Range } from '@/domain/range';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { adjustable } from '../keys';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

/** Fixed, so that the buttons stay under the finger whatever the value. */
const VALUE_WIDTH = 66;

interface Props {
  name: string;
  /** Shown in place of the name, under a heading that says the rest. */
  title?: string;
  value: number;
  /** The value in words. */
  text: string;
  range: Range;
  onChange(value: number): void;
}

/** A row that sets a number in steps of one. */
export function Stepper({ name, title = name, value, text, range, onChange }: Props) {
  const { t, textScale } = useLocale();
  const canStep = (step: number) => value + step >= range.min && value + step <= range.max;
  const onStep = (step: number) => canStep(step) && onChange(value + step);
  const button = (step: number) => (
    <Touchable
      label={t(step > 0 ? 'editor.more' : 'editor.less', { name })}
      haptic="tick"
      repeatable
      disabled={!canStep(step)}
      onPress={() => onStep(step)}
      style={styles.button}
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} color={canStep(step) ? 'secondary' : 'edge'} />
    </Touchable>
  );
  return (
    <ListRow title={title}>
      <Row gap={2}>
        {button(-1)}
        <View
          style={[
            styles.value,
            { width: VALUE_WIDTH * Math.min(textScale, typeScale.body.maxScale) },
          ]}
          {...adjustable({ label: name, value, ...range, text, onStep })}
        >
          <AppText center size={text.length > 7 ? 'small' : 'body'} weight="heavy">
            {text}
          </AppText>
        </View>
        {button(1)}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  value: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radius, TOUCH_TARGET } from '@/constants/theme';
import type { Range } from '@/domain/fields';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { adjustable } from '../keys';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface Props {
  name: string;
  minutes: number;
  range: Range;
  onChange(minutes: number): void;
}

/** A row that sets a number of minutes. */
export function Stepper({ name, minutes, range, onChange }: Props) {
  const { t } = useLocale();
  const text = t('time.minutes', { n: minutes });
  const canStep = (step: number) => minutes + step >= range.min && minutes + step <= range.max;
  const onStep = (step: number) => canStep(step) && onChange(minutes + step);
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
    <ListRow title={name}>
      <Row gap={2}>
        {button(-1)}
        <View
          style={styles.value}
          {...adjustable({ label: name, value: minutes, ...range, text, onStep })}
        >
          <AppText weight="heavy">{text}</AppText>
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
    minWidth: 66,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});

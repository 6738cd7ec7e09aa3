import { StyleSheet } from 'react-native';

import { colors, glow, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { useScreenLayout } from '../useScreenLayout';

const TALLEST_KEY = 56;

interface Props {
  /** With a digit, 'erase' or 'submit'. */
  onKey(key: string): void;
}

/** Its keys grow into the height that the problems leave. */
export function Keypad({ onKey }: Props) {
  const { t } = useLocale();
  const { gutter, short } = useScreenLayout();
  const gap = short ? space.xs : space.sm;
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      haptic="tick"
      repeatable
      onPress={() => onKey(digit)}
      style={styles.key}
    >
      <AppText digits size="title" maxScale={1.25}>
        {digit}
      </AppText>
    </Touchable>
  );
  return (
    <Column
      gap={gap}
      style={{ flexGrow: 1, maxHeight: 4 * TALLEST_KEY + 3 * gap, paddingHorizontal: gutter }}
    >
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap={gap} style={styles.row}>
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap={gap} style={styles.row}>
        <Touchable
          label={t('math.erase')}
          haptic="tick"
          repeatable
          onPress={() => onKey('erase')}
          style={styles.key}
        >
          <Icon name="delete" size={22} color="text" />
        </Touchable>
        {digitKey('0')}
        <Touchable
          label={t('math.submit')}
          haptic={null}
          onPress={() => onKey('submit')}
          style={[styles.key, styles.submit]}
        >
          <Icon name="check" size={28} color="ink" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, alignItems: 'stretch' },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  submit: { borderColor: colors.green, backgroundColor: colors.green, ...glow('green', 0.2) },
});

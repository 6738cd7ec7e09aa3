import { StyleSheet } from 'react-native';

import { colors, glow, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { useRoom } from '../useRoom';

interface Props {
  /** With a digit, 'erase' or 'submit'. */
  onKey(key: string): void;
}

export function Keypad({ onKey }: Props) {
  const { t } = useLocale();
  const { gutter, short } = useRoom();
  const gap = short ? 5 : space.sm;
  const key = [styles.key, { height: short ? TOUCH_TARGET : 56 }];
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      haptic="tick"
      repeatable
      onPress={() => onKey(digit)}
      style={key}
    >
      <AppText digits size="title" maxScale={1.25}>
        {digit}
      </AppText>
    </Touchable>
  );
  return (
    <Column gap={gap} style={{ paddingHorizontal: gutter }}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap={gap}>
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap={gap}>
        <Touchable
          label={t('math.erase')}
          haptic="tick"
          repeatable
          onPress={() => onKey('erase')}
          style={key}
        >
          <Icon name="delete" size={22} color="text" />
        </Touchable>
        {digitKey('0')}
        <Touchable
          label={t('math.submit')}
          haptic={null}
          onPress={() => onKey('submit')}
          style={[key, styles.submit]}
        >
          <Icon name="check" size={28} color="ink" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  submit: { borderColor: colors.green, backgroundColor: colors.green, ...glow('green', 0.2) },
});

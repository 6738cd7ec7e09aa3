import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { CHECK_METHODS, type CheckMethod } from '@/domain/alarms/alarm';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Option, OptionGroup } from '../Option';
import { useRoom } from '../useRoom';

const ICONS = { tap: 'target', math: 'divide', type: 'type', shake: 'smartphone' } as const;

interface Props {
  method: CheckMethod;
  onChange(method: CheckMethod): void;
  onTry(): void;
}

export function MethodPicker({ method, onChange, onTry }: Props) {
  const { t } = useLocale();
  const { largeText } = useRoom();
  return (
    <View>
      <OptionGroup label={t('check.title')} style={largeText && styles.twoRows}>
        {CHECK_METHODS.map((one) => (
          <Option
            key={one}
            text={t(`method.${one}`)}
            selected={one === method}
            onPress={() => onChange(one)}
            style={[styles.method, largeText && styles.half]}
          >
            <Icon name={ICONS[one]} size={22} color={one === method ? 'orange' : 'secondary'} />
          </Option>
        ))}
      </OptionGroup>
      <Row spread style={styles.hint}>
        <AppText size="small" color="secondary">
          {t(`methodHint.${method}`)}
        </AppText>
        <Button small look="link" icon="play" label={t('editor.tryIt')} onPress={onTry} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  twoRows: { flexWrap: 'wrap' },
  method: { flexGrow: 1, flexBasis: 0, paddingVertical: space.md },
  half: { flexBasis: '40%' },
  hint: { marginBottom: -space.md },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { MAX_LABEL_LENGTH } from '@/domain/alarms/alarm';
import { labelLength } from '@/domain/alarms/label';
import { useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Field } from '../Field';
import { Row } from '../Layout';
import { Notice } from '../Notice';

interface Props {
  label: string;
  onChange(label: string): void;
}

/**
 * Uncontrolled and with no `maxLength`, since either can break Korean and Chinese composition or cut
 * an emoji in two. A label that is too long stays whole, and Save waits until it is shortened.
 */
export function LabelField({ label, onChange }: Props) {
  const { t } = useLocale();
  const [initial] = useState(label);
  const [focused, setFocused] = useState(false);
  const length = labelLength(label);
  const tooLong = length > MAX_LABEL_LENGTH;
  return (
    <>
      <Row style={[styles.frame, focused && styles.focused, tooLong && styles.tooLong]}>
        <Field
          label={t('editor.label')}
          typography={{ weight: 'semibold' }}
          defaultValue={initial}
          placeholder={t('editor.labelHint')}
          enterKeyHint="done"
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.field}
        />
        <AppText
          digits
          size="caption"
          color={tooLong ? 'redText' : 'secondary'}
          style={styles.count}
        >
          {`${length} / ${MAX_LABEL_LENGTH}`}
        </AppText>
      </Row>
      {tooLong && <Notice text={t('save.labelTooLong')} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.orange },
  tooLong: { borderColor: colors.red },
  field: { flex: 1, minHeight: 50 },
  count: { flexShrink: 0 },
});

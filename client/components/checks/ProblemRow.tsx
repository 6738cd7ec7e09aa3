import { useEffect, useEffectEvent, useRef } from 'react';
import { Animated, type LayoutChangeEvent, StyleSheet, type TextInput } from 'react-native';

import { colors, radius, space, tint, TOUCH_TARGET } from '@/constants/theme';
import { answerTo, type Problem } from '@/domain/checks/math';
import { type Locale, useLocale } from '@/locales/locale';

import { AppText } from '../AppText';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';
import { useFeedbackMotion } from './useFeedbackMotion';

const OPERATOR_NAMES = { '+': 'plus', '−': 'minus', '×': 'times' } as const;

export const problemInWords = ({ t }: Locale, { left, operator, right }: Problem) =>
  t(`math.${OPERATOR_NAMES[operator]}`, { left, right });

interface Props {
  problem: Problem;
  active: boolean;
  typed: string;
  /** Counts the presses on the keypad. */
  presses: number;
  onFocus(): void;
  onType(text: string): void;
  onSubmit(): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function ProblemRow({
  problem,
  active,
  typed,
  presses,
  onFocus,
  onType,
  onSubmit,
  onLayout,
}: Props) {
  const { left, operator, right, solved } = problem;
  const words = problemInWords(useLocale(), problem);
  const { short } = useScreenLayout();
  const field = useRef<TextInput>(null);
  const feedback = useFeedbackMotion(1.04);

  // The field keeps the focus, also past a press on the keypad, so that a hardware
  // keyboard reaches it.
  useEffect(() => {
    if (active) field.current?.focus();
  }, [active, presses]);

  const state = `${words} ${solved}`;
  const shown = useRef(state);
  const react = useEffectEvent(() => (solved ? feedback.pop() : feedback.wobble()));
  useEffect(() => {
    if (shown.current !== state) react();
    shown.current = state;
  }, [state]);

  const type = { digits: true, size: short ? 'title' : 'hero', maxScale: 1.15 } as const;
  return (
    <Animated.View
      testID="problem"
      onLayout={onLayout}
      style={[styles.row, short && styles.low, active && styles.active, feedback.style]}
    >
      <AppText aria-hidden {...type} color={active ? 'text' : 'secondary'}>
        {left}
        <AppText {...type} color={active ? 'orange' : 'secondary'}>{` ${operator} `}</AppText>
        {right}
      </AppText>
      <Row gap={0} style={[styles.answer, solved && styles.solved]}>
        <Field
          ref={field}
          label={words}
          typography={{ ...type, color: solved ? 'green' : 'text' }}
          inputMode="none"
          contextMenuHidden
          readOnly={solved}
          value={solved ? String(answerTo(problem)) : typed}
          submitBehavior="submit"
          blurOnSubmit={false}
          onFocus={onFocus}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
        {solved && <Icon name="check" size={20} color="green" />}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexGrow: 1,
    maxHeight: 72,
    paddingVertical: space.xs,
    paddingRight: 10,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  low: { maxHeight: 60, paddingVertical: 1, paddingRight: 3, borderRadius: radius.control },
  active: { borderColor: colors.orange },
  answer: { width: 112, borderRadius: radius.tile, backgroundColor: colors.recessed },
  solved: { paddingRight: space.lg, paddingLeft: space.xs, backgroundColor: tint('green', 0.12) },
  field: { flex: 1, height: TOUCH_TARGET, textAlign: 'center' },
});

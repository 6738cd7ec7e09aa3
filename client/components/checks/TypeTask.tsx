import { useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { colors, radius, space, tint } from '@/constants/theme';
import {
  beforeMistake,
  lacksOnlyFinalMark,
  looksPasted,
  typingProgress,
} from '@/domain/checks/typing';
import { useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { playHaptic } from '../haptics';
import { Row } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';
import { TaskBody, type TaskProps } from './TaskBody';
import { useFeedbackMotion } from './useFeedbackMotion';

export function TypeTask({ task, round, rounds, onChange }: TaskProps<'type'>) {
  const { sentence, typed } = task;
  const { t } = useLocale();
  const { short } = useScreenLayout();
  const feedback = useFeedbackMotion();
  // A controlled field breaks Korean and Chinese composition, so text is put back by a new field.
  const [field, setField] = useState({ version: 0, text: typed, fresh: true });
  const accepted = useRef(typed);
  const [pasted, setPasted] = useState(false);

  const { matched, wrong } = typingProgress(typed, sentence);
  const expected = sentence.charAt(matched);

  function accept(text: string) {
    accepted.current = text;
    setPasted(false);
    onChange({ ...task, typed: text });
  }

  const restoreField = () =>
    setField({ version: field.version + 1, text: accepted.current, fresh: true });

  function change(text: string) {
    const refused = looksPasted(accepted.current, text, sentence);
    if (refused || (!wrong && typingProgress(text, sentence).wrong)) {
      playHaptic('error');
      feedback.wobble();
    }
    if (!refused) return accept(text);
    setPasted(true);
    restoreField();
  }

  function eraseMistake() {
    accept(beforeMistake(accepted.current, sentence));
    restoreField();
  }

  function advice() {
    if (pasted) return { text: t('typing.pasted'), color: 'redText' } as const;
    if (wrong) return { text: t('typing.mistake'), color: 'redText' } as const;
    if (!lacksOnlyFinalMark(typed, sentence)) return null;
    return { text: t('typing.finalMark'), color: 'orange' } as const;
  }

  const note = advice();
  const height = short ? 46 : 56;
  const type = {
    size: short ? 'heading' : 'title',
    weight: 'semibold',
    maxScale: 1.3,
    selectable: false,
  } as const;
  return (
    <TaskBody fitContent round={round} rounds={rounds} title={t('typing.title')}>
      <Card style={short ? styles.low : styles.tall}>
        <AppText {...type} testID="sentence">
          <AppText {...type} color="green">
            {sentence.slice(0, matched)}
          </AppText>
          <AppText {...type} style={[styles.next, wrong && styles.wrong]}>
            {expected}
          </AppText>
          {sentence.slice(matched + 1)}
        </AppText>
      </Card>
      <Row>
        <Animated.View style={[styles.entry, feedback.style]}>
          <Field
            key={field.version}
            label={t('typing.field')}
            placeholder={t('typing.placeholder')}
            typography={{ size: 'heading', weight: 'regular', maxScale: 1.3 }}
            defaultValue={field.text}
            selection={
              field.fresh ? { start: field.text.length, end: field.text.length } : undefined
            }
            onLayout={() => setField((current) => ({ ...current, fresh: false }))}
            onChangeText={change}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            contextMenuHidden
            submitBehavior="submit"
            blurOnSubmit={false}
            style={[styles.field, { height }, wrong && styles.wrongField]}
          />
        </Animated.View>
        {wrong && (
          <Button
            iconOnly
            look="tinted"
            icon="delete"
            label={t('typing.erase')}
            onPress={eraseMistake}
            style={{ width: height, height }}
          />
        )}
      </Row>
      <AppText
        size={short ? 'caption' : 'small'}
        maxScale={1.4}
        weight={note ? 'semibold' : 'regular'}
        color={note?.color ?? 'secondary'}
      >
        {note?.text ?? t('typing.hint')}
      </AppText>
      <Announcer
        message={
          wrong && !pasted ? t('typing.expected', { character: expected }) : (note?.text ?? '')
        }
      />
    </TaskBody>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1 },
  tall: { padding: 20 },
  low: { paddingVertical: space.sm },
  next: { textDecorationLine: 'underline', textDecorationColor: colors.orange },
  wrong: { backgroundColor: tint('red', 0.55), textDecorationColor: colors.red },
  field: {
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.orange,
    backgroundColor: colors.recessed,
  },
  wrongField: { borderColor: colors.red },
});

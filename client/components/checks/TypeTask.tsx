import { useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { colors, radius, space, tint } from '@/constants/theme';
import { looksPasted, typingProgress } from '@/domain/checks/typing';
import { useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Field } from '../Field';
import { buzz } from '../haptics';
import { useRoom } from '../useRoom';
import { TaskBody, type TaskProps } from './TaskBody';
import { useReaction } from './useReaction';

export function TypeTask({ task, onChange }: TaskProps<'type'>) {
  const { sentence, typed } = task;
  const { t } = useLocale();
  const { short } = useRoom();
  const reaction = useReaction();
  // A controlled field breaks Korean and Chinese composition, so text is put back by a new field.
  const [field, setField] = useState({ edition: 0, text: typed, fresh: true });
  const accepted = useRef(typed);
  const [pasted, setPasted] = useState(false);

  const { matched, wrong } = typingProgress(typed, sentence);
  const expected = sentence.charAt(matched);

  function change(text: string) {
    const refused = looksPasted(accepted.current, text, sentence);
    setPasted(refused);
    if (refused || (!wrong && typingProgress(text, sentence).wrong)) {
      buzz('error');
      reaction.wobble();
    }
    if (refused)
      return setField({ edition: field.edition + 1, text: accepted.current, fresh: true });
    accepted.current = text;
    onChange({ ...task, typed: text });
  }

  const problem = (pasted && t('typing.pasted')) || (wrong && t('typing.mistake'));
  const type = {
    size: short ? 'heading' : 'title',
    weight: 'semibold',
    maxScale: 1.3,
    selectable: false,
  } as const;
  return (
    <TaskBody snug title={t('typing.title')}>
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
      <Animated.View style={reaction.style}>
        <Field
          key={field.edition}
          label={t('typing.field')}
          typography={{ size: 'heading', weight: 'regular', maxScale: 1.3 }}
          defaultValue={field.text}
          selection={field.fresh ? { start: field.text.length, end: field.text.length } : undefined}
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
          style={[styles.field, { height: short ? 46 : 56 }, wrong && styles.wrongField]}
        />
      </Animated.View>
      <AppText
        size={short ? 'caption' : 'small'}
        maxScale={1.4}
        color={problem ? 'redText' : 'secondary'}
      >
        {problem || t('typing.hint')}
      </AppText>
      <Announcer
        message={wrong && !pasted ? t('typing.expected', { character: expected }) : problem || ''}
      />
    </TaskBody>
  );
}

const styles = StyleSheet.create({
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

import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { CheckTask } from '@/domain/checks/task';

import { AppText, type Typography } from '../AppText';
import { Row } from '../Layout';
import { useScreenLayout } from '../useScreenLayout';
import { RoundMarker, type Rounds } from './RoundMarker';

export interface TaskProps<Method extends CheckTask['method']> extends Rounds {
  task: Extract<CheckTask, { method: Method }>;
  onChange(task: CheckTask): void;
}

interface Props extends Rounds, PropsWithChildren {
  title: string;
  /** For a message that takes the title's place. */
  titleType?: Typography;
  /** Takes only the height it needs, so that what follows sits right under it. */
  fitContent?: boolean;
  ref?: Ref<ScrollView>;
}

/** The part of a task that scrolls when a keyboard or large text leaves it too little room. */
export function TaskBody({ title, titleType, round, rounds, fitContent, ref, children }: Props) {
  const { gutter, short } = useScreenLayout();
  const spacing = short ? space.xs : 10;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      style={fitContent && styles.fitContent}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingVertical: spacing, gap: spacing },
      ]}
    >
      <Row spread style={short ? styles.lowTitle : styles.title}>
        <AppText
          role="heading"
          size={short ? 'body' : 'title'}
          weight="heavy"
          maxScale={short ? 1.2 : 1}
          style={styles.words}
          {...titleType}
        >
          {title}
        </AppText>
        {rounds > 1 && <RoundMarker brief round={round} rounds={rounds} />}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fitContent: { flexGrow: 0 },
  content: { flexGrow: 1 },
  title: { marginTop: space.sm },
  lowTitle: { minHeight: 26 },
  words: { flex: 1 },
});

import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { CheckTask } from '@/domain/checks/task';

import { AppText } from '../AppText';
import { useRoom } from '../useRoom';

export interface TaskProps<Method extends CheckTask['method']> {
  task: Extract<CheckTask, { method: Method }>;
  onChange(task: CheckTask): void;
}

interface Props extends PropsWithChildren {
  title: string;
  /** Takes only the height it needs, so that what follows sits right under it. */
  snug?: boolean;
  ref?: Ref<ScrollView>;
}

/** The part of a task that scrolls when a keyboard or large text leaves it too little room. */
export function TaskBody({ title, snug, ref, children }: Props) {
  const { gutter, short } = useRoom();
  const spacing = short ? 6 : space.md;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      style={snug && styles.snug}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingVertical: spacing, gap: spacing },
      ]}
    >
      <AppText
        role="heading"
        size={short ? 'body' : 'title'}
        weight="heavy"
        maxScale={1.2}
        style={!short && styles.title}
      >
        {title}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  content: { flexGrow: 1 },
  title: { marginTop: space.sm },
});

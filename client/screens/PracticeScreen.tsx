import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { CheckView } from '@/components/checks/CheckView';
import { NoCheckView } from '@/components/checks/NoCheckView';
import { PassedView } from '@/components/checks/PassedView';
import type { StackProps } from '@/constants/routes';
import { dealTask, type Progress, submitTask } from '@/domain/checks/task';
import { MINUTE, SECOND } from '@/domain/time';
import { useMoment } from '@/hooks/useMoment';
import { usePorts } from '@/hooks/usePorts';
import { useLocale } from '@/locales/locale';

/**
 * The real check on a task of its own. It never touches the store, so it records and cancels
 * nothing.
 */
export function PracticeScreen({ navigation, route }: StackProps<'Practice'>) {
  const { checkMethod, rounds, windowMin, backupCount } = route.params;
  const { t, language } = useLocale();
  const { motion, random, clock } = usePorts();
  const dealing = { language, lastSentence: null, random: random.fraction };
  const [startedAt] = useState(() => clock.now());
  /** Null once passed. */
  const [progress, setProgress] = useState<Progress | null>(() => ({
    round: 0,
    task: dealTask(checkMethod, dealing),
  }));
  const deadline = startedAt + windowMin * MINUTE;
  const { now } = useMoment(SECOND, deadline);

  // Under a real check it must not take the shakes or the keyboard.
  if (!useIsFocused()) return null;
  if (!progress)
    return (
      <PassedView
        title={t('check.practiceDone')}
        subtitle={t('check.practiceNote')}
        onDone={navigation.goBack}
      />
    );
  if (now >= deadline) {
    return (
      <NoCheckView
        label={t('check.practice')}
        icon="clock"
        title={t('check.timeUp')}
        body={t(backupCount > 0 ? 'check.practiceOver' : 'check.practiceOverNoBackup')}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <CheckView
      countdown={{
        title: t('check.title'),
        label: t('check.practice'),
        leftMs: deadline - now,
        totalMs: deadline - startedAt,
        after: { text: t('check.practiceNote') },
      }}
      startedAt={startedAt}
      method={checkMethod}
      rounds={rounds}
      {...progress}
      onChange={(task) => setProgress(submitTask({ ...progress, task }, rounds, dealing))}
      exit={{ label: t('check.endPractice'), onPress: navigation.goBack }}
      sensor={motion}
      random={random.fraction}
    />
  );
}

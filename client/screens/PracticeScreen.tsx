import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { CheckView } from '@/components/checks/CheckView';
import { LapsedView } from '@/components/checks/LapsedView';
import { Passed } from '@/components/checks/Passed';
import { dealTask, isComplete } from '@/domain/checks/task';
import { MINUTE, SECOND } from '@/domain/time';
import { useMoment } from '@/hooks/useMoment';
import { usePorts } from '@/hooks/usePorts';
import { useLocale } from '@/locales/locale';
import type { StackProps } from '@/navigation/routes';

/**
 * The real check on a task of its own. It never touches the store, so it records and cancels
 * nothing.
 */
export default function PracticeScreen({ navigation, route }: StackProps<'Practice'>) {
  const { checkMethod, windowMin } = route.params;
  const { t, language } = useLocale();
  const { motion, random, clock } = usePorts();
  const [deadline] = useState(() => clock.now() + windowMin * MINUTE);
  const [task, setTask] = useState(() =>
    dealTask(checkMethod, { language, lastSentence: null, random: random.fraction }),
  );
  const [passed, setPassed] = useState(false);
  const { now } = useMoment(SECOND, deadline);

  // Under a real check it must not take the shakes or the keyboard.
  if (!useIsFocused()) return null;
  if (passed)
    return (
      <Passed
        title={t('check.practiceDone')}
        subtitle={t('check.practiceNote')}
        onDone={navigation.goBack}
      />
    );
  if (now >= deadline) {
    return (
      <LapsedView
        label={t('check.practice')}
        icon="clock"
        title={t('check.timeUp')}
        body={t('check.practiceOver')}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <CheckView
      label={t('check.practice')}
      leftMs={deadline - now}
      totalMs={windowMin * MINUTE}
      after={{ text: t('check.practiceNote') }}
      method={checkMethod}
      task={task}
      onChange={(next) => (isComplete(next) ? setPassed(true) : setTask(next))}
      exit={{ label: t('check.endPractice'), onPress: navigation.goBack }}
      sensor={motion}
      random={random.fraction}
    />
  );
}

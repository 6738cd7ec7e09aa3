import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';

import type { Accent } from '@/constants/theme';
import type { CheckMethod } from '@/domain/alarms/alarm';
import { dealProblems } from '@/domain/checks/math';
import { type CheckTask, isComplete } from '@/domain/checks/task';
import { SECOND } from '@/domain/time';
import { type Locale, useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { playHaptic } from '../haptics';
import { CheckFrame, type Frame } from './CheckFrame';
import { isUrgent } from './Countdown';
import { MathTask } from './MathTask';
import { roundInWords, type Rounds } from './RoundMarker';
import { ShakeTask } from './ShakeTask';
import { TapTask } from './TapTask';
import { TouchWatcher } from './TouchWatcher';
import { TypeTask } from './TypeTask';
import { useIdleVibration } from './useIdleVibration';
import type { Accelerometer } from './useShakes';

const FLASH_MS = 400;
/** So that a thumb aiming at 0 does not land on the exit. */
const KEYPAD_CLEARANCE = 20;

/** The time left at each whole minute, at 30 seconds and at 10. Empty at other times. */
function timeLeftAnnouncement({ t }: Locale, leftMs: number) {
  const seconds = Math.ceil(leftMs / SECOND);
  if (seconds === 30 || seconds === 10) return t('check.secondsLeft', { count: seconds });
  return seconds > 0 && seconds % 60 === 0 ? t('check.minutesLeft', { count: seconds / 60 }) : '';
}

interface Props extends Omit<Frame, 'accent'>, Rounds {
  /** What the alarm asks for. The task differs from it when Shake has no sensor. */
  method: CheckMethod;
  task: CheckTask;
  /** It changes when another ring is stopped during the check, and Tap then waits again. */
  startedAt: number;
  onChange(task: CheckTask): void;
  sensor: Accelerometer;
  random(): number;
}

/** The Wake-Up Check, real or practice. */
export function CheckView(props: Props) {
  const { method, task, round, rounds, startedAt, countdown, exit } = props;
  const { onChange, sensor, random } = props;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const locale = useLocale();
  const noteInput = useIdleVibration();
  const [flash, setFlash] = useState<Accent | null>(null);
  useEffect(() => {
    if (!flash) return;
    const timer = setTimeout(() => setFlash(null), FLASH_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  function change(next: CheckTask) {
    noteInput();
    if (isComplete(next) && round + 1 < rounds) {
      playHaptic('success');
      setFlash('green');
    }
    onChange(next);
  }

  const accent = flash ?? (isUrgent(countdown.leftMs) ? 'red' : 'orange');
  const frame = { accent, countdown, exit };
  const shared = { round, rounds, onChange: change };

  function taskView(): ReactElement {
    switch (task.method) {
      case 'tap':
        return <TapTask key={`${round} ${startedAt}`} {...shared} task={task} frame={frame} />;
      case 'math':
        return (
          <CheckFrame {...frame} clearance={KEYPAD_CLEARANCE}>
            <MathTask
              key={round}
              {...shared}
              task={task}
              notice={method === 'shake' ? locale.t('shake.noSensor') : null}
              random={random}
              onInput={noteInput}
              onFlash={setFlash}
            />
          </CheckFrame>
        );
      case 'type':
        return (
          <CheckFrame {...frame} clearance={0}>
            <TypeTask key={round} {...shared} task={task} />
          </CheckFrame>
        );
      case 'shake':
        return (
          <CheckFrame {...frame}>
            <ShakeTask
              key={round}
              {...shared}
              task={task}
              sensor={sensor}
              onNoSensor={() => onChange({ method: 'math', problems: dealProblems(random) })}
            />
          </CheckFrame>
        );
    }
  }

  return (
    <TouchWatcher onTouch={noteInput}>
      {taskView()}
      <Announcer message={round > 0 ? roundInWords(locale, { round, rounds }) : ''} />
      <Announcer message={timeLeftAnnouncement(locale, countdown.leftMs)} />
    </TouchWatcher>
  );
}

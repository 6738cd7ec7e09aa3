import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, space } from '@/constants/theme';
import type { CheckMethod } from '@/domain/alarms/alarm';
import { dealProblems } from '@/domain/checks/math';
import type { CheckTask } from '@/domain/checks/task';
import { SECOND } from '@/domain/time';
import { type Locale, useLocale } from '@/locales/locale';

import { Announcer } from '../Announcer';
import { Button } from '../Button';
import { Page, PageScroll } from '../Page';
import { useRoom } from '../useRoom';
import { AfterFirstPaint } from './AfterFirstPaint';
import { CountdownBar, CountdownDial, type CountdownProps, isUrgent } from './Countdown';
import { MathTask } from './MathTask';
import { Ripples } from './Ripples';
import { ShakeTask } from './ShakeTask';
import { TapTask } from './TapTask';
import { TypeTask } from './TypeTask';
import type { Accelerometer } from './useShakes';

const FLASH_MS = 400;

/** The time left at each whole minute, at 30 seconds and at 10. Otherwise nothing. */
function milestone({ t }: Locale, leftMs: number) {
  const seconds = Math.ceil(leftMs / SECOND);
  if (seconds === 30 || seconds === 10) return t('check.secondsLeft', { count: seconds });
  return seconds > 0 && seconds % 60 === 0 ? t('check.minutesLeft', { count: seconds / 60 }) : '';
}

interface Props extends CountdownProps {
  /** What the alarm asks for. The task differs from it when Shake has no sensor. */
  method: CheckMethod;
  task: CheckTask;
  onChange(task: CheckTask): void;
  exit: { label: string; onPress(): void };
  sensor: Accelerometer;
  random(): number;
}

/** The Wake-Up Check, real or practice: the countdown, the task and a way out. */
export function CheckView({ method, task, onChange, exit, sensor, random, ...countdown }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const locale = useLocale();
  const { short, top } = useRoom();
  const [flash, setFlash] = useState<Accent | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setFlash(null), FLASH_MS);
    return () => clearTimeout(timer);
  }, [flash]);

  const accent = flash ?? (isUrgent(countdown.leftMs) ? 'red' : 'orange');
  const dial = short ? 170 : 250;
  const isTap = task.method === 'tap';
  return (
    <Page
      backdrop={{
        accent,
        centerY: isTap ? top + 40 + dial * 0.6 : undefined,
        children: (
          <AfterFirstPaint>
            <Ripples accent={accent} />
          </AfterFirstPaint>
        ),
      }}
      header={!isTap && <CountdownBar {...countdown} />}
      footer={
        <Button
          look="secondary"
          small={short}
          {...exit}
          style={task.method !== 'type' && { marginTop: short ? 6 : space.md }}
        />
      }
    >
      {task.method === 'tap' && (
        <>
          <PageScroll foot="footer">
            <View style={styles.dial}>
              <CountdownDial size={dial} {...countdown} />
            </View>
          </PageScroll>
          <TapTask task={task} onChange={onChange} />
        </>
      )}
      {task.method === 'math' && (
        <MathTask
          task={task}
          notice={method === 'shake' ? locale.t('shake.noSensor') : null}
          random={random}
          onChange={onChange}
          onVerdict={setFlash}
        />
      )}
      {task.method === 'type' && <TypeTask task={task} onChange={onChange} />}
      {task.method === 'shake' && (
        <ShakeTask
          task={task}
          sensor={sensor}
          onChange={onChange}
          onNoSensor={() => onChange({ method: 'math', problems: dealProblems(random) })}
        />
      )}
      <Announcer message={milestone(locale, countdown.leftMs)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  dial: { paddingTop: space.md },
});

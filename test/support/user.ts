/** What a user does in the app, through the same commands as the screens. */
import { type AlarmSettings, DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { SHAKES_NEEDED } from '@/domain/checks/shake';
import type { CheckTask } from '@/domain/checks/task';
import { byFireTime, isHeld } from '@/domain/rings/ring';
import { selectEvents } from '@/store/selectors/record';
import { saveAlarm } from '@/store/thunks/alarms';
import { readBackUntil } from '@/store/thunks/history';
import { confirmAwake, takeCheckEarly, updateTask } from '@/store/thunks/wakeUp';

import { heardAs } from '../systems/heard';
import { settle, type TestPhone } from './testPhone';

export const alarmNamed = (phone: TestPhone, label: string) =>
  phone.state.agenda.alarms.find((alarm) => alarm.label === label);

/** Creates or edits the alarm with this label. */
export function save(phone: TestPhone, label: string, settings: Partial<AlarmSettings> = {}) {
  const old = alarmNamed(phone, label);
  const id = old?.id ?? phone.ports.random.uuid();
  return phone.store.dispatch(saveAlarm(id, { ...DEFAULT_SETTINGS, ...old, label, ...settings }));
}

function completed(task: CheckTask): CheckTask {
  if (task.method === 'math') {
    return { ...task, problems: task.problems.map((problem) => ({ ...problem, solved: true })) };
  }
  if (task.method === 'type') return { ...task, typed: task.sentence };
  return task.method === 'shake' ? { ...task, count: SHAKES_NEEDED } : task;
}

/** Completes every round. It tries even if the check has run out, and leaves refusing to the app. */
export async function passCheck(phone: TestPhone) {
  const { store } = phone;
  const rounds = Array.from({ length: phone.state.agenda.waking?.check?.rounds ?? 0 }, () => {
    const { dealt } = store.getState().tasks;
    return dealt && store.dispatch(updateTask(dealt, completed(dealt.task)));
  });
  await Promise.all(rounds);
}

export async function exitHonestly(phone: TestPhone) {
  const id = phone.state.agenda.waking?.check?.id;
  if (id) await phone.store.dispatch(confirmAwake(id, 'honestExit'));
}

export const startCheck = (phone: TestPhone) => phone.store.dispatch(takeCheckEarly());

/** The rings that `listPending` reports as held and still to fire, soonest first. */
export async function heldRings(phone: TestPhone) {
  const copy = phone.copy();
  const rings = await copy.system.scheduler.listPending();
  copy.system.appEnded();
  return rings
    .filter((ring) => isHeld(ring) && ring.next)
    .map((ring) => ({ ...heardAs(ring, ring.next.fireAt), ...ring }))
    .sort(byFireTime);
}

/** Waits for a ring and answers it on the system's screen. */
export async function answerAt(
  phone: TestPhone,
  time: string | number,
  action: 'stop' | 'snooze' = 'stop',
) {
  await phone.waitUntil(time);
  await phone.system.answer(action);
  await settle();
}

/** The whole record, oldest first. */
export async function allEvents(phone: TestPhone) {
  await phone.store.dispatch(readBackUntil(() => false));
  return [...selectEvents(phone.state)].sort((a, b) => a.firstRingAt - b.firstRingAt);
}

/** What a user does in the app, through the same commands as the screens. */
import { type AlarmSettings, DEFAULT_SETTINGS } from '@/domain/alarms/alarm';
import { SHAKES_NEEDED } from '@/domain/checks/shake';
import type { CheckTask } from '@/domain/checks/task';
import { selectActiveCheck, selectLeadMorning, selectTask } from '@/store/selectors/waking';
import { selectEvents } from '@/store/selectors/record';
import { saveAlarm } from '@/store/thunks/alarms';
import { readBackUntil } from '@/store/thunks/history';
import { confirmAwake, takeCheckEarly, updateTask } from '@/store/thunks/wakeUp';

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

/** The check on screen, even one that has run out, so that refusing it is left to the app. */
const checkOnScreen = ({ state }: TestPhone) =>
  (selectActiveCheck(state) ?? state.session.watched)?.check?.id;

export async function passCheck(phone: TestPhone) {
  const id = checkOnScreen(phone);
  const task = id && selectTask(phone.state, id);
  if (id && task) await phone.store.dispatch(updateTask(id, completed(task)));
}

export async function exitHonestly(phone: TestPhone) {
  const id = checkOnScreen(phone);
  if (id) await phone.store.dispatch(confirmAwake(id, 'honestExit'));
}

export async function startCheck(phone: TestPhone) {
  const lead = selectLeadMorning(phone.state);
  if (lead) await phone.store.dispatch(takeCheckEarly(lead.morning));
}

/** Waits for a ring and answers it on the system's screen. */
export async function answerAt(
  phone: TestPhone,
  time: string | number,
  action: 'stop' | 'snooze' = 'stop',
) {
  await phone.waitUntil(time);
  phone.system.answer(action);
  await settle();
}

/** The whole record, oldest first. */
export async function allEvents(phone: TestPhone) {
  await phone.store.dispatch(readBackUntil(() => false));
  return [...selectEvents(phone.state)].sort((a, b) => a.firstRingAt - b.firstRingAt);
}

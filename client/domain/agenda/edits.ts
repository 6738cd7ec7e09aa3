/** What the user does to alarms. */
import { type Alarm, type AlarmSettings, type Pause, repeats } from '../alarms/alarm';
import { armAlarm } from '../alarms/arm';
import { pauseThrough, pauseUntil, remainingPause } from '../alarms/pause';
import type { Moment } from '../time';
import { nextMorning } from '../waking/morning';
import { type Agenda, findAlarm, withEvidence } from './agenda';
import { endWaking } from './endWaking';

/** Adds, replaces or, with null, removes an alarm. */
function put(agenda: Agenda, id: string, alarm: Alarm | null, { now }: Moment): Agenda {
  const before = findAlarm(agenda, id) ?? null;
  const alarms = before
    ? agenda.alarms.map((one) => (one === before ? alarm : one))
    : [...agenda.alarms, alarm];
  return {
    ...withEvidence(agenda, { edits: [...agenda.evidence.edits, { id, at: now, before }] }),
    alarms: alarms.filter((one) => one !== null),
  };
}

const liveMornings = ({ waking }: Agenda, id: string) =>
  waking?.mornings.filter(({ alarmId }) => alarmId === id) ?? [];

/** What the editor hands in. */
export interface AlarmDraft {
  id: string;
  settings: AlarmSettings;
  /** Left out, the alarm keeps the pause that it has. */
  pause?: Pause | null;
}

/** Creates or edits an alarm, and switches it on. */
export function saveAlarm(agenda: Agenda, draft: AlarmDraft, moment: Moment): Agenda {
  // An alarm that is saved rings, even at an instant confirmed before the clock was set back.
  const confirmed = agenda.confirmed.filter(
    (one) => one.alarmId !== draft.id || one.firstRingAt <= moment.now,
  );
  return { ...put(agenda, draft.id, alarmFrom(agenda, draft, moment), moment), confirmed };
}

/** The alarm that saving a draft gives. The editor shows this, so it cannot differ from Save. */
export function alarmFrom(agenda: Agenda, draft: AlarmDraft, moment: Moment): Alarm {
  const { now } = moment;
  const old = findAlarm(agenda, draft.id);
  const { id, settings, pause = old ? remainingPause(old, moment) : null } = draft;
  const armed = armAlarm({ id, createdAt: old?.createdAt ?? now, pause }, settings, moment);
  // Saving a one-time alarm during its morning, with the same time, does not set it again.
  const underWay = liveMornings(agenda, id).find(
    ({ settings: live }) =>
      !repeats(live) && live.hour === armed.hour && live.minute === armed.minute,
  );
  const keepsDate = underWay && !repeats(armed) && armed.pickedDate === null;
  return keepsDate ? { ...armed, onceDate: underWay.date } : armed;
}

/** During the alarm's morning this is an honest exit from the whole waking. */
export function switchOff(agenda: Agenda, id: string, moment: Moment): Agenda {
  const alarm = findAlarm(agenda, id);
  if (!alarm) return agenda;
  const off = put(
    agenda,
    id,
    { ...alarm, enabled: false, pause: null, unansweredAt: null },
    moment,
  );
  return liveMornings(agenda, id).length > 0 ? endWaking(off, moment) : off;
}

export const deleteAlarm = (agenda: Agenda, id: string, moment: Moment) =>
  put(switchOff(agenda, id, moment), id, null, moment);

/** Leaves out the dates up to `until`, or with null the next morning alone. */
export function pauseAlarm(agenda: Agenda, id: string, until: string | null, moment: Moment) {
  const alarm = findAlarm(agenda, id);
  const next = alarm && repeats(alarm) && nextMorning(alarm, agenda.confirmed, moment);
  if (!next) return agenda;
  const pause = until
    ? pauseUntil(alarm, next.date, until, moment)
    : pauseThrough(alarm, next.date, moment);
  return put(agenda, id, { ...alarm, pause }, moment);
}

export function setPause(agenda: Agenda, id: string, pause: Pause | null, moment: Moment): Agenda {
  const alarm = findAlarm(agenda, id);
  return alarm?.enabled ? put(agenda, id, { ...alarm, pause }, moment) : agenda;
}

/** Takes back a skip or a switching off. */
export const restoreAlarm = (agenda: Agenda, before: Alarm, moment: Moment) =>
  findAlarm(agenda, before.id) ? put(agenda, before.id, before, moment) : agenda;

/** What the user does to alarms. Each takes an agenda that has been advanced to the present. */
import {
  type Alarm,
  type AlarmSettings,
  armAlarm,
  repeats,
  skippedOccurrence,
} from '../alarms/alarm';
import { nextMorning } from '../waking/morning';
import type { SavedLocation } from '../sun/place';
import { type Agenda, findAlarm } from './agenda';
import { closeAsSuccess, liveMornings } from './close';

const change = (agenda: Agenda, id: string, fields: Partial<Alarm>): Agenda => ({
  ...agenda,
  alarms: agenda.alarms.map((alarm) => (alarm.id === id ? { ...alarm, ...fields } : alarm)),
});

/** Creates or edits an alarm, and switches it on. */
export function saveAlarm(agenda: Agenda, id: string, settings: AlarmSettings): Agenda {
  const old = findAlarm(agenda, id);
  const base = old ?? { id, createdAt: agenda.seen.now, skipDate: null };
  const alarm = armAlarm(base, settings, agenda.seen);
  if (!old) return { ...agenda, alarms: [...agenda.alarms, alarm] };

  const { now } = agenda.seen;
  // Rings at the old time are no longer wanted, even if the app dies before cancelling them. The
  // booking of a one-off ring that is due stays, as the only sign that its morning rang.
  const moved = old.hour !== alarm.hour || old.minute !== alarm.minute;
  const bookings = agenda.bookings.filter(
    ({ alarmId, weekly, fireAt }) => !moved || alarmId !== id || (!weekly && fireAt <= now),
  );
  // An alarm that is saved rings, even at an instant confirmed before the clock was set back.
  const confirmed = agenda.confirmed.filter((one) => one.alarmId !== id || one.firstRingAt <= now);
  return { ...change(agenda, id, alarm), bookings, confirmed };
}

/** A live morning of the alarm ends as an honest exit. */
export function switchOff(agenda: Agenda, id: string, location: SavedLocation | null): Agenda {
  const live = liveMornings(agenda).filter(({ alarmId }) => alarmId === id);
  const closed = closeAsSuccess(agenda, live, 'honestExit', location);
  return change(closed, id, { enabled: false, skipDate: null, lapsedAt: null });
}

export function deleteAlarm(agenda: Agenda, id: string, location: SavedLocation | null): Agenda {
  const off = switchOff(agenda, id, location);
  return { ...off, alarms: off.alarms.filter((alarm) => alarm.id !== id) };
}

/** An alarm skips one morning at a time. */
export function skipNext(agenda: Agenda, id: string): Agenda {
  const alarm = findAlarm(agenda, id);
  if (!alarm || !repeats(alarm) || skippedOccurrence(alarm, agenda.seen)) return agenda;
  const next = nextMorning(alarm, agenda.confirmed, agenda.seen);
  return change(agenda, id, { skipDate: next?.date ?? null });
}

export const undoSkip = (agenda: Agenda, id: string) => change(agenda, id, { skipDate: null });

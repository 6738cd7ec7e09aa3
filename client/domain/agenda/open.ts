/** Makes mornings live: when their time comes, and when the phone names one that is not. */
import { type Alarm, isPaused, nextOccurrence, occurrenceOn } from '../alarms/alarm';
import type { Moment } from '../time';
import {
  isAmong,
  lastStepAt,
  MORNING_SPAN,
  type MorningName,
  type Obstacle,
  openMorning,
} from '../waking/morning';
import { join } from '../waking/transitions';
import { type Agenda, findAlarm } from './agenda';

function alarmAsOf(agenda: Agenda, id: string, instant: number) {
  const edit = agenda.evidence.edits.find((one) => one.id === id && one.at >= instant);
  return edit ? edit.before : findAlarm(agenda, id);
}

/** False for a morning that had passed in the zone which the phone has since left. */
const wasAhead = ({ evidence: { until, zone } }: Agenda, alarm: Alarm, date: string) =>
  !zone || occurrenceOn(alarm, date, zone).firstRingAt > (until ?? 0);

/** The mornings whose first ring came due after an instant, earliest first. */
export function morningsDue(agenda: Agenda, after: number, { now, zone }: Moment): MorningName[] {
  const versions = [...agenda.alarms, ...agenda.evidence.edits.flatMap((one) => one.before ?? [])];
  const due = [];
  for (const alarm of after < now ? versions : []) {
    let next = nextOccurrence(alarm, { now: after, zone });
    while (next && next.firstRingAt <= now) {
      const wasInForce = alarmAsOf(agenda, alarm.id, next.firstRingAt) === alarm;
      if (wasInForce && wasAhead(agenda, alarm, next.date))
        due.push({ alarmId: alarm.id, ...next, zone });
      next = nextOccurrence(alarm, { now: next.firstRingAt, zone });
    }
  }
  return due.sort((a, b) => a.firstRingAt - b.firstRingAt);
}

/** Whether a morning of that alarm and date, in any zone, is confirmed or has rings to come. */
export function hasMorningOn({ waking, confirmed }: Agenda, name: MorningName, now: number) {
  const underWay = waking?.mornings.filter((morning) => lastStepAt(morning) > now) ?? [];
  return [...underWay, ...confirmed].some(
    ({ alarmId, date }) => alarmId === name.alarmId && date === name.date,
  );
}

/** The mornings that a flight east has just passed over, and put before the last reading. */
export function morningsPassedOver(agenda: Agenda, { now, zone }: Moment): MorningName[] {
  const until = agenda.evidence.until ?? 0;
  const passed = morningsDue(agenda, now - MORNING_SPAN, { now: until, zone });
  return passed.filter((name) => !hasMorningOn(agenda, name, now));
}

/** Does nothing for a morning that is live or confirmed, or one that the user had called off. */
export function openIfWanted(agenda: Agenda, name: MorningName, obstacle: Obstacle = null): Agenda {
  const { waking, confirmed } = agenda;
  if (isAmong(name, waking?.mornings ?? []) || isAmong(name, confirmed)) return agenda;
  const alarm = alarmAsOf(agenda, name.alarmId, name.firstRingAt);
  const isOn = alarm && (alarm.enabled || alarm.unansweredAt !== null);
  return isOn && !isPaused(alarm.pause, name.date)
    ? { ...agenda, waking: join(waking, openMorning(name, alarm, obstacle)) }
    : agenda;
}

/** Ends mornings and writes their events. */
import { type Alarm, BACKUP_RANGE, occurrenceOn } from '../alarms/alarm';
import { remainingPause } from '../alarms/pause';
import type { Success, WakeEvent } from '../record/wakeEvent';
import { DAY, type Moment, SECOND } from '../time';
import {
  hasSounded,
  isAheadAgain,
  isAmong,
  lastStepAt,
  mayHaveSounded,
  type Morning,
  MORNING_SPAN,
  morningId,
  type MorningKey,
  nameOf,
  nextMorning,
} from '../waking/morning';
import { startSecondCheck } from '../waking/transitions';
import { earliestMorning, endsAt, openCheck, ringsOf, type Waking } from '../waking/waking';
import { type Agenda, type Notices, revise, withNotices } from './agenda';

function eventFor(morning: Morning, outcome: WakeEvent['outcome'], closedAt: number): WakeEvent {
  const confirmedAt = outcome === 'missed' ? null : closedAt;
  const heard = morning.steps.filter(mayHaveSounded);
  const backups = heard.filter(({ kind }) => kind !== 'main');
  return {
    id: morningId(morning),
    ...nameOf(morning),
    label: morning.settings.label,
    closedAt,
    confirmedAt,
    timeToRiseSec:
      confirmedAt && Math.max(0, Math.floor((confirmedAt - morning.firstRingAt) / SECOND)),
    outcome,
    backupsUsed: Math.min(backups.length, BACKUP_RANGE.max),
    snoozes: morning.snoozes,
    ...(backups.length === heard.length && { backupsOnly: true }),
  };
}

/** Closes the whole waking. A success that waits for its second check is the one that counts. */
export function closeAsSuccess(agenda: Agenda, success: { outcome: Success; at: number }): Agenda {
  if (!agenda.waking) return agenda;
  const { mornings, secondCheck } = agenda.waking;
  const { outcome, at } = secondCheck.state === 'pending' ? secondCheck : success;
  const recent = agenda.confirmed.filter(({ firstRingAt }) => firstRingAt > at - DAY);
  const heard = mornings.filter(({ steps }) => steps.some(mayHaveSounded));
  return {
    ...withNotices(agenda, { unconfirmed: null }),
    waking: null,
    confirmed: [...recent, ...mornings.map(nameOf)],
    unfiled: [...agenda.unfiled, ...heard.map((morning) => eventFor(morning, outcome, at))],
  };
}

/** Switches off the one-time alarms that have rung for these mornings. */
export const switchOffIfRung = (agenda: Agenda, mornings: Morning[]): Agenda => ({
  ...agenda,
  alarms: revise(agenda.alarms, (alarm) => {
    const own = mornings.find(
      ({ alarmId, date, zone, firstRingAt, steps }) =>
        alarmId === alarm.id &&
        date === alarm.onceDate &&
        occurrenceOn(alarm, date, zone).firstRingAt === firstRingAt &&
        steps.some(hasSounded),
    );
    return own && alarm.enabled
      ? { ...alarm, enabled: false, unansweredAt: own.firstRingAt }
      : alarm;
  }),
});

/** Null where it is not known whether it rang. */
function noticeOf(waking: Waking): Notices['unconfirmed'] {
  const steps = ringsOf(waking).map(({ step }) => step);
  const rangAt = steps.filter(hasSounded).map(({ fireAt }) => fireAt);
  if (rangAt.length === 0 && steps.some(mayHaveSounded)) return null;
  const first = earliestMorning(waking);
  return { ...nameOf(first), label: first.settings.label, rangAt, obstacle: first.obstacle };
}

/** Closes the mornings that have run out of rings by `now`. Only one that rang is a miss. */
export function closeEnded(agenda: Agenda, now: number, unfinished: MorningKey[] = []): Agenda {
  const { waking } = agenda;
  if (!waking) return agenda;
  const { mornings, secondCheck } = waking;
  const goesOn = unfinished.some((ring) => isAmong(ring, mornings)) || now < endsAt(waking);
  // With a second check still pending, nothing has rung since the success, so that stands.
  if (secondCheck.state === 'pending') return goesOn ? agenda : closeAsSuccess(agenda, secondCheck);

  const waitsUntil = (morning: Morning) => lastStepAt(morning) + MORNING_SPAN;
  const live = mornings.filter((morning) => goesOn && now < waitsUntil(morning));
  if (live.length === mornings.length) return agenda;
  const end = endsAt(waking);
  const missed = mornings.filter((one) => !live.includes(one) && one.steps.some(hasSounded));
  const misses = missed.map((one) => eventFor(one, 'missed', Math.min(end, waitsUntil(one))));
  // A flight west has switched its alarm off already, so if that is on, the user wants it again.
  const spent = missed.filter((one) => !isAheadAgain(one, agenda.evidence.zone ?? one.zone));
  const closed = switchOffIfRung(agenda, spent);
  return {
    ...(live.length > 0 ? closed : withNotices(closed, { unconfirmed: noticeOf(waking) })),
    waking: live.length > 0 ? { ...waking, mornings: live } : null,
    unfiled: [...agenda.unfiled, ...misses],
  };
}

/** Ends spent pauses, and switches off each one-time alarm that has no morning, live or ahead. */
export function retireAlarms(agenda: Agenda, { now, zone }: Moment): Agenda {
  const { waking, confirmed, evidence } = agenda;
  // Mornings due since the last reading are still to be opened, from the alarms as they were.
  const moment = { now: Math.min(now, evidence.until ?? now), zone };
  function retire(alarm: Alarm): Alarm {
    if (alarm.pause && !remainingPause(alarm, moment)) return { ...alarm, pause: null };
    if (!alarm.enabled || alarm.onceDate === null) return alarm;
    const isLive = waking?.mornings.some(({ alarmId }) => alarmId === alarm.id);
    if (isLive || nextMorning(alarm, confirmed, moment)) return alarm;
    const { date, firstRingAt } = occurrenceOn(alarm, alarm.onceDate, moment.zone);
    const succeeded = confirmed.some((one) => one.alarmId === alarm.id && one.date === date);
    return { ...alarm, enabled: false, unansweredAt: succeeded ? null : firstRingAt };
  }
  return { ...agenda, alarms: revise(agenda.alarms, retire) };
}

/** Does nothing unless this check is open. */
export function confirmAwake(agenda: Agenda, checkId: string, outcome: Success, moment: Moment) {
  const { now } = moment;
  if (!agenda.waking || openCheck(agenda.waking, now)?.id !== checkId) return agenda;
  const waking = startSecondCheck(agenda.waking, outcome, now);
  if (waking) return { ...agenda, waking };
  return retireAlarms(closeAsSuccess(agenda, { outcome, at: now }), moment);
}

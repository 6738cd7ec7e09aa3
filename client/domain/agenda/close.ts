/** Ends mornings and writes their events. */
import { type Alarm, occurrenceOn } from '../alarms/alarm';
import {
  endsAt,
  isAmong,
  isOver,
  type Morning,
  morningId,
  nextMorning,
  phaseOf,
} from '../waking/morning';
import type { SavedLocation } from '../sun/place';
import { sunriseOn } from '../sun/sunrise';
import { DAY, SECOND } from '../time';
import type { Success, WakeEvent } from '../record/wakeEvent';
import { type Agenda, revise } from './agenda';

function eventFor(
  { seen }: Agenda,
  morning: Morning,
  outcome: WakeEvent['outcome'],
  location: SavedLocation | null,
): WakeEvent {
  const confirmedAt = outcome === 'missed' ? null : seen.now;
  const closedAt = confirmedAt ?? endsAt(morning);
  const sunrise = sunriseOn(morning.date, seen.zone, location);
  return {
    id: morningId(morning),
    alarmId: morning.alarmId,
    label: morning.settings.label,
    date: morning.date,
    zone: seen.zone,
    firstRingAt: morning.firstRingAt,
    closedAt,
    confirmedAt,
    timeToRiseSec: confirmedAt && Math.floor((confirmedAt - morning.firstRingAt) / SECOND),
    outcome,
    backupsUsed: morning.rungs.filter(({ kind, fireAt }) => kind !== 'main' && fireAt <= closedAt)
      .length,
    sunriseAt: typeof sunrise === 'number' ? sunrise : null,
  };
}

/** A one-time alarm is done once it has no morning left, live or ahead. */
function switchOffIfDone(agenda: Agenda, closed: Morning[], alarm: Alarm): Alarm {
  if (!alarm.enabled || alarm.onceDate === null) return alarm;
  const isOwn = ({ alarmId }: Morning) => alarmId === alarm.id;
  if (agenda.mornings.some(isOwn) || nextMorning(alarm, agenda.confirmed, agenda.seen))
    return alarm;
  const succeeded = closed.some((morning) => isOwn(morning) && isAmong(morning, agenda.confirmed));
  const { firstRingAt } = occurrenceOn(alarm, alarm.onceDate, agenda.seen.zone);
  return { ...alarm, enabled: false, lapsedAt: succeeded ? null : firstRingAt };
}

function close(agenda: Agenda, closed: Morning[], events: WakeEvent[]): Agenda {
  const rest =
    closed.length === 0
      ? agenda
      : {
          ...agenda,
          mornings: agenda.mornings.filter((morning) => !closed.includes(morning)),
          unfiled: [...agenda.unfiled, ...events],
        };
  return { ...rest, alarms: revise(rest.alarms, (alarm) => switchOffIfDone(rest, closed, alarm)) };
}

/** Closes the mornings that have run out of rings. Only one that rang is a miss. */
export function closeLapsed(agenda: Agenda, location: SavedLocation | null): Agenda {
  const lapsed = agenda.mornings.filter((morning) => isOver(morning, agenda.seen.now));
  const misses = lapsed
    .filter((morning) => morning.rang)
    .map((morning) => eventFor(agenda, morning, 'missed', location));
  return close(agenda, lapsed, misses);
}

export function closeAsSuccess(
  agenda: Agenda,
  mornings: Morning[],
  outcome: Success,
  location: SavedLocation | null,
): Agenda {
  const confirmed = [
    ...agenda.confirmed.filter(({ firstRingAt }) => firstRingAt > agenda.seen.now - 2 * DAY),
    ...mornings.map(({ alarmId, firstRingAt }) => ({ alarmId, firstRingAt })),
  ];
  const events = mornings.map((morning) => eventFor(agenda, morning, outcome, location));
  return close({ ...agenda, confirmed }, mornings, events);
}

export const liveMornings = ({ mornings, seen }: Pick<Agenda, 'mornings' | 'seen'>) =>
  mornings.filter((morning) => !isOver(morning, seen.now));

/** The morning whose check this is, while the check can still be passed. */
export const morningInCheck = ({ mornings, seen }: Agenda, checkId: string) =>
  mornings.find(
    (morning) => morning.check?.id === checkId && phaseOf(morning, seen.now) === 'check',
  );

/** One success closes every live morning, since a person wakes only once. */
export function confirmAwake(
  agenda: Agenda,
  checkId: string,
  outcome: Success,
  location: SavedLocation | null,
): Agenda {
  return morningInCheck(agenda, checkId)
    ? closeAsSuccess(agenda, liveMornings(agenda), outcome, location)
    : agenda;
}

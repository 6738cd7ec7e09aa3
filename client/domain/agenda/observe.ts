/** Brings the agenda in line with what the system reports. */
import {
  currentMorningOf,
  isAmong,
  isOver,
  type Morning,
  phaseOf,
  sameMorning,
  snooze,
  stop,
} from '../morning';
import type { SavedLocation } from '../place';
import type { JournalEntry, PendingRing } from '../ring';
import { adoptMornings } from './adopt';
import { addFinding, type Agenda, findAlarm, revise } from './agenda';
import { findLost, wasBooked } from './bookings';
import { closeLapsed } from './close';

export interface Observation {
  journal: JournalEntry[];
  held: PendingRing[];
  /** The user has just come to the app, so a ring that fell silent unreported counts as stopped. */
  userPresent: boolean;
}

/** An entry no newer than the last answer has been applied already. */
function replay(morning: Morning, journal: JournalEntry[]): Morning {
  return journal
    .filter((entry) => sameMorning(entry, morning))
    .reduce((current, { action, at }) => {
      if (at <= (current.answeredAt ?? 0)) return current;
      return { ...(action === 'stop' ? stop : snooze)(current, at), rang: true };
    }, morning);
}

function findOrphans(agenda: Agenda, held: PendingRing[]): string[] {
  const ids = held.filter((ring) => ring.kind !== 'test').map((ring) => ring.alarmId);
  return [...new Set(ids)].filter((id) => !findAlarm(agenda, id));
}

export function observe(
  agenda: Agenda,
  { journal, held, userPresent }: Observation,
  location: SavedLocation | null,
): Agenda {
  const { bookings, seen } = agenda;
  const { now } = seen;
  const replayed = revise(adoptMornings(agenda, journal, held), (one) => replay(one, journal));
  const lost = findLost(bookings, {
    held,
    answered: replayed.filter((morning) => isAmong(morning, journal)),
    now,
    jumped: agenda.observedAt === null,
  });
  const soundingFor = held.filter((ring) => ring.soundingSince !== null).map(currentMorningOf);

  const mornings = revise(replayed, (before) => {
    const sounding = isAmong(before, soundingFor);
    const rang = sounding || (before.rang ?? wasBooked(before, { bookings, lost, held }));
    const unchanged = sounding === before.sounding && rang === before.rang;
    const morning = unchanged ? before : { ...before, sounding, rang };
    const stoppedUnreported =
      userPresent && !sounding && !isOver(morning, now) && phaseOf(morning, now) === 'ringing';
    return stoppedUnreported ? stop(morning, now) : morning;
  });

  return closeLapsed(
    {
      ...agenda,
      mornings,
      observedAt: now,
      lostRings: addFinding(agenda.lostRings, lost.length, now),
      orphans: agenda.orphans ?? findOrphans(agenda, held),
    },
    location,
  );
}

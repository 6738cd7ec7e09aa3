/** Brings the agenda in line with what the system reports. */
import {
  currentMorningOf,
  isAmong,
  isOver,
  lastRingAt,
  type Morning,
  phaseOf,
  RING_DURATION,
  sameMorning,
  setBack,
  snooze,
  stop,
} from '../waking/morning';
import type { SavedLocation } from '../sun/place';
import type { JournalEntry, PendingRing } from '../rings/ring';
import { adoptMornings } from './adopt';
import { addFinding, type Agenda, findAlarm, revise } from './agenda';
import { findLost, wasBooked } from './bookings';
import { closeLapsed } from './close';

export interface Observation {
  journal: JournalEntry[];
  held: PendingRing[];
  /** The user has just come to the app, so a ring that fell silent unreported counts as stopped. */
  userPresent: boolean;
  /**
   * When a ring was reported to have ended. Unless it had run its full length, someone stopped it.
   */
  fellSilentAt: number | null;
}

/**
 * Entries are told apart by id, since their times mean nothing once the clock has been set back.
 */
const newEntries = (journal: JournalEntry[], replayedIds: string[]) =>
  [...new Map(journal.map((entry) => [entry.id, entry])).values()].filter(
    ({ id }) => !replayedIds.includes(id),
  );

function replay(morning: Morning, journal: JournalEntry[], now: number): Morning {
  return journal
    .filter((entry) => sameMorning(entry, morning))
    .reduce((current, { action, at }) => {
      const answered = { ...(action === 'stop' ? stop : snooze)(current, at), rang: true };
      return at > now ? setBack(answered, now) : answered;
    }, morning);
}

/**
 * A ring that another alarm took over ended with that alarm's stop, whose check stays on screen.
 */
function unreportedStopAt(morning: Morning, others: Morning[], now: number): number {
  const stops = others
    .flatMap((other) =>
      other.check && phaseOf(other, now) === 'check' ? other.check.startedAt : [],
    )
    .filter((at) => at >= lastRingAt(morning, now));
  return Math.min(now, ...stops);
}

function findOrphans(agenda: Agenda, held: PendingRing[]): string[] {
  const ids = held.filter((ring) => ring.kind !== 'test').map((ring) => ring.alarmId);
  return [...new Set(ids)].filter((id) => !findAlarm(agenda, id));
}

export function observe(
  agenda: Agenda,
  { journal: entries, held, userPresent, fellSilentAt }: Observation,
  location: SavedLocation | null,
): Agenda {
  const { bookings, seen } = agenda;
  const { now } = seen;
  const journal = newEntries(entries, agenda.replayedIds);
  const replayed = revise(adoptMornings(agenda, journal, held), (one) => replay(one, journal, now));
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
    const soundedFor = (fellSilentAt ?? Infinity) - lastRingAt(morning, now);
    const cutShort = rang && soundedFor >= 0 && soundedFor < RING_DURATION;
    const stoppedUnreported =
      (userPresent || cutShort) &&
      !sounding &&
      !isOver(morning, now) &&
      phaseOf(morning, now) === 'ringing';
    return stoppedUnreported ? stop(morning, unreportedStopAt(morning, replayed, now)) : morning;
  });

  return closeLapsed(
    {
      ...agenda,
      mornings,
      replayedIds: entries.map(({ id }) => id),
      observedAt: now,
      lostRings: addFinding(agenda.lostRings, lost.length, now),
      orphans: agenda.orphans ?? findOrphans(agenda, held),
    },
    location,
  );
}

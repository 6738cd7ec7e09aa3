/** Applies the phone's journal to the agenda. */
import type { Firing, JournalEntry } from '../rings/ring';
import { DAY } from '../time';
import { MORNING_SPAN, sameMorning } from '../waking/morning';
import { ring, snooze, stop } from '../waking/transitions';
import { type Agenda, withEvidence, withFinding } from './agenda';
import { closeEnded } from './close';
import { openIfWanted } from './open';
import { noteRelived, passTime, rewind } from './passTime';

const SLICE_LENGTH = 1000;

/** A morning due before this is known only from the journal. */
export const horizonAt = (now: number) => now - DAY;

/** Entries are told apart by id, since their times mean nothing once the clock has been set. */
export function newEntries(journal: JournalEntry[], lastEntryId: string) {
  const entries = [...new Map(journal.map((entry) => [entry.id, entry])).values()];
  return entries.slice(entries.findIndex(({ id }) => id === lastEntryId) + 1);
}

type RingEntry = JournalEntry & { firing: Firing };

function applyRing(before: Agenda, { type, at, firing }: RingEntry): Agenda {
  const { kind, fireAt } = firing;
  if (kind === 'test') return before;
  const agenda = openIfWanted(closeEnded(before, at, [firing]), firing);
  const morning = agenda.waking?.mornings.find((one) => sameMorning(one, firing));
  if (!agenda.waking || !morning) return agenda;

  const sounded = type === 'mayHaveRung' ? 'maybe' : 'yes';
  const heard = { morning, step: { kind, fireAt, sounded } } as const;
  const waking = ring(agenda.waking, heard);
  if (type === 'stop') return { ...agenda, waking: stop(waking, heard, at) };
  return { ...agenda, waking: type === 'snooze' ? snooze(waking, heard, at) : waking };
}

/** Time really passed up to a ring, and its morning has not ended before it. */
const passTimeTo = (agenda: Agenda, { at, zone, firing }: RingEntry, horizon: number) =>
  passTime(noteRelived(agenda, at), { now: at, zone }, horizon, { unfinished: [firing] });

function applyEntry(agenda: Agenda, entry: JournalEntry, horizon: number): Agenda {
  const { at, zone } = entry;
  const moment = { now: at, zone };
  switch (entry.type) {
    case 'damage':
      return withFinding(agenda, 'damage', { count: 1, at });
    case 'lost':
      return passTime(withFinding(agenda, 'lostRings', { count: 1, at }), moment, horizon, {
        obstacle: 'lost',
      });
    case 'clock':
    case 'restart':
      return passTime(rewind(agenda, at), moment, horizon, { obstacle: entry.type });
    case 'mayHaveRung':
      return applyRing(passTime(agenda, moment, horizon), entry);
    default:
      return applyRing(passTimeTo(agenda, entry, horizon), entry);
  }
}

export function applyEntries(before: Agenda, entries: JournalEntry[], now: number): Agenda {
  const agenda = entries.reduce((one, entry) => applyEntry(one, entry, horizonAt(now)), before);
  return withEvidence(agenda, { lastEntryId: entries.at(-1)?.id ?? before.evidence.lastEntryId });
}

export interface JournalSlice {
  entries: JournalEntry[];
  /** The ring that follows them, hours later. */
  next: RingEntry;
}

/**
 * Cuts the old part of a long journal between wakings, so that none is live after a slice. At
 * least a slice's worth of entries is left over, so an ordinary journal gives no slices.
 */
export function oldSlices(entries: JournalEntry[], now: number): JournalSlice[] {
  const slices: JournalSlice[] = [];
  let start = 0;
  for (const [index, next] of entries.slice(0, -SLICE_LENGTH).entries()) {
    if (index - start < SLICE_LENGTH || next.type !== 'rang' || next.at > horizonAt(now)) continue;
    if (next.at - (entries[index - 1]?.at ?? next.at) <= MORNING_SPAN) continue;
    slices.push({ entries: entries.slice(start, index), next });
    start = index;
  }
  return slices;
}

export function applySlice(before: Agenda, { entries, next }: JournalSlice, now: number): Agenda {
  const agenda = passTimeTo(applyEntries(before, entries, now), next, horizonAt(now));
  return closeEnded(agenda, next.at, [next.firing]);
}

/** What native code decides alone. The vectors in test/cases hold this and the Kotlin together. */

import { byFireTime, type JournalEntry, type Ring, trail } from '@/domain/rings/ring';
import { MINUTE, type Moment, nextShowing } from '@/domain/time';

type NewRing = Omit<Ring, 'systemId'>;

/** The rings to book, and those to cancel afterwards, when a ring is stopped or snoozed. */
export function answerRing(
  held: Ring[],
  answered: Ring,
  dueAt: number,
  action: JournalEntry['action'],
  at: number,
): { book: NewRing[]; cancel: string[] } {
  if (answered.kind === 'test') return { book: [], cancel: [] };

  const firstRingAt = dueAt - answered.afterFirstMs;
  const fixedCopy = ({ systemId: _replaced, ...ring }: Ring): NewRing => ({
    ...ring,
    afterFirstMs: ring.fireAt - firstRingAt,
    wallClock: null,
  });
  const backups = held
    .filter((ring) => ring.kind === 'backup1' || ring.kind === 'backup2')
    .filter((ring) => ring.alarmId === answered.alarmId && ring.systemId !== answered.systemId)
    .filter((ring) => ring.fireAt - ring.afterFirstMs === firstRingAt && ring.fireAt > at)
    .sort(byFireTime);

  const anchor = action === 'snooze' ? at + answered.snoozeMin * MINUTE : at;
  const snoozed = action === 'snooze' ? [{ ...answered, fireAt: anchor }] : [];
  const moved = trail(backups, anchor, answered.windowMin).filter(
    (ring, index) => ring.fireAt !== backups[index]?.fireAt,
  );
  return {
    book: [...snoozed, ...moved].map(fixedCopy),
    cancel: moved.map((ring) => ring.systemId),
  };
}

/** What the system holds once the clock or the zone has been changed. */
export function afterClockChange(held: Ring[], moment: Moment): Ring[] {
  return held
    .map((ring) =>
      ring.wallClock ? { ...ring, fireAt: nextShowing(ring.wallClock, moment) } : ring,
    )
    .filter((ring) => ring.fireAt > moment.now);
}

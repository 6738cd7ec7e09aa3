import { currentMorningOf, isAmong, type MorningKey } from '@/domain/waking/morning';
import type { Readiness } from '@/domain/rings/readiness';
import type { RebookFailure } from '@/domain/rings/report';
import { byFireTime, type PendingRing } from '@/domain/rings/ring';
import type { RingDifference } from '@/domain/rings/difference';
import type { PlannedRing } from '@/domain/rings/plan';
import type { Ports } from '@/ports';
import { RingRefused } from '@/ports/alarmScheduler';

interface Circumstances {
  held: PendingRing[];
  readiness: Readiness;
  confirmed: MorningKey[];
  /** Wanted, but left out of the plan to make room for nearer rings. */
  unfitted: PlannedRing[];
  /**
   * Whether the state behind the plan is stored. If not, a relaunch will want the old rings back.
   */
  stored: boolean;
  /**
   * Whether something has happened since the difference was taken. Acting on it then could cost a
   * ring.
   */
  isOutdated(): boolean;
}

/** Books and cancels until the system holds the plan. One failed call does not stop the others. */
export async function applyDifference(
  { slots, surplus }: RingDifference,
  { held, readiness, confirmed, unfitted, stored, isOutdated }: Circumstances,
  { scheduler, random }: Pick<Ports, 'scheduler' | 'random'>,
): Promise<RebookFailure | null> {
  const failures: RebookFailure[] = [];
  const alarmsShort = new Set<string>();
  let count = held.length;

  const isConfirmed = (ring: PendingRing) => isAmong(currentMorningOf(ring), confirmed);

  async function book(ring: PlannedRing) {
    try {
      if (readiness.permission !== 'granted') throw new RingRefused('PermissionDenied');
      await scheduler.schedule({ ...ring, systemId: random.uuid() });
      count++;
      return true;
    } catch (error) {
      const overLimit = error instanceof RingRefused && error.code === 'OverLimit';
      failures.push(overLimit ? 'limit' : 'booking');
      alarmsShort.add(ring.alarmId);
      return false;
    }
  }

  async function cancel(ring: PendingRing) {
    if (isOutdated()) return;
    await scheduler.cancel(ring.systemId).then(
      () => count--,
      () => failures.push('cancel'),
    );
  }

  function mayGo(ring: PendingRing) {
    if (isConfirmed(ring)) return true;
    // An alarm that is short of a ring keeps its old ones: better the wrong time than silence.
    if (!stored || alarmsShort.has(ring.alarmId)) return false;
    // A ring that is still wanted gives way only once another has really taken its place.
    const isWanted = unfitted.some(
      (one) => one.fireAt === ring.fireAt && one.alarmId === ring.alarmId,
    );
    return !isWanted || alarmsShort.size === 0 || count > readiness.budget;
  }
  const leaving = [...surplus].sort(byFireTime);
  async function cancelSurplus(enough: () => boolean) {
    for (let ring; !enough() && (ring = leaving.pop());) if (mayGo(ring)) await cancel(ring);
  }

  for (const ring of held.filter((one) => one.soundingSince !== null && isConfirmed(one))) {
    await scheduler.stop(ring.systemId).catch(() => failures.push('cancel'));
  }
  for (const { wanted, held: old, booked } of slots) {
    if (booked || (!stored && old?.fireAt === wanted.fireAt)) continue;
    await cancelSurplus(() => count <= readiness.budget);
    if (isOutdated()) break;
    if ((await book(wanted)) && old && stored) await cancel(old);
    else if (old && isConfirmed(old)) leaving.push(old);
  }
  await cancelSurplus(() => false);
  return failures[0] ?? null;
}

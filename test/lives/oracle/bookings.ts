/** Judges the rings that the system holds against what the user wants. */
import type { Ring } from '@/domain/rings/ring';
import { DAY } from '@/domain/time';
import { selectAlarmList } from '@/store/selectors/alarms';

import type { TestPhone } from '../../support/testPhone';
import { firstRingOf, keyOf, type Mornings, stepOf } from './mornings';
import type { StoredRecord } from './record';
import type { Verdicts } from './verdicts';
import type { Wishes } from './wishes';

export function createBookings(
  phone: TestPhone,
  { wishes, mornings, record }: { wishes: Wishes; mornings: Mornings; record: StoredRecord },
  { claim, exempt }: Verdicts,
) {
  const { moment } = phone;
  const system = phone.system.state;
  const isFull = () => system.rings.length + Number(system.sounding !== null) >= system.budget;

  /** After the clock has gone back, a morning that has its success already need not ring again. */
  function nextRings() {
    return wishes.ids().flatMap((id) => {
      const at = wishes.nextRing(id);
      if (at === null || record.isSuccess(`${id}@${at}`)) return [];
      const held = system.rings.some(
        (ring) => ring.alarmId === id && ring.kind === 'main' && ring.fireAt === at,
      );
      return mornings.get(`${id}@${at}`) ? [] : { id, at, held };
    });
  }

  function isWanted(ring: Ring) {
    const morning = mornings.get(keyOf(ring));
    if (morning) {
      const isToCome =
        stepOf(ring) >= morning.step && stepOf(ring) <= morning.settings?.backupCount;
      return mornings.isOwedRing(morning) && isToCome;
    }
    const wish = wishes.get(ring.alarmId);
    const ahead = firstRingOf(ring) - moment.now;
    return (
      wish !== null &&
      !wish.spent &&
      ahead > 0 &&
      ahead < 6.9 * DAY &&
      stepOf(ring) <= wish.settings.backupCount &&
      wishes.ringsAt(ring.alarmId, firstRingOf(ring)) &&
      !record.isSuccess(keyOf(ring))
    );
  }

  const hasTwin = (ring: Ring) =>
    system.rings.some(
      (one) => one !== ring && one.kind === ring.kind && keyOf(one) === keyOf(ring),
    );

  return {
    isFull,
    hasTwins: (key: string) => system.rings.some((ring) => keyOf(ring) === key && hasTwin(ring)),

    /** Holds with the app closed too, for as long as nothing casts doubt on the last good pass. */
    judgeSystem(doubtAbout: (id: string) => string | undefined) {
      for (const next of nextRings()) {
        const doubt = doubtAbout(next.id);
        if (!next.held) record.unbooked.add(`${next.id}@${next.at}`);
        if (doubt && !next.held) exempt('booked', doubt);
        else claim('booked', 'the next ring is held', next.held, next);
      }
    },

    judgeList() {
      const { failure } = phone.state.system;
      for (const { id, at, held } of nextRings()) {
        const { next } = selectAlarmList(phone.state).find(({ alarm }) => alarm.id === id)!;
        claim('booked', 'the list shows the next ring', next?.firstRingAt === at, { at, next });
        if (held) continue;
        const saysSo = next?.rungs[0].booked === false || failure === 'system';
        const hasCause = failure !== null || phone.state.session.unsaved || isFull();
        claim('booked', 'the list owns up to a missing ring', saysSo && hasCause, { id, next });
      }
    },

    /**
     * If no cancel takes a wanted ring's only copy, no later failure or kill can leave it short.
     */
    judgeCancel(systemId: string) {
      const ring = system.rings.find((one) => one.systemId === systemId);
      if (!ring || !isWanted(ring)) return;
      if (!hasTwin(ring) && isFull()) exempt('harmless', 'the budget is full');
      else
        claim('harmless', 'a wanted ring is replaced before it is cancelled', hasTwin(ring), ring);
    },
  };
}

import { liveMornings } from '@/domain/agenda/close';
import { asHeld } from '@/domain/alarms/alarmList';
import { endsAt, lastRingAt, type Phase, phaseOf, rungsToCome } from '@/domain/waking/morning';

import type { RootState } from '../state';
import { selectNextAlarm } from './alarms';
import { createSelector } from './createSelector';
import { selectIsLoaded } from './session';

const BY_URGENCY: Phase[] = ['check', 'ringing', 'waiting', 'snoozed'];

export const selectTask = ({ tasks }: RootState, checkId: string) =>
  tasks.dealt.find((one) => one.checkId === checkId)?.task ?? null;

/** The live morning that most needs the user. Of two checks it is that of the ring stopped last. */
export const selectLeadMorning = createSelector(
  [(state) => state.agenda.mornings, (state) => state.agenda.seen, (state) => state.system.held],
  (mornings, seen, held) => {
    const [lead] = liveMornings({ mornings, seen })
      .map((morning) => ({ morning, phase: phaseOf(morning, seen.now) }))
      .sort(
        (a, b) =>
          BY_URGENCY.indexOf(a.phase) - BY_URGENCY.indexOf(b.phase) ||
          (b.morning.check?.startedAt ?? 0) - (a.morning.check?.startedAt ?? 0) ||
          lastRingAt(b.morning, seen.now) - lastRingAt(a.morning, seen.now),
      );
    if (!lead) return null;
    const { morning } = lead;
    return { ...lead, toCome: asHeld(rungsToCome(morning, seen.now), morning.alarmId, held) };
  },
);

export const selectActiveCheck = createSelector(
  [
    (state) => {
      const lead = selectLeadMorning(state);
      return lead?.phase === 'check' ? lead.morning : null;
    },
  ],
  (morning) => (morning?.check ? { ...morning, check: morning.check } : null),
);

/** The next instant at which a ring comes due, a check runs out or a morning ends. */
export function selectNextChange(state: RootState): number | null {
  if (!selectIsLoaded(state)) return null;
  const { agenda, system } = state;
  const instants = [
    selectNextAlarm(state)?.next.firstRingAt ?? 0,
    ...agenda.mornings.flatMap((morning) => [
      ...morning.rungs.map(({ fireAt }) => fireAt),
      morning.check?.deadline ?? 0,
      endsAt(morning),
    ]),
    ...system.held.filter(({ kind }) => kind === 'test').map(({ fireAt }) => fireAt),
  ];
  const ahead = instants.filter((instant) => instant > agenda.seen.now);
  return ahead.length > 0 ? ahead.reduce((a, b) => Math.min(a, b)) : null;
}

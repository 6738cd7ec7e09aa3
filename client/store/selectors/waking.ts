import { lastStepAt, MORNING_SPAN } from '@/domain/waking/morning';
import { summarize } from '@/domain/waking/summary';
import { endsAt, openCheck, ringsOf, type Waking } from '@/domain/waking/waking';

import type { RootState } from '../state';
import { selectNextAlarm } from './alarms';
import { createSelector } from './createSelector';
import { selectIsLoaded } from './session';

export const selectWaking = createSelector(
  [
    (state) => state.agenda.waking,
    (state) => state.clock.now,
    (state) => state.system.rings,
    (state) => state.system.sounding,
  ],
  (waking, now, rings, sounding) => waking && summarize(waking, { now, rings, sounding }),
);

export const selectOpenCheck = ({ agenda, clock }: RootState) =>
  openCheck(agenda.waking, clock.now);

/** The open check's task. */
export const selectOpenTask = (state: RootState) =>
  state.tasks.dealt?.checkId === selectOpenCheck(state)?.id ? state.tasks.dealt : null;

const changeInstants = (waking: Waking) => [
  ...ringsOf(waking).map(({ step }) => step.fireAt),
  ...waking.mornings.map((morning) => lastStepAt(morning) + MORNING_SPAN),
  ...(waking.check ? [waking.check.startedAt, waking.check.deadline] : []),
  endsAt(waking),
];

/** The next instant at which a ring comes due, a check opens or runs out, or a morning ends. */
export function selectNextChange(state: RootState): number | null {
  if (!selectIsLoaded(state)) return null;
  const { agenda, clock } = state;
  const ahead = [
    selectNextAlarm(state)?.next.firstRingAt ?? 0,
    ...(agenda.waking ? changeInstants(agenda.waking) : []),
  ].filter((instant) => instant > clock.now);
  return ahead.length > 0 ? Math.min(...ahead) : null;
}

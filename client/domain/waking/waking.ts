/**
 * All the mornings that are live together. A person wakes once, so they share one phase, one check
 * and one queue of rings.
 *
 *     ringing --stop--> check --deadline--> waiting --ring--> ringing
 *        |               | ^
 *        |               | +-- taken early -- snoozed --ring--> ringing
 *        |               +--first success--> beforeSecondCheck --> check
 *        +--snooze--> snoozed
 *
 * A passed check ends it. So does running out of rings, which is a miss. The phase is computed
 * from timestamps, so it is right however long the app was closed.
 */
import * as v from 'valibot';

import { CHECK_METHODS, ROUND_RANGE } from '../alarms/alarm';
import { instantField, wholeNumber } from '../fields';
import { SUCCESSES } from '../record/wakeEvent';
import { type Countdown, type Firing, RING_DURATION } from '../rings/ring';
import { MINUTE } from '../time';
import { mayHaveSounded, type Morning, morningSchema, sameMorning, type Step } from './morning';

const checkSchema = v.object({
  id: v.string(),
  startedAt: instantField,
  deadline: instantField,
  method: v.picklist(CHECK_METHODS),
  rounds: wholeNumber(ROUND_RANGE),
});

export const wakingSchema = v.object({
  mornings: v.pipe(v.array(morningSchema), v.minLength(1)),
  /** The last stop, snooze or success. */
  answeredAt: v.nullable(instantField),
  check: v.nullable(checkSchema),
  secondCheck: v.variant('state', [
    v.object({ state: v.picklist(['unused', 'used']) }),
    /** `check` is the second check, and this is the success that waits for it. */
    v.object({ state: v.literal('pending'), at: instantField, outcome: v.picklist(SUCCESSES) }),
  ]),
});

export type Check = v.InferOutput<typeof checkSchema>;
export type Waking = v.InferOutput<typeof wakingSchema>;
export type Phase = 'ringing' | 'check' | 'snoozed' | 'waiting' | 'beforeSecondCheck';

export interface QueuedRing {
  morning: Morning;
  step: Step;
}

/** Every ring, past and to come, in order. In a tie the earlier morning's is first. */
export const ringsOf = ({ mornings }: Waking): QueuedRing[] =>
  mornings
    .flatMap((morning) => morning.steps.map((step) => ({ morning, step })))
    .sort(
      (a, b) =>
        a.step.fireAt - b.step.fireAt ||
        a.morning.firstRingAt - b.morning.firstRingAt ||
        (a.morning.alarmId < b.morning.alarmId ? -1 : 1),
    );

export const queueOf = (waking: Waking, now: number) =>
  ringsOf(waking).filter(({ step }) => step.fireAt > now);

export const latestRing = (waking: Waking) =>
  ringsOf(waking).findLast(({ step }) => mayHaveSounded(step));

export function unansweredRing(waking: Waking) {
  const latest = latestRing(waking);
  return latest && latest.step.fireAt > (waking.answeredAt ?? 0) ? latest : undefined;
}

/** Whether the firing is one of its rings, and no first success has done away with it. */
export function expectsRing({ mornings, secondCheck }: Waking, firing: Firing) {
  const isReplaced = secondCheck.state === 'pending' && firing.fireAt <= secondCheck.at;
  return !isReplaced && mornings.some((morning) => sameMorning(morning, firing));
}

export function phaseOf(waking: Waking, now: number): Phase {
  const { check, secondCheck } = waking;
  if (check && now < check.startedAt && secondCheck.state === 'pending') return 'beforeSecondCheck';
  if (check && now < check.deadline) return 'check';
  if (unansweredRing(waking)) return 'ringing';
  return !check && queueOf(waking, now)[0]?.step.kind === 'main' ? 'snoozed' : 'waiting';
}

/** The check, while it can be passed. */
export const openCheck = (waking: Waking | null, now: number) =>
  waking && phaseOf(waking, now) === 'check' ? waking.check : null;

/** What the Lock Screen should count down. */
export function countdownOf(waking: Waking, now: number): Omit<Countdown, 'texts'> | null {
  const { check, secondCheck, answeredAt } = waking;
  if (check && now < check.deadline) {
    const type = secondCheck.state === 'pending' ? 'secondCheck' : 'check';
    return { type, startedAt: check.startedAt, deadline: check.deadline };
  }
  const [next] = queueOf(waking, now);
  return next && phaseOf(waking, now) === 'snoozed'
    ? { type: 'snooze', startedAt: answeredAt ?? now, deadline: next.step.fireAt }
    : null;
}

/** The morning that its time to rise runs from. */
export function earliestMorning({ mornings }: Waking) {
  const heard = mornings.filter(({ steps }) => steps.some(mayHaveSounded));
  return (heard.length > 0 ? heard : mornings).reduce((a, b) =>
    b.firstRingAt < a.firstRingAt ? b : a,
  );
}

/** When it becomes a miss if nothing more happens. */
export function endsAt(waking: Waking): number {
  const last = ringsOf(waking).at(-1);
  const deadline = waking.check?.deadline ?? 0;
  if (!last || (waking.check && last.step.fireAt <= (waking.answeredAt ?? 0))) return deadline;
  const window = last.morning.settings.windowMin * MINUTE;
  return Math.max(deadline, last.step.fireAt + RING_DURATION + window);
}

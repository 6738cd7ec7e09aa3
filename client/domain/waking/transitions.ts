/** What rings, answers and the clock do to a waking. */
import type { Success } from '../record/wakeEvent';
import { backupGap, ladder } from '../rings/ladder';
import { MINUTE, wholeMinute } from '../time';
import {
  mayHaveSounded,
  type Morning,
  morningId,
  type MorningKey,
  newStep,
  sameMorning,
  type Step,
  withRing,
} from './morning';
import { type Check, openCheck, phaseOf, type QueuedRing, queueOf, type Waking } from './waking';

const withMorning = (
  waking: Waking,
  key: MorningKey,
  change: (morning: Morning) => Morning,
): Waking => ({
  ...waking,
  mornings: waking.mornings.map((one) => (sameMorning(one, key) ? change(one) : one)),
});

/** What the stopped ring's alarm asks, except that Tap never closes a morning that asks more. */
function taskFor(stopped: Morning, mornings: Morning[]): Pick<Check, 'method' | 'rounds'> {
  const all = [...mornings, stopped].map(({ settings }) => settings);
  const harder = all.findLast(({ checkMethod }) => checkMethod !== 'tap');
  return harder
    ? { method: harder.checkMethod, rounds: harder.rounds }
    : { method: 'tap', rounds: Math.max(...all.map(({ rounds }) => rounds)) };
}

const newCheck = (waking: Waking, morning: Morning, startedAt: number, deadline: number) => ({
  id: `${morningId(morning)}/${startedAt}`,
  startedAt,
  deadline,
  ...taskFor(morning, waking.mornings),
});

/** A morning becomes live, and starts a waking if there is none. */
export function join(waking: Waking | null, morning: Morning): Waking {
  if (!waking) {
    return { mornings: [morning], answeredAt: null, check: null, secondCheck: { state: 'unused' } };
  }
  const { check, mornings, secondCheck } = waking;
  const joined = { ...waking, mornings: [...mornings, morning] };
  if (check?.method !== 'tap' || secondCheck.state === 'pending') return joined;
  const asked = newCheck(joined, morning, check.startedAt, check.deadline);
  return { ...joined, check: asked.method === 'tap' ? { ...asked, id: check.id } : asked };
}

/** A ring sounded. If a second check was pending, the waking now goes on as any other. */
export function ring(waking: Waking, { morning, step }: QueuedRing): Waking {
  const { check, secondCheck } = waking;
  const noted = withMorning(waking, morning, (one) => withRing(one, step));
  if (secondCheck.state !== 'pending' || !check) return noted;

  const isFirstRing = !morning.steps.some(mayHaveSounded);
  if (!isFirstRing && step.fireAt <= secondCheck.at) return waking;
  const startsAgain = isFirstRing && step.fireAt < check.startedAt;
  return { ...noted, check: null, secondCheck: { state: startsAgain ? 'unused' : 'used' } };
}

/** Lines the rings still to come up behind the anchor, so that none falls inside a check. */
function trail(before: Waking, answered: QueuedRing, at: number, anchor: number): Waking {
  const { windowMin } = answered.morning.settings;
  // After the clock was set back, a copy of the ring just answered can still lie ahead.
  const isRepeat = ({ kind, fireAt }: Step) => kind === answered.step.kind && fireAt > at;
  const waking = withMorning(before, answered.morning, (morning) => ({
    ...morning,
    steps: morning.steps.filter((step) => !isRepeat(step)),
  }));
  const queue = queueOf(waking, at).map(({ step }) => step);
  const move = (step: Step) => {
    const place = queue.indexOf(step) + 1;
    return place ? { ...step, fireAt: wholeMinute(anchor) + place * backupGap(windowMin) } : step;
  };
  const mornings = waking.mornings.map((one) => ({ ...one, steps: one.steps.map(move) }));
  return { ...waking, mornings, answeredAt: at };
}

/** A stop during a check moves its deadline and keeps its task. */
export function stop(waking: Waking, answered: QueuedRing, at: number): Waking {
  if (waking.secondCheck.state === 'pending') return waking;
  const { morning } = answered;
  const deadline = at + morning.settings.windowMin * MINUTE;
  const open = openCheck(waking, at);
  return {
    ...trail(waking, answered, at, at),
    check: open ? { ...open, startedAt: at, deadline } : newCheck(waking, morning, at, deadline),
  };
}

export function snooze(waking: Waking, answered: QueuedRing, at: number): Waking {
  if (waking.secondCheck.state === 'pending') return waking;
  const step = newStep({ kind: 'main', fireAt: at + answered.morning.settings.snoozeMin * MINUTE });
  const trailed = { ...trail(waking, answered, at, step.fireAt), check: null };
  return withMorning(trailed, answered.morning, (morning) => ({
    ...morning,
    steps: [...morning.steps, step],
    snoozes: morning.snoozes + 1,
  }));
}

/** Takes the check before the snoozed ring, its deadline. Every ring stays until it is passed. */
export function checkEarly(waking: Waking, now: number): Waking {
  const [next] = queueOf(waking, now);
  return next && phaseOf(waking, now) === 'snoozed'
    ? { ...waking, check: newCheck(waking, next.morning, now, next.step.fireAt) }
    : waking;
}

/** The waking that a success leaves open, or null if it closes it. */
export function startSecondCheck(waking: Waking, outcome: Success, at: number): Waking | null {
  const minutesOf = ({ settings }: Morning) => settings.secondCheckMin ?? 0;
  const [longest] = [...waking.mornings].sort((a, b) => minutesOf(b) - minutesOf(a));
  if (!longest || minutesOf(longest) === 0 || waking.secondCheck.state !== 'unused') return null;

  const { settings } = longest;
  const anchor = wholeMinute(at) + minutesOf(longest) * MINUTE;
  const backupCount = Math.max(1, settings.backupCount);
  const backups = ladder({ ...settings, backupCount }, anchor).slice(1);
  const mornings = waking.mornings.map((morning) => ({
    ...morning,
    steps: [
      ...morning.steps.filter(({ fireAt }) => fireAt <= at),
      ...(morning === longest ? backups.map(newStep) : []),
    ],
  }));
  const check = newCheck(waking, longest, anchor, anchor + settings.windowMin * MINUTE);
  return {
    mornings,
    answeredAt: at,
    check: { ...check, method: 'tap', rounds: 1 },
    secondCheck: { state: 'pending', at, outcome },
  };
}

/** The clock was set back. A ring that lies ahead again sounds again, so no check outlasts it. */
export function setBack(waking: Waking, now: number): Waking | null {
  const rewound = (morning: Morning): Morning => {
    const ahead = morning.steps.filter(({ fireAt }) => fireAt > now);
    const lastOfEachKind = new Map(ahead.map((step) => [step.kind, newStep(step)]));
    const past = morning.steps.filter((step) => !ahead.includes(step));
    return { ...morning, steps: [...past, ...lastOfEachKind.values()] };
  };
  const mornings = waking.mornings.filter(({ firstRingAt }) => firstRingAt <= now).map(rewound);
  if (mornings.length === 0) return null;

  const { answeredAt, check } = waking;
  const nextAt = queueOf({ ...waking, mornings }, now)[0]?.step.fireAt ?? Infinity;
  return {
    ...waking,
    mornings,
    answeredAt: answeredAt && Math.min(answeredAt, now),
    check: check && { ...check, deadline: Math.min(check.deadline, nextAt) },
  };
}

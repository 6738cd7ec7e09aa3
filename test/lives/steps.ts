/** What can happen in a life. */
import * as fc from 'fast-check';

import { CHECK_METHODS, INTENSITIES } from '@/domain/alarms/alarm';
import { DAY, EVERY_DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

/** Strikes the step's `call`th call to the phone, before or after that call takes effect. */
export interface Mishap {
  /** An outage fails every such call for `steps` steps. A stall holds one call up for as long. */
  kind: 'kill' | 'failure' | 'outage' | 'stall';
  call: number;
  after: boolean;
  steps: number;
  /** After a kill the user opens the app again at once. */
  reopens: boolean;
}

export type Step = { do: string; mishap?: Mishap; [field: string]: unknown };

export interface Life {
  start: string;
  zone: string;
  /** The phone never forgets a journal entry, so each is delivered again and again. */
  keepsJournal: boolean;
  /** Runs of steps that belong together, so that shrinking drops them whole. */
  episodes: Step[][];
}

/**
 * An ordinary night, a month's end, and the eves of clock changes, at midnight and by half an hour
 * too.
 */
const BEGINNINGS = [
  { start: '2027-01-10T22:00+01:00', zone: 'Europe/Berlin' },
  { start: '2027-01-31T23:30+05:30', zone: 'Asia/Kolkata' },
  { start: '2027-03-27T22:00+01:00', zone: 'Europe/Berlin' },
  { start: '2027-03-07T01:00-05:00', zone: 'America/New_York' },
  { start: '2027-11-07T00:40-04:00', zone: 'America/New_York' },
  { start: '2027-09-04T23:00-04:00', zone: 'America/Santiago' },
  { start: '2027-04-04T01:00+11:00', zone: 'Australia/Lord_Howe' },
];

const ZONES = [
  ...new Set(BEGINNINGS.map(({ zone }) => zone)),
  ...['Europe/London', 'Europe/Helsinki', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Niue'],
];

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const upTo = (ms: number, unit: number) => between(0, ms / unit).map((count) => count * unit);
const weighted = <T>(...choices: [number, fc.Arbitrary<T>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const mishap = fc.record({
  kind: fc.constantFrom('kill', 'failure', 'outage', 'stall'),
  call: fc.oneof(between(0, 12), between(0, 40)),
  after: fc.boolean(),
  steps: between(1, 3),
  reopens: fc.boolean(),
});

const step = (names: string[], fields = {}) =>
  fc.record({
    do: fc.constantFrom(...names),
    ...fields,
    mishap: weighted<unknown>([4, fc.constant(undefined)], [1, mishap]),
  }) as fc.Arbitrary<Step>;

const id = fc.constantFrom('A', 'B', 'C');

const save = step(['save'], {
  id,
  inDays: fc.constantFrom(null, null, null, 0, 2, 9),
  // A minute of the day, some minutes from now, or the time that the alarm has already.
  time: fc.oneof(
    fc.record({ at: fc.constantFrom(420, 420, 423, 425, 426, 450, 0, 30, 105, 115, 150, 1435) }),
    fc.record({ in: between(0, 20) }),
    fc.constant('same'),
  ),
  settings: fc.record({
    repeatDays: fc.oneof(fc.constant([]), fc.constant(EVERY_DAY), fc.subarray([0, 1, 6])),
    intensity: fc.constantFrom(...INTENSITIES),
    checkMethod: fc.constantFrom(...CHECK_METHODS),
    snoozeMin: fc.constantFrom(9, 1, 6, 30),
    windowMin: fc.constantFrom(5, 1, 15),
    snoozeLimit: fc.constantFrom(3, 0, 1, null),
    secondCheckMin: fc.constantFrom(null, null, 5, 15),
    rounds: fc.constantFrom(1, 1, 3),
    backupCount: fc.constantFrom(2, 2, 1, 0),
  }),
});

const change = weighted(
  [6, step(['switch', 'switch', 'skip', 'skip', 'endPause', 'delete'], { id })],
  [1, step(['pause'], { id, days: between(1, 20) })],
);
const linger = step(['wait'], { ms: fc.oneof(upTo(MINUTE, SECOND), upTo(20 * MINUTE, MINUTE)) });
const sleep = step(['sleepUntilRing'], {
  ms: fc.oneof(upTo(MINUTE, 20 * SECOND), upTo(5 * MINUTE, SECOND)),
});
const answer = step(['stop', 'stop', 'snooze', 'snooze', 'silence', 'stopInApp']);
const confirm = step(['pass', 'honestExit']);
const openOrQuit = step(['open', 'quit']);

const interruption = fc.oneof(
  step(['killProcess']),
  step(['powerCut'], { ms: fc.constantFrom(MINUTE, 10 * MINUTE, 12 * HOUR) }),
);

const jump = fc.oneof(
  step(['travel'], { zone: fc.constantFrom(...ZONES) }),
  step(['shiftClock'], {
    ms: fc.constantFrom(
      ...[2 * SECOND, 4 * MINUTE, HOUR, 9 * HOUR, 3 * DAY].flatMap((ms) => [ms, -ms]),
    ),
  }),
);

const anything = weighted(
  [4, save],
  [4, change],
  [6, openOrQuit],
  [4, linger],
  [2, step(['wait'], { ms: fc.oneof(upTo(DAY, HOUR), upTo(8 * DAY, DAY)) })],
  [2, answer],
  [2, confirm],
  [1, step(['reschedule', 'reschedule', 'unlock'])],
  [1, step(['wait'], { ms: upTo(45 * DAY, DAY) })],
  [1, step(['drop'], { every: fc.constantFrom(1, 1, 2, 3) })],
  [1, step(['permission'], { on: fc.constantFrom(true, true, false) })],
  [1, step(['late'], { ms: fc.constantFrom(0, 0, 0, 3 * MINUTE) })],
  [1, interruption],
  [4, jump],
);

/**
 * A change that is held up halfway through its pass, while the user changes the same alarm again.
 */
const secondThoughts = fc
  .tuple(fc.oneof(save, change), fc.oneof(save, change), between(4, 16), fc.boolean())
  .map(([first, second, call, after]) => [
    { ...first, id: 'A', mishap: { kind: 'stall', call, after, steps: 1 } },
    { ...second, id: 'A' },
  ]) as fc.Arbitrary<Step[]>;

const episode = weighted<Step[]>(
  [12, fc.tuple(anything)],
  [1, secondThoughts],
  [1, fc.tuple(sleep)],
  [3, fc.tuple(sleep, answer)],
  [1, fc.tuple(sleep, answer, linger, openOrQuit)],
  [2, fc.tuple(sleep, answer, confirm)],
  [1, fc.tuple(sleep, interruption, answer)],
  [1, fc.tuple(sleep, jump, answer)],
  [1, fc.tuple(sleep, answer, confirm, linger, confirm)],
  [2, fc.tuple(sleep, answer, sleep, answer, sleep, answer, sleep, answer)],
  [1, fc.tuple(sleep, answer, step(['startCheck']), linger, confirm)],
);

export const lives: fc.Arbitrary<Life> = fc
  .tuple(
    fc.constantFrom(...BEGINNINGS),
    between(0, 4),
    fc.array(save, { minLength: 1, maxLength: 3 }),
    fc.array(episode, { maxLength: 30, size: 'max' }),
  )
  .map(([beginning, die, first, rest]) => ({
    ...beginning,
    keepsJournal: die === 4,
    episodes: [first, ...rest],
  }));

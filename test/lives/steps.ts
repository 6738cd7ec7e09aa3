/** What can happen in a life. */
import * as fc from 'fast-check';

import { type AlarmSettings, CHECK_METHODS, INTENSITIES } from '@/domain/alarms/alarm';
import { DAY, EVERY_DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

export type Action =
  | { do: 'save'; id: string; time: AlarmTime; settings: Partial<AlarmSettings> }
  | { do: 'switch' | 'skip' | 'delete'; id: string }
  | { do: 'wait' | 'sleepUntilRing' | 'shiftClock'; ms: number }
  | { do: 'open' | 'quit' | 'stop' | 'snooze' | 'silence' | 'outlastTrial' }
  | { do: 'stopInApp' | 'startCheck' | 'pass' | 'honestExit' | 'reschedule' | 'unlock' }
  | { do: 'drop'; every: number }
  | { do: 'permission'; on: boolean }
  | { do: 'budget'; rings: number }
  | { do: 'travel'; zone: string };

/** A minute of the day, some minutes from now, or the time that the alarm has already. */
export type AlarmTime = { at: number } | { in: number } | 'same';

/** Strikes the step's `call`th call to the phone, before or after that call takes effect. */
export interface Mishap {
  /** An outage fails every such call for `steps` steps. A stall holds one call up for as long. */
  kind: 'kill' | 'failure' | 'outage' | 'stall';
  call: number;
  after: boolean;
  steps: number;
}

export type Step = Action & { mishap?: Mishap };

export interface Life {
  start: string;
  zone: string;
  /**
   * A calm life is lived twice: with no mishap, and with each turned into a kill and a relaunch.
   */
  calm: boolean;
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
});

const step = (names: Action['do'][], fields = {}) =>
  fc.record({
    do: fc.constantFrom(...names),
    ...fields,
    mishap: weighted<unknown>([2, fc.constant(undefined)], [1, mishap]),
  }) as fc.Arbitrary<Step>;

const id = fc.constantFrom('A', 'B', 'C');

const save = step(['save'], {
  id,
  time: fc.oneof(
    fc.record({ at: fc.constantFrom(420, 423, 426, 0, 30, 105, 115, 150, 1435) }),
    fc.record({ in: between(0, 20) }),
    fc.constant('same'),
  ),
  settings: fc.record({
    repeatDays: fc.oneof(fc.constant([]), fc.constant(EVERY_DAY), fc.subarray([0, 1, 6])),
    intensity: fc.constantFrom(...INTENSITIES),
    checkMethod: fc.constantFrom(...CHECK_METHODS),
    snoozeMin: fc.constantFrom(9, 1, 6, 30),
    windowMin: fc.constantFrom(5, 1, 15),
    backupCount: fc.constantFrom(2, 2, 1, 0),
  }),
});

const change = step(['switch', 'switch', 'skip', 'skip', 'delete'], { id });
const pause = step(['wait'], { ms: fc.oneof(upTo(MINUTE, SECOND), upTo(20 * MINUTE, MINUTE)) });
const sleep = step(['sleepUntilRing'], {
  ms: fc.oneof(upTo(MINUTE, 20 * SECOND), upTo(5 * MINUTE, SECOND)),
});
const answer = step(['stop', 'stop', 'snooze', 'snooze', 'silence', 'stopInApp']);
const confirm = step(['pass', 'honestExit']);
const openOrQuit = step(['open', 'quit']);

const anything = weighted(
  [4, save],
  [4, change],
  [6, openOrQuit],
  [4, pause],
  [2, step(['wait'], { ms: fc.oneof(upTo(DAY, HOUR), upTo(8 * DAY, DAY)) })],
  [2, answer],
  [2, confirm],
  [1, step(['reschedule', 'reschedule', 'unlock', 'outlastTrial'])],
  [1, step(['drop'], { every: between(1, 3) })],
  [1, step(['permission'], { on: fc.constantFrom(true, true, false) })],
  [1, step(['budget'], { rings: fc.constantFrom(450, 60, 22, 8, 2) })],
  [2, step(['travel'], { zone: fc.constantFrom(...ZONES) })],
  [
    2,
    step(['shiftClock'], {
      ms: fc.constantFrom(
        ...[2 * SECOND, 4 * MINUTE, HOUR, 9 * HOUR, 3 * DAY].flatMap((ms) => [ms, -ms]),
      ),
    }),
  ],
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
  [1, fc.tuple(sleep, answer, pause, openOrQuit)],
  [1, fc.tuple(sleep, answer, confirm)],
  [1, fc.tuple(sleep, answer, step(['startCheck']), pause, confirm)],
);

export const lives: fc.Arbitrary<Life> = fc
  .tuple(
    fc.constantFrom(...BEGINNINGS),
    between(0, 4),
    save,
    fc.array(episode, { maxLength: 30, size: 'max' }),
  )
  .map(([beginning, die, first, rest]) => ({
    ...beginning,
    calm: die === 4,
    episodes: [[first], ...rest],
  }));

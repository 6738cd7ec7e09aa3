import {
  dayOutcome,
  medianSpan,
  medianTimeToRise,
  mergeEvents,
  roundTimeToRise,
  streakIn,
  wakingsIn,
  within,
} from '@/domain/record/record';
import type { WakeEvent } from '@/domain/record/wakeEvent';

function event(
  day: string,
  outcome: WakeEvent['outcome'],
  seconds = 60,
  alarmId = 'work',
): WakeEvent {
  const firstRingAt = Date.parse(`2027-${day}T07:00Z`);
  const closedAt = firstRingAt + seconds * 1000;
  const missed = outcome === 'missed';
  return {
    id: `${alarmId}@${firstRingAt}`,
    alarmId,
    label: '',
    date: `2027-${day}`,
    firstRingAt,
    closedAt,
    confirmedAt: missed ? null : closedAt,
    timeToRiseSec: missed ? null : seconds,
    outcome,
    backupsUsed: 0,
    snoozes: 0,
  };
}

describe('the streak', () => {
  test('is 0 with no events', () => {
    expect(streakIn([]).days).toBe(0);
  });

  test('counts honest exits, and passes over days with no alarm', () => {
    const events = [
      event('01-29', 'confirmed'),
      event('02-08', 'honestExit'),
      event('02-01', 'confirmed'),
    ];
    expect(streakIn(events)).toEqual({ days: 3, reachedMiss: false });
  });

  test('goes back only to the last missed day', () => {
    const events = [event('01-11', 'confirmed'), event('01-12', 'missed')];
    expect(streakIn(events)).toEqual({ days: 0, reachedMiss: true });
    expect(streakIn([...events, event('01-13', 'confirmed')]).days).toBe(1);
  });

  test('counts a day with any success once', () => {
    const day = [
      event('01-11', 'missed'),
      event('01-11', 'confirmed', 60, 'run'),
      event('01-11', 'confirmed', 60, 'nap'),
    ];
    expect(streakIn([event('01-10', 'confirmed'), ...day]).days).toBe(2);
    expect([day, day.slice(0, 1), []].map(dayOutcome)).toEqual(['confirmed', 'missed', null]);
  });
});

describe('the median time to rise', () => {
  test.each([
    [[], null],
    [[0], 0],
    [[100, 9, 2000], 100],
    [[10, 900, 21, 30], 26],
  ])('of %j seconds and a miss is %s', (times, median) => {
    const events = times.map((seconds) => event('01-11', 'confirmed', seconds));
    expect(medianTimeToRise(wakingsIn([...events, event('01-12', 'missed')]))).toBe(median);
  });

  test('covers thirty days, of which today is the last', () => {
    const events = ['01-11', '01-12', '02-10', '02-11'].map((day) => event(day, 'confirmed'));
    expect(within(events, medianSpan('2027-02-10'))).toEqual(events.slice(1, 3));
  });
});

test('a time to rise keeps its seconds only in the first minute', () => {
  expect([0, 59, 72, 90, 2753].map(roundTimeToRise)).toEqual([0, 59, 60, 120, 46 * 60]);
});

test('a morning that is lived again keeps its later event', () => {
  const [miss, first, second] = [
    event('01-11', 'missed'),
    event('01-11', 'confirmed'),
    event('01-11', 'honestExit'),
  ];
  expect(mergeEvents([first, miss, second])).toEqual([second]);
  expect(mergeEvents([miss, second])).toEqual([second]);
});

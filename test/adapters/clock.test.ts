import { clock } from '@/adapters/clock';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

const mockZone = jest.fn();

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone() }] }));
jest.useFakeTimers();

describe('the zone', () => {
  beforeEach(() => {
    jest.advanceTimersByTime(MINUTE);
    mockZone.mockReset().mockReturnValueOnce('Europe/Rome').mockReturnValue('Asia/Seoul');
  });

  test('is read once for a burst of calls, and again a second later', () => {
    expect([clock.zone(), clock.zone()]).toEqual(['Europe/Rome', 'Europe/Rome']);
    jest.advanceTimersByTime(SECOND);
    expect(clock.zone()).toBe('Asia/Seoul');
  });

  test('is read again after the clock was set back', () => {
    clock.zone();
    jest.setSystemTime(clock.now() - HOUR);
    expect(clock.zone()).toBe('Asia/Seoul');
  });
});

describe('a wake-up', () => {
  test.each([
    ['comes at its instant', MINUTE, MINUTE],
    ['in the past comes at once', -MINUTE, 0],
    ['beyond the timer’s range comes at the end of that range', 60 * DAY, 2 ** 31 - 1],
  ])('%s', (_name, ahead, waited) => {
    const start = clock.now();
    const handler = jest.fn(() => clock.now() - start);
    clock.wakeAt(start + ahead, handler);
    jest.runAllTimers();

    expect(handler.mock.results).toEqual([{ type: 'return', value: waited }]);
  });

  test('can be cancelled', () => {
    const handler = jest.fn();
    clock.wakeAt(clock.now() + MINUTE, handler)();
    jest.runAllTimers();

    expect(handler).not.toHaveBeenCalled();
  });
});

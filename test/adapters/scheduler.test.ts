import { dismissNotificationAsync, requestPermissionsAsync } from 'expo-notifications';

import { nativeScheduler } from '@/adapters/nativeScheduler';
import { scheduler as iosScheduler } from '@/adapters/scheduler.ios';
import { REFUSALS, RingRefused } from '@/ports/alarmScheduler';

import { SureriseAlarm } from '../../modules/surerise-alarm';
import { sampleRing } from '../native/sampleRing';

jest.mock('../../modules/surerise-alarm', () => ({
  SureriseAlarm: Object.assign(new (jest.requireActual('expo').EventEmitter)(), {
    schedule: jest.fn(),
    cancel: jest.fn(),
    listPending: jest.fn(),
    stop: jest.fn(),
    readJournal: jest.fn(),
    acknowledge: jest.fn(),
    showCountdown: jest.fn(),
    endCountdown: jest.fn(),
    getReadiness: jest.fn(),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
  }),
}));
jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const native = jest.mocked(SureriseAlarm);
const codedError = (code: string) => Object.assign(new Error('Rejected'), { code });

beforeEach(() => jest.resetAllMocks());

test.each([
  ['schedule', [sampleRing], undefined],
  ['cancel', ['id'], undefined],
  ['stop', ['id'], undefined],
  ['readJournal', [], [{ id: 'entry' }]],
  ['acknowledge', [['entry']], undefined],
  ['showCountdown', [{ startedAt: 1, deadline: 2, texts: sampleRing.texts }], undefined],
  ['endCountdown', [], undefined],
  ['getReadiness', [], { permission: 'granted', budget: 450, warnings: ['battery'] }],
  ['requestPermission', [], 'granted'],
  ['openSettings', ['fullScreen'], undefined],
] as const)('%s reaches the native function of that name', async (name, args, answer) => {
  (native[name] as jest.Mock).mockResolvedValue(answer);

  await expect(Reflect.apply(nativeScheduler[name], undefined, args)).resolves.toBe(answer);
  expect(native[name]).toHaveBeenCalledWith(...args);
});

test.each(REFUSALS)('the code %s becomes a refusal', async (code) => {
  native.schedule.mockRejectedValue(codedError(code));
  const booking = nativeScheduler.schedule(sampleRing);

  await expect(booking).rejects.toBeInstanceOf(RingRefused);
  await expect(booking).rejects.toMatchObject({ code });
});

test('any other failure is passed on as it is', async () => {
  const error = codedError('ERR_UNEXPECTED');
  native.schedule.mockRejectedValue(error);

  await expect(nativeScheduler.schedule(sampleRing)).rejects.toBe(error);
});

test('nulls that Swift leaves out are put back, and Sunday stays 0', async () => {
  const { wallClock: _omitted, ...fixed } = sampleRing;
  const sunday = { ...fixed, wallClock: { hour: 7, minute: 0, weekday: 0 }, soundingSince: 5 };
  native.listPending.mockResolvedValue([
    fixed,
    { ...fixed, wallClock: { hour: 7, minute: 0 } },
    sunday,
  ]);

  expect(await nativeScheduler.listPending()).toStrictEqual([
    { ...fixed, wallClock: null, soundingSince: null },
    { ...fixed, wallClock: { hour: 7, minute: 0, weekday: null }, soundingSince: null },
    sunday,
  ]);
});

test('a handler hears of stops until it is removed', () => {
  const handler = jest.fn();
  const remove = nativeScheduler.onStopped(handler);
  SureriseAlarm.emit('onStopped');
  remove();
  SureriseAlarm.emit('onStopped');

  expect(handler).toHaveBeenCalledTimes(1);
});

describe('on iOS', () => {
  test.each(['granted', 'denied'] as const)(
    'notifications are asked for too, and the answer is the alarm permission: %s',
    async (permission) => {
      native.requestPermission.mockResolvedValue(permission);

      expect(await iosScheduler.requestPermission()).toBe(permission);
      expect(requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true } });
    },
  );

  test('ending the countdown also dismisses the notice', async () => {
    await iosScheduler.endCountdown();

    expect(native.endCountdown).toHaveBeenCalledTimes(1);
    expect(dismissNotificationAsync).toHaveBeenCalledWith('surerise.check');
  });
});

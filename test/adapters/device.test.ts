import { AppState, PixelRatio, Platform } from 'react-native';

import { device } from '@/adapters/device';

const mockCalendar = jest.fn();

jest.mock('expo-localization', () => ({
  getCalendars: () => [mockCalendar()],
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-US' }],
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: {
      productId: 'unlock',
      supportAddress: 'help@surerise.example',
      privacyUrl: 'https://surerise.example/privacy',
    },
  },
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, null],
])('the phone’s first weekday %s is our %s', (theirs, ours) => {
  mockCalendar.mockReturnValue({ firstWeekday: theirs, uses24hourClock: true });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.3);

  expect(device.preferences()).toEqual({
    languageTags: ['zh-Hant-TW', 'en-US'],
    uses24hourClock: true,
    firstWeekday: ours,
    textScale: 1.3,
  });
});

test('only becoming active counts as a resume', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const handler = jest.fn();
  const stop = device.onResume(handler);
  for (const state of ['inactive', 'background', 'active'] as const) {
    listen.mock.lastCall?.[1](state);
  }
  stop();

  expect(handler).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('an iPhone is described with the app’s version and support address', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.1');

  expect(device.about()).toEqual({
    platform: 'ios',
    systemVersion: '26.1',
    appVersion: '1.2.3',
    supportAddress: 'help@surerise.example',
    privacyUrl: 'https://surerise.example/privacy',
  });
});

test('Android is described by its release, not its API level', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Release: '16', Version: 36 } as never);

  expect(device.about()).toMatchObject({ platform: 'android', systemVersion: '16' });
});

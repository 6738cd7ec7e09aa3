/* eslint-disable @typescript-eslint/no-require-imports -- Jest's factories cannot import. */
import 'react-native-gesture-handler/jestSetup';

import * as mockPhone from './services';

// React Native has this, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const ours = { SureriseAlarm: 'alarm', SureriseStore: 'store' };
  return {
    ...expo,
    registerRootComponent: (Root) => (mockPhone.services.Root = Root),
    requireNativeModule: (name) =>
      ours[name] ? mockPhone.forwardTo(ours[name]) : expo.requireNativeModule(name),
  };
});

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      productId: 'unlock',
      supportAddress: 'help@example.com',
      privacyUrl: 'https://example.com',
    },
  },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => ({
  File: mockPhone.File,
  Paths: { cache: 'cache', bundle: 'bundle' },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: false, firstWeekday: 2 }],
  getLocales: () => [{ languageTag: 'en-US' }],
}));
jest.mock('expo-location', () => mockPhone.forwardTo('location', { Accuracy: { Low: 2 } }));
jest.mock('expo-mail-composer', () => mockPhone.forwardTo('mail'));
jest.mock('expo-sharing', () => mockPhone.forwardTo('sharing'));
jest.mock('expo-audio', () => mockPhone.forwardTo('audio'));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.services.keychain.get(key) ?? null,
  setItemAsync: async (key, text) => void mockPhone.services.keychain.set(key, text),
}));
jest.mock('expo-sensors', () => mockPhone.sensors);
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///week.png' }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

import { getCalendars, getLocales } from 'expo-localization';
import { AppState, PixelRatio, Platform } from 'react-native';

import type { Device } from '@/ports/device';

import { appConfig } from './appConfig';

export const device: Device = {
  about: () => ({
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    // On Android `Version` is the API level, which users would not recognise.
    systemVersion: Platform.OS === 'android' ? Platform.constants.Release : `${Platform.Version}`,
    appVersion: appConfig.version,
    supportAddress: appConfig.extra.supportAddress,
    privacyUrl: appConfig.extra.privacyUrl,
  }),
  preferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24hourClock,
      // expo-localization counts Sunday as 1.
      firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
      textScale: PixelRatio.getFontScale(),
    };
  },
  onResume(handler) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && handler()),
      // Closing Android's shade, where Do Not Disturb is set, is no change of state.
      ...(Platform.OS === 'android' ? [AppState.addEventListener('focus', () => handler())] : []),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

import { dismissNotificationAsync, requestPermissionsAsync } from 'expo-notifications';

import type { AlarmScheduler } from '@/ports/alarmScheduler';

import { nativeScheduler } from './nativeScheduler';

/** The notice that the stop intent posts in place of a countdown where Live Activities are off. */
const CHECK_NOTICE = 'surerise.check';

export const scheduler: AlarmScheduler = {
  ...nativeScheduler,
  async requestPermission() {
    const permission = await nativeScheduler.requestPermission();
    // Asked even after a refusal: Settings has no notification switch until an app has asked.
    await requestPermissionsAsync({ ios: { allowAlert: true } });
    return permission;
  },
  async endCountdown() {
    await Promise.all([nativeScheduler.endCountdown(), dismissNotificationAsync(CHECK_NOTICE)]);
  },
};

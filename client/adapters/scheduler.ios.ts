import { requestPermissionsAsync } from 'expo-notifications';

import type { AlarmScheduler } from '@/ports/alarmScheduler';

import { SureriseAlarm } from '../../modules/surerise-alarm';
import { schedulerOn } from './schedulerOn';

export const scheduler: AlarmScheduler = {
  ...schedulerOn(SureriseAlarm),
  // iOS never shows an app over the lock.
  hideOverLock: async () => {},
  async requestPermission() {
    const permission = await SureriseAlarm.requestPermission();
    // Asked even after a refusal: Settings has no notification switch until an app has asked.
    await requestPermissionsAsync({ ios: { allowAlert: true } });
    return permission;
  },
};

import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { HOUR } from '@/domain/time';
import type { LocationOnce } from '@/ports/device';

/** An older position may be from before a flight. */
const lastKnown = () => getLastKnownPositionAsync({ maxAge: HOUR }).catch(() => null);

export const location: LocationOnce = {
  async access() {
    if (!(await hasServicesEnabledAsync())) return 'switchedOff';
    return (await getForegroundPermissionsAsync()).granted ? 'allowed' : 'refused';
  },
  async requestPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    // Android's offer to switch location on comes here, outside the time limit on the reading.
    if (granted && !(await lastKnown())) await Promise.allSettled([enableNetworkProviderAsync()]);
    return granted;
  },
  async read() {
    // A current position must be under five seconds old, which can take long indoors.
    const { coords } =
      (await lastKnown()) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

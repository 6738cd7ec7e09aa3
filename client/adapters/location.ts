import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationOnce } from '@/ports/device';

export const location: LocationOnce = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async read() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

import type { AlarmScheduler } from './alarmScheduler';
import type { Billing, Rating } from './billing';
import type { Random, Clock, Device, LocationOnce, Motion, Sharing } from './device';
import type { SecureStorage, Storage } from './storage';

/** Everything the app asks of the phone. The entry point hands these to `App`. */
export interface Ports {
  scheduler: AlarmScheduler;
  billing: Billing;
  rating: Rating;
  storage: Storage;
  secureStorage: SecureStorage;
  clock: Clock;
  random: Random;
  device: Device;
  location: LocationOnce;
  motion: Motion;
  sharing: Sharing;
}

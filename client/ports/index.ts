import type { AlarmScheduler } from './alarmScheduler';
import type { Billing, Rating } from './billing';
import type { Clock, Device, LocationOnce, Motion, Random, Sharing, TonePlayer } from './device';
import type { Log } from './log';
import type { SecureStorage, Storage } from './storage';

/** Everything the app asks of the phone. The entry point hands these to `App`. */
export interface Ports {
  scheduler: AlarmScheduler;
  billing: Billing;
  rating: Rating;
  storage: Storage;
  secureStorage: SecureStorage;
  log: Log;
  clock: Clock;
  random: Random;
  device: Device;
  location: LocationOnce;
  motion: Motion;
  sharing: Sharing;
  tones: TonePlayer;
}

import { createAndroidSystem } from './android';
import { createFakeSystem } from './fake';
import { createIosSystem } from './ios';

export type { HeardRing } from './heard';

const SYSTEMS = { fake: createFakeSystem, android: createAndroidSystem, ios: createIosSystem };

/** What stands behind the store. */
export const PHONE = process.env.PHONE ?? 'fake';

/** The fake counts as Android. */
export const PLATFORM = PHONE === 'ios' ? 'ios' : 'android';

export function createSystem(kind: string, environment) {
  if (!Object.hasOwn(SYSTEMS, kind)) {
    throw new Error(`There is no phone "${kind}". Try: ${Object.keys(SYSTEMS).join(', ')}.`);
  }
  return SYSTEMS[kind](environment);
}

import { randomUUID } from 'expo-crypto';

import type { Chance } from '@/ports/device';

export const chance: Chance = {
  uuid: () => randomUUID(),
  random: () => Math.random(),
};

import { randomUUID } from 'expo-crypto';

import type { Random } from '@/ports/device';

export const random: Random = {
  uuid: () => randomUUID(),
  fraction: () => Math.random(),
};

import { placeForZone } from '@/domain/sun/sunrise';
import type { LocationOnce } from '@/ports/device';

export type LocationAnswer = 'allowed' | 'refused' | 'slow';

const GREENWICH = { lat: 51.4779, lon: 0 };

/** Reports a place away from the zone's city, so that sunrise visibly moves. */
export const createLocation = (answer: () => LocationAnswer, zone: () => string): LocationOnce => ({
  access: async () => (answer() === 'refused' ? 'refused' : 'allowed'),
  requestPermission: async () => answer() !== 'refused',
  async read() {
    if (answer() === 'slow') return new Promise(() => {});
    const { lat, lon } = placeForZone(zone()) ?? GREENWICH;
    return { lat: lat - 0.41372, lon: lon - (lon < -178 ? -1.23456 : 1.23456) };
  },
});

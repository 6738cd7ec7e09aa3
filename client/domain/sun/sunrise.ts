/** Sunrise with no network and no permission: each time zone stands for its reference city. */
import { getTimes } from 'suncalc';

import { instantAt, MINUTE, zoneOffset } from '../time';
import type { Place, SavedLocation } from './place';
import { ZONE_ALIASES, ZONE_CITIES } from './zoneTable';

const SEA_LEVEL = 0;

/** Searches the text, since parsing the whole table would slow the app's start. */
function fieldsOf(table: string, zone: string) {
  const start = Math.max(table.indexOf(` ${zone},`), table.indexOf(`\n${zone},`));
  return start < 0 ? undefined : /\S+/.exec(table.slice(start))?.[0].split(',').slice(1);
}

/** Names that a zone id, being short and plain ASCII, does not spell properly. */
const CITY_NAMES: Record<string, string> = {
  Asuncion: 'Asunción',
  Bahia_Banderas: 'Bahía de Banderas',
  Belem: 'Belém',
  Bogota: 'Bogotá',
  Christmas: 'Christmas Island',
  Cocos: 'Cocos Islands',
  Cordoba: 'Córdoba',
  Cuiaba: 'Cuiabá',
  Curacao: 'Curaçao',
  DumontDUrville: 'Dumont d’Urville',
  Easter: 'Easter Island',
  Faroe: 'Faroe Islands',
  Ho_Chi_Minh: 'Ho Chi Minh City',
  Maceio: 'Maceió',
  Reunion: 'Réunion',
  Sao_Paulo: 'São Paulo',
  Sao_Tome: 'São Tomé',
  St_Johns: 'St John’s',
  Wake: 'Wake Island',
};

const currentId = (zone: string) => fieldsOf(ZONE_ALIASES, zone)?.[0] ?? zone;

/** Where the zone's reference city lies, or null for a zone with none, such as UTC. */
export function placeForZone(zone: string): Place | null {
  const city = fieldsOf(ZONE_CITIES, currentId(zone));
  return city ? { lat: Number(city[0]), lon: Number(city[1]) } : null;
}

/** The name of the zone's reference city, in English. */
export function cityForZone(zone: string): string | null {
  const id = currentId(zone);
  if (!fieldsOf(ZONE_CITIES, id)) return null;
  const name = id.slice(id.lastIndexOf('/') + 1);
  return CITY_NAMES[name] ?? name.replaceAll('_', ' ');
}

/** The sunrise (zenith 90.833°) that falls on the zone's `date`, or null in polar day or night. */
export function sunriseAt(date: string, { lat, lon }: Place, zone: string): number | null {
  // Near the date line a zone's calendar is a day off its longitude, so the offset picks the day.
  const noon = instantAt(date, 12, 0, zone);
  const offsetMin = zoneOffset(noon, zone) / MINUTE;
  return getTimes(new Date(noon), lat, lon, SEA_LEVEL, offsetMin).sunrise?.getTime() ?? null;
}

/** A system update can rename the zone, from Asia/Calcutta to Asia/Kolkata, without any travel. */
export const appliesIn = (location: SavedLocation, zone: string) =>
  currentId(location.zone) === currentId(zone);

/** An instant, or why there is none: polar day or night, or a zone with no city. */
export type Sunrise = number | 'polar' | 'unknown';

/** Sunrise at the saved location if it was taken in this zone, and else in the zone's city. */
export function sunriseOn(date: string, zone: string, location: SavedLocation | null): Sunrise {
  const place = location && appliesIn(location, zone) ? location : placeForZone(zone);
  return place ? (sunriseAt(date, place, zone) ?? 'polar') : 'unknown';
}

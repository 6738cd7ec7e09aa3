import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Place } from '@/domain/sun/place';
import { cityForZone, placeForZone, sunriseAt, sunriseOn } from '@/domain/sun/sunrise';
import { addDays, dateAt, DAY, instantAt, localTime, MINUTE, SECOND } from '@/domain/time';

const rowsOf = (file: string) =>
  readFileSync(path.join(__dirname, '../cases', file), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));

const references = rowsOf('sunrise.csv').map(([zone = '', lat, lon, date = '', sunrise = '']) => ({
  zone,
  place: { lat: Number(lat), lon: Number(lon) },
  date,
  expected: sunrise === 'none' ? null : Date.parse(sunrise),
}));

const YEAR = Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day));
const yearIn = (zone: string) =>
  YEAR.map((date) => ({ date, sunrise: sunriseAt(date, placeForZone(zone)!, zone) }));

const { sin, cos, asin, atan2, PI } = Math;
const DEGREE = PI / 180;
const J2000 = Date.UTC(2000, 0, 1, 12);

/** An independent reference: the low-precision formula for the sun's position (about 0.01°). */
function sunIsUp(instant: number, { lat, lon }: Place) {
  const days = (instant - J2000) / DAY;
  const anomaly = (357.528 + 0.9856003 * days) * DEGREE;
  const longitude =
    (280.46 + 0.9856474 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly)) * DEGREE;
  const tilt = (23.439 - 4e-7 * days) * DEGREE;
  const declination = asin(sin(tilt) * sin(longitude));
  const ascension = atan2(cos(tilt) * sin(longitude), cos(longitude));
  const hourAngle = (280.4606 + 360.98564737 * days + lon) * DEGREE - ascension;
  const height =
    sin(lat * DEGREE) * sin(declination) + cos(lat * DEGREE) * cos(declination) * cos(hourAngle);
  return height > cos(90.833 * DEGREE);
}

describe('sunriseAt', () => {
  it('is within 5 s of every reference up to 60° of latitude, and 15 s above', () => {
    const off = references.filter(({ zone, place, date, expected }) => {
      const actual = sunriseAt(date, place, zone);
      if (actual === null || expected === null) return actual !== expected;
      return Math.abs(actual - expected) > (Math.abs(place.lat) <= 60 ? 5 : 15) * SECOND;
    });
    expect(references.length).toBeGreaterThan(1000);
    expect(off).toEqual([]);
  });

  it.each([
    'Pacific/Kiritimati',
    'Pacific/Apia',
    'Pacific/Chatham',
    'Pacific/Pago_Pago',
    'America/Adak',
  ])('falls in the morning of the asked date all year in %s, by the date line', (zone) => {
    const times = yearIn(zone).map(({ sunrise }) => localTime(sunrise!, zone));
    expect(times.map(({ date }) => date)).toEqual(YEAR);
    expect(times.filter(({ hour }) => hour < 5 || hour > 9)).toEqual([]);
  });

  it.each(['Arctic/Longyearbyen', 'America/Inuvik', 'Antarctica/Troll', 'Antarctica/Vostok'])(
    'has a sunrise on just the dates when the sun comes up in %s, next to polar day and night too',
    (zone) => {
      const place = placeForZone(zone)!;
      const rises: string[] = [];
      const end = instantAt('2028-01-01', 0, 0, zone);
      let wasUp = true;
      for (
        let instant = instantAt('2027-01-01', 0, 0, zone);
        instant <= end;
        instant += 15 * MINUTE
      ) {
        const isUp = sunIsUp(instant, place);
        if (isUp && !wasUp) rises.push(dateAt(instant - 1, zone));
        wasUp = isUp;
      }
      const found = yearIn(zone).filter(({ sunrise }) => sunrise !== null);
      expect(found.map(({ date }) => date)).toEqual([...new Set(rises)]);
      expect(found.filter(({ date, sunrise }) => dateAt(sunrise!, zone) !== date)).toEqual([]);
    },
  );
});

describe('the zone table', () => {
  it('places every zone at its reference city', () => {
    const misplaced = references.filter(({ zone, place }) => {
      const found = placeForZone(zone);
      return !found || Math.hypot(found.lat - place.lat, found.lon - place.lon) > 0.015;
    });
    expect(misplaced).toEqual([]);
    expect(placeForZone('Europe/Berlin')).toStrictEqual({ lat: 52.5, lon: 13.37 });
  });

  it('sends each old id to its city, and gives none to an id that names no place', () => {
    for (const [alias = '', zone] of rowsOf('zone-aliases.csv')) {
      expect({ alias, place: placeForZone(alias), city: cityForZone(alias) }).toEqual({
        alias,
        place: zone ? { ...placeForZone(zone) } : null,
        city: zone ? cityForZone(zone) : null,
      });
    }
  });

  it.each(['', 'Europe', 'Europe/Atlantis', 'GMT+05:30', 'constructor'])(
    'has no city for "%s"',
    (zone) => {
      expect(placeForZone(zone)).toBeNull();
      expect(cityForZone(zone)).toBeNull();
    },
  );

  it.each([
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Asia/Calcutta', 'Kolkata'],
    ['America/Sao_Paulo', 'São Paulo'],
    ['Iceland', 'Reykjavik'],
  ])('names the city of %s as %s', (zone, city) => {
    expect(cityForZone(zone)).toBe(city);
  });
});

describe('sunriseOn', () => {
  const date = '2027-06-21';
  const mumbai = { lat: 19.08, lon: 72.88, takenAt: 0, zone: 'Asia/Calcutta' };

  it.each(['Asia/Calcutta', 'Asia/Kolkata'])(
    'uses a location in its own zone, called %s',
    (zone) => {
      expect(sunriseOn(date, zone, mumbai)).toBe(sunriseAt(date, mumbai, zone));
      expect(sunriseOn(date, zone, mumbai)).not.toBe(sunriseOn(date, zone, null));
    },
  );

  it('uses the zone’s city after travel', () => {
    const inRome = sunriseAt(date, placeForZone('Europe/Rome')!, 'Europe/Rome');
    expect(sunriseOn(date, 'Europe/Rome', mumbai)).toBe(inRome);
  });

  it('tells polar day from a zone with no city', () => {
    expect(sunriseOn(date, 'Arctic/Longyearbyen', null)).toBe('polar');
    expect(sunriseOn(date, 'UTC', mumbai)).toBe('unknown');
  });

  it('finds a sunrise in a zone with no city once a location is taken there', () => {
    expect(sunriseOn(date, 'UTC', { ...mumbai, zone: 'UTC' })).toEqual(expect.any(Number));
  });
});

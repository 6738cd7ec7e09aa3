/** Turns the records of an older format into today's, before they are validated. */
import * as v from 'valibot';

import { dateField, instantField, zoneField } from '@/domain/fields';
import { addDays, dateAt } from '@/domain/time';

/** A field's name, and one value or item of it. */
type StoredRecord = [field: string, value: unknown];

/** Format 1 had no snooze limit, rounds, second check or picked date. */
const SETTINGS_ADDED_IN_2 = {
  pickedDate: null,
  snoozeLimit: null,
  rounds: 1,
  secondCheckMin: null,
};

const lastClock1 = v.object({ now: instantField, zone: zoneField });

const morning1 = v.looseObject({
  alarmId: v.string(),
  firstRingAt: instantField,
  date: dateField,
  settings: v.looseObject({ checkMethod: v.string() }),
  rungs: v.array(v.looseObject({ fireAt: instantField })),
  answeredAt: v.nullable(instantField),
  check: v.nullable(v.looseObject({ startedAt: instantField })),
  rang: v.nullable(v.boolean()),
});

/** Each morning had its own check. The waking takes the one that was started last. */
function wakingFrom(
  mornings: v.InferOutput<typeof morning1>[],
  lastClock: v.InferOutput<typeof lastClock1>,
) {
  const checks = mornings.flatMap(({ check, settings }) =>
    check ? { ...check, method: settings.checkMethod, rounds: 1 } : [],
  );
  return {
    mornings: mornings.map(({ rungs, rang, settings, ...morning }) => ({
      ...morning,
      zone: lastClock.zone,
      obstacle: null,
      settings: { ...settings, ...SETTINGS_ADDED_IN_2 },
      // A snooze moved the main ring, so its first sounding has to be put back.
      steps: [
        ...(rungs[0]?.fireAt === morning.firstRingAt
          ? []
          : [{ kind: 'main', fireAt: morning.firstRingAt }]),
        ...rungs,
      ].map((step) => ({ ...step, sounded: rang && step.fireAt <= lastClock.now ? 'yes' : 'no' })),
      snoozes: Number(rungs[0]?.fireAt !== morning.firstRingAt),
    })),
    answeredAt: Math.max(...mornings.map(({ answeredAt }) => answeredAt ?? 0)) || null,
    check: checks.sort((a, b) => b.startedAt - a.startedAt)[0] ?? null,
    secondCheck: { state: 'unused' },
  };
}

/** A record that is not what format 1 wrote passes through, and validation then counts it. */
function fromFormat1(records: StoredRecord[]): StoredRecord[] {
  const found = v.safeParse(lastClock1, records.find(([field]) => field === 'seen')?.[1]);
  const lastClock = found.success ? found.output : { now: 0, zone: 'UTC' };
  const mornings: v.InferOutput<typeof morning1>[] = [];
  const notices: Record<string, unknown> = {};
  let lastEntryId = '';

  const upgraded = records.flatMap(([field, value]): StoredRecord[] => {
    const as = <S extends v.GenericSchema>(
      schema: S,
      change: (old: v.InferOutput<S>) => unknown,
    ) => {
      const old = v.safeParse(schema, value);
      const result = old.success ? change(old.output) : value;
      return result === undefined ? [] : [[field, result] satisfies StoredRecord];
    };
    switch (field) {
      case 'alarms':
        return as(v.looseObject({ skipDate: v.nullable(dateField) }), ({ skipDate, ...alarm }) => ({
          ...alarm,
          ...SETTINGS_ADDED_IN_2,
          pause: skipDate && { from: skipDate, until: addDays(skipDate, 1), zone: lastClock.zone },
          unansweredAt: alarm.lapsedAt,
        }));
      case 'confirmed':
        return as(v.looseObject({ firstRingAt: instantField }), (morning) => ({
          ...morning,
          date: dateAt(morning.firstRingAt, lastClock.zone),
          zone: lastClock.zone,
        }));
      case 'events':
      case 'unfiled':
        return as(v.looseObject({}), (event) => ({ ...event, snoozes: 0 }));
      case 'installAt':
        return [
          [field, value],
          ['sunrisesStored', true],
        ];
      case 'dealt':
        return as(v.looseObject({}), (dealt) => ({ ...dealt, round: 0 }));
      case 'mornings':
        return as(morning1, (morning) => void mornings.push(morning));
      case 'replayedIds':
        return as(v.string(), (id) => void (lastEntryId = id));
      case 'lostRings':
      case 'damage':
      case 'orphans':
        return as(v.unknown(), (notice) => void (notices[field] = notice));
      case 'seen':
        return as(lastClock1, () => undefined);
      // Native code now keeps track of what the system holds.
      case 'bookings':
      case 'observedAt':
      case 'rewind':
        return [];
      default:
        return [[field, value]];
    }
  });

  if (mornings.length > 0) upgraded.push(['waking', wakingFrom(mornings, lastClock)]);
  if (Object.keys(notices).length > 0) {
    upgraded.push([
      'notices',
      { lostRings: null, damage: null, orphans: null, unconfirmed: null, ...notices },
    ]);
  }
  if (found.success) {
    const { now, zone } = lastClock;
    upgraded.push([
      'evidence',
      { until: now, zone, highest: now, lastEntryId, edits: [], relived: null },
    ]);
  }
  return upgraded;
}

/** Format 1 kept each event's sunrise to the millisecond. This also works on damaged text. */
export const withoutSunrises = (text: string) =>
  text.replace(/"sunriseAt":[\d.]+/g, '"sunriseAt":null');

/** The first takes format 1 to 2, and so on. */
export const UPGRADES = [fromFormat1];

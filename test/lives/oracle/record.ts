/** Judges the events in storage, reading the bytes for itself. */
import { HOUR } from '@/domain/time';

import { dayOfDate } from '../../support/calendar';

const keyOf = ({ id, first }) => `${id}@${first}`;

const eventsIn = (text: string) =>
  (text.match(/^\["(events|unfiled)",.*$/gm) ?? []).map((line) => {
    const { alarmId, firstRingAt, date, outcome, closedAt, backupsUsed, snoozes } =
      JSON.parse(line)[1];
    return {
      id: alarmId,
      first: firstRingAt,
      day: dayOfDate(date),
      outcome,
      closedAt,
      backups: backupsUsed,
      snoozes,
    };
  });

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** A miss need not be in storage yet while `mayWait` holds. */
export function createRecord({ disk, heard, moment, system }, { claim }, mayWait) {
  let known = new Map();
  const waiting = [];
  /** The earliest instant that the clock has been set back to. What lay after it can be lived again. */
  let setBackTo = Infinity;

  /** A miss gives way, keeping its counts, if one of its rings sounds or is answered after all. */
  const activity = [];
  const noteActivity = ({ label }) => void activity.push({ label, at: moment.now });
  system.onRang(noteActivity);
  const wasReopened = ({ id, outcome, closedAt }) =>
    outcome === 'missed' &&
    activity.some(({ label, at }) => label === id && closedAt <= at && at < closedAt + 3 * HOUR);
  const isKept = (old, event) =>
    same(event, old) ||
    (wasReopened(old) && event?.backups >= old.backups && event.snoozes >= old.snoozes);

  return {
    noteActivity,
    setBack: (to: number) => void (setBackTo = Math.min(setBackTo, to)),

    /** `expected` is null while the model has lost track. Tells whether the record is as expected. */
    judge(expected, excuse, blameExcuse) {
      const stored = new Map(
        [...disk.values()].flatMap(eventsIn).map((event) => [keyOf(event), event]),
      );
      for (const [key, old] of known) {
        if (Math.max(old.first, old.closedAt) <= setBackTo)
          claim('kept', isKept(old, stored.get(key)), [old, stored.get(key)]);
      }
      const fresh = [...stored.values()].filter((event) => !same(known.get(keyOf(event)), event));
      for (const miss of fresh.filter(({ outcome }) => outcome === 'missed')) {
        const end = Math.max(miss.closedAt, miss.first + 3 * HOUR);
        const rang = heard.some(
          ({ label, fireAt }) => label === miss.id && fireAt >= miss.first && fireAt < end,
        );
        claim('blame', rang, miss, blameExcuse);
      }
      const wanted = new Map();
      for (const { mainRang, ...event } of [...waiting.splice(0), ...(expected ?? [])]) {
        // A success gives way only if its morning is lived again from the main ring.
        const old = wanted.get(keyOf(event)) ?? known.get(keyOf(event));
        wanted.set(keyOf(event), old && old.outcome !== 'missed' && !mainRang ? old : event);
      }
      let isAsExpected = expected !== null;
      for (const key of expected ? new Set([...wanted.keys(), ...fresh.map(keyOf)]) : []) {
        const pair = { expected: wanted.get(key), stored: stored.get(key) };
        const isAbsentMiss = !pair.stored && pair.expected.outcome === 'missed';
        if (isAbsentMiss && !excuse && mayWait()) waiting.push(pair.expected);
        else if (!claim('record', same(pair.expected, pair.stored), pair, excuse))
          isAsExpected = false;
      }
      known = stored;
      return isAsExpected;
    },
  };
}

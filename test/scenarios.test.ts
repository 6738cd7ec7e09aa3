/** Runs timelines through the real store on the phone named in PHONE. See docs/testing.md. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { selectStreak } from '@/store/selectors/record';
import { selectTally } from '@/store/selectors/rings';
import { selectOpenCheck } from '@/store/selectors/waking';
import {
  deleteAlarm,
  endPause,
  pauseAlarm,
  skipNext,
  switchOff,
  switchOn,
} from '@/store/thunks/alarms';
import { readRecent } from '@/store/thunks/history';
import { rebook } from '@/store/thunks/rebook';
import { rescheduleAll } from '@/store/thunks/reliability';

import { createTestPhone, settle } from './support/testPhone';
import {
  alarmNamed,
  allEvents,
  exitHonestly,
  heldRings,
  passCheck,
  save,
  startCheck,
} from './support/user';
import { PLATFORM } from './systems';

const FOLDER = path.join(__dirname, 'cases/timelines');

const files = process.env.SCENARIOS
  ? [process.env.SCENARIOS]
  : readdirSync(FOLDER).map((name) => path.join(FOLDER, name));
const scenarios = files.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')));

function known(table, name, what) {
  if (!Object.hasOwn(table, name)) throw new Error(`Unknown ${what}: ${name}`);
  return table[name];
}

const SETTINGS = {
  time: (time) => ({ hour: Number(time.split(':')[0]), minute: Number(time.split(':')[1]) }),
  days: (repeatDays) => ({ repeatDays }),
  method: (checkMethod) => ({ checkMethod }),
  date: (pickedDate) => ({ pickedDate }),
  intensity: (intensity) => ({ intensity }),
  snoozeMin: (snoozeMin) => ({ snoozeMin }),
  snoozeLimit: (snoozeLimit) => ({ snoozeLimit }),
  rounds: (rounds) => ({ rounds }),
  windowMin: (windowMin) => ({ windowMin }),
  backupCount: (backupCount) => ({ backupCount }),
  secondCheckMin: (secondCheckMin) => ({ secondCheckMin }),
};

const onAlarm = (command) => (phone, step) =>
  phone.store.dispatch(command(alarmNamed(phone, step.alarm).id, step.until));

const STEPS = {
  open: (phone) => phone.open(),
  quit: (phone) => phone.quit(),
  save(phone, { alarm, ...fields }) {
    const parts = Object.entries(fields).map(([name, value]) =>
      known(SETTINGS, name, 'setting')(value),
    );
    return save(phone, alarm, Object.assign({}, ...parts));
  },
  switch: (phone, step) => onAlarm(step.on ? switchOn : switchOff)(phone, step),
  delete: onAlarm(deleteAlarm),
  skipNext: onAlarm(skipNext),
  pause: onAlarm(pauseAlarm),
  endPause: onAlarm(endPause),
  stop: ({ system }) => system.answer('stop'),
  snooze: ({ system }) => system.answer('snooze'),
  silence: ({ system }) => system.silence(),
  startCheck,
  pass: passCheck,
  honestExit: exitHonestly,
  reschedule: (phone) => phone.store.dispatch(rescheduleAll()),
  setZone: (phone, { zone }) => phone.jump({ zone }),
  setClock: (phone, { to }) => phone.jump({ now: to }),
  permission({ system, resume }, { on }) {
    system.update({ permission: on ? 'granted' : 'denied' });
    return resume();
  },
  failBooking: ({ system }, { on }) => system.update({ failBooking: on }),
  failCancel: ({ system }, { on }) => system.update({ failCancel: on }),
  dropAll: ({ system }) => system.drop(),
  powerOff(phone) {
    phone.quit();
    phone.system.powerOff();
  },
  powerOn: ({ system }) => system.powerOn(),
  load(phone, { storage }) {
    phone.quit();
    for (const [key, text] of Object.entries(storage)) phone.disk.set(key, text);
  },
  forgetHeard: ({ heard }) => heard.splice(0),
};

const iso = (time) => (time === null ? null : new Date(time).toISOString());

/** Rings at one instant have no order of their own. */
const inOrder = (rings) =>
  rings
    .map(([label, kind, intensity, time]) => [label, kind, intensity, iso(time)])
    .sort((a, b) => a[3].localeCompare(b[3]) || a[0].localeCompare(b[0]));

const described = (rings) =>
  inOrder(rings.map(({ label, kind, intensity, fireAt }) => [label, kind, intensity, fireAt]));

/**
 * In the order they are checked. `mismatches` is last, since looking at Reliability runs a pass.
 */
const EXPECTATIONS = {
  heard: ({ heard }, rings) => expect(described(heard.splice(0))).toEqual(inOrder(rings)),
  next: async (phone, rings) =>
    expect(described(await heldRings(phone)).slice(0, rings.length || undefined)).toEqual(
      inOrder(rings),
    ),
  pending: async (phone, count) => expect((await heldRings(phone)).length).toBe(count),
  deadline: ({ state }, deadline) =>
    expect(iso(selectOpenCheck(state)?.deadline ?? null)).toBe(iso(deadline)),
  async events(phone, events) {
    const rows = (await allEvents(phone)).map((event) => [
      event.label,
      event.date,
      event.outcome,
      event.timeToRiseSec,
      event.backupsUsed,
    ]);
    expect(rows).toEqual(events);
  },
  async streak(phone, days) {
    await phone.store.dispatch(readRecent());
    expect(selectStreak(phone.state)).toBe(days);
  },
  enabled: ({ state }, labels) =>
    expect(
      state.agenda.alarms.flatMap((alarm) => (alarm.enabled ? alarm.label : [])).sort(),
    ).toEqual([...labels].sort()),
  async mismatches(phone, count) {
    await phone.store.dispatch(rebook('command'));
    const { wrong, repaired } = selectTally(phone.state);
    expect(wrong + repaired).toBe(count);
  },
};

const ABOUT_THE_SYSTEM = ['heard', 'next', 'pending'];

async function check(phone, expectations) {
  Object.keys(expectations).forEach((name) => known(EXPECTATIONS, name, 'expectation'));
  for (const [name, assert] of Object.entries(EXPECTATIONS)) {
    if (!(name in expectations)) continue;
    const copy = !phone.isOpen && !ABOUT_THE_SYSTEM.includes(name) ? phone.copy() : null;
    await copy?.open();
    await assert(copy ?? phone, expectations[name]);
    copy?.quit();
  }
}

for (const { name, only = PLATFORM, start, zone, steps } of scenarios) {
  (only === PLATFORM ? test : test.skip)(name, async () => {
    const phone = createTestPhone(start, zone);
    for (const { at, do: action, expect: expectations, ...fields } of steps) {
      if (at) await phone.waitUntil(at);
      if (action || Object.keys(fields).length > 0)
        await known(STEPS, action, 'step')(phone, fields);
      await settle();
      if (expectations) await check(phone, expectations);
    }
    phone.quit();
  });
}

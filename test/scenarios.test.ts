/** Runs timelines through the real store and the fake system. docs/testing.md has the format. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { selectActiveCheck } from '@/store/selectors/waking';
import { selectStreak } from '@/store/selectors/record';
import { selectTally } from '@/store/selectors/rings';
import { deleteAlarm, skipNext, switchOff, switchOn } from '@/store/thunks/alarms';
import { readRecent } from '@/store/thunks/history';
import { rebook } from '@/store/thunks/rebook';
import { rescheduleAll } from '@/store/thunks/reliability';

import { createTestPhone, settle } from './support/testPhone';
import { alarmNamed, allEvents, exitHonestly, passCheck, save, startCheck } from './support/user';

const files = process.env.SCENARIOS
  ? [process.env.SCENARIOS]
  : ['mornings.json', 'edge-mornings.json'].map((name) => path.join(__dirname, 'cases', name));
const scenarios = files.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')));

function known(table, name, what) {
  if (!Object.hasOwn(table, name)) throw new Error(`Unknown ${what}: ${name}`);
  return table[name];
}

const SETTINGS = {
  time: (time) => ({ hour: Number(time.split(':')[0]), minute: Number(time.split(':')[1]) }),
  days: (repeatDays) => ({ repeatDays }),
  method: (checkMethod) => ({ checkMethod }),
  intensity: (intensity) => ({ intensity }),
  snoozeMin: (snoozeMin) => ({ snoozeMin }),
  windowMin: (windowMin) => ({ windowMin }),
  backupCount: (backupCount) => ({ backupCount }),
};

const onAlarm = (command) => (phone, step) =>
  phone.store.dispatch(command(alarmNamed(phone, step.alarm).id));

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
  dropAll: ({ system }) => system.drop(system.state.rings),
  forgetHeard: ({ heard }) => heard.splice(0),
};

const iso = (time) => (time === null ? null : new Date(time).toISOString());

/** Rings at one instant have no order of their own. */
const inOrder = (rings) =>
  rings
    .map(([label, kind, intensity, time]) => [label, kind, intensity, iso(time)])
    .sort((a, b) => a[3].localeCompare(b[3]) || a[0].localeCompare(b[0]));

const described = (rings) =>
  inOrder(
    rings.map((ring) => [ring.texts.title.split(' · ')[0], ring.kind, ring.intensity, ring.fireAt]),
  );

/**
 * In the order they are checked. `mismatches` is last, since looking at Reliability runs a pass.
 */
const EXPECTATIONS = {
  heard: ({ heard }, rings) => expect(described(heard.splice(0))).toEqual(inOrder(rings)),
  next: ({ system }, rings) =>
    expect(described(system.state.rings).slice(0, rings.length || undefined)).toEqual(
      inOrder(rings),
    ),
  pending: ({ system }, count) => expect(system.state.rings.length).toBe(count),
  deadline: ({ state }, deadline) =>
    expect(iso(selectActiveCheck(state)?.check.deadline ?? null)).toBe(iso(deadline)),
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
    await phone.store.dispatch(rebook());
    const { wrong, repaired } = selectTally(phone.state);
    expect(wrong + repaired).toBe(count);
  },
};

const ABOUT_THE_SYSTEM = ['heard', 'next', 'pending'];

async function check(phone, expectations) {
  Object.keys(expectations).forEach((name) => known(EXPECTATIONS, name, 'expectation'));
  for (const [name, assert] of Object.entries(EXPECTATIONS)) {
    if (!(name in expectations)) continue;
    const needsApp = !phone.isOpen && !ABOUT_THE_SYSTEM.includes(name);
    await assert(needsApp ? await phone.openCopy() : phone, expectations[name]);
  }
}

test.each(scenarios.map((scenario) => [scenario.name, scenario]))('%s', async (_, scenario) => {
  const phone = createTestPhone(scenario.start, scenario.zone);
  for (const { at, do: action, expect: expectations, ...fields } of scenario.steps) {
    if (at) await phone.waitUntil(at);
    if (action || Object.keys(fields).length > 0) await known(STEPS, action, 'step')(phone, fields);
    await settle();
    if (expectations) await check(phone, expectations);
  }
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestPhone } from '../support/testPhone';

const fixture = (name: string) =>
  readFileSync(path.join(__dirname, '../fixtures/format-1', name), 'utf8').trimEnd();

export const AGENDA = 'surerise/agenda';

export const KEYS = [
  AGENDA,
  'surerise/tasks',
  'surerise/profile',
  'surerise/place',
  'surerise/events/2027-01',
  'surerise/events/2027-02',
];

/**
 * A phone as stored format 1 left it, in the middle of a snooze. Phones in use hold such bytes, so
 * the files never change: a new format gets a fixture of its own.
 */
export function storedPhone() {
  const phone = createTestPhone('2027-02-02T07:03+01:00');
  for (const key of KEYS) phone.disk.set(key, fixture(`${key}.jsonl`));
  phone.system.update({ rings: JSON.parse(fixture('rings.json')) });
  phone.appStore.state.answer = 'offline';
  return phone;
}

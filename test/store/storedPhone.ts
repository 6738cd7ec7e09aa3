import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestPhone } from '../support/testPhone';

export const fixture = (format: number, name: string) =>
  readFileSync(path.join(__dirname, `../fixtures/format-${format}`, name), 'utf8').trimEnd();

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
 * A phone as a stored format left it, in the middle of a snooze. Phones in use hold such bytes, so
 * the files never change: a new format gets a fixture of its own.
 */
export async function storedPhone(format = 1) {
  const phone = createTestPhone('2027-02-02T07:03+01:00');
  phone.appStore.state.answer = 'offline';
  const fill = () => KEYS.forEach((key) => phone.disk.set(key, fixture(format, `${key}.jsonl`)));
  // A first run books the rings. The disk then goes back to how the fixture has it.
  fill();
  await phone.open();
  phone.quit();
  fill();
  return phone;
}

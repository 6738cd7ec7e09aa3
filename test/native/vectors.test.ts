/**
 * Runs the fake scheduler's rules on the files that test/native/kotlin runs the Android code on.
 */

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { JournalEntry, Ring } from '@/domain/rings/ring';
import { HOUR, MINUTE, SECOND, type WallClock } from '@/domain/time';

import { afterClockChange, answerRing } from '../fakes/nativeRules';
import { sampleRing } from './sampleRing';

function readCases<Column extends string>(file: string) {
  const [header = [], ...rows] = readFileSync(path.join(__dirname, '../cases', file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map(
    (row) =>
      Object.fromEntries(header.map((name, index) => [name, row[index]])) as Record<Column, string>,
  );
}

/** "31:06" or "07:09:20", counted from one midnight. */
function elapsed(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return hours * HOUR + minutes * MINUTE + seconds * SECOND;
}

/** "alarm/first ring/kind/firing time", which is also the ring's id. */
function parseRing(text: string): Ring {
  const [alarmId = '', first = '', kind, time = ''] = text.split('/');
  return {
    ...sampleRing,
    systemId: text,
    alarmId,
    kind: kind as Ring['kind'],
    fireAt: elapsed(time),
    afterFirstMs: elapsed(time) - elapsed(first),
  };
}

const words = (text: string) => text.split(' ').filter(Boolean);

function parseWallClock({ weekday, time }: Record<'weekday' | 'time', string>): WallClock | null {
  if (!time) return null;
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour, minute, weekday: weekday ? Number(weekday) : null };
}

describe('after a stop or snooze', () => {
  type Given = 'action' | 'answered' | 'at' | 'snooze_min' | 'window_min' | 'held';

  test.each(readCases<Given | 'booked' | 'cancelled'>('trailing.csv'))('$case', (row) => {
    const settings = { snoozeMin: Number(row.snooze_min), windowMin: Number(row.window_min) };
    const ring = (text: string) => ({ ...parseRing(text), ...settings });
    const answered = ring(row.answered);
    const action = row.action as JournalEntry['action'];

    expect(
      answerRing(words(row.held).map(ring), answered, answered.fireAt, action, elapsed(row.at)),
    ).toEqual({
      book: words(row.booked).map((text) => ({
        ...ring(text),
        systemId: undefined,
        wallClock: null,
      })),
      cancel: words(row.cancelled),
    });
  });

  test('a weekly ring that already shows next week snoozes this week’s morning', () => {
    const nextWeek = parseRing('work/175:00/main/175:00');
    const held = [nextWeek, parseRing('work/07:00/backup1/07:06')];

    expect(answerRing(held, nextWeek, elapsed('07:00'), 'snooze', elapsed('07:01'))).toMatchObject({
      book: [
        { kind: 'main', fireAt: elapsed('07:10'), afterFirstMs: 10 * MINUTE },
        { kind: 'backup1', fireAt: elapsed('07:16'), afterFirstMs: 16 * MINUTE },
      ],
      cancel: ['work/07:00/backup1/07:06'],
    });
  });
});

type ClockColumn = 'weekday' | 'time' | 'zone' | 'now' | 'next';

function firingTimes(fireAt: number, row: Record<ClockColumn, string>): number[] {
  const ring = { ...sampleRing, fireAt, wallClock: parseWallClock(row) };
  const moment = { now: Date.parse(row.now), zone: row.zone };
  return afterClockChange([ring], moment).map((held) => held.fireAt);
}

describe('the next wall-clock time', () => {
  test.each(readCases<ClockColumn>('next-showing.csv'))('$case', (row) => {
    expect(firingTimes(0, row)).toEqual([Date.parse(row.next)]);
  });
});

describe('after a clock or zone change', () => {
  test.each(readCases<ClockColumn | 'fire_at'>('clock-change.csv'))('$case', (row) => {
    expect(firingTimes(Date.parse(row.fire_at), row)).toEqual(words(row.next).map(Date.parse));
  });
});

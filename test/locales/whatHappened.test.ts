import { linesByDay, logLines } from '@/domain/log';
import { logText } from '@/locales/logPhrases';
import { unconfirmedPhrase } from '@/locales/verdictPhrases';

import { localeFor } from './localeFor';

const locale = localeFor('en-US', { uses24hourClock: false });
const at = (time, day = 11) => Date.parse(`2027-01-${day}T${time}Z`);

describe('an unconfirmed morning', () => {
  const morning = { label: 'Work', date: '2027-01-11', zone: 'UTC', obstacle: null, rangAt: [] };
  const rang = (...times) => ({ rangAt: times.map((time) => at(time)) });

  it.each([
    [
      'android',
      rang('06:30', '06:36', '06:42'),
      'Work rang at 6:30, 6:36 and 6:42. Not confirmed.',
    ],
    ['android', { ...rang('06:30'), label: '' }, 'Alarm rang at 6:30. Not confirmed.'],
    [
      'android',
      rang('06:30', '06:39', '06:48', '06:54', '07:00'),
      'Work rang several times, 6:30–7:00. Not confirmed.',
    ],
    ['android', { obstacle: 'restart' }, 'Work did not ring: the phone was off.'],
    [
      'android',
      { label: 'Up... %{reason}' },
      'Up... %{reason} did not ring: the phone gave no reason.',
    ],
    [
      'android',
      { obstacle: 'lost', date: '2027-01-10' },
      'Yesterday · Work did not ring: the phone dropped its rings.',
    ],
    ['ios', rang('06:30', '06:36'), 'Work was set to ring at 6:30 and 6:36. Not confirmed.'],
    ['ios', { obstacle: 'restart' }, 'Work probably did not ring: the phone was off.'],
  ])('on %s with %j', (platform, fields, text) => {
    expect(
      unconfirmedPhrase(locale, { ...morning, ...fields }, { today: morning.date, platform }),
    ).toBe(text);
  });
});

describe('the log', () => {
  const lines = logLines([
    { at: at('19:00', 10), type: 'bookingRefused' },
    { at: at('22:00', 10), type: 'bookingRefused' },
    { at: at('22:05', 10), type: 'bookingRefused' },
    { at: at('22:06', 10), type: 'error', detail: 'write: Error' },
    { at: at('06:30'), type: 'rang', kind: 'main' },
    { at: at('06:36'), type: 'rang', kind: 'backup1' },
    { at: at('06:37'), type: 'stop', kind: 'backup1' },
    { at: at('06:38'), type: 'honestExit' },
  ]);

  it('reads newest first, with a repeated fault on one line', () => {
    expect(logText(locale, lines, { zone: 'UTC', platform: 'android' }).split('\n')).toEqual([
      'What happened',
      `Mon, Jan 11 at 6:38 AM · Said "I'm really up"`,
      'Mon, Jan 11 at 6:37 AM · Stopped · Backup 1',
      'Mon, Jan 11 at 6:36 AM · The alarm rang · Backup 1',
      'Mon, Jan 11 at 6:30 AM · The alarm rang · Main',
      'Sun, Jan 10 at 10:06 PM · Surerise ran into an error · write: Error',
      'Sun, Jan 10 at 10:05 PM · The phone refused to book a ring · 2 times',
      'Sun, Jan 10 at 7:00 PM · The phone refused to book a ring',
    ]);
  });

  it('does not claim that an iPhone rang', () => {
    const text = logText(locale, lines, { zone: 'UTC', platform: 'ios' });
    expect(text).toContain('6:30 AM · The alarm was due to ring · Main');
    expect(text).not.toContain('rang');
  });

  it('is no text at all when empty', () => {
    expect(logText(locale, [], { zone: 'UTC', platform: 'android' })).toBe('');
  });

  it("is cut into days at the phone's midnight", () => {
    const sizes = (zone) => linesByDay(lines, zone).map((day) => [day.date, day.lines.length]);
    expect(sizes('UTC')).toEqual([
      ['2027-01-11', 4],
      ['2027-01-10', 3],
    ]);
    expect(sizes('Asia/Seoul')).toEqual([['2027-01-11', 7]]);
  });
});

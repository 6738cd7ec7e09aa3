import { MINUTE, SECOND } from '@/domain/time';
import { countdown } from '@/locales/timeFormats';

import { localeFor } from './localeFor';

const HOUR = 60 * MINUTE;

describe('a time of day', () => {
  it.each([
    ['en', 0, 5, '12:05 AM'],
    ['en', 11, 59, '11:59 AM'],
    ['en', 12, 0, '12:00 PM'],
    ['en', 13, 0, '1:00 PM'],
    ['ko', 6, 30, '오전 6:30'],
    ['ko', 18, 30, '오후 6:30'],
    ['zh-TW', 6, 30, '上午 6:30'],
  ])('in %s at hour %i and minute %i reads "%s" on a 12-hour clock', (tag, hour, minute, text) => {
    expect(localeFor(tag, { uses24hourClock: false }).time({ hour, minute })).toBe(text);
  });

  it.each(['en', 'ko', 'ru'])('in %s has four digits and no period on a 24-hour clock', (tag) => {
    const { time } = localeFor(tag, { uses24hourClock: true });
    expect(time({ hour: 0, minute: 5 })).toBe('00:05');
    expect(time({ hour: 18, minute: 30 })).toBe('18:30');
  });

  it('has its period first in Chinese and Korean alone', () => {
    const tags = ['en', 'zh-TW', 'ko', 'it', 'pt', 'ru'];
    expect(tags.filter((tag) => localeFor(tag).periodFirst)).toEqual(['zh-TW', 'ko']);
  });

  it('is read in the given zone', () => {
    expect(localeFor('ko').timeAt(Date.parse('2027-01-07T21:30Z'), 'Asia/Seoul')).toBe('06:30');
  });
});

describe('the time left', () => {
  it.each([
    [0, '1 min'],
    [MINUTE, '1 min'],
    [MINUTE + 1, '2 min'],
    [59 * MINUTE + 1, '1 h'],
    [7 * HOUR + 47 * MINUTE + SECOND, '7 h 48 min'],
    [24 * HOUR, '24 h'],
    [24 * HOUR + 4 * MINUTE, '24 h 4 min'],
    [48 * HOUR - 1, '2 d'],
    [48 * HOUR + 4 * MINUTE, '2 d'],
    [55 * HOUR + 48 * MINUTE, '2 d 8 h'],
  ])('of %i ms reads "%s"', (ms, text) => {
    expect(localeFor('en').timeLeft(ms)).toBe(text);
  });

  it('counts down to 0:00 only when it has run out', () => {
    expect([272 * SECOND, 59_001, 1, 0, -SECOND].map(countdown)).toEqual([
      '4:32',
      '1:00',
      '0:01',
      '0:00',
      '0:00',
    ]);
  });
});

describe('a duration', () => {
  it.each([
    ['en', 0, '0 s'],
    ['en', 60, '1 min'],
    ['en', 72, '1 min 12 s'],
    ['en', 3605, '1 h'],
    ['en', 3725, '1 h 2 min'],
    ['zh-TW', 72, '1 分 12 秒'],
    ['ko', 28_080, '7시간 48분'],
    ['it', 90_000, '1 g 1 h'],
    ['ru', 72, '1 мин 12 с'],
  ])('in %s of %i seconds reads "%s"', (tag, seconds, text) => {
    expect(localeFor(tag).duration(seconds)).toBe(text);
  });
});

import { ringTexts } from '@/locales/ringTexts';
import { createTranslate } from '@/locales/translate';

import { localeFor } from './localeFor';

describe('a count', () => {
  it.each([
    ['en', 0, '0 days'],
    ['en', 1, '1 day'],
    ['ru', 0, '0 дней'],
    ['ru', 1, '1 день'],
    ['ru', 2, '2 дня'],
    ['ru', 5, '5 дней'],
    ['ru', 11, '11 дней'],
    ['ru', 21, '21 день'],
    ['ru', 1002, '1002 дня'],
    ['pt', 0, '0 dias'],
    ['pt', 1, '1 dia'],
    ['pt', 2, '2 dias'],
    ['it', 0, '0 giorni'],
    ['it', 1, '1 giorno'],
    ['ko', 1, '1일'],
    ['zh-Hant', 1, '1 天'],
  ] as const)('in %s of %i reads "%s"', (language, count, text) => {
    expect(createTranslate(language)('record.days', { count })).toBe(text);
  });
});

describe('a text that looks like a placeholder', () => {
  const label = '%{time} $&';

  it('stays as it is when filled into a sentence', () => {
    expect(createTranslate('en')('time.dayAt', { day: label, time: '06:30' })).toBe(
      '%{time} $& at 06:30',
    );
  });

  it('stays as it is beside a count', () => {
    expect(createTranslate('en')('reliability.summary', { booked: '%{count} $&', count: 2 })).toBe(
      '%{count} $& of 2 rings booked',
    );
  });

  it('stays as it is in the title of a ring', () => {
    expect(ringTexts(localeFor('ru'), label, 'main').title).toBe(label);
    expect(ringTexts(localeFor('ru'), label, 'backup1').title).toBe('%{time} $& · Резерв 1');
  });
});

describe('the texts of a ring', () => {
  it('name an alarm that has no label', () => {
    expect(ringTexts(localeFor('it'), '', 'backup2').title).toBe('Sveglia · Riserva 2');
  });

  it('leave the deadline for native code to fill in', () => {
    expect(ringTexts(localeFor('ko'), '', 'main').confirmBy).toBe('{time}까지 확인하세요');
  });
});

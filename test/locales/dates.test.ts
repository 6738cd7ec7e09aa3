import { dayAndTime, repeatName, sentences } from '@/locales/phrases';

import { localeFor } from './localeFor';

const FRIDAY = '2027-01-08';

describe('a date', () => {
  // Patterns, since commas and spaces differ between releases of the locale data.
  it.each([
    ['en-US', /^Fri,? Jan 8$/],
    ['en-GB', /^Fri,? 8 Jan$/],
    ['zh-TW', /^1月8日.*週五/],
    ['ko-KR', /^1월 8일.*금/],
    ['it-IT', /^ven,? 8 gen$/],
    ['pt-BR', /^sex.* 8 de jan/],
    ['ru-RU', /^пт,? 8 янв/],
  ])('follows the order of %s', (tag, pattern) => {
    expect(localeFor(tag).day(FRIDAY)).toMatch(pattern);
  });

  it.each([
    ['en-US', '2027-03-15', '2027-03-21', /^Mar 15 – 21, 2027$/],
    ['en-GB', '2027-03-01', '2027-03-07', /^1 – 7 Mar 2027$/],
    ['ko-KR', '2027-03-03', '2027-03-09', /^2027년 3월 3 – 9일$/],
    ['en-US', '2026-12-28', '2027-01-03', /^Dec 28, 2026 – Jan 3, 2027$/],
  ])('is joined into a range in %s, from %s', (tag, first, last, pattern) => {
    expect(localeFor(tag).fullRange({ first, last })).toMatch(pattern);
  });

  it('is in English when the words are', () => {
    expect(localeFor('de-DE').month('2027-01')).toBe('January 2027');
  });

  it('stays Gregorian on a phone set to another calendar', () => {
    expect(localeFor('en-US-u-ca-hebrew').month('2027-01')).toBe('January 2027');
  });

  it('is a word for yesterday, today and tomorrow', () => {
    const { relativeDay } = localeFor('it');
    const dates = ['2026-12-31', '2027-01-01', '2027-01-02'];
    expect(dates.map((date) => relativeDay(date, '2027-01-01'))).toEqual([
      'Ieri',
      'Oggi',
      'Domani',
    ]);
  });

  it('has a capital where it opens a line', () => {
    const { month, relativeDay } = localeFor('it');
    expect(month('2027-01')).toBe('Gennaio 2027');
    expect(relativeDay(FRIDAY, '2027-01-01')).toMatch(/^Ven/);
  });

  it('is that of the given zone when it comes with a time', () => {
    const text = dayAndTime(localeFor('ru'), Date.parse('2027-01-07T22:00Z'), 'Europe/Moscow');
    expect(text).toMatch(/8 янв.* в 01:00$/);
  });
});

describe('the weekdays', () => {
  it('are listed from the day that starts the week on the phone', () => {
    expect(repeatName(localeFor('en', { firstWeekday: 0 }), [0, 3])).toBe('Sun Wed');
    expect(repeatName(localeFor('en', { firstWeekday: 1 }), [0, 3])).toBe('Wed Sun');
  });

  it.each([
    ['en', 'M T W T F S S'],
    ['ko', '월 화 수 목 금 토 일'],
    ['zh-TW', '一 二 三 四 五 六 日'],
    ['ru-RU', 'Пн Вт Ср Чт Пт Сб Вс'],
  ])('head a calendar in %s as "%s"', (tag, text) => {
    const { week, weekdayLetter } = localeFor(tag);
    expect(week.map(weekdayLetter).join(' ')).toBe(text);
  });
});

describe('sentences in a row', () => {
  it('share one full stop with a date that ends in its own', () => {
    expect(sentences('Пропуск: пт, 8 янв..', false, 'Разрешение есть.')).toBe(
      'Пропуск: пт, 8 янв. Разрешение есть.',
    );
  });

  it('have no space after a Chinese full stop', () => {
    expect(sentences('06:31 完成確認。', '備用響鈴已取消。')).toBe(
      '06:31 完成確認。備用響鈴已取消。',
    );
  });
});

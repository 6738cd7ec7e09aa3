import * as fc from 'fast-check';

import { sentencesIn } from '@/domain/checks/sentences';
import {
  beforeMistake,
  lacksOnlyFinalMark,
  looksPasted,
  matchesSentence,
  typingProgress,
} from '@/domain/checks/typing';
import { LANGUAGES } from '@/domain/preferences';

import { SEEDED } from '../support/random';

const ALL = LANGUAGES.flatMap((language) => sentencesIn(language));
const anySentence = fc.constantFrom(...ALL);

const ENGLISH = 'First I wash my face, then I eat.';
const CHINESE = '天亮了，陽光慢慢照進房間。';

describe('matchesSentence', () => {
  it.each([
    ['capitals', 'СОЛНЦЕ встает.', 'Солнце встает.'],
    ['extra spaces', '  the \t sun\u00a0is\u3000up.\n', 'The sun is up.'],
    ['curly quotes', 'it’s “early”.', 'It\'s "early".'],
    ['full-width letters and marks', 'Ｕｐ， now！', 'Up, now!'],
    ['an ideographic full stop', 'Up。', 'Up.'],
    ['half-width marks in Chinese', '天亮了, 陽光慢慢照進房間.', CHINESE],
    ['a half-width ideographic stop', '天亮了﹐陽光慢慢照進房間｡', CHINESE],
    ['spaces in Chinese', '天 亮\u3000了 ， 陽光慢慢照進房間 。', CHINESE],
    ['decomposed accents', 'CAFFE\u0300.', 'Caffè.'],
    ['decomposed Hangul', '맑은 아침.'.normalize('NFD'), '맑은 아침.'],
    ['zero-width marks', '\ufeffu\u200bp \u200e now.\u2060', 'Up now.'],
  ])('forgives %s', (_, typed, sentence) => {
    expect(matchesSentence(typed, sentence)).toBe(true);
  });

  it.each([
    ['a missing final mark', 'the sun is up', 'The sun is up.'],
    ['another final mark', 'the sun is up!', 'The sun is up.'],
    ['a missing comma', 'up now.', 'Up, now.'],
    ['a missing space', 'thesun is up.', 'The sun is up.'],
    ['a missing space in Korean', '맑은아침.', '맑은 아침.'],
    ['a space inside a word', 'the s un is up.', 'The sun is up.'],
    ['more after the end', 'the sun is up. a', 'The sun is up.'],
    ['a missing accent', 'caffe.', 'Caffè.'],
    ['the wrong accent', 'caffé.', 'Caffè.'],
    ['и for й', 'чаи.', 'Чай.'],
    ['simplified characters', '天亮了，阳光慢慢照进房间。', CHINESE],
    ['the listing comma', '天亮了、陽光慢慢照進房間。', CHINESE],
    ['an empty field', ' ', ''],
  ])('refuses %s', (_, typed, sentence) => {
    expect(matchesSentence(typed, sentence)).toBe(false);
  });

  it('forgives any mix of what keyboards do unasked', () => {
    const habits = fc.shuffledSubarray<(text: string) => string>([
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => text.replaceAll(' ', '\u00a0 '),
      (text) => text.replaceAll(',', '，').replaceAll('.', '．'),
      (text) => text.replaceAll('。', '.'),
      (text) => [...text].join('\u200b'),
      (text) => ` ${text}\u3000`,
    ]);
    fc.assert(
      fc.property(anySentence, habits, (sentence, changes) => {
        const typed = changes.reduce((text, change) => change(text), sentence);
        expect(matchesSentence(typed, sentence)).toBe(true);
        expect(typingProgress(typed, sentence)).toEqual({ matched: sentence.length, wrong: false });
      }),
      SEEDED,
    );
  });

  it('refuses any sentence with one character left out', () => {
    fc.assert(
      fc.property(anySentence, fc.nat(), (sentence, position) => {
        const typed = [...sentence].toSpliced(position % sentence.length, 1).join('');
        expect(matchesSentence(typed, sentence)).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('typingProgress', () => {
  it('lights the sentence as far as it is right and marks the first wrong character', () => {
    fc.assert(
      fc.property(anySentence, fc.nat(), (sentence, position) => {
        const matched = position % sentence.length;
        const mistyped = [...sentence].with(matched, '#').join('');
        expect(typingProgress(sentence.slice(0, matched), sentence)).toEqual({
          matched,
          wrong: false,
        });
        expect(typingProgress(mistyped, sentence)).toEqual({ matched, wrong: true });
      }),
      SEEDED,
    );
  });

  it('counts in units of the sentence, not of what was typed', () => {
    expect(typingProgress('  first   i', ENGLISH).matched).toBe(7);
    expect(typingProgress('caffe\u0300', 'Caffè caldo.').matched).toBe(5);
    expect(typingProgress('caffè', 'Caffe\u0300 caldo.').matched).toBe(6);
  });

  it.each([
    ['a bare letter for an accented one', 'o cafe', 'O café.', 5],
    ['the wrong dead key', 'o caf~', 'O café.', 5],
    ['a dead key that was left behind', 'o caf´e', 'O café.', 5],
    ['a space inside a word', 'fir ', ENGLISH, 3],
    ['a wrong Hangul vowel', '우', '아침 햇살.', 0],
    ['a final consonant that starts nothing', '악', '아침 햇살.', 0],
    ['an unfinished syllable that was left behind', '아치 ', '아침 햇살.', 1],
    ['a consonant borrowed across a space', '샛', '새 소리.', 0],
    ['Hangul letters that did not join', 'ㅇㅏ', '아침 햇살.', 0],
    ['Latin letters in Korean', 'dk', '아침 햇살.', 0],
    ['a wrongly chosen Chinese character', '天量', CHINESE, 1],
    ['a wrong character before a reading', '天量ㄌㄜ', CHINESE, 1],
    ['a reading where the comma belongs', '天亮了ㄧㄤ', CHINESE, 3],
  ])('marks %s', (_, typed, sentence, matched) => {
    expect(typingProgress(typed, sentence)).toEqual({ matched, wrong: true });
  });
});

describe('looksPasted', () => {
  it.each<[string, (sentence: string) => [string, string]]>([
    ['into an empty field', (sentence) => ['', sentence]],
    ['with spaces around it', (sentence) => [' ', ` ${sentence} `]],
    ['over a selection as long as itself', (sentence) => ['x'.repeat(sentence.length), sentence]],
    ['over a longer selection', (sentence) => ['x '.repeat(60), sentence]],
    ['over its own final mark', (sentence) => [sentence.slice(-1), sentence]],
    ['after other text', (sentence) => ['x', `x${sentence}`]],
    ['before its own first letter', (sentence) => [sentence[0]!, sentence + sentence[0]]],
  ])('catches every sentence pasted %s', (_, change) => {
    expect(ALL.filter((sentence) => !looksPasted(...change(sentence), sentence))).toEqual([]);
  });

  it.each([
    ['three words at once', '', 'First I wash'],
    ['all but the final mark', '', ENGLISH.slice(0, -1)],
    ['a paste over most of the sentence', 'First I wash my face, then', ENGLISH],
    ['a long run with no spaces', '', ENGLISH.replaceAll(' ', '')],
  ])('catches %s', (_, before, after) => {
    expect(looksPasted(before, after, ENGLISH)).toBe(true);
  });

  it.each([
    ['clearing the field', 'First I wash my face', ''],
    ['typing over a selection', 'First I wash my face', 'f'],
    ['a fix in the middle', 'First I wish my face, then I eat.', ENGLISH],
    ['a missing word put in', 'First I my face, then I eat.', ENGLISH],
    ['a word that revises the one before', 'First I was', 'First I wash my '],
    ['a few keys that arrive together', 'First I was', 'First I wash m'],
  ])('allows %s', (_, before, after) => {
    expect(looksPasted(before, after, ENGLISH)).toBe(false);
  });
});

test.each([
  ['I stand up.', 'I  STxnd up', 'I  ST'],
  ['I stand up.', 'i stand on', 'i stand '],
  ['I stand up.', 'x stand', ''],
  ['I stand up.', 'i stand up.!', 'i stand up.'],
  ['O café quente.', 'o cafe\u0301x', 'o cafe\u0301'],
  ['穿上襪子，出門。', '穿上 鞋子', '穿上'],
  ['바로 일어납니다.', '바로 누워', '바로 '],
])('copying "%s", "%s" is erased back to "%s"', (sentence, typed, kept) => {
  expect(beforeMistake(typed, sentence)).toBe(kept);
});

test.each([
  ['I stand up.', 'i stand up', true],
  ['I stand up.', 'i stand up ', true],
  ['穿上襪子，出門。', '穿上襪子，出門', true],
  ['I stand up.', 'i stand u', false],
  ['I stand up.', 'i stand up,', false],
  ['Up, now.', 'up now', false],
])('copying "%s", "%s" lacks only the final mark: %s', (sentence, typed, expected) => {
  expect(lacksOnlyFinalMark(typed, sentence)).toBe(expected);
});

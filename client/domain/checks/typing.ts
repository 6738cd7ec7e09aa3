import { isComposing } from './composing';
import { jamoOf } from './hangul';
import { hasChinese, lettersOf, plainText, textOf } from './letters';

/** A keyboard commits one word at a time, and may revise the word before it as it does. */
const MAX_WORDS_AT_ONCE = 2;
const MAX_LETTERS_AT_ONCE = 20;

/** Case, spacing and a keyboard's own substitutions are forgiven. Marks and accents are not. */
export function matchesSentence(typed: string, sentence: string): boolean {
  const text = plainText(typed);
  return text !== '' && text === plainText(sentence);
}

interface TypingProgress {
  /** How many UTF-16 units of the sentence are shown as right. */
  matched: number;
  /** The character after them was mistyped. */
  wrong: boolean;
}

/** The letters of both texts, and how many agree from the start. */
function compare(typed: string, sentence: string) {
  const given = lettersOf(typed);
  const wanted = lettersOf(sentence);
  let right = 0;
  while (right < given.length && given[right]?.plain === wanted[right]?.plain) right += 1;
  return { given, wanted, right };
}

export function typingProgress(typed: string, sentence: string): TypingProgress {
  if (matchesSentence(typed, sentence)) return { matched: sentence.length, wrong: false };

  const { given, wanted, right } = compare(typed, sentence);
  const pending = textOf(given.slice(right));
  const composing = isComposing(pending, textOf(wanted.slice(right)));
  // 아 stays matched while it holds the first consonant of 침 as 앛, or its colour would flicker.
  const next = wanted[right];
  const borrowing = composing && next && jamoOf(pending).startsWith(jamoOf(next.plain));
  return {
    matched: borrowing ? next.end : (wanted[right - 1]?.end ?? 0),
    wrong: pending !== '' && !composing,
  };
}

/** What was typed before the first mistake, as it was typed. */
export function beforeMistake(typed: string, sentence: string): string {
  const { given, right } = compare(typed, sentence);
  return typed.slice(0, given[right - 1]?.end ?? 0);
}

export const lacksOnlyFinalMark = (typed: string, sentence: string) =>
  matchesSentence(typed, sentence.slice(0, -1));

/** What a change put into the text. Lengths alone would miss a paste that replaces a selection. */
function insertion(before: string, after: string): string {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.slice(head, after.length - tail);
}

const countChinese = (text: string) => [...text].filter(hasChinese).length;

/** Whether one change of the field brought more than a keyboard types in one go. */
export function looksPasted(before: string, after: string, sentence: string): boolean {
  const inserted = plainText(insertion(before.normalize('NFC'), after.normalize('NFC')));
  const complete = plainText(after).includes(plainText(sentence));

  // Chinese keyboards commit phrases of any length, so only the whole with its mark is a paste.
  if (hasChinese(sentence)) return complete && countChinese(inserted) >= countChinese(sentence);

  // The final mark has its own key, so typing never adds it together with two words.
  const maxWords = complete ? 1 : MAX_WORDS_AT_ONCE;
  return inserted.split(' ').length > maxWords || inserted.length > MAX_LETTERS_AT_ONCE;
}

/**
 * Distinguishes a keyboard's unfinished composition from a typo. React Native does not report it.
 */
import { isComposingHangul } from './hangul';
import { hasChinese } from './letters';

/** What the field shows until a character is chosen: Zhuyin, Pinyin, Cangjie and strokes. */
const READINGS = [
  /^[\u3105-\u312f一ˉˊˇˋ˙' ]+$/,
  /^[a-zü][a-z\u00e0-\u01dc1-6' ]*$/,
  /^[日月金木水火土竹戈十大中一弓人心手口尸廿山女田難卜重* ]+$/,
  /^[一丨丿丶乛乙\u2f00-\u2f04\u31c0-\u31e3*]+$/,
];

/** What the dead key for each accent shows. US International types ç as ' and then c. */
const DEAD_KEYS: Record<string, string[]> = {
  '\u0300': ['`', 'ˋ'],
  '\u0301': ['´', 'ˊ', "'"],
  '\u0302': ['^', 'ˆ'],
  '\u0303': ['~', '˜'],
  '\u0308': ['¨', '"'],
  '\u0327': ['¸', '´', "'"],
};

const isReading = (pending: string, next: string) =>
  hasChinese(next) && READINGS.some((reading) => reading.test(pending));

const isDeadKey = (pending: string, next: string) =>
  DEAD_KEYS[next.normalize('NFD').charAt(1)]?.includes(pending) ?? false;

/** Glide typing puts a space after each word, and takes it back when a mark follows. */
const isAutomaticSpace = (pending: string, next: string) => pending === ' ' && /[.,!?]/.test(next);

/**
 * `pending` is what was typed after the last right letter, and `expected` the sentence from there.
 */
export function isComposing(pending: string, expected: string): boolean {
  const next = expected.charAt(0);
  return (
    isComposingHangul(pending, expected) ||
    isReading(pending, next) ||
    isDeadKey(pending, next) ||
    isAutomaticSpace(pending, next)
  );
}

/** Korean keyboards rewrite the last syllable with every key: ㅇ, 아, 앛, 아치, 아침. */

const FIRST_SYLLABLE = 0xac00;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
/**
 * The first is none. Clusters are spelled out, as their second half may go to the next syllable.
 */
const FINALS =
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ'.split(
    ',',
  );

/** Cheonjiin starts some vowels with one or two dots, which each maker encodes in its own way. */
const DOTS = /[\u318d\u119e\u11a2\u00b7\u2022\u2025:]+/g;
const DOT = 'ㆍ';

/**
 * What a letter shows as, tap after tap, on the 10-key layouts: Cheonjiin's consonants and vowels,
 * then what Naratgeul and Vega add. The full keyboard's compound vowels are among them.
 */
const TAP_SEQUENCES = [
  'ㄱㅋㄲ ㄴㄹ ㄷㅌㄸ ㅂㅍㅃ ㅅㅎㅆ ㅈㅊㅉ ㅇㅁ',
  'ㅣㅏㅐ ㅣㅏㅑㅒ ㆍㅓㅔ ㆍㅕㅖ ㆍㅛ ㆍㅗㅚㅘㅙ ㅡㅜㅟ ㅡㅜㅠㅝㅞ ㅡㅢ',
  'ㄴㄷㅌ ㄴㄷㄸ ㅁㅂㅍ ㅁㅂㅃ ㅅㅈㅊ ㅅㅈㅉ ㅇㅎ ㅏㅓㅔ ㅏㅓㅕㅖ ㅗㅛ ㅗㅜㅠ ㅗㅜㅟ ㅗㅜㅝㅞ',
  'ㅁㅅㅆ ㅣㅡㅢ',
].flatMap((line) => line.split(' '));

/** At most one syllable is open, and perhaps a letter after it that has not joined one yet. */
const OPEN_SYLLABLE = /^[가-힣ㄱ-ㅎ][ㄱ-ㅎㆍ]?$/;

/** Spells each syllable as the letters on the keys: 닭 is ㄷㅏㄹㄱ. */
export const jamoOf = (text: string) =>
  text.replace(/[가-힣]/g, (syllable) => {
    const index = syllable.charCodeAt(0) - FIRST_SYLLABLE;
    const opening = Math.floor(index / FINALS.length);
    return (
      INITIALS.charAt(Math.floor(opening / VOWELS.length)) +
      VOWELS.charAt(opening % VOWELS.length) +
      FINALS[index % FINALS.length]
    );
  });

const becomes = (shown: string, wanted: string) =>
  shown === wanted ||
  TAP_SEQUENCES.some((taps) => taps.includes(shown) && taps.indexOf(shown) < taps.indexOf(wanted));

/** Whether more keys, and no deletion, can turn `pending` into the start of `expected`. */
export function isComposingHangul(pending: string, expected: string): boolean {
  const open = pending.replace(DOTS, DOT);
  if (!OPEN_SYLLABLE.test(open)) return false;
  const keys = jamoOf(open);
  const wanted = jamoOf(expected);
  const last = keys.length - 1;
  return wanted.startsWith(keys.slice(0, last)) && becomes(keys.charAt(last), wanted.charAt(last));
}

/** The Type check against the successive texts that keyboards put in the field. */
import { sentencesIn } from '@/domain/checks/sentences';
import { looksPasted, matchesSentence, typingProgress } from '@/domain/checks/typing';

/** No step is rejected or marked wrong, the highlight never shrinks, and the last step passes. */
function expectSmoothTyping(sentence: string, steps: string[]) {
  const stumbles = steps.filter((text, index) => {
    const before = steps[index - 1] ?? '';
    const { matched, wrong } = typingProgress(text, sentence);
    const dimmed = matched < typingProgress(before, sentence).matched;
    return wrong || dimmed || looksPasted(before, text, sentence);
  });
  expect(stumbles).toEqual([]);
  expect(matchesSentence(steps.at(-1)!, sentence)).toBe(true);
}

const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
  ' ',
);
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
const longestOf = (keys: string[]) => keys.toSorted((a, b) => b.length - a.length).join('|');
const SYLLABLE = new RegExp(
  `([${INITIALS}])(${longestOf(VOWELS)})(${longestOf(FINALS)})(?![ㅏ-ㅣ])`,
  'g',
);

/** The standard Korean keyboard: a consonant closes the last syllable until a vowel claims it. */
function typeOnDubeolsik(sentence: string): string[] {
  const keys = sentence
    .normalize('NFD')
    .replace(/[\u1100-\u1112]/g, (jamo) => INITIALS[jamo.charCodeAt(0) - 0x1100]!)
    .replace(/[\u1161-\u1175]/g, (jamo) => VOWELS[jamo.charCodeAt(0) - 0x1161]!)
    .replace(/[\u11a8-\u11c2]/g, (jamo) => FINALS[jamo.charCodeAt(0) - 0x11a7]!);
  const join = (_: string, initial: string, vowel: string, final: string) =>
    String.fromCharCode(
      0xac00 +
        (INITIALS.indexOf(initial) * 21 + VOWELS.indexOf(vowel)) * 28 +
        FINALS.indexOf(final),
    );
  return [...keys].map((_, index) => keys.slice(0, index + 1).replace(SYLLABLE, join));
}

test('every Korean sentence can be typed on the full keyboard', () => {
  expect(typeOnDubeolsik('아침')).toEqual(['ㅇ', '아', '앛', '아치', '아침']);
  for (const sentence of sentencesIn('ko')) expectSmoothTyping(sentence, typeOnDubeolsik(sentence));
});

test.each(['en', 'it', 'pt', 'ru', 'ko'] as const)(
  'every sentence in %s can be glided',
  (language) => {
    for (const sentence of sentencesIn(language)) {
      const steps = [...sentence.matchAll(/\p{L}+|[.,]/gu)].map(
        ({ 0: word, index }) => `${sentence.slice(0, index)}${word} `,
      );
      expectSmoothTyping(sentence, steps);
    }
  },
);

test('every Chinese sentence can be committed by clause, or whole before its final mark', () => {
  for (const sentence of sentencesIn('zh-Hant')) {
    expectSmoothTyping(sentence, [sentence.slice(0, sentence.indexOf('，') + 1), sentence]);
    expectSmoothTyping(sentence, [sentence.slice(0, -1), sentence]);
  }
});

test.each([
  [
    'Cheonjiin',
    '아침 해.',
    'ㅇ|이|아|앚|앛|아치|아칭|아침|아침 |아침 ㅅ|아침 ㅎ|아침 히|아침 하|아침 해|아침 해.',
  ],
  ['Cheonjiin’s dots', '조용.', 'ㅈ|ㅈㆍ|조|종|종\u119e|종\u11a2|조요|조용|조용.'],
  ['Cheonjiin’s compound vowels', '과원.', 'ㄱ|ㄱ·|고|괴|과|광|과으|과우|과유|과워|과원|과원.'],
  ['Cheonjiin’s clusters', '많이.', 'ㅇ|ㅁ|미|마|만|만ㅅ|많|많ㅇ|많이|많이.'],
  [
    'Cheonjiin’s cycling through a cluster',
    '벌써.',
    'ㅂ|ㅂㆍ|버|번|벌|벐|벓|벌ㅆ|벌ㅆㆍ|벌써|벌써.',
  ],
  ['Naratgeul', '커튼.', 'ㄱ|ㅋ|카|커|컨|컫|컽|커트|커튼|커튼.'],
  ['Zhuyin', '天亮了。', 'ㄊ|ㄊㄧ|ㄊㄧㄢ|ㄊㄧㄢˉ|ㄊㄧㄢˉㄌㄧㄤˋ|天亮|天亮ㄌㄜ˙|天亮了|天亮了。'],
  ['Pinyin', '天亮了。', "t|tian|tian\u2006l|tian'liang'le|天liang le|天亮了|天亮了。"],
  ['Cangjie', '天亮。', '一|一大|天|天卜|天卜口月竹山|天亮|天亮。'],
  ['strokes', '天。', '一|一一|一一丿|一一丿丶|天|天。'],
  ['dead keys', 'Maçã é.', "m|ma|ma'|maç|maç~|maçã|maçã |maçã ´|maçã é|maçã é."],
])('composing with %s is no mistake', (_, sentence, steps) => {
  expectSmoothTyping(sentence, steps.split('|'));
});

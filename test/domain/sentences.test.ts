import { sentencesIn } from '@/domain/checks/sentences';
import { type Language, LANGUAGES } from '@/domain/preferences';

const BASIC_KEYBOARD: Record<Language, RegExp> = {
  en: /^[A-Z][a-z]*(,? [A-Za-z]+)+\.$/,
  'zh-Hant': /^\p{Script=Han}+，\p{Script=Han}+。$/u,
  ko: /^[가-힣]+(,? [가-힣]+)+\.$/,
  it: /^[A-Z][a-z]*(,? [a-zàèéìòù]+)+\.$/,
  pt: /^[A-Z][a-z]*(,? [a-záàâãçéêíóôõú]+)+\.$/,
  ru: /^[А-Я][а-я]*(,? [а-я]+)+\.$/,
};

describe.each(LANGUAGES)('the sentences in %s', (language) => {
  const sentences = sentencesIn(language);

  it('are at least 40, all different', () => {
    expect(sentences.length).toBeGreaterThanOrEqual(40);
    expect(new Set(sentences).size).toBe(sentences.length);
  });

  it('have 6 to 10 words', () => {
    const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
    const words = (sentence: string) =>
      [...segmenter.segment(sentence)].filter(({ isWordLike }) => isWordLike).length;
    expect(sentences.filter((sentence) => words(sentence) < 6 || words(sentence) > 10)).toEqual([]);
  });

  it('need only the letters and marks of the basic keyboard', () => {
    expect(sentences.filter((sentence) => !BASIC_KEYBOARD[language].test(sentence))).toEqual([]);
  });
});

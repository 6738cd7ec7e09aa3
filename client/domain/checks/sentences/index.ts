/** Sentences about getting up, of 6 to 10 words, with no marks but commas and a full stop. */
import type { Language } from '../../preferences';
import { en } from './en';
import { it } from './it';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import { zhHant } from './zhHant';

/** Functions, so that Metro's inline requires load only the language in use. */
const SENTENCES: Record<Language, () => readonly string[]> = {
  en: () => en,
  'zh-Hant': () => zhHant,
  ko: () => ko,
  it: () => it,
  pt: () => pt,
  ru: () => ru,
};

export const sentencesIn = (language: Language): readonly string[] => SENTENCES[language]();

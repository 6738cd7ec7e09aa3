import { type Language, LANGUAGES } from '@/domain/preferences';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

function languageOf(tag: string): Language | undefined {
  const [code, ...rest] = tag.toLowerCase().split('-');
  if (code !== 'zh') return LANGUAGES.find((language) => language === code);
  const traditional =
    rest.includes('hant') ||
    (!rest.includes('hans') && rest.some((part) => TRADITIONAL_REGIONS.includes(part)));
  return traditional ? 'zh-Hant' : undefined;
}

/** The first of the phone's languages that the app speaks. Its tag keeps the region, for dates. */
export function chooseLanguage(tags: string[]): { language: Language; tag: string } {
  for (const tag of tags.map((one) => one.replace(/_/g, '-'))) {
    const language = languageOf(tag);
    if (language) return { language, tag };
  }
  return { language: 'en', tag: 'en' };
}

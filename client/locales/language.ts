import { type Language, LANGUAGES } from '@/domain/preferences';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/**
 * Extensions such as -u-ca-hebrew would name the months of a calendar that the app does not draw.
 */
const plainTag = (tag: string) => tag.replace(/_/g, '-').replace(/-[a-z]-.*/i, '');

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
  for (const tag of tags.map(plainTag)) {
    const language = languageOf(tag);
    if (language) return { language, tag };
  }
  return { language: 'en', tag: 'en' };
}

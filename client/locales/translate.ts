import { I18n, useMakePlural as pluralsBy } from 'i18n-js';
import * as plurals from 'make-plural';

import type { Language } from '@/domain/preferences';

import type { Catalogue, Translate } from './catalogue';
import { en } from './catalogues/en';
import { it } from './catalogues/it';
import { ko } from './catalogues/ko';
import { pt } from './catalogues/pt';
import { ru } from './catalogues/ru';
import { zhHant } from './catalogues/zh-Hant';

interface LanguagePack {
  catalogue: Catalogue;
  pluralizer(count: number): string;
}

/** Functions, so that only the language in use is loaded. */
export const PACKS: Record<Language, () => LanguagePack> = {
  en: () => ({ catalogue: en, pluralizer: plurals.en }),
  'zh-Hant': () => ({ catalogue: zhHant, pluralizer: plurals.zh }),
  ko: () => ({ catalogue: ko, pluralizer: plurals.ko }),
  it: () => ({ catalogue: it, pluralizer: plurals.it }),
  // The rule for Brazil makes 0 singular, yet both countries say "0 dias".
  pt: () => ({ catalogue: pt, pluralizer: plurals.pt_PT }),
  ru: () => ({ catalogue: ru, pluralizer: plurals.ru }),
};

export function createTranslate(language: Language): Translate {
  const { catalogue, pluralizer } = PACKS[language]();
  const i18n = new I18n({}, { locale: language });
  // The constructor would make a deep copy.
  i18n.translations = { [language]: catalogue };
  i18n.pluralization.register(language, pluralsBy({ pluralizer }));
  // One replacement pass, so that a label that looks like a placeholder stays the user's text.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
  return (key, ...[values]) => i18n.t(key, values);
}

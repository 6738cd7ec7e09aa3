import { createContext, use } from 'react';

import type { Preferences } from '@/domain/preferences';
import { EVERY_DAY } from '@/domain/time';

import { createDateFormats } from './dateFormats';
import { chooseLanguage } from './language';
import { createTimeFormats } from './timeFormats';
import { createTranslate } from './translate';

/** Texts and formats for one set of phone settings. Missing settings default to ISO 8601. */
export function createLocale(preferences: Preferences) {
  const { language, tag } = chooseLanguage(preferences.languageTags);
  const t = createTranslate(language);
  const firstWeekday = preferences.firstWeekday ?? 1;
  return {
    language,
    t,
    textScale: preferences.textScale,
    firstWeekday,
    /** The weekdays in the order that the phone shows them. */
    week: EVERY_DAY.map((index) => (index + firstWeekday) % 7),
    ...createDateFormats(tag, t),
    ...createTimeFormats(preferences.uses24hourClock ?? true, t),
  };
}

export type Locale = ReturnType<typeof createLocale>;

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale needs a LocaleContext above it');
  return locale;
}

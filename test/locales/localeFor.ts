import type { Preferences } from '@/domain/preferences';
import { createLocale } from '@/locales/locale';

export const localeFor = (tag: string, settings: Partial<Preferences> = {}) =>
  createLocale({
    languageTags: [tag],
    uses24hourClock: null,
    firstWeekday: null,
    textScale: 1,
    ...settings,
  });

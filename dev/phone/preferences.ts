import type { Preferences } from '@/domain/preferences';

import type { PhoneSettings } from './phoneState';

export const BROWSER_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Like a new phone, it takes its clock style and first weekday from its region. */
export function preferencesOf({
  language,
  hourCycle,
  textScale,
}: Pick<PhoneSettings, 'language' | 'hourCycle' | 'textScale'>): Preferences {
  // On Linux a browser can report a POSIX name such as en-US@posix, which Intl refuses.
  const languageTags = language
    ? [language]
    : navigator.languages.map((name) => name.replace(/@.*/, ''));
  const [tag = 'en'] = languageTags;
  const { hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  const week = (new Intl.Locale(tag) as LocaleWithWeek).getWeekInfo?.();
  return {
    languageTags,
    uses24hourClock: hourCycle ? hourCycle === '24' : !hour12,
    firstWeekday: week ? week.firstDay % 7 : null,
    textScale,
  };
}

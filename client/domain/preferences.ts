export const LANGUAGES = ['en', 'zh-Hant', 'ko', 'it', 'pt', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The phone's language, region and text settings. Null means that the phone does not say. */
export interface Preferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24hourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number | null;
  /** The text size setting, where 1 is the default. */
  textScale: number;
}

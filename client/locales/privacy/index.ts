import type { Language } from '@/domain/preferences';

import { en } from './en';
import { it } from './it';
import { ko } from './ko';
import type { PrivacyPolicy } from './policy';
import { pt } from './pt';
import { ru } from './ru';
import { zhHant } from './zhHant';

/** The text of the Privacy screen and of the published page. After a change: `npm run notices`. */
export const privacyPolicies: Record<Language, PrivacyPolicy> = {
  en,
  'zh-Hant': zhHant,
  ko,
  it,
  pt,
  ru,
};

import { licencesJson } from './licences';
import { privacyPage } from './privacyPage';

/** Each generated file, and what makes its text. */
export const NOTICES = {
  'assets/licences.json': licencesJson,
  'publishing/privacy.html': privacyPage,
};

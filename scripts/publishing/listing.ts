import { readFileSync } from 'node:fs';

import type { Language } from '@/domain/preferences';

import type english from '../../publishing/listing/en.json';

export type Listing = typeof english;

/**
 * The texts for both stores. `description` is a list of paragraphs. In the pictures, `alarmLabel`
 * replaces the English labels of the sample alarms.
 */
export const readListing = (language: Language): Listing =>
  JSON.parse(readFileSync(`publishing/listing/${language}.json`, 'utf8'));

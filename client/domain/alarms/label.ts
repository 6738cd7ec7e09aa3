import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_LABEL_LENGTH } from './alarm';

/** No real character is this long, so a longer text is over the limit without being counted. */
const MAX_UNITS = MAX_LABEL_LENGTH * 32;

/** One line, with no spaces at the ends. */
export const tidyLabel = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Its length as people count it: a flag, a family emoji or an accented letter is one. */
export function labelLength(text: string): number {
  const label = tidyLabel(text);
  return label.length > MAX_UNITS ? label.length : [...splitGraphemes(label)].length;
}

export const labelFits = (text: string) => labelLength(text) <= MAX_LABEL_LENGTH;

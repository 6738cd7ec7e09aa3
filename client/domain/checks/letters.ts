/** Normalises typed text by undoing the substitutions that keyboards make automatically. */

interface Letter {
  /** Composed, in lower case and at half width. A run of whitespace is one space. */
  plain: string;
  /** Where it ends in the original text, in UTF-16 units. */
  end: number;
}

/** The soft hyphen, zero-width and direction marks, and variation selectors. */
const INVISIBLE = '\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufe00-\\ufe0f\\ufeff';
/** Accents, and the vowels and finals of a decomposed Hangul syllable. */
const COMBINING = '\\u0300-\\u036f\\u1161-\\u1175\\u11a8-\\u11c2';

const CLUSTERS = new RegExp(`[^${INVISIBLE}][${COMBINING}${INVISIBLE}]*`, 'g');
const INVISIBLES = new RegExp(`[${INVISIBLE}]`, 'g');
/** Only these go through NFKC, which would also rewrite dead keys and lone Hangul letters. */
const WIDTH_VARIANTS = /[\ufe50-\ufe6b\uff01-\uff65]/g;
const CHINESE = /[\u3400-\u9fff]/;

const PLAIN_MARKS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '。': '.',
};

export const hasChinese = (text: string) => CHINESE.test(text);

function plainForm(cluster: string) {
  const letter = cluster
    .replace(INVISIBLES, '')
    .replace(/\s/, ' ')
    .replace(WIDTH_VARIANTS, (variant) => variant.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFC');
  return PLAIN_MARKS[letter] ?? letter;
}

/** Spaces at the start and beside Chinese characters are dropped. One at the end is kept. */
export function lettersOf(text: string): Letter[] {
  const letters: Letter[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTERS)) {
    const plain = plainForm(cluster);
    if (letters.at(-1)?.plain === ' ' && (plain === ' ' || hasChinese(plain))) letters.pop();
    const last = letters.at(-1);
    if (plain === ' ' && (!last || hasChinese(last.plain))) continue;
    letters.push({ plain, end: index + cluster.length });
  }
  return letters;
}

export const textOf = (letters: Letter[]) => letters.map(({ plain }) => plain).join('');

export const plainText = (text: string) => textOf(lettersOf(text)).trimEnd();

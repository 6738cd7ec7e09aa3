import { type Language, LANGUAGES } from '@/domain/preferences';
import { permissionTexts } from '@/locales/permissionTexts';
import { PACKS } from '@/locales/translate';

interface Text {
  key: string;
  text: string;
  /** The plural category, for a text that has them. */
  form?: string;
}

function flatten(node: object, path: string[] = []): Text[] {
  return Object.entries(node).flatMap(([name, value]) => {
    if (typeof value !== 'string') return flatten(value, [...path, name]);
    return 'other' in node
      ? { key: path.join('.'), text: value, form: name }
      : { key: [...path, name].join('.'), text: value };
  });
}

const keysOf = (texts: Text[]) => [...new Set(texts.map(({ key }) => key))].sort();
const PLACEHOLDER = /%\{\w+\}/g;
const placeholders = (text: string) => [...(text.match(PLACEHOLDER) ?? [])].sort().join();
const words = (text: string) =>
  text.replace(PLACEHOLDER, '').replace(/\b(Surerise|Face ID|App|AM|PM)\b/g, '');

const source = flatten(PACKS.en().catalogue);
const english = Object.fromEntries(source.map(({ key, text }) => [key, text]));
const pluralKeys = keysOf(source.filter(({ form }) => form));

const INTERNATIONAL = [
  'common.ok',
  'time.hours',
  'time.minutes',
  'time.seconds',
  'tone.marimba',
  'tone.sonar',
];
const SAME_AS_ENGLISH: Partial<Record<Language, string[]>> = {
  it: [...INTERNATIONAL, 'settings.privacy'],
  pt: [...INTERNATIONAL, 'time.days', 'intensity.normal'],
};

/** How many characters fit on a screen 320 points wide. */
const ROOM: [keys: RegExp, characters: number][] = [
  [/^(method|intensity)\./, 8],
  [/^(common\.alarm$|kind\.)/, 10],
  [/^tabs\./, 13],
  [/^week\.export$/, 16],
  [/^record\.median$/, 19],
  [/^verdict\.(booked|willRing|checking|mayNotSound|wontRing)$/, 18],
  [/^week\.title$/, 21],
  [/^check\.title$/, 22],
  [/^week\.legend$/, 24],
  [/^week\.median$/, 30],
];

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the translation into %s',
  (language) => {
    const texts = flatten(PACKS[language]().catalogue);

    it('has the keys of the English catalogue', () => {
      expect(keysOf(texts)).toEqual(keysOf(source));
    });

    it('has the English placeholders in every form', () => {
      // The app knows cities by their English names only.
      const wanted = (key) => placeholders((english[key] ?? '').replace('%{city}', ''));
      expect(texts.filter(({ key, text }) => placeholders(text) !== wanted(key))).toEqual([]);
    });

    it('repeats English only where the word is the same', () => {
      const repeated = texts.filter(({ key, text }) => text === english[key] && words(text).trim());
      expect(keysOf(repeated)).toEqual([...(SAME_AS_ENGLISH[language] ?? [])].sort());
    });
  },
);

describe.each(['zh-Hant', 'ko', 'ru'] as const)('the script of %s', (language) => {
  it('gives way to Latin letters only for names', () => {
    const texts = [...flatten(PACKS[language]().catalogue), ...flatten(permissionTexts[language])];
    expect(texts.filter(({ text }) => /[a-z]/i.test(words(text)))).toEqual([]);
  });
});

describe.each(LANGUAGES)('the catalogue for %s', (language) => {
  const { catalogue, pluralizer } = PACKS[language]();
  const texts = flatten(catalogue);

  it('has no empty text, stray space or broken placeholder', () => {
    expect(
      texts.filter(({ text }) => /^$|^\s|\s$|\s\s|[%{}]/.test(text.replace(PLACEHOLDER, '0'))),
    ).toEqual([]);
  });

  it('has a plural form for every count up to 5,000', () => {
    const categories = new Set([
      'other',
      ...Array.from({ length: 5001 }, (_, count) => pluralizer(count)),
    ]);
    const needed = pluralKeys.flatMap((key) => [...categories].map((form) => `${key}.${form}`));
    const written = texts.flatMap(({ key, form }) => (form ? `${key}.${form}` : []));
    expect(written.sort()).toEqual(needed.sort());
  });

  it('keeps tabs, choices and pills short enough for a small phone', () => {
    const tooLong = texts.filter(({ key, text }) =>
      ROOM.some(([keys, room]) => keys.test(key) && text.replace(PLACEHOLDER, '0').length > room),
    );
    expect(tooLong).toEqual([]);
  });

  it('fits Cancel, the title and Save in one bar', () => {
    const { common, alarms, editor } = catalogue;
    const title = Math.max(alarms.new.length, editor.title.length);
    const save = Math.max(editor.save.length, editor.saving.length);
    expect(common.cancel.length + title + save).toBeLessThanOrEqual(30);
  });

  it('shares its name for the check with the motion prompt', () => {
    // Russian declines the first word, so its ending is left open.
    const name = new RegExp(catalogue.check.title.replace(/. /, '. '), 'i');
    expect(permissionTexts[language].NSMotionUsageDescription).toMatch(name);
  });

  it('comes with permission prompts that need no escaping', () => {
    expect(Object.values(permissionTexts[language]).join('')).not.toMatch(/["\\\n]/);
  });
});

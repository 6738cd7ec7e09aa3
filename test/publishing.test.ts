import { readFileSync } from 'node:fs';

import { LOG_LENGTH } from '@/domain/log';
import { LANGUAGES } from '@/domain/preferences';
import { TRIAL_DAYS } from '@/domain/trial';
import { privacyPolicies } from '@/locales/privacy';

import { dependencies } from '../package.json';
import { readListing } from '../scripts/publishing/listing';
import { NOTICES } from '../scripts/publishing/notices';

// The app config registers this loader, and Jest compiles TypeScript itself.
jest.mock('tsx/cjs', () => ({}));

test.each(Object.keys(NOTICES))('%s is current (run `npm run notices`)', (file) => {
  expect(readFileSync(file, 'utf8') === NOTICES[file]()).toBe(true);
});

test('every dependency is listed with the text of its licence', () => {
  const { packages, paragraphs } = JSON.parse(readFileSync('assets/licences.json', 'utf8'));
  const withText = packages.filter(({ text }) =>
    text.some((index) => /copyright/i.test(paragraphs[index])),
  );
  expect(withText.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('the privacy policy has every section, and the true length of the log', () => {
    const { sections } = privacyPolicies[language];
    expect(sections).toHaveLength(privacyPolicies.en.sections.length);
    expect(sections.map(({ body }) => body).join()).toContain(String(LOG_LENGTH));
  });

  test('the store listing states the trial and fits both stores’ fields', () => {
    const { name, subtitle, shortDescription, keywords, description, purchase } =
      readListing(language);
    const limits = [
      [name, 30],
      [subtitle, 30],
      [shortDescription, 80],
      [description.join('\n\n'), 4000],
      [purchase.name, 30],
      [purchase.description, 45],
    ];
    expect(limits.filter(([text, most]) => !text || text.length > most)).toEqual([]);
    expect(Buffer.byteLength(keywords)).toBeLessThanOrEqual(100);
    expect(description.at(-1)).toContain(String(TRIAL_DAYS));
  });
});

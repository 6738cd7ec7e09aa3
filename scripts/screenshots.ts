/** Redraws the README's pictures, and draws the stores' into a folder that git ignores. */
import { type Page, test } from '@playwright/test';

import { type Language, LANGUAGES } from '@/domain/preferences';
import { createTranslate } from '@/locales/translate';

import { phoneOn } from '../test/browser/phone';
import { type Listing, readListing } from './publishing/listing';
import { captionedScreen, featureGraphic } from './publishing/storePicture';

const README_FOLDER = 'docs/images';
const STORE_FOLDER = 'build/store-pictures';

/** Sizes are in pixels. */
const STORES = [
  { store: 'app-store', platform: 'ios', size: { width: 1320, height: 2868 } },
  { store: 'google-play', platform: 'android', size: { width: 1080, height: 1920 } },
];
const FEATURE_GRAPHIC = { width: 1024, height: 500 };

test.use({ reducedMotion: 'reduce' });
test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-18T22:42:00+01:00') }));

async function shoot(page: Page, path?: string) {
  await page.locator('html[data-calls="0"]').waitFor({ state: 'attached' });
  await page.waitForTimeout(800);
  return page.screenshot({ path, style: '.handle span { color: #000 }' });
}

type Screen = keyof Listing['captions'];

interface Visit {
  language: Language;
  platform?: string;
  /** Replaces the sample alarms' labels. */
  label?: string;
}

async function visitScreens(
  page: Page,
  { language, platform = 'android', label = '' }: Visit,
  visit: (screen: Screen) => Promise<unknown>,
) {
  const t = createTranslate(language);
  const phone = phoneOn(page);
  const tab = (name: 'alarms' | 'record' | 'reliability' | 'settings') =>
    phone.tab(t(`tabs.${name}`));

  await phone.open(`sample&label=${label}`);
  await phone.set('Platform', platform);
  await visit('alarms');
  await tab('reliability');
  await visit('reliability');
  await tab('settings');
  await page.getByRole('switch').click();
  await tab('record');
  await visit('record');
  await tab('alarms');
  await phone.button(/6:30/).first().click();
  await visit('editor');
  await phone.open(`check-math&label=${label}`);
  await phone.button(t('check.reallyUp')).waitFor();
  await page.clock.fastForward(27_000);
  await visit('check');
}

test.describe('README', () => {
  test('simulated phone', async ({ page }) => {
    await page.setViewportSize({ width: 1000, height: 892 });
    await page.goto('/?scene=sample');
    await page.getByRole('tab', { name: 'Reliability' }).click();
    await shoot(page, `${README_FOLDER}/simulated-phone.png`);
  });

  test.describe(() => {
    test.use({ deviceScaleFactor: 1.5 });

    test('screens', ({ page }) =>
      visitScreens(page, { language: 'en' }, async (screen) => {
        if (screen !== 'reliability') await shoot(page, `${README_FOLDER}/${screen}.png`);
      }));
  });
});

for (const language of LANGUAGES) {
  const { locale, subtitle, captions, alarmLabel } = readListing(language);

  test.describe('stores', () => {
    test.use({ locale, deviceScaleFactor: 3 });

    test(locale, async ({ page, browser }) => {
      const canvas = await browser.newPage({ deviceScaleFactor: 1 });
      async function draw(file: string, size: typeof FEATURE_GRAPHIC, html: string) {
        await canvas.setViewportSize(size);
        await canvas.setContent(html);
        // The stores refuse an alpha channel, which a JPEG cannot have.
        await canvas.screenshot({ path: `${STORE_FOLDER}/${locale}/${file}.jpg`, quality: 95 });
      }

      for (const { store, platform, size } of STORES) {
        await visitScreens(page, { language, platform, label: alarmLabel }, async (screen) => {
          const html = captionedScreen(locale, captions[screen], await shoot(page));
          const place = Object.keys(captions).indexOf(screen) + 1;
          await draw(`${store}/${place}-${screen}`, size, html);
        });
      }
      await draw('google-play/feature-graphic', FEATURE_GRAPHIC, featureGraphic(locale, subtitle));
      await canvas.close();
    });
  });
}

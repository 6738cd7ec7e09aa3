/** Set PICTURES to a folder to get a picture of every stop. */
import { layoutFaults } from './layoutFaults';
import { expect, test } from './phone';
import { AREAS, tour } from './tour';

const LOCALES = ['en-US', 'zh-TW', 'ko-KR', 'it-IT', 'pt-BR', 'ru-RU'];
const PHONES = [
  { width: 390, height: 844, textSize: '100%' },
  { width: 320, height: 568, textSize: '100%' },
  { width: 320, height: 568, textSize: '200%' },
];

for (const locale of LOCALES) {
  for (const { textSize, ...viewport } of PHONES) {
    test.describe(`${locale} at ${viewport.width} × ${viewport.height}, text ${textSize}`, () => {
      test.use({ locale, viewport, reducedMotion: 'reduce' });

      for (const area of AREAS)
        test(`every screen fits: ${area}`, async ({ phone, page }) => {
          const faults = [];
          await tour(phone, { area, locale, textSize }, async (name) => {
            faults.push(...(await page.evaluate(layoutFaults)).map((fault) => `${name}: ${fault}`));
            const folder = `${process.env.PICTURES}/${locale}-${viewport.width}-${parseInt(textSize)}`;
            if (process.env.PICTURES)
              await page.screenshot({ path: `${folder}/${name}.png`, animations: 'disabled' });
          });
          expect(faults).toEqual([]);
        });
    });
  }
}

import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './phone';
import { AREAS, tour } from './tour';

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

for (const area of AREAS)
  test(`no screen has a serious or critical axe finding: ${area}`, async ({ phone, page }) => {
    const findings = [];
    await tour(phone, { area, locale: 'en-US', textSize: '100%' }, async (name) => {
      await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
      findings.push(...(await seriousViolations(page)).map((finding) => `${name}: ${finding}`));
    });
    expect(findings).toEqual([]);
  });

test('nor has the simulated phone beside its panel', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await phone.open('sample');
  await expect(phone.text('3 rings booked')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
});

test('a dialog holds the focus and gives it back', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.press(/^6:30 AM, Work/);
  await phone.button('Delete alarm').press('Enter');
  await expect(phone.button('Delete')).toBeEnabled();
  for (let step = 0; step < 5; step++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(phone.button('Delete alarm')).toBeFocused();
});

test('a switch answers the space bar', async ({ phone, page }) => {
  await phone.open('sample');
  await page.getByRole('switch', { name: 'Flight' }).press('Space');
  await expect(page.getByRole('switch', { name: 'Flight' })).toBeChecked();
});

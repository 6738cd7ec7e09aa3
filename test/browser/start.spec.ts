import { expect, test } from './phone';

/** Reanimated's worklets set this global. The gesture handler loads them too, so it covers both. */
function watchLibraries(mark) {
  window.hasReanimated = () => '__RUNTIME_KIND' in window;
  new MutationObserver(() => {
    if (document.body?.textContent.includes(mark)) window.hadReanimated ??= window.hasReanimated();
  }).observe(document, { subtree: true, childList: true });
}

for (const [scene, mark] of [
  ['sample', 'Next ring'],
  ['check-tap', 'left to confirm'],
  ['check-math', 'Solve all three'],
  ['check-type', 'Copy this sentence'],
  ['check-shake', 'Shake firmly'],
]) {
  test(`Reanimated loads only after the first screen: ${scene}`, async ({ phone, page }) => {
    await page.addInitScript(watchLibraries, mark);
    await phone.open(scene);
    await expect.poll(() => page.evaluate(() => window.hasReanimated())).toBe(true);
    expect(await page.evaluate(() => window.hadReanimated)).toBe(false);
  });
}

test('after a launch into a check, the list stays out of sight until Done', async ({
  phone,
  page,
}) => {
  await phone.open('check-tap');
  await phone.press("I'm awake");
  const list = page.getByLabel('Add alarm');
  await expect(list).toBeAttached();
  await expect(list).toBeHidden();
  await phone.press('Done');
  await expect(list).toBeVisible();
});

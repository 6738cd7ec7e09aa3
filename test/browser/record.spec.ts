import { expect, test } from './phone';

test('the calendar pages into old months, and a day shows its mornings', async ({ phone }) => {
  await phone.open('ten-years');
  await phone.tab('Record');
  for (let month = 0; month < 4; month++) await phone.press('Previous month');
  await expect(phone.heading('November 2026')).toBeVisible();
  await phone.press(/November 2, Confirmed, Sunrise 7:0\d AM/);
  await expect(phone.mornings).toHaveText([/Nov 2, 2026 · Work/]);
  await expect(phone.mornings).toBeInViewport({ ratio: 1 });
  await phone.press('Show all');
  await expect(phone.mornings.first()).toContainText('Today');
});

test('the list reads older months as it scrolls, and draws only rows near the screen', async ({
  phone,
}) => {
  await phone.open('ten-years');
  await phone.tab('Record');
  await expect(async () => {
    await phone.page.mouse.move(200, 400);
    await phone.page.mouse.wheel(0, 600);
    await expect(phone.mornings.last()).toContainText('2026', { timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await phone.mornings.count()).toBeLessThan(80);
});

test('location marks the days up before sunrise, and switching it off erases it', async ({
  phone,
  page,
}) => {
  await phone.open('sample');
  await phone.tab('Record');
  await expect(phone.button(/March 1, Confirmed, Sunrise/)).toBeVisible();
  await phone.tab('Settings');
  await page.getByRole('switch').click();
  await expect(phone.text('Using your rough location')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toMatch(/lat\\":52.09,/);
  await phone.tab('Record');
  await expect(phone.button(/March 1, Confirmed, Before sunrise/)).toBeVisible();
  await phone.tab('Settings');
  await page.getByRole('switch').click();
  await expect(phone.text('Now estimated for Berlin')).toBeVisible();
  expect(await stored()).not.toContain('52.09');
});

test('a refused or slow location keeps the estimate and says so', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.tab('Settings');
  await phone.set('Location answers', 'refused');
  await page.getByRole('switch').click();
  await expect(phone.text('Location was not allowed')).toBeVisible();
  await phone.set('Location answers', 'slow');
  await page.getByRole('switch').click();
  await expect(phone.text('Finding your location')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(phone.text('No location came in time')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a morning keeps the time its clock showed after travel', async ({ phone }) => {
  await phone.open('sample');
  await phone.set('Time zone', 'Asia/Seoul');
  await phone.tab('Record');
  await expect(phone.mornings.first()).toContainText('Confirmed at 6:30 AM');
});

test.describe('on a screen with a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('the week image has its exact size', async ({ phone, page }) => {
    await phone.open('ten-years');
    await phone.tab('Record');
    await phone.press('Export week');
    const image = page.getByAltText('My week of mornings');
    await expect(image).toHaveJSProperty('naturalWidth', 1080);
    await expect(image).toHaveJSProperty('naturalHeight', 1350);
  });
});

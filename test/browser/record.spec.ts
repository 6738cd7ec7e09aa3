import { expect, test } from './phone';
import { failCapture } from './tours/record';

const weekImage = (phone) => phone.page.getByAltText('My week of mornings');

/** The words of the image that an export draws. */
async function exported(phone, button) {
  const drawn = phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const image = document.querySelector('[data-testid=week-image]');
          if (image) resolve(image.innerText.replace(/\s+/g, ' '));
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await button.click();
  await expect(weekImage(phone)).toBeVisible();
  await phone.press('Close');
  return drawn;
}

test('the list follows the month by week, and a day shows its own mornings', async ({
  phone,
  page,
}) => {
  await phone.open('ten-years');
  await phone.tab('Record');
  await expect(phone.heading('Mar 15 – 21')).toBeVisible();
  for (let month = 0; month < 4; month++) await phone.press('Previous month');
  await expect(phone.heading('November 2026')).toBeVisible();
  await expect(phone.mornings.first()).toContainText('Nov 30');
  const count = (outcome) => phone.button(new RegExp(`November \\d+, (${outcome})`)).count();
  await expect(
    phone.text(`Up on ${await count('Confirmed')} of ${await count('Confirmed|Missed')} mornings`),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Nov 23 – 29, 2026' })).toContainText('Nov 24');

  await phone.press(/November 2, Confirmed, Sunrise 7:0\d AM/);
  await expect(phone.mornings).toHaveText([/Nov 2 · Work/]);
  await expect(phone.mornings).toBeInViewport({ ratio: 1 });
  await phone.press('Show all');
  await expect(phone.mornings.first()).toContainText('Nov 30');
  await phone.press('Back to today');
  await expect(phone.mornings.first()).toContainText('Today');
});

test('months page by swipe', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.tab('Record');
  for (const [by, month] of [
    [150, 'February'],
    [150, 'January'],
    [-150, 'February'],
  ]) {
    const { x, y, width } = await page.getByTestId('swipe-area').boundingBox();
    await page.mouse.move(x + width / 2, y + 150);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + by, y + 155, { steps: 10 });
    await page.mouse.up();
    await expect(phone.heading(`${month} 2027`)).toBeVisible();
  }
  await expect(phone.button('Show all')).toHaveCount(0);
});

test('coming back on a later day shows that day', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.tab('Record');
  await phone.press('Previous month');
  await phone.tab('Alarms');
  await page.clock.fastForward('02:00:00');
  await phone.tab('Record');
  await expect(phone.button(/^Today, Friday, March 19/)).toBeVisible();
});

test('a week is exported from its heading, and Export week takes the latest on show', async ({
  phone,
  page,
}) => {
  await phone.open('sample');
  await phone.tab('Record');
  const heading = page.getByRole('group', { name: 'Mar 8 – 14' }).getByRole('button');
  expect(await exported(phone, heading)).toMatch(/Mar 8 – 14, 2027.* Mon 6:\d\d AM \d+ (min|s) /);
  await phone.press('Previous month');
  await expect(phone.mornings.first()).toContainText('Feb');
  expect(await exported(phone, phone.button('Export week'))).toContain('Feb 22 – 28, 2027');
});

test('early on Monday, Export week takes the week before', async ({ phone, page }) => {
  await page.clock.setSystemTime(new Date('2027-03-22T00:30+01:00'));
  await phone.open('sample');
  await phone.tab('Record');
  await expect(phone.mornings.first()).toBeVisible();
  expect(await exported(phone, phone.button('Export week'))).toContain('Mar 15 – 21, 2027');
});

test('a failed export is seen from the end of the list', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.tab('Record');
  await page.evaluate(failCapture);
  await page.getByRole('group', { name: 'Mar 1 – 7' }).getByRole('button').click();
  await expect(phone.text('The image could not be shared')).toBeInViewport();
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
  await expect(phone.text('Rough location from')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toMatch(/lat\\":52.09,/);
  await phone.tab('Record');
  await expect(phone.button(/March 1, Confirmed, Before sunrise/)).toBeVisible();
  await phone.tab('Settings');
  await page.getByRole('switch').click();
  await expect(phone.text('Estimated for Berlin')).toBeVisible();
  expect(await stored()).not.toContain('52.09');
});

test('a refused or slow location keeps the estimate, and says so until that is fixed', async ({
  phone,
  page,
}) => {
  await phone.open('sample');
  await phone.tab('Settings');
  await phone.set('Location answers', 'refused');
  await page.getByRole('switch').click();
  await expect(phone.text('Location was not allowed')).toBeVisible();
  await phone.set('Location answers', 'slow');
  await expect(phone.text('Location was not allowed')).toHaveCount(0);
  await page.getByRole('switch').click();
  await expect(phone.text('Finding your location')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(phone.text('No location came in time')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a morning keeps its time and its sunrise after travel', async ({ phone }) => {
  await phone.open('sample');
  await phone.set('Time zone', 'Asia/Seoul');
  await phone.tab('Record');
  await expect(phone.mornings.first()).toContainText('Confirmed at 6:30 AM');
  await expect(phone.button(/March 18, Confirmed, Sunrise 6:1\d AM/)).toBeVisible();
});

test.describe('on a screen with a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('the week image has its exact size', async ({ phone }) => {
    await phone.open('ten-years');
    await phone.tab('Record');
    await phone.press('Export week');
    const image = weekImage(phone);
    await expect(image).toHaveJSProperty('naturalWidth', 1080);
    await expect(image).toHaveJSProperty('naturalHeight', 1350);
  });
});

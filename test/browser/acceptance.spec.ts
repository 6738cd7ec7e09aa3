/** The twelve things that the product promises. */
import { expect, test } from './phone';

const ringsListed = (phone) => () =>
  phone.rings.evaluateAll((rings) => rings.map((ring) => ring.ariaLabel));

test('Rings while force-quit', async ({ phone, page }) => {
  await phone.install();
  await phone.addAlarm('2244');
  await phone.control('Force-quit');
  await expect(phone.text('Surerise is not running')).toBeVisible();
  await expect(phone.ringing).toBeHidden();
  await page.clock.pauseAt(new Date('2027-03-18T22:43:59+01:00'));
  await expect(phone.ringing).toBeHidden();
  await page.clock.resume();
  await expect(phone.ringing).toContainText('10:44');
});

test('Backups booked', async ({ phone }) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.tab('Reliability');
  await expect
    .poll(ringsListed(phone))
    .toEqual([
      '7:00 AM, Main, Soft, Booked',
      '7:06 AM, Backup 1, Normal, Booked',
      '7:12 AM, Backup 2, Strong, Booked',
    ]);
});

test('Confirmation cancels backups', async ({ phone }) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.answerNextRing();
  await phone.press("I'm awake");
  await expect(phone.text('Confirmed at 7:00 AM. Backups cancelled.')).toBeVisible();
  await phone.press('Done');
  await phone.tab('Reliability');
  await expect(phone.text('No rings booked')).toBeVisible();
  await expect(phone.rings).toHaveCount(0);
  await phone.tab('Record');
  await expect(phone.button(/March 19, Confirmed/)).toBeVisible();
  await expect(phone.mornings).toContainText(['Confirmed at 7:00 AM']);
});

test('No confirmation rings again', async ({ phone, page }) => {
  await phone.install();
  await phone.addAlarm('0700', 'Math');
  await phone.answerNextRing();
  await expect(phone.heading('Solve all three')).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(phone.heading('Not confirmed')).toBeVisible();
  await expect(phone.text('Rings again at 7:06 AM.')).toBeVisible();
  const tone = page.waitForRequest(/glass_normal/);
  await page.clock.fastForward('01:00');
  await expect(phone.ringing).toContainText('Backup 1');
  await tone;
});

test('Honest exit', async ({ phone }) => {
  await phone.open('check-type');
  await phone.press("I'm really up");
  await phone.press("Yes, I'm up");
  await phone.press('Done');
  await phone.tab('Record');
  await expect(phone.mornings.first()).toContainText(`Said "I'm really up" at 6:30 AM`);
  await expect(phone.text('8 days')).toBeVisible();

  await phone.answerNextRing();
  await phone.press("I'm really up");
  await phone.press("Yes, I'm up");
  await expect(phone.text('9 days')).toBeVisible();
});

test('No paste in Type', async ({ phone, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.open('check-type');
  const sentence = await page.getByTestId('sentence').innerText();
  await page.evaluate((text) => navigator.clipboard.writeText(text), sentence);
  await page.getByLabel('Type the sentence').click();
  await page.keyboard.press('ControlOrMeta+V');
  await expect(phone.text('Pasting is off here').first()).toBeVisible();
  await expect(page.getByLabel('Type the sentence')).toHaveValue('');
  await expect(phone.heading('Copy this sentence')).toBeVisible();
});

test('Shake counter', async ({ phone, page }) => {
  await phone.open('check-shake');
  const counter = page.getByRole('progressbar', { name: 'Shakes' });
  await expect(counter).toHaveAttribute('aria-valuenow', '0');
  await phone.control(...Array(14).fill('Firm shake'));
  await expect(counter).toHaveAttribute('aria-valuenow', '14');
  await phone.control('Firm shake');
  await expect(phone.heading('Good morning')).toBeVisible();
});

test('Missed morning', async ({ phone }) => {
  await phone.open('sample');
  await expect(phone.text('3 rings booked')).toBeVisible();
  await phone.control('Force-quit', '+1 day', '+1 hour', '+1 hour', 'Reopen');
  await phone.tab('Record');
  await expect(phone.button(/March 19, Missed/)).toBeVisible();
  await expect(phone.text(/^0 days$/)).toBeVisible();
});

test('Sunrise without location', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.press('Add alarm');
  await expect(
    page.getByRole('img', { name: 'Sunrise 6:12 AM, Alarm 7:00 AM' }).locator('circle'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Trial expired', async ({ phone, page }) => {
  await phone.open('trial-over');
  await page.getByRole('switch', { name: 'Flight' }).click();
  await expect(phone.heading('Keep Surerise')).toBeVisible();
  await phone.press('Close');
  await expect(page.getByRole('switch', { name: 'Flight' })).not.toBeChecked();
  await phone.tab('Reliability');
  await expect(phone.text('18 of 18 rings booked')).toBeVisible();
});

test('Week export', async ({ phone, page, baseURL }) => {
  await phone.install();
  await phone.addAlarm('0700', 'Every day');
  for (let morning = 0; morning < 3; morning++) {
    await phone.answerNextRing();
    await phone.press("I'm awake");
    await phone.press('Done');
  }
  await phone.tab('Record');
  await expect(phone.mornings).toHaveCount(3);

  const origins = new Set([baseURL]);
  page.on(
    'request',
    (request) => request.url().startsWith('data:') || origins.add(new URL(request.url()).origin),
  );
  await phone.press('Export week');
  const image = page.getByRole('dialog', { name: 'Share' }).getByRole('img');
  await expect(image).toHaveCount(1);
  const png = Buffer.from((await image.getAttribute('src')).split(',')[1], 'base64');
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
  expect([...origins]).toEqual([baseURL]);
});

test('Permission denied', async ({ phone }) => {
  await phone.install('Deny');
  await expect(phone.button("Alarms can't ring: permission off")).toBeVisible();
  await phone.press('New alarm');
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.text('Saving needs the alarm permission.')).toBeVisible();
});

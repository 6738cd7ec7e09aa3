import { DAY } from '@/domain/time';

import { expect, test } from './phone';

test.beforeEach(({ phone }) => phone.open('trial-over'));

test('after a purchase, switching on goes on', async ({ phone, page }) => {
  await page.getByRole('switch', { name: 'Flight' }).click();
  await phone.press('Unlock for $9.99');
  await expect(page.getByRole('switch', { name: 'Flight' })).toBeChecked();
});

test('after a purchase, saving an alarm that was off goes on', async ({ phone, page }) => {
  await phone.press(/^4:50 AM, Flight/);
  await phone.choose('PM');
  await phone.press('Save');
  await phone.press('Unlock for $9.99');
  await expect(page.getByRole('switch', { name: '4:50 PM, Flight' })).toBeChecked();
});

test('cancelled shows nothing, an error offers Retry, and pending unlocks later', async ({
  phone,
  page,
}) => {
  await phone.press('Add alarm');
  await phone.set('The store answers', 'cancelled');
  await phone.press('Unlock for $9.99');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.set('The store answers', 'error');
  await phone.press('Unlock for $9.99');
  await expect(phone.text("Purchase didn't complete. Nothing was charged.")).toBeVisible();
  await phone.set('The store answers', 'pending');
  await phone.press('Retry');
  await expect(phone.text('waiting for approval')).toBeVisible();
  await phone.set("The account's purchase", 'owned');
  await expect(phone.heading('New alarm')).toBeVisible();
});

test('a locked-out user is warned before switching off', async ({ phone, page }) => {
  await page.getByRole('switch', { name: 'Work' }).click();
  await phone.press('Cancel');
  await expect(page.getByRole('switch', { name: 'Work' })).toBeChecked();
  await page.getByRole('switch', { name: 'Work' }).click();
  await phone.press('Switch off');
  await expect(page.getByRole('switch', { name: 'Work' })).not.toBeChecked();
});

test('Restore purchase answers either way and then goes, and offline the unlock stands', async ({
  phone,
  page,
}) => {
  await phone.tab('Settings');
  for (const [setting, value, answer] of [
    ["The account's purchase", 'notOwned', 'has no Surerise purchase'],
    ['The store answers', 'offline', 'The store could not be reached'],
    ["The account's purchase", 'owned', 'The store could not be reached'],
    ['The store answers', 'success', 'Your purchase is restored.'],
  ]) {
    await phone.set(setting, value);
    await phone.press('Restore purchase');
    await expect(phone.text(answer)).toBeVisible();
    await phone.press('OK');
  }
  await expect(phone.button('Restore purchase')).toHaveCount(0);
  await phone.set('The store answers', 'offline');
  await phone.reload();
  await phone.tab('Settings');
  await expect(phone.text('Unlocked')).toBeVisible();
});

test('Contact support opens the composer with the versions, or shows the address', async ({
  phone,
  page,
}) => {
  await phone.tab('Settings');
  await phone.press('Contact support');
  await expect(page.getByRole('dialog')).toContainText(/Surerise 1\.\d+\.\d+\s+Android/);
  await phone.press('Close');
  await phone.set('Mail account', false);
  await phone.press('Contact support');
  await expect(page.getByRole('dialog', { name: /No mail account/ })).toContainText('support@');
});

test('the support mail ends with what happened, and names no alarm', async ({ phone, page }) => {
  await phone.answerNextRing('Snooze');
  await phone.tab('Settings');
  await phone.press('Contact support');
  await expect(page.getByRole('dialog')).toContainText(/Android[^]*What happened[^]*Snoozed/i);
  await expect(page.getByRole('dialog')).not.toContainText('Work');
});

test('a charge that cannot be confirmed is not denied, and a later check unlocks', async ({
  phone,
}) => {
  await phone.press('Add alarm');
  await phone.set('The store answers', 'chargedThenOffline');
  await phone.press('Unlock for $9.99');
  await expect(phone.text('could not be confirmed')).toBeVisible();
  await expect(phone.text('Nothing was charged')).toHaveCount(0);
  await phone.set('The store answers', 'success');
  await phone.press('Check again');
  await expect(phone.heading('New alarm')).toBeVisible();
});

test('an offline Restore says so while a purchase is pending, until the store answers', async ({
  phone,
}) => {
  await phone.press('Add alarm');
  await phone.set("The account's purchase", 'pending');
  await phone.set('The store answers', 'offline');
  await phone.press('Restore purchase');
  await expect(phone.text('The store could not be reached')).toBeVisible();
  await phone.set('The store answers', 'success');
  await phone.set("The account's purchase", 'notOwned');
  await expect(phone.text('The store could not be reached')).toHaveCount(0);
});

test('the Paywall says what it blocked, and "no subscription" once', async ({ phone, page }) => {
  for (const [entry, reason] of [
    [phone.button('Add alarm'), 'a new alarm needs the purchase'],
    [page.getByRole('switch', { name: 'Flight' }), 'this alarm is not set'],
    [phone.button(/^Trial over/), 'One purchase, yours for good.'],
  ]) {
    await entry.click();
    await expect(phone.text(reason)).toBeVisible();
    await expect(phone.text(/no subscription/i)).toHaveCount(1);
    await phone.press('Close');
  }
});

test('the list mentions the trial only in its last three days', async ({ phone, page }) => {
  await phone.open('fresh');
  await phone.install();
  await expect(phone.text('No alarms yet')).toBeVisible();
  for (const [days, lines] of [
    [10, 0],
    [1, 1],
  ]) {
    await page.clock.fastForward(days * DAY);
    await phone.reload();
    await expect(phone.text('No alarms yet')).toBeVisible();
    await expect(phone.text(/^Your trial ends in \d days/)).toHaveCount(lines);
  }
});

test('Settings shows the price, and its footer clears the tab bar', async ({ phone, page }) => {
  await phone.tab('Settings');
  await expect(phone.text('Pay $9.99 once')).toBeVisible();
  const link = await phone.button('Licences').boundingBox();
  expect(link.y + link.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});

test('Settings opens the privacy policy and each licence', async ({ phone }) => {
  await phone.tab('Settings');
  await phone.press('Privacy');
  await expect(phone.text('last 200 rings, stops and errors')).toBeVisible();
  await expect(phone.text('https://surerise.example/privacy')).toBeVisible();
  await phone.press('Close');
  await phone.press('Licences');
  await phone.press(/nunito/);
  await expect(phone.text('SIL OPEN FONT LICENSE')).toBeVisible();
});

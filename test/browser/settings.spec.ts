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

test('Restore purchase answers either way, and offline the unlock stands', async ({
  phone,
  page,
}) => {
  await phone.tab('Settings');
  for (const [setting, value, answer] of [
    ["The account's purchase", 'notOwned', 'has no Surerise purchase'],
    ["The account's purchase", 'owned', 'Your purchase is restored.'],
    ['The store answers', 'offline', 'The store could not be reached'],
  ]) {
    await phone.set(setting, value);
    await phone.press('Restore purchase');
    await expect(phone.text(answer)).toBeVisible();
    await phone.press('OK');
  }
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

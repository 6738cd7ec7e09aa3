import { expect, test } from './phone';

test.beforeEach(async ({ phone }) => {
  await phone.open('sample');
  await expect(phone.text('3 rings booked')).toBeVisible();
});

test('a dropped ring is booked again, and the notice stays until Reschedule all', async ({
  phone,
  page,
}) => {
  await phone.control('Drop a ring');
  await phone.reload();
  await phone.tab('Reliability');
  await expect(phone.text('1 ring was missing')).toBeVisible();
  await expect(phone.text('18 of 18 rings booked')).toBeVisible();
  await phone.press('Reschedule all');
  await expect(phone.text('1 ring was missing')).toBeHidden();
});

test('a ring that cannot be booked again is flagged here and on the list', async ({ phone }) => {
  await phone.set('Refuse to book', true);
  await phone.control('Drop a ring');
  await phone.tab('Reliability');
  await expect(phone.text('17 of 18 rings booked')).toBeVisible();
  await expect(phone.rings.first()).toContainText('Not in the system');
  await phone.tab('Alarms');
  await expect(phone.button(/Work.*Not booked/)).toBeVisible();
  await expect(phone.text('2 of 3 booked')).toBeVisible();
});

test('rings at the wrong time and rings left over are flagged in words', async ({
  phone,
  page,
}) => {
  await phone.set('Refuse to cancel', true);
  await page.getByRole('switch', { name: 'Long run' }).click();
  await phone.set('Refuse to book', true);
  await phone.press(/^6:30 AM, Work/);
  await phone.typeTime('0700');
  await phone.press('Save');
  await phone.press('Cancel');
  await phone.tab('Reliability');
  await expect(phone.rings.first()).toHaveAccessibleName('6:30 AM, Main, Soft, Should be 7:00 AM');
  await expect(phone.rings.nth(3)).toHaveAccessibleName('8:15 AM, Main, Soft, Not expected');
});

test('a test ring sounds after ten seconds and starts no check', async ({ phone, page }) => {
  await phone.tab('Reliability');
  await phone.press('Test ring');
  await expect(phone.text('A test ring sounds in 10 seconds')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(phone.ringing).toContainText('Test ring');
  await phone.press('Stop');
  await expect(phone.text('18 of 18 rings booked')).toBeVisible();
  await expect(phone.button('Test ring')).toBeEnabled();
});

test('a warning and the permission banner lead to the setting that clears them', async ({
  phone,
  page,
}) => {
  await phone.set('Alarms pass Do Not Disturb', false);
  await phone.set('Alarm permission', false);
  await phone.press("Alarms can't ring: permission off");
  await page.getByLabel('Alarm permission').check();
  await phone.press('Close');
  await expect(phone.text('permission off')).toBeHidden();

  await phone.tab('Reliability');
  await expect(phone.text('Do Not Disturb is silencing alarms.')).toBeVisible();
  await phone.press('Open settings');
  await page.getByLabel('Alarms pass Do Not Disturb').check();
  await phone.press('Close');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('what does not fit the budget is named', async ({ phone }) => {
  await phone.open('ten-years');
  await phone.set('Ring limit', 'ios');
  await phone.tab('Reliability');
  await expect(phone.text('60 of 261 rings booked')).toBeVisible();
  await expect(phone.text("201 rings did not fit your phone's limit")).toBeVisible();
});

const rewriteAgenda = async (phone, from, to) => {
  await phone.control('Force-quit');
  await phone.page.evaluate(
    ([key, ...change]) => localStorage.setItem(key, localStorage.getItem(key).replace(...change)),
    ['surerise/agenda', from, to],
  );
  await phone.press('Open Surerise');
};

test("a damaged alarm's rings stay until the user cancels them", async ({ phone, page }) => {
  await rewriteAgenda(phone, '"hour":6', '"hour":66');
  await expect(page.getByRole('switch')).toHaveCount(2);
  await phone.tab('Reliability');
  await expect(phone.rings.first()).toContainText('6:30 AM');
  await phone.press('Cancel its rings');
  await expect(phone.rings.first()).toContainText('8:15 AM');
});

test('data from a newer version is left alone, and its rings still sound', async ({ phone }) => {
  await rewriteAgenda(phone, '"format":2', '"format":99');
  await expect(phone.heading('Surerise needs an update')).toBeVisible();
  await phone.control('Jump to the next ring');
  await expect(phone.ringing).toContainText('Work');
});

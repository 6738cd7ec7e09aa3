import { expect, test } from './phone';

test.beforeEach(async ({ phone }) => {
  await phone.open('sample');
  await expect(phone.text('3 rings booked')).toBeVisible();
});

const verdict = (page) => page.getByTestId('verdict');

test('Do Not Disturb turns every green off, and the main button leads to its setting', async ({
  phone,
  page,
}) => {
  await phone.set('Alarms pass Do Not Disturb', false);
  await expect(phone.text('Do Not Disturb is silencing alarms')).toBeVisible();
  await expect(phone.text('May not sound').first()).toBeVisible();
  await expect(phone.text('3 rings booked')).toBeHidden();

  await phone.tab('Reliability');
  await expect(verdict(page)).toContainText('May not sound');
  await expect(verdict(page).getByRole('button').first()).toHaveText('Open settings');
  await phone.press('Open settings');
  await page.getByLabel('Alarms pass Do Not Disturb').check();
  await phone.press('Close');
  await expect(verdict(page)).toContainText('Your alarms will ring');
  await expect(verdict(page).getByRole('button')).toHaveAccessibleName('Test ring');
});

test('with the permission off nothing is promised, and the banner leads to its setting', async ({
  phone,
  page,
}) => {
  await phone.set('Alarm permission', false);
  await expect(phone.text("Won't ring").first()).toBeVisible();
  await expect(phone.text('3 rings booked')).toBeHidden();
  await phone.press("Alarms can't ring: permission off");
  await page.getByLabel('Alarm permission').check();
  await phone.press('Close');
  await expect(phone.text('3 rings booked')).toBeVisible();
});

test('a drop is noticed while the page is open, and told of until Reschedule all', async ({
  phone,
  page,
}) => {
  await phone.tab('Reliability');
  await phone.control('Drop a ring');
  await page.clock.runFor(5000);
  await expect(phone.text('1 ring was missing')).toBeVisible();

  await phone.reload();
  await phone.tab('Reliability');
  await expect(phone.text('1 ring was missing')).toBeVisible();
  await expect(phone.text('18 of 18 rings booked')).toBeVisible();
  await phone.press('Reschedule all');
  await expect(phone.text('1 ring was missing')).toBeHidden();
  await expect(phone.text('Done. Nothing is missing.')).toBeVisible();
});

test('a ring that cannot be booked again is flagged here and on the list', async ({
  phone,
  page,
}) => {
  await phone.set('Refuse to book', true);
  await phone.control('Drop a ring');
  await phone.tab('Reliability');
  await expect(verdict(page)).toContainText('17 of 18 rings booked');
  await expect(verdict(page)).toContainText('First ring affected: Fri, Mar 19 at 6:30 AM');
  await expect(phone.rings.first()).toContainText("Won't ring");
  await phone.tab('Alarms');
  await expect(phone.button(/Work.*Won't ring/)).toBeVisible();
  await expect(phone.button(/Long run.*Won't ring/)).toBeHidden();

  await phone.set('Refuse to book', false);
  await phone.press('Retry');
  await expect(phone.text('3 rings booked')).toBeVisible();
});

test('a skip that the phone has not carried out says so', async ({ phone }) => {
  await phone.set('Refuse to cancel', true);
  await phone.press(/^Skip/);
  await expect(phone.text('A skipped or paused morning will still ring')).toBeVisible();
  await expect(phone.text('Still rings Fri, Mar 19 at 6:30 AM').first()).toBeVisible();
  await expect(phone.text('did not book')).toBeHidden();
});

test('a scheduler that does not answer is not taken for a yes', async ({ phone, page }) => {
  await phone.tab('Reliability');
  await phone.set('Refuse to answer', true);
  await expect(verdict(page)).toContainText(/Checked at 10:4\d PM.*May not sound.*did not answer/);
  await expect(verdict(page)).not.toContainText('rings booked');
  await phone.set('Refuse to answer', false);
  await expect(verdict(page)).toContainText('Your alarms will ring');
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

test('a test ring sounds after ten seconds, and its Stop opens the app', async ({
  phone,
  page,
}) => {
  await phone.tab('Reliability');
  await expect(phone.text('A test ring rehearses your next alarm')).toBeVisible();
  await phone.press('Test ring');
  await expect(phone.text('A test ring sounds in 10 seconds')).toBeVisible();
  await phone.control('Force-quit');
  await page.clock.fastForward(10_000);
  await expect(phone.ringing).toContainText('Test ring');
  await phone.press('Stop');
  await expect(phone.text('Practice').first()).toBeVisible();
});

test('rings that do not fit are counted, and the next morning stays green', async ({
  phone,
  page,
}) => {
  await phone.open('ten-years');
  await phone.set('Platform', 'ios');
  await expect(phone.text('3 rings booked')).toBeVisible();
  await phone.tab('Reliability');
  await expect(verdict(page)).toContainText(/May not sound.*no room.*60 of 261 rings booked/);
  await phone.press('Show alarms');
  await expect(phone.button('Add alarm')).toBeVisible();
});

test("a make's own limits are a hint, and swiping away is then not called fine", async ({
  phone,
  page,
}) => {
  await phone.tab('Reliability');
  await expect(phone.text('Swiping the app away is fine')).toBeVisible();
  await phone.set('Make', 'strict');
  await expect(phone.text('This make of phone can hide the ring screen')).toBeVisible();
  await expect(phone.text('Swiping the app away is fine')).toBeHidden();
  await expect(verdict(page)).toContainText('Your alarms will ring');
  await phone.press('Open settings');
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('an iPhone names its volume and its stand-ins above the rings', async ({ phone }) => {
  await phone.set('Platform', 'ios');
  await phone.press(/^Skip/);
  await phone.tab('Reliability');
  await expect(phone.text('Keep your ringer volume up')).toBeVisible();
  const note = await phone.text('Rings booked for this time zone only: 3.').boundingBox();
  expect(note.y).toBeLessThan((await phone.rings.first().boundingBox()).y);
});

test('an unconfirmed morning is told once, and What happened keeps it', async ({ phone, page }) => {
  const notice = phone.text('Work rang at 6:30, 6:36 and 6:42. Not confirmed.');
  await phone.control('Force-quit', 'Jump to the next ring', '+1 hour', 'Reopen');
  await expect(notice).toBeVisible();
  await phone.press('Dismiss');
  await phone.reload();
  await expect(phone.text('3 rings booked')).toBeVisible();
  await expect(notice).toBeHidden();

  await phone.tab('Reliability');
  await phone.press(/^What happened/);
  const lines = page.getByTestId('log-line');
  await expect(lines.first()).toHaveAccessibleName('6:42 AM, The alarm rang, Backup 2');
  await expect(lines.nth(2)).toHaveAccessibleName('6:30 AM, The alarm rang, Main');
});

test('a morning with the phone off says why it was silent', async ({ phone, page }) => {
  await phone.control('Power off', 'Jump to the next ring');
  await expect(phone.ringing).toBeHidden();
  await phone.control('+1 hour', 'Power on', 'Reopen');
  await expect(phone.text('Work did not ring: the phone was off.')).toBeVisible();
  await phone.tab('Reliability');
  await phone.press(/^What happened/);
  await expect(page.getByTestId('log-line').first()).toContainText('The phone was switched on');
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

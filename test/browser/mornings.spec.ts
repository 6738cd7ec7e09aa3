import { expect, test } from './phone';

test('a new user sleeps through the first check and confirms after the backup', async ({
  phone,
  page,
}) => {
  await phone.install();
  await expect(phone.heading('No alarms yet')).toBeVisible();
  await phone.addAlarm('0630');
  await expect(phone.text('in 7 h 48 min')).toBeVisible();
  await phone.control('Force-quit');
  await phone.reload();
  await phone.answerNextRing('Press a volume button');
  await expect(phone.text('6:36 AM')).toBeVisible();
  await phone.control('Lock');
  await expect(phone.text('Confirm by 6:35')).toBeVisible();
  await phone.answerNextRing();
  await expect(phone.text('Backup 2 rings at')).toBeVisible();
  await phone.press("I'm awake");
  await expect(phone.text(/^6 min/)).toBeVisible();
  await phone.press('Done');
  await expect(phone.text('All alarms are off')).toBeVisible();
  await phone.tab('Reliability');
  await expect(phone.text('No rings booked')).toBeVisible();
});

test('a snooze takes over the lead card, and the check can be taken during it', async ({
  phone,
}) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.answerNextRing('Snooze');
  await expect(phone.heading('Snoozed until')).toBeVisible();
  await phone.press('Take the check now');
  await expect(phone.text('Rings again at')).toBeVisible();
  await phone.press("I'm awake");
  await expect(phone.text('No other alarm is on.')).toBeVisible();
});

test('a stop that the phone never reported leads to the check on opening', async ({ phone }) => {
  await phone.open('sample');
  await phone.control(
    'Jump to the next ring',
    'Force-quit',
    'Silence unreported',
    '+1 min',
    'Reopen',
  );
  await expect(phone.heading('Solve all three')).toBeVisible();
  await expect(phone.text('6:37 AM')).toBeVisible();
});

test('switching off during a live morning asks whether you are up', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.answerNextRing('Snooze');
  await page.getByRole('switch', { name: 'Work' }).click();
  await phone.press('Switch off all days');
  await expect(page.getByRole('switch', { name: 'Work' })).not.toBeChecked();
  await phone.tab('Record');
  await expect(phone.mornings.first()).toContainText(/Today · Work.*I'm really up/);
});

test('a check opens over a half-edited alarm and gives it back', async ({ phone, page }) => {
  await phone.open('sample');
  await phone.press('Add alarm');
  await page.getByRole('textbox', { name: 'Label' }).fill('Dentist');
  await phone.answerNextRing();
  await phone.press("I'm really up");
  await phone.press("Yes, I'm up");
  await phone.press('Done');
  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue('Dentist');
  await phone.press('Save');
  await expect(phone.button(/^7:00 AM, Dentist/)).toBeVisible();
});

test('the last check running out says that no ring follows', async ({ phone }) => {
  await phone.install();
  await phone.addAlarm('0700', '0');
  await phone.answerNextRing();
  await expect(phone.text('Nothing rings after this')).toBeVisible();
  await phone.control('+5 min');
  await expect(phone.heading('That was the last ring')).toBeVisible();
  await phone.press('Close');
  await expect(phone.text('All alarms are off')).toBeVisible();
});

test('a backup that cannot be cancelled is owned up to, and Retry cancels it', async ({
  phone,
}) => {
  await phone.open('check-tap');
  await phone.set('Refuse to cancel', true);
  await phone.press("I'm awake");
  await expect(phone.text('could not be cancelled')).toBeVisible();
  await expect(phone.text('Backups cancelled.')).toBeHidden();
  await phone.set('Refuse to cancel', false);
  await phone.press('Retry');
  await expect(phone.text('Backups cancelled.')).toBeVisible();
});

test('the time left stays fresh across midnight', async ({ phone, page }) => {
  await phone.open('sample');
  await expect(phone.text('Tomorrow · in 7 h 48 min')).toBeVisible();
  await page.clock.fastForward('01:30:00');
  await expect(phone.text('Today · in 6 h 18 min')).toBeVisible();
});

test('a change of language reaches the screens and the booked rings', async ({ phone }) => {
  await phone.open('sample');
  await phone.set('System language', 'ko-KR');
  await expect(phone.button(/^오전 6:30, Work/)).toBeVisible();
  await phone.control('Force-quit', 'Jump to the next ring');
  await expect(phone.ringing.getByRole('button').first()).toHaveText(/^[가-힣 ]+$/);
});

test('a ring puts Stop in front of the user on any tab', async ({ phone }) => {
  await phone.open('sample');
  await phone.tab('Settings');
  await phone.control('Jump to the next ring');
  await expect(phone.page.getByText('Time to get up')).toBeAttached();
  // On a phone in use the ring is a banner, so the app under it can be pressed.
  await phone.page.locator('[aria-label=Stop]').last().dispatchEvent('click');
  await expect(phone.ringing).toBeHidden();
  await expect(phone.heading('Solve all three')).toBeVisible();
});

/** The honest exit, the result, the second check and the rehearsal. */
import { expect, test } from './phone';

const SECOND_CHECK = ['Second check', '10 min'];

test('"I\'m really up" is a quiet link, going back is the filled button, and its result is no confirmation', async ({
  phone,
}) => {
  const UNFILLED = ['background-color', 'rgba(0, 0, 0, 0)'];
  await phone.open('check-type');
  await expect(phone.button("I'm really up")).toHaveCSS('border-top-width', '0px');
  await phone.press("I'm really up");
  await expect(phone.text('Nothing will ring again for this alarm today.')).toBeVisible();
  await expect(phone.button('Not yet')).not.toHaveCSS(...UNFILLED);
  await expect(phone.button("Yes, I'm up")).toHaveCSS(...UNFILLED);
  await phone.press("Yes, I'm up");
  await expect(phone.text(/^Said "I'm really up" at 6:3\d AM/)).toBeVisible();
  await expect(phone.text('Confirmed')).toHaveCount(0);
});

test('a second check is announced, opens by itself, and closes the morning with the first time', async ({
  phone,
}) => {
  await phone.install();
  await phone.addAlarm('0700', 'Math', SECOND_CHECK);
  await phone.answerNextRing();
  await phone.solveRound();
  const promise = phone.text(
    'A quiet notice asks for one tap. Without it, Backup 1 rings at 7:16 AM.',
  );
  await expect(phone.text(/^Up at 7:00 AM, in \d+ s$/)).toBeVisible();
  await expect(promise).toBeVisible();
  await phone.press('Done');
  await phone.reload();
  await expect(phone.button('Add alarm')).toBeVisible();
  await expect(phone.text(/^7:10$/)).toBeVisible();
  await expect(promise).toBeVisible();
  await phone.control('+5 min', '+5 min');
  await expect(phone.button("I'm awake")).toBeVisible();
  await expect(phone.heading('Second check')).toBeVisible();
  await phone.press("I'm awake");
  await expect(phone.text('Up at 7:00 AM. Backups cancelled.')).toBeVisible();
});

test('an honest exit says that the second check follows, and dozing through that rings again', async ({
  phone,
}) => {
  await phone.install();
  await phone.addAlarm('0700', 'Math', SECOND_CHECK);
  await phone.set('Notifications', false);
  await phone.answerNextRing();
  await phone.press("I'm really up");
  await expect(phone.text('The second check still follows.')).toBeVisible();
  await phone.press("Yes, I'm up");
  await expect(phone.text('Notifications are off, so open the app then')).toBeVisible();
  await phone.control('+5 min', '+5 min', '+5 min');
  await expect(phone.text('Rings again at 7:16 AM.')).toBeVisible();
  await phone.answerNextRing();
  await expect(phone.heading('Solve all three')).toBeVisible();
});

test('the live card counts the snoozes down', async ({ phone }) => {
  await phone.install();
  await phone.addAlarm('0700');
  for (const left of ['2 snoozes left', '1 snooze left', 'No snoozes left']) {
    await phone.answerNextRing('Snooze');
    await expect(phone.text(left)).toBeVisible();
  }
});

test('the result skips the other alarms of the hour, repeating or not', async ({ phone, page }) => {
  await phone.install();
  await phone.addAlarm('0630');
  await phone.addAlarm('0645');
  await phone.addAlarm('0700', 'Every day');
  await phone.answerNextRing();
  await phone.press("I'm awake");
  await expect(phone.text('2 more alarms soon')).toBeVisible();
  await expect(phone.text('6:45 AM and 7:00 AM')).toBeVisible();
  await phone.press('Skip them');
  await phone.press('Undo');
  await expect(phone.text(/^Next ring: .* at 6:45 AM/)).toBeVisible();
  await phone.press('Skip them');
  await expect(phone.text('2 alarms skipped')).toBeVisible();
  await expect(phone.text(/^Next ring: .*(Mar 20|Tomorrow) at 7:00 AM/)).toBeVisible();
  await phone.press('Done');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(1);
});

for (const [when, wait] of Object.entries({
  'on screen': (phone) => phone.page.clock.fastForward('02:00'),
  'behind the lock': (phone) => phone.control('Lock', '+1 hour', 'Reopen'),
})) {
  test(`the result closes by itself ${when}`, async ({ phone }) => {
    await phone.open('check-tap');
    await phone.press("I'm awake");
    await expect(phone.heading('Good morning')).toBeVisible();
    await wait(phone);
    await expect(phone.button('Add alarm')).toBeVisible();
    await expect(phone.heading('Good morning')).toBeHidden();
  });
}

test('no backup is promised, or said to be cancelled, that the phone does not hold', async ({
  phone,
}) => {
  await phone.open('check-tap');
  await expect(phone.text('Backup 1 rings at')).toBeVisible();
  await phone.set('Refuse to book', true);
  await phone.control('Drop all', 'Lock', 'Reopen');
  await expect(phone.text('The next ring is not booked')).toBeVisible();
  await phone.press("I'm awake");
  await expect(phone.text(/^Confirmed at 6:3\d AM\.$/)).toBeVisible();
});

test('"Backups cancelled" follows the morning, not a later edit of its alarm', async ({
  phone,
}) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.answerNextRing('Snooze');
  await phone.press(/^7:00 AM/);
  await phone.choose(['Backup rings', '0']);
  await phone.press('Save');
  await phone.press('Take the check now');
  await phone.press("I'm awake");
  await expect(phone.text('Backups cancelled.')).toBeVisible();
});

for (const before of ['Lock', 'Force-quit']) {
  test(`a test ring stopped after ${before} opens the next alarm's check as practice, once`, async ({
    phone,
  }) => {
    await phone.open('sample');
    await phone.tab('Reliability');
    await phone.press('Test ring');
    await phone.control(before);
    await phone.answerNextRing();
    await expect(phone.text('Nothing is recorded')).toBeVisible();
    await phone.solveRound();
    await expect(phone.heading('Practice done')).toBeVisible();
    await phone.press('Done');
    await phone.control(before, 'Reopen');
    await phone.tab('Record');
    await expect(phone.text('Nothing is recorded')).toBeHidden();
  });
}

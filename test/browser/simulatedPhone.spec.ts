import { expect, test } from './phone';

const lockScreen = (page) => page.getByRole('region', { name: 'Lock screen' });

test('a newcomer sees a morning with one press, and a month with another', async ({ phone }) => {
  await phone.open('fresh');
  await phone.press('Phone controls');
  await phone.press('See a morning now');
  await expect(phone.ringing).toContainText('Work');
  await expect(phone.ringing).toContainText('Glass bells · Soft');
  await expect(phone.ringing).not.toContainText('.wav');
  await phone.press('Stop');
  await expect(phone.button("I'm really up")).toBeVisible();

  await phone.press('Phone controls');
  await phone.press('Load a sample month');
  await expect(phone.text('3 rings booked')).toBeVisible();
});

test('setting the clock rings nothing on the way, and can go back', async ({ phone, page }) => {
  async function setClock(time) {
    await phone.press('Phone controls');
    await page.getByLabel('Date and time').fill(time);
    await phone.press('Set the clock');
    await phone.press('Phone controls');
  }
  await phone.open('sample');
  await expect(phone.text('3 rings booked')).toBeVisible();
  await setClock('2027-03-19T09:00');
  await expect(phone.text('Work did not ring: the clock or time zone changed.')).toBeVisible();

  await setClock('2027-03-19T05:00');
  await phone.control('Lock');
  await expect(lockScreen(page)).toContainText(/Fri, Mar 195:0\d/);
  await phone.control('Jump to the next ring');
  await expect(phone.ringing).toContainText('Fri, Mar 196:30');
});

test('the lock screen counts down a snooze, and a check until it has run out', async ({
  phone,
  page,
}) => {
  const countdown = lockScreen(page).getByRole('timer');
  await page.goto('/?scene=ringing');
  await phone.press('Snooze');
  await expect(countdown).toContainText(/SnoozedWork · 6:39\sAM/);

  await phone.answerNextRing();
  await phone.control('Force-quit');
  await expect(countdown).toContainText('Confirm by 6:44');
  await phone.control('+5 min');
  await expect(countdown).toBeHidden();
  await expect(lockScreen(page)).toBeVisible();
});

test("the second check's notice shows only from its time, and opens the check", async ({
  phone,
  page,
}) => {
  const notice = lockScreen(page).getByRole('button', { name: /Second check/ });
  await phone.open('sample');
  await phone.control('Force-quit');
  await page.evaluate(() => {
    const agenda = localStorage.getItem('surerise/agenda');
    localStorage.setItem(
      'surerise/agenda',
      agenda.replace(/"secondCheckMin":\w+/, '"secondCheckMin":10'),
    );
  });
  await phone.answerNextRing();
  await phone.press("I'm really up");
  await phone.press("Yes, I'm up");
  await phone.control('Force-quit', '+5 min');
  await expect(notice).toBeHidden();
  await phone.control('+5 min');
  await expect(notice).toContainText('Confirm by 6:45');
  await notice.click();
  await expect(phone.button("I'm really up")).toBeVisible();
});

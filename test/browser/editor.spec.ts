import { expect, test } from './phone';

const wheel = (page, name = 'Hour') => page.getByRole('slider', { name, exact: true });
const shows = (page, time) => expect(wheel(page)).toHaveAttribute('aria-valuetext', time);

test.describe('a new alarm', () => {
  test.beforeEach(({ phone }) => phone.install());

  test('for 06:30 on weekdays takes four taps and its digits', async ({ phone, page }) => {
    await phone.press('New alarm');
    await wheel(page).click({ force: true });
    await page.keyboard.type('630');
    await phone.choose('Weekdays');
    await phone.press('Save');
    await expect(phone.button('6:30 AM, Fri, Mar 19, Weekdays, Tap')).toBeVisible();
  });

  test('takes a time however it is typed, and refuses one that is none', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    for (const [typed, time] of [
      ['1205', '12:05 AM'],
      ['6:45', '6:45 AM'],
      ['1.07', '1:07 AM'],
      ['０５１０', '5:10 AM'],
      ['1830', '6:30 PM'],
    ]) {
      await phone.typeTime(typed);
      await shows(page, time);
    }
    await phone.typeTime('25');
    await expect(phone.text('Hours run from 0 to 23.')).toBeVisible();
    await shows(page, '6:30 PM');
  });

  test('has a wheel that scrolls, snaps, wraps and answers taps and keys', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    const { x, y } = await wheel(page, 'Minute').boundingBox();
    await page.mouse.move(x + 40, y + 30);
    await page.mouse.wheel(0, 160);
    await shows(page, '7:03 AM');
    const digits = page.getByText('03', { exact: true }).last();
    const middle = async () =>
      (await digits.boundingBox()).y + (await digits.boundingBox()).height / 2;
    await expect.poll(middle).toBeCloseTo(y + 32, 0);
    await page.mouse.click(x + 40, y - 16);
    await shows(page, '7:02 AM');
    await wheel(page).focus();
    for (let step = 0; step < 8; step++) await page.keyboard.press('ArrowDown');
    await shows(page, '11:02 PM');
  });

  test('is made once by a double tap on Save', async ({ phone, page }) => {
    await phone.press('New alarm');
    await phone.button('Save').dblclick({ delay: 60 });
    await expect(page.getByRole('switch')).toHaveCount(1);
    await expect(phone.text('3 rings booked')).toBeVisible();
  });

  test('counts an emoji as one character and keeps a label that is too long', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    const label = page.getByRole('textbox', { name: 'Label' });
    const forty = `<b>%{time}</b> $& ${'x'.repeat(21)}👨‍👩‍👧`;
    await label.fill(`${forty}!`);
    await phone.press('Save');
    await expect(phone.text('A label holds up to 40 characters').first()).toBeVisible();
    await expect(label).toHaveValue(`${forty}!`);
    await label.fill(forty);
    await expect(phone.text('40 / 40')).toBeVisible();
    await phone.press('Save');
    await expect(phone.text(forty)).toBeVisible();
  });

  test('shows a booking failure, loses nothing and saves once', async ({ phone, page }) => {
    await phone.set('Refuse to book', true);
    await phone.press('New alarm');
    await phone.typeTime('0815');
    await phone.press('Save');
    await expect(phone.text('did not book all of its rings')).toBeVisible();
    await shows(page, '8:15 AM');
    await phone.set('Refuse to book', false);
    await phone.press('Retry');
    await expect(phone.text('3 rings booked')).toBeVisible();
    await expect(page.getByRole('switch')).toHaveCount(1);
  });

  test('shows the ladder it will book, and keeps its steppers in range', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    await page.getByRole('slider', { name: 'Time to confirm' }).focus();
    for (let step = 0; step < 12; step++) await page.keyboard.press('ArrowUp');
    await expect(phone.button('Increase: Time to confirm')).toBeDisabled();
    await phone.choose('Normal');
    await phone.choose('1');
    await expect(page.getByRole('group', { name: /^Backup/ })).toHaveAccessibleName(
      'Backup 1, 7:16 AM, Strong',
    );
  });
});

test.describe('a saved alarm', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.open('sample');
    await phone.press(/^6:30 AM, Work/);
  });

  test('asks before its changes are discarded', async ({ phone, page }) => {
    await phone.choose('PM');
    await phone.press('Cancel');
    await phone.press('Keep editing');
    await shows(page, '6:30 PM');
    await phone.press('Cancel');
    await phone.press('Discard');
    await expect(phone.button(/^6:30 AM, Work/)).toBeVisible();
  });

  test('skips its next morning, with undo', async ({ phone }) => {
    await phone.press('Skip Fri, Mar 19');
    await phone.press('Save');
    await phone.press(/Work, Mon, Mar 22.*Skips Fri, Mar 19/);
    await phone.press('Undo');
    await phone.press('Cancel');
    await expect(phone.button(/Work, Fri, Mar 19/)).toBeVisible();
  });

  test('is deleted after a question, and its mornings stay', async ({ phone, page }) => {
    await phone.press('Delete alarm');
    await phone.press('Delete');
    await expect(page.getByRole('switch')).toHaveCount(2);
    await phone.tab('Record');
    await expect(phone.mornings.first()).toContainText('Work');
  });

  test('previews a tone at the chosen intensity, and stops on leaving', async ({ phone, page }) => {
    await page.evaluate(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        window.played = this;
        return play.call(this);
      };
    });
    const playing = () =>
      page.evaluate(
        () => window.played?.currentTime > 0 && !window.played.paused && window.played.src,
      );
    await phone.choose('Strong');
    await phone.press(/^Tone/);
    await phone.choose('Siren');
    await expect.poll(playing).toEqual(expect.stringContaining('siren_strong'));
    await phone.press('Done');
    expect(await playing()).toBe(false);
    await expect(phone.button('Tone, Siren')).toBeVisible();
  });

  test('offers a practice check that records nothing and keeps the draft', async ({
    phone,
    page,
  }) => {
    await phone.choose('Tap');
    await phone.press('Try it');
    await phone.press("I'm awake");
    await phone.press('Done');
    await shows(page, '6:30 AM');
    await phone.press('Save');
    await expect(phone.button('6:30 AM, Work, Fri, Mar 19, Weekdays, Tap')).toBeVisible();
    await phone.tab('Record');
    await expect(phone.mornings.filter({ hasText: 'Today' })).toHaveText([/6:30 AM/]);
  });

  test('says when there is no sunrise, or no city to tell it by', async ({ phone, page }) => {
    await phone.set('Time zone', 'UTC');
    await expect(phone.text('Sunrise unavailable')).toBeVisible();
    await phone.press('Use location once');
    await expect(phone.text(/^Sunrise 6:\d\d$/)).toBeVisible();
    await page.clock.setSystemTime(new Date('2027-06-20T12:00Z'));
    await phone.set('Time zone', 'Arctic/Longyearbyen');
    await expect(phone.text('No sunrise')).toBeVisible();
  });
});

test('the 101st alarm is refused with the reason', async ({ phone }) => {
  await phone.open('hundred-alarms');
  await phone.press('Add alarm');
  await expect(phone.text('Surerise holds up to 100 alarms')).toBeVisible();
});

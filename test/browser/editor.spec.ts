import { expect, test } from './phone';

const wheel = (page, name = 'Hour') => page.getByRole('slider', { name, exact: true });
const shows = (page, time) => expect(wheel(page)).toHaveAttribute('aria-valuetext', time);
const option = (page, group, name) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true });

/** The digits drawn in a wheel's window. */
async function drawn(page, name) {
  const { x, y, width, height } = await wheel(page, name).boundingBox();
  return page.evaluate(
    (point) => document.elementFromPoint(...point).textContent,
    [x + width / 2, y + height / 2],
  );
}

/** Returns a function that gives the address of the tone now playing, or false. */
async function listen(page) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.played = Object.assign(this, { loop: true });
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(
      () => window.played?.currentTime > 0 && !window.played.paused && window.played.src,
    );
}

test.describe('a new alarm', () => {
  test.beforeEach(({ phone }) => phone.install());

  test('for 06:30 on weekdays takes four taps and its digits', async ({ phone, page }) => {
    await phone.press('New alarm');
    await phone.typeTime('630');
    await phone.choose('Weekdays');
    await phone.press('Save');
    await expect(phone.button('6:30 AM, Tomorrow, Weekdays, Tap')).toBeVisible();
  });

  test('takes a time however it is typed, and refuses one that is none', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    for (const [typed, time] of [
      ['1205', '12:05 AM'],
      ['130', '1:30 AM'],
      ['230', '2:30 AM'],
      ['٧١٥', '7:15 AM'],
      ['6:45', '6:45 AM'],
      ['1.07', '1:07 AM'],
      ['０５１０', '5:10 AM'],
      ['1830', '6:30 PM'],
    ]) {
      await phone.typeTime(typed);
      await shows(page, time);
    }
    await phone.typeTime('2500');
    await expect(phone.text('Hours run from 0 to 23.')).toBeVisible();
    await shows(page, '6:30 PM');
    await wheel(page, 'Minute').click({ force: true });
    await page.keyboard.type('45');
    await shows(page, '6:45 PM');
    await expect(page.getByLabel('Type the minutes')).not.toBeFocused();
  });

  test('has a wheel that scrolls, snaps, wraps and answers taps and keys', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    await phone.pastDoubleTap();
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

  test('saves what the wheel shows when typing is cut short by a drag', async ({ phone, page }) => {
    await phone.press('New alarm');
    await phone.typeTime('63');
    expect([await drawn(page, 'Hour'), await drawn(page, 'Minute')]).toEqual(['6', '30']);
    await wheel(page, 'Minute').hover({ force: true });
    await page.mouse.wheel(0, 150);
    await expect.poll(() => drawn(page, 'Minute')).toBe('33');
    await expect(page.getByLabel('Type the hour')).not.toBeFocused();
    await phone.press('Save');
    await expect(page.getByRole('switch')).toHaveAccessibleName('6:33 AM');
  });

  test('keeps hours left of minutes in a right-to-left layout', async ({ phone, page }) => {
    await phone.press('New alarm');
    await page.addStyleTag({ content: '[dir], main { direction: rtl }' });
    const left = async (locator) => (await locator.boundingBox()).x;
    expect(await left(phone.button('Save'))).toBeLessThan(await left(phone.button('Cancel')));
    expect(await left(wheel(page))).toBeLessThan(await left(wheel(page, 'Minute')));
  });

  test('says when it will ring, and is not drawn on the strip from outside it', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    const marker = page.getByRole('img', { name: /^Sunrise.*Alarm/ }).locator('rect[width="6"]');
    await expect(phone.text('Rings tomorrow, in 8 h 1')).toBeVisible();
    await expect(marker).toHaveCount(1);
    await phone.choose('PM');
    await expect(phone.text('Rings tomorrow, in 20 h 1')).toBeVisible();
    await expect(phone.text('Alarm 7:00 PM')).toBeVisible();
    await expect(marker).toHaveCount(0);
  });

  test('for a nap takes three taps', async ({ phone, page }) => {
    await page.clock.setFixedTime(new Date('2027-03-18T22:42:50+01:00'));
    await phone.press('Add alarm');
    await phone.choose('In 20 min');
    await expect(phone.text('Rings today, in 20 min')).toBeVisible();
    await phone.press('Save');
    await expect(phone.button('11:02 PM, Today, Once, Tap')).toBeVisible();
  });

  test('takes a date nine days away, which outlasts an edit until it is cleared', async ({
    phone,
    page,
  }) => {
    await phone.press('New alarm');
    await phone.press('Date, Tomorrow · Mar 19');
    await expect(page.getByRole('radio', { name: 'March 18' })).toBeDisabled();
    await phone.choose('Saturday, March 27');
    await phone.press('Done');
    await expect(phone.text('Rings Sat, Mar 27, in 8 d 8 h')).toBeVisible();
    await phone.press('Save');
    await phone.press('7:00 AM, Sat, Mar 27, Once, Tap');
    await phone.typeTime('450');
    await phone.press('Save');
    await phone.press('4:50 AM, Sat, Mar 27, Once, Tap');
    await phone.press('Date, Sat, Mar 27');
    await phone.press('Clear the date');
    await expect(phone.button('Date, Tomorrow · Mar 19')).toBeVisible();
  });

  test('keeps its snooze limit, rounds and second check', async ({ phone, page }) => {
    const limit = wheel(page, 'Snoozes at most');
    await phone.press('New alarm');
    await phone.choose('Math');
    await option(page, 'Rounds', '2').click();
    await option(page, 'Second check', '10 min').click();
    await expect(limit).toHaveText('3 times');
    await phone.button('Increase: Snoozes at most').click({ clickCount: 3 });
    await phone.press('Save');
    await expect(phone.text('Solve 6 problems within 5 min, or it rings louder.')).toBeVisible();
    await phone.reload();
    await phone.press('7:00 AM, Tomorrow, Once, Math × 2, Second check');
    await expect(limit).toHaveText('No limit');
    await expect(option(page, 'Second check', '10 min')).toBeChecked();
  });

  test('with no backups says that nothing rings after the check', async ({ phone, page }) => {
    await phone.press('New alarm');
    await option(page, 'Backup rings', '0').click();
    await expect(phone.text('nothing rings if you miss the check')).toBeVisible();
    await phone.press('Save');
    await expect(
      phone.text('Tap the button within 5 min. Nothing rings after this.'),
    ).toBeVisible();
    await expect(phone.button(/No backups$/)).toBeVisible();
  });

  test('starts with the tone, intensity, method and rounds last saved', async ({ phone, page }) => {
    await phone.press('New alarm');
    await phone.choose('PM');
    await phone.choose('Shake');
    await option(page, 'Rounds', '3').click();
    await phone.choose('Normal');
    await phone.press(/^Tone/);
    await phone.choose('Sonar');
    await phone.press('Done');
    await phone.press('Save');
    await phone.press('Add alarm');
    await shows(page, '7:00 AM');
    await expect(phone.text(/^Shake 45 times$/)).toBeVisible();
    await expect(phone.button('Tone, Sonar')).toBeVisible();
    await expect(option(page, 'Intensity', 'Normal')).toBeChecked();
    await phone.press('Cancel');
    await expect(phone.button('Add alarm')).toBeVisible();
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
    await expect(phone.text(forty)).toHaveCount(2);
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
    await option(page, 'Backup rings', '1').click();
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
    await phone.press('Skip Fri');
    await expect(phone.text('Skips Fri, Mar 19. Rings again Mon, Mar 22.')).toBeVisible();
    await phone.press('Save');
    await phone.press(/Work, Back on Mon, Mar 22/);
    await phone.press('Undo');
    await phone.press('Save');
    await expect(phone.button(/Work, Tomorrow/)).toBeVisible();
  });

  test('skips the day that the draft would ring on, and Discard takes that back', async ({
    phone,
    page,
  }) => {
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await expect(phone.button('Skip Mon')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await phone.press('Skip Fri');
    await phone.press('Cancel');
    await phone.press('Discard');
    await expect(phone.button(/Work, Tomorrow/)).toBeVisible();
  });

  test('is paused until a date, and the pause can be shortened', async ({ phone }) => {
    await phone.press('Pause…');
    await phone.press('Next month');
    await phone.choose('Saturday, April 10');
    await phone.press('Pause');
    await phone.press('Save');
    await phone.press(/Work, Back on Mon, Apr 12/);
    await phone.press('Pause…');
    await phone.choose('Thursday, April 1');
    await phone.press('Pause');
    await phone.press('Save');
    await expect(phone.button(/Work, Back on Thu, Apr 1,/)).toBeVisible();
  });

  test('is deleted after a question, and its mornings stay', async ({ phone, page }) => {
    await phone.press('Delete alarm');
    await phone.press('Delete');
    await expect(page.getByRole('switch')).toHaveCount(2);
    await phone.tab('Record');
    await expect(phone.mornings.first()).toContainText('Work');
  });

  test('previews a tone at the chosen intensity, and stops on leaving', async ({ phone, page }) => {
    const playing = await listen(page);
    await phone.choose('Strong');
    await phone.press(/^Tone/);
    await expect(phone.heading('Harsh tones').locator('../..').getByRole('radio')).toHaveText([
      /Sonar/,
      /Beeper/,
      /Low buzz/,
      /Siren/,
    ]);
    await phone.choose('Siren');
    await expect.poll(playing).toEqual(expect.stringContaining('siren_strong'));
    await phone.press('Done');
    expect(await playing()).toBe(false);
    await expect(phone.button('Tone, Siren')).toBeVisible();
  });

  test('plays its tone from the row, until the editor is left', async ({ phone, page }) => {
    const playing = await listen(page);
    await phone.press('Play Glass bells');
    await expect.poll(playing).toEqual(expect.stringContaining('glass_soft'));
    await phone.press('Try it');
    await expect.poll(playing).toBe(false);
  });

  test('keeps the draft when a tone cannot be played', async ({ phone, page }) => {
    await page.evaluate(() => {
      HTMLMediaElement.prototype.play = () => {
        throw new Error('In a call');
      };
    });
    await phone.choose('PM');
    await phone.press('Play Glass bells');
    await expect(phone.button('Play Glass bells')).toBeVisible();
    await shows(page, '6:30 PM');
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
    await expect(phone.button('6:30 AM, Work, Tomorrow, Weekdays, Tap')).toBeVisible();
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

test('a one-time alarm that is under way says that saving does not set it again', async ({
  phone,
}) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.answerNextRing('Snooze');
  await phone.press(/^7:00 AM, Today/);
  await expect(phone.text('Saving does not set it again')).toBeVisible();
  await phone.typeTime('900');
  await expect(phone.text('Rings today')).toBeVisible();
});

for (const dpi of [420, 440, 450]) {
  test.describe(`at ${dpi} dpi`, () => {
    test.use({ deviceScaleFactor: dpi / 160 });

    test('the wheel has rows of whole pixels, and rests on the minute that it saves', async ({
      phone,
      page,
    }) => {
      await phone.open('sample');
      await phone.press('Add alarm');
      const row = page.getByText('01', { exact: true }).locator('../..');
      const pixels = ((await row.boundingBox()).height * dpi) / 160;
      expect(pixels).toBeCloseTo(Math.round(pixels), 1);
      await row.click();
      await expect.poll(() => drawn(page, 'Minute')).toBe('01');
      await shows(page, '7:01 AM');
    });
  });
}

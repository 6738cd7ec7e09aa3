import { chooseLanguage } from '@/locales/language';
import { createTranslate } from '@/locales/translate';

import { expect, test } from './phone';

const toggle = (page, name) => page.getByRole('switch', { name });
const ofSwitches = (page, read) => page.getByRole('switch').evaluateAll(read);
const order = (page) => ofSwitches(page, (all) => all.map((one) => one.ariaLabel));
const places = (page) =>
  ofSwitches(page, (all) => all.map((one) => one.parentElement.getBoundingClientRect().y));
const stopClock = (page, at = '23:00') => page.clock.pauseAt(new Date(`2027-03-18T${at}+01:00`));

test.describe('the list', () => {
  test.beforeEach(({ phone }) => phone.open('sample'));

  test('names the next alarm and says what it will ask', async ({ phone }) => {
    await expect(phone.heading('Next ring · Work')).toBeVisible();
    await expect(phone.text('Solve 3 problems within 5 min, or it rings louder.')).toBeVisible();
  });

  test('skips tomorrow in one tap, and undoes that in one', async ({ phone }) => {
    await phone.press('Skip Fri');
    await expect(phone.button(/Work, Back on Mon, Mar 22/)).toBeVisible();
    await expect(phone.heading('Next ring · Long run')).toBeVisible();
    await phone.press('Undo');
    await expect(phone.button(/Work, Tomorrow/)).toBeVisible();
    await phone.control('Jump to the next ring');
    await expect(phone.ringing).toContainText('Work');
  });

  test('skips one morning on a double tap, and undoes only the last skip', async ({
    phone,
    page,
  }) => {
    await stopClock(page);
    await phone.button('Skip Fri').dblclick();
    await page.clock.resume();
    await phone.press('Skip Sat');
    await phone.press('Skip Mon');
    await expect(phone.button(/Work, Back on Tue, Mar 23/)).toBeVisible();
    await phone.press('Undo');
    await expect(phone.button(/Work, Back on Mon, Mar 22/)).toBeVisible();
  });

  test('pauses in three taps, and the pause can be ended later', async ({ phone, page }) => {
    await phone.press('Pause…');
    await phone.choose('Monday, March 29');
    await expect(phone.text('6 mornings off. Rings again Mon, Mar 29.')).toBeVisible();
    await phone.press('Pause');
    await expect(phone.button(/Work, Back on Mon, Mar 29/)).toBeVisible();

    await toggle(page, 'Long run').click();
    await phone.reload();
    await phone.press('Pause…');
    await phone.press('End the pause');
    await expect(phone.button(/Work, Tomorrow/)).toBeVisible();
  });

  test('offers days up to a year ahead, with the arrows staying in place', async ({
    phone,
    page,
  }) => {
    await phone.press('Pause…');
    await expect(page.getByRole('radio', { name: 'March 19' })).toBeDisabled();
    await phone.button('Next month').click({ clickCount: 13 });
    await expect(phone.heading('March 2028')).toBeVisible();
    await expect(page.getByRole('radio', { disabled: false })).toHaveCount(18);
  });

  test('says so when the phone has not carried out a skip', async ({ phone }) => {
    await phone.set('Refuse to cancel', true);
    await phone.press('Skip Fri');
    await expect(phone.button(/Work, Still rings Fri, Mar 19 at 6:30 AM/)).toBeVisible();
    await expect(phone.text('Back on')).toHaveCount(0);
  });

  test('is never green while something stands in the way', async ({ phone }) => {
    await phone.set('Alarms pass Do Not Disturb', false);
    await expect(phone.button(/Work.*May not sound$/)).toBeVisible();
    await expect(phone.text('3 rings booked')).toHaveCount(0);
  });

  test('is in order of time, and sinks a spent alarm only on the next visit', async ({
    phone,
    page,
  }) => {
    const revisit = () => phone.tab('Settings').then(() => phone.tab('Alarms'));
    const [flight, ...repeating] = ['4:50 AM, Flight', '6:30 AM, Work', '8:15 AM, Long run'];
    await toggle(page, 'Flight').check();
    expect(await order(page)).toEqual([...repeating, flight]);
    await revisit();
    await toggle(page, 'Flight').uncheck();
    expect(await order(page)).toEqual([flight, ...repeating]);
    await revisit();
    await expect.poll(() => order(page)).toEqual([...repeating, flight]);
  });

  test('offers to end today only when a repeating alarm is switched off in its morning', async ({
    phone,
    page,
  }) => {
    await phone.answerNextRing('Snooze');
    await toggle(page, 'Work').click();
    await expect(page.getByRole('dialog').getByRole('button').first()).toHaveText('End today only');
    await phone.press('End today only');
    await expect(phone.button(/Work, Mon, Mar 22/)).toBeVisible();
    await phone.tab('Record');
    await expect(phone.button(/March 19, Confirmed/)).toBeVisible();
  });
});

for (const [width, textSize] of [
  [390, '100%'],
  [320, '200%'],
]) {
  test(`no row moves as alarms are switched, at ${width} points and ${textSize}`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height: 1800 });
    await phone.open('sample');
    await phone.set('Text size', textSize);
    await stopClock(page);
    for (const [row, name] of [
      [0, 'Work'],
      [1, 'Long run'],
      [2, 'Flight'],
      [2, 'Flight'],
    ]) {
      const before = await places(page);
      await toggle(page, name).click();
      await page.clock.runFor(1000);
      expect((await places(page))[row]).toBe(before[row]);
    }
    await expect(phone.heading('All alarms are off')).toBeVisible();

    await page.clock.resume();
    await phone.reload();
    await expect(phone.heading('All alarms are off')).toBeVisible();
    const [before] = await places(page);
    await stopClock(page, '23:30');
    await toggle(page, 'Work').click();
    await expect(phone.heading('Next ring · Work')).toBeAttached();
    expect((await places(page))[0]).toBe(before);
  });
}

test('switching on carries on once the permission is granted', async ({ phone, page }) => {
  await phone.open('permission-off');
  await toggle(page, 'Flight').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open settings' }).click();
  await page.getByRole('dialog').getByLabel('Alarm permission').check();
  await phone.press('Close');
  await expect(toggle(page, 'Flight')).toBeChecked();
});

test.describe('the rehearsal', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.install();
    await phone.addAlarm('0700');
    await expect(phone.text('Try it before you sleep')).toBeVisible();
  });

  test('is offered under the first alarm, and rings', async ({ phone, page }) => {
    const before = await places(page);
    await phone.press('Test ring');
    await expect(phone.text('Try it before you sleep')).toBeHidden();
    expect(await places(page)).toEqual(before);
    await page.clock.runFor(10_000);
    await expect(phone.ringing).toContainText('Test ring');
  });

  test('is offered once', async ({ phone }) => {
    await phone.press('No thanks');
    await phone.reload();
    await phone.press('Edit');
    await phone.press('Save');
    await expect(phone.text('3 rings booked')).toBeVisible();
    await expect(phone.text('Try it before you sleep')).toBeHidden();
  });
});

test('Welcome states the length of the trial, what locks, and the price', async ({ phone }) => {
  await phone.open('fresh');
  await expect(phone.text('Stop alone does not end it')).toBeVisible();
  await expect(phone.text(/14 days.*creating or switching on.*\$9\.99/)).toBeVisible();
});

for (const locale of ['en-US', 'zh-TW', 'ko-KR', 'it-IT', 'pt-BR', 'ru-RU']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('Welcome fits 320 × 568 without scrolling', async ({ phone }) => {
      const t = createTranslate(chooseLanguage([locale]).language);
      await phone.open('fresh');
      await expect(phone.text('$9.99')).toBeInViewport({ ratio: 1 });
      await expect(phone.text(t('welcome.backupBody'))).toBeInViewport({ ratio: 1 });
    });
  });
}

/** Double-taps every control that opens or closes something. */
import { expect, test } from './phone';

/**
 * Opens a scene with the clock stopped. The function returned taps a control twice, a little apart
 * as a thumb does, and expects that only the first tap reached a control, and that `shown` follows.
 */
async function doubleTapper(phone, scene: string) {
  const { page } = phone;
  await phone.open(scene);
  await expect(page.getByRole('button').first()).toBeVisible();
  await phone.pauseClock();
  await page.evaluate(() => {
    window.reached = [];
    const note = ({ target }) => {
      const control = target.closest('button, input, [aria-checked], [role=tab], [role=slider]');
      if (control) window.reached.push(control.ariaLabel ?? control.textContent);
    };
    document.addEventListener('click', note, true);
  });
  const reached = () => page.evaluate(() => window.reached.splice(0));
  const find = (what) => (what.locator ? what : phone.button(what).last());

  return async (control, shown) => {
    await reached();
    await find(control).hover();
    const box = await find(control).boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await page.mouse.click(x, y);
    await page.clock.runFor(300);
    await expect(find(shown)).toBeVisible();
    await page.mouse.click(x - 12, y + 12);
    expect(await reached()).toHaveLength(1);
    await page.clock.runFor(1600);
    await expect(find(shown)).toBeVisible();
  };
}

test('on the alarm list', async ({ phone, page }) => {
  const tap = await doubleTapper(phone, 'sample');
  await tap(/^Skip Fri/, 'Undo');
  await tap('Undo', /^Skip Fri/);
  await tap('Pause…', 'Cancel');
  await tap('Cancel', 'Pause…');
  await tap('Pause…', 'Cancel');
  await page.getByRole('dialog').getByRole('radio').nth(28).click();
  await tap('Pause', 'Undo');
  await tap('Close', 'Add alarm');
  const flight = (checked) => page.getByRole('switch', { name: 'Flight', checked });
  await tap(flight(false), flight(true));
});

for (const [where, viewport] of Object.entries({
  'on a phone': { width: 390, height: 844 },
  'in the frame beside the panel': { width: 1280, height: 900 },
})) {
  test(`in the editor, ${where}`, async ({ phone, page }) => {
    await page.setViewportSize(viewport);
    const tap = await doubleTapper(phone, 'sample');
    await tap(/^6:30 AM, Work/, 'Save');
    await tap(/^Tone,/, 'Done');
    await tap('Done', 'Save');
    await tap('Try it', 'End practice');
    await expect(page.getByRole('textbox').first()).toHaveValue('');
    await tap('End practice', 'Try it');
    await tap('Delete alarm', 'Delete');
    await tap('Cancel', 'Save');
    await tap(page.getByRole('radio', { name: 'Tap' }), 'Save');
    await tap('Cancel', 'Discard');
    await tap('Keep editing', 'Save');
    await tap('Cancel', 'Discard');
    await tap('Discard', 'Add alarm');
    await tap('Add alarm', 'Save');
    await tap(/^Date,/, phone.text('Pick the day it rings.'));
    await tap('Cancel', 'Save');
    await tap('Save', 'Add alarm');
    await tap(/^7:00 AM/, 'Delete alarm');
    await tap('Delete alarm', 'Delete');
    await tap('Delete', 'Add alarm');
  });
}

test('through a morning', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const tap = await doubleTapper(phone, 'check-tap');
  await tap("I'm really up", 'Not yet');
  await tap('Not yet', "I'm awake");
  await tap("I'm awake", 'Done');
  await tap('Done', 'Add alarm');
  await phone.answerNextRing('Snooze');
  await tap(page.getByRole('switch', { name: 'Long run' }), 'End today only');
  await tap('End today only', 'Pause…');
  await phone.answerNextRing('Snooze');
  await tap('Take the check now', "I'm awake");
  await tap("I'm really up", "Yes, I'm up");
  await tap("Yes, I'm up", 'Done');
  await phone.answerNextRing();
  await phone.control('+5 min');
  await tap('Close', 'Add alarm');
});

test('on the last answer of Math', async ({ phone, page }) => {
  const tap = await doubleTapper(phone, 'check-math');
  for (const shown of ['Check answer', 'Check answer', 'Done']) {
    await page.keyboard.type(await phone.answer());
    await tap('Check answer', shown);
  }
});

test('on the other tabs', async ({ phone, page }) => {
  const tap = await doubleTapper(phone, 'sample');
  const tab = (name) => page.getByRole('tab', { name });
  await tap(tab('Record'), phone.text('Streak'));
  await tap(tab('Reliability'), /^What happened/);
  await tap(/^What happened/, 'Close');
  await tap('Close', /^What happened/);
  await tap(tab('Settings'), /^Unlock/);
  await phone.set('Mail account', false);
  for (const [opener, closer] of [
    [/^Unlock/, 'Close'],
    [/^Privacy/, 'Close'],
    [/licences/i, 'Close'],
    [/^Restore purchase/, 'OK'],
    [/^Contact support/, 'OK'],
  ]) {
    await tap(opener, closer);
    await tap(closer, opener);
  }
});

test('on a first evening, and the morning after', async ({ phone }) => {
  const tap = await doubleTapper(phone, 'fresh');
  await phone.press('Allow alarms');
  await phone.press('Allow');
  await tap('New alarm', 'Save');
  await tap('Save', 'No thanks');
  await tap('No thanks', 'Edit');
  await tap('Edit', 'Save');
  await tap('Cancel', 'Switch off');
  await tap('Add alarm', 'Save');
  await phone.typeTime('0720');
  await tap('Save', 'Add alarm');
  await phone.answerNextRing();
  await phone.page.clock.runFor(1500);
  await tap("I'm awake", 'Skip it');
  await tap('Skip it', phone.text('1 alarm skipped'));
});

test('after the trial', async ({ phone, page }) => {
  const tap = await doubleTapper(phone, 'trial-over');
  for (const opener of ['Add alarm', page.getByRole('switch', { name: 'Flight' })]) {
    await tap(opener, phone.heading('Keep Surerise'));
    await tap('Close', 'Add alarm');
  }
  await tap(page.getByRole('switch', { name: 'Work' }), 'Switch off');
  await tap('Switch off', page.getByRole('switch', { name: 'Work', checked: false }));
});

test('on the notices and refusals', async ({ phone, page }) => {
  let tap = await doubleTapper(phone, 'slept-through');
  await tap('Dismiss', 'Pause…');
  await page.clock.resume();
  tap = await doubleTapper(phone, 'permission-off');
  await tap(page.getByRole('switch', { name: 'Flight' }), 'Cancel');
  await tap('Cancel', 'Add alarm');
  await page.clock.resume();
  tap = await doubleTapper(phone, 'hundred-alarms');
  await tap('Add alarm', 'OK');
  await tap('OK', 'Add alarm');
});

test('a second tap that comes before the screen is redrawn is dropped too', async ({ phone }) => {
  await phone.open('sample');
  await phone.button(/^Skip Fri/).evaluate((button) => {
    const { x: clientX, y: clientY } = button.getBoundingClientRect();
    const tap = () => new MouseEvent('click', { bubbles: true, clientX, clientY });
    button.dispatchEvent(tap());
    button.dispatchEvent(tap());
  });
  await expect(phone.text(/Back on Mon/).first()).toBeVisible();
});

test('every fast tap counts on a stepper and on the weekdays', async ({ phone, page }) => {
  const tap = await doubleTapper(phone, 'sample');
  await tap(/^6:30 AM, Work/, 'Save');
  await phone.button('Increase: Time to confirm').click({ clickCount: 4 });
  const window = page.getByRole('slider', { name: 'Time to confirm' });
  await expect(window).toHaveAttribute('aria-valuenow', '9');
  const wednesday = page.getByRole('checkbox', { name: 'Wednesday' });
  await wednesday.dblclick();
  await expect(wednesday).toBeChecked();
});

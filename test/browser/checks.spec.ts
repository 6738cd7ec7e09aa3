import { expect, test } from './phone';

const problems = (page) =>
  page.getByRole('textbox').evaluateAll((fields) => fields.map((field) => field.ariaLabel));

test('the touch that stopped the ring cannot pass Tap', async ({ phone, page }) => {
  await phone.install();
  await phone.addAlarm('0700');
  await phone.control('Jump to the next ring');
  await page.clock.pauseAt(new Date('2027-03-18T22:44:00+01:00'));
  await phone.ringing.getByRole('button', { name: 'Stop' }).click();
  await phone.button("I'm awake").click({ force: true });
  await page.clock.resume();
  await expect(phone.button("I'm awake")).toBeEnabled();
});

test('a double tap on "I\'m really up" does not confirm', async ({ phone, page }) => {
  await phone.open('check-type');
  const exit = await phone.button("I'm really up").boundingBox();
  await phone.button("I'm really up").dblclick({ delay: 80 });
  const confirm = await phone.button("Yes, I'm up").boundingBox();
  expect(confirm.y + confirm.height).toBeLessThan(exit.y);
  await phone.press('Not yet');
  await expect(page.getByTestId('sentence')).toBeVisible();
});

test('Math replaces only a wrong problem, survives a kill, and takes keypad and keyboard', async ({
  phone,
  page,
}) => {
  await phone.open('check-math');
  await phone.press('Check answer');
  const dealt = await problems(page);
  for (const digit of await phone.answer()) await phone.press(digit);
  await phone.press('Check answer');
  await page.keyboard.type('999\n');
  await expect
    .poll(() => problems(page))
    .toEqual([dealt[0], expect.not.stringMatching(`^${dealt[1]}$`), dealt[2]]);

  const before = await problems(page);
  await phone.control('Force-quit');
  await phone.press('Open Surerise');
  await expect.poll(() => problems(page)).toEqual(before);
  await expect(page.getByRole('textbox').nth(1)).toBeFocused();
  await page.keyboard.type(`0${await phone.answer()}\n`);
  await page.keyboard.type(`${await phone.answer()}\n`);
  await expect(phone.heading('Good morning')).toBeVisible();
});

test('Type marks a mistake, survives a kill, and passes by itself', async ({ phone, page }) => {
  await phone.open('check-type');
  const sentence = await page.getByTestId('sentence').innerText();
  await page.keyboard.type(`${sentence.slice(0, 8).toUpperCase()}#`);
  await expect(phone.text('Check the marked character.')).toBeVisible();
  await page.keyboard.press('Backspace');
  await phone.reload();
  await expect(page.getByTestId('sentence')).toHaveText(sentence);
  await expect(page.getByLabel('Type the sentence')).toBeFocused();
  await page.keyboard.type(sentence.slice(8));
  await expect(phone.heading('Good morning')).toBeVisible();
});

for (const [locale, readingOf] of [
  ['ko-KR', (syllable) => syllable.normalize('NFD').slice(0, 2).normalize('NFC')],
  ['zh-TW', () => 'ㄅㄚ'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('Type can be passed through a composing keyboard', async ({ phone, page, context }) => {
      await phone.open('check-type');
      const sentence = await page.getByTestId('sentence').innerText();
      await page.getByRole('textbox').click();
      const keyboard = await context.newCDPSession(page);
      for (const character of sentence) {
        const text = readingOf(character);
        await keyboard.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
        await keyboard.send('Input.insertText', { text: character });
      }
      await expect(page.getByTestId('sentence')).toBeHidden();
      await expect(page.getByRole('timer')).toBeHidden();
    });
  });
}

test('Shake asks for more after weak shakes, and keeps its count through a kill', async ({
  phone,
  page,
}) => {
  await phone.open('check-shake');
  const counter = page.getByRole('progressbar', { name: 'Shakes' });
  await expect(counter).toBeVisible();
  await phone.control('Weak shakes', 'Weak shakes');
  await expect(phone.text('A little harder')).toBeVisible();
  await phone.control('Firm shake', 'Firm shake');
  await expect(counter).toHaveAttribute('aria-valuenow', '2');
  await phone.reload();
  await expect(counter).toHaveAttribute('aria-valuenow', '2');
  await phone.control('Firm shake');
  await expect(counter).toHaveAttribute('aria-valuenow', '3');
});

test('Shake becomes Math when the sensor falls silent, and stays so', async ({ phone, page }) => {
  await phone.open('check-shake');
  await expect(phone.heading('Shake firmly')).toBeVisible();
  await phone.set('Motion sensor', false);
  await expect(phone.text('so this check is Math').first()).toBeVisible();
  const dealt = await problems(page);
  await phone.reload();
  await expect.poll(() => problems(page)).toEqual(dealt);
});

test('a screen reader hears the time left at milestones only', async ({ phone, page }) => {
  await phone.open('check-tap');
  await phone.control('+1 min', '+1 min', '+1 min', '+1 min');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  const heard = new Set();
  while (await page.getByRole('timer').isVisible()) {
    for (const text of await page.locator('[aria-live]').allTextContents()) heard.add(text);
    await page.clock.runFor(500);
  }
  expect([...heard].filter(Boolean)).toEqual(['30 seconds left', '10 seconds left']);
});

test('with a keyboard up on the smallest phone, sentence, field, countdown and exit are in view', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 - 216 });
  await phone.open('check-type');
  for (const part of [
    page.getByTestId('sentence'),
    page.getByRole('textbox'),
    page.getByRole('timer'),
    phone.button("I'm really up"),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

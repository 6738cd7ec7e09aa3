import { expect, test } from './phone';

const problems = (page) =>
  page.getByRole('textbox').evaluateAll((fields) => fields.map((field) => field.ariaLabel));

/** Collects the lengths of the vibrations, each as the sum of its pattern. */
async function recordVibrations(page) {
  await page.addInitScript(() => {
    window.felt = [];
    navigator.vibrate = (pattern) => window.felt.push(pattern.reduce((a, b) => a + b)) > 0;
  });
  return () => page.evaluate(() => window.felt.splice(0));
}

test('Math says that an answer was wrong, keeps the operator, and reads any digits', async ({
  phone,
  page,
}) => {
  await phone.open('check-math');
  const operators = async () => (await problems(page)).map((problem) => problem.split(' ')[1]);
  await expect.poll(operators).toEqual(['plus', 'minus', 'times']);
  await phone.button('9').click({ clickCount: 3 });
  await expect(page.getByRole('textbox').first()).toHaveValue('999');
  await phone.press('Check answer');
  await expect(phone.heading('Wrong. Try this one')).toBeVisible();
  expect(await operators()).toEqual(['plus', 'minus', 'times']);
  await page.keyboard.type(`${(await phone.answer()).replace(/\d/g, (n) => '٠١٢٣٤٥٦٧٨٩'[n])}\n`);
  await expect(page.getByRole('textbox').nth(1)).toBeFocused();
  await expect(phone.heading('Solve all three')).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
]) {
  test(`at ${viewport.width} × ${viewport.height} every problem is whole, and the exit is clear of the keypad`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await phone.open('check-math&label=Wednesday swim with the masters squad WM');
    for (const size of ['100%', '200%']) {
      await phone.set('Text size', size);
      await expect(page.getByRole('timer').locator('..')).toHaveText(/^\d:\d\dleft$/);
      for (const index of [0, 1, 2]) {
        await expect(page.getByTestId('problem').nth(index)).toBeInViewport({ ratio: 1 });
      }
      const zero = await phone.button('0').boundingBox();
      const exit = await phone.button("I'm really up").boundingBox();
      expect(Math.round(exit.y - zero.y - zero.height)).toBeGreaterThanOrEqual(20);
      await expect(phone.button("I'm really up")).toBeInViewport({ ratio: 1 });
    }
  });
}

test('the phone vibrates after each 20 seconds without input, until the check ends', async ({
  phone,
  page,
}) => {
  const felt = await recordVibrations(page);
  const rousingsIn = async (seconds) => {
    await page.clock.runFor(seconds * 1000);
    return (await felt()).filter((length) => length > 1000).length;
  };
  await phone.open('sample');
  await phone.control('Jump to the next ring');
  await phone.pauseClock();
  await phone.ringing.getByRole('button', { name: 'Stop' }).click();
  await expect(phone.heading('Solve all three')).toBeVisible();
  expect(await rousingsIn(19)).toBe(0);
  await phone.press('1');
  expect(await rousingsIn(19)).toBe(0);
  await page.keyboard.press('Backspace');
  expect([await rousingsIn(19), await rousingsIn(1), await rousingsIn(20)]).toEqual([0, 1, 1]);
  await phone.solveRound();
  await expect(phone.heading('Good morning')).toBeVisible();
  expect(await rousingsIn(21)).toBe(0);
});

test('Type erases back to a mistake in one tap, and asks for a missing full stop', async ({
  phone,
  page,
}) => {
  await phone.open('check-type');
  const sentence = await page.getByTestId('sentence').innerText();
  const field = page.getByPlaceholder('Type it here');
  await page.keyboard.type(`${sentence.slice(0, 5)}#${sentence.slice(6, 15)}`);
  await phone.press('Erase back to the mistake');
  await expect(field).toHaveValue(sentence.slice(0, 5));
  await expect(field).toBeFocused();
  await page.keyboard.type(sentence.slice(5, -1));
  await expect(phone.text('Only the full stop is missing.').first()).toBeVisible();
  await page.keyboard.type('.');
  await expect(phone.heading('Good morning')).toBeVisible();
});

test('Shake explains its meter, shows a moving phone, and gives a heavy tick for each count', async ({
  phone,
  page,
}) => {
  const HEAVY_MS = 60;
  const felt = await recordVibrations(page);
  await phone.open('check-shake');
  await expect(phone.text('A shake counts when the bar passes the mark.')).toBeVisible();
  const motions = () =>
    page.getByTestId('shaking-phone').evaluate((one) => one.getAnimations().length);
  await expect.poll(motions).toBe(1);
  await phone.control('Firm shake', 'Firm shake');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '2');
  expect(await felt()).toEqual([HEAVY_MS, HEAVY_MS]);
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
  await phone.pauseClock();
  await page.clock.runFor(2000);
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

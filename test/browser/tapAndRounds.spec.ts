import { expect, test } from './phone';

async function stopOwnAlarm(phone, ...choices) {
  await phone.install();
  await phone.addAlarm('0700', ...choices);
  await phone.answerNextRing();
}

test.describe('Tap', () => {
  test.use({ hasTouch: true });

  /** The clock stands still at the stop. */
  test.beforeEach(async ({ phone }) => {
    await phone.install();
    await phone.addAlarm('0700');
    await phone.control('Jump to the next ring');
    await phone.pauseClock();
    await phone.ringing.getByRole('button', { name: 'Stop' }).click();
    await expect(phone.button("I'm awake")).toContainText('One moment');
  });

  test('cannot be passed by tapping away', async ({ phone, page }) => {
    const awake = phone.button("I'm awake");
    for (let tap = 0; tap < 4; tap++) {
      await page.clock.runFor(1400);
      await (tap % 2 ? awake.click({ force: true }) : awake.tap({ force: true }));
      await expect(awake).toContainText('Let go');
    }
    await page.clock.runFor(1500);
    await awake.tap();
    await expect(phone.heading('Good morning')).toBeVisible();
  });

  test('fills only once a resting finger is lifted, and takes a key press', async ({
    phone,
    page,
  }) => {
    const awake = phone.button("I'm awake");
    const widthOf = (part) => part.evaluate((one) => one.getBoundingClientRect().width);
    const filled = async () =>
      (await widthOf(page.getByTestId('tap-fill'))) / (await widthOf(awake));
    await page.getByRole('timer').hover();
    await page.mouse.down();
    await page.clock.runFor(4000);
    expect(await filled()).toBe(0);
    await page.mouse.up();
    await page.clock.runFor(750);
    await expect.poll(filled).toBeCloseTo(0.5, 1);
    await expect(awake).toBeDisabled();
    await page.clock.runFor(750);
    await expect(awake).toContainText("I'm awake");
    await awake.press('Enter');
    await expect(phone.heading('Good morning')).toBeVisible();
  });
});

test('each round of Tap is in another place, and a kill keeps the round', async ({ phone }) => {
  await stopOwnAlarm(phone, ['Rounds', '3']);
  const places = [];
  for (const round of [1, 2, 3]) {
    await expect(phone.text(`Round ${round} of 3`).first()).toBeVisible();
    if (round === 2) await phone.reload();
    const { y, height } = await phone.button("I'm awake").boundingBox();
    expect(places.filter((other) => Math.abs(other - y) < height)).toEqual([]);
    places.push(y);
    await phone.press("I'm awake");
  }
  await expect(phone.heading('Good morning')).toBeVisible();
});

for (const [method, passRound] of Object.entries({
  Math: (phone) => phone.solveRound(),
  async Type({ page }) {
    await expect(page.getByLabel('Type the sentence')).toBeFocused();
    await page.keyboard.type(await page.getByTestId('sentence').innerText());
  },
  async Shake(phone) {
    await expect(phone.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
    await phone.control(...Array(15).fill('Firm shake'));
  },
})) {
  test(`${method} takes a fresh task for each round`, async ({ phone, page }) => {
    await stopOwnAlarm(phone, method, ['Rounds', '2']);
    for (const name of ['Round 1 of 2', 'Round 2 of 2']) {
      await expect(page.getByRole('group', { name })).toBeVisible();
      await passRound(phone);
    }
    await expect(phone.heading('Good morning')).toBeVisible();
  });
}

test('practice has rounds, and promises a backup only if the alarm has one', async ({ phone }) => {
  await phone.install();
  await phone.press('Add alarm');
  await phone.choose(['Rounds', '2']);
  await phone.press('Try it');
  await phone.press("I'm awake");
  await expect(phone.text('Round 2 of 2').first()).toBeVisible();
  await phone.press("I'm awake");
  await expect(phone.heading('Practice done')).toBeVisible();
  await phone.press('Done');
  for (const [backups, words] of [
    ['1', 'a backup would ring'],
    ['0', 'nothing would ring again'],
  ]) {
    await phone.choose(['Backup rings', backups]);
    await phone.press('Try it');
    await phone.control('+5 min');
    await expect(phone.text(words)).toBeVisible();
    await phone.press('Close');
  }
});

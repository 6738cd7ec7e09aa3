/**
 * Drives the simulated phone as a person would: through the app's screens and the control panel.
 */
import { expect, type Page, test as base } from '@playwright/test';

/** A Thursday evening. */
const START = new Date('2027-03-18T22:42:00+01:00');

/** An option's name, with its group's where that alone is ambiguous. */
type Choice = string | [group: string, name: string];

function phoneOn(page: Page) {
  const exactly = (name: string | RegExp) => ({ name, exact: true });
  const button = (name: string | RegExp) => page.getByRole('button', exactly(name));
  const press = (name: string | RegExp) => button(name).click();
  function choose(choice: Choice) {
    if (typeof choice === 'string') return page.getByRole('radio', exactly(choice)).click();
    const [group, name] = choice;
    return page.getByRole('radiogroup', exactly(group)).getByRole('radio', exactly(name)).click();
  }
  const panel = page.getByRole('region', exactly('Control panel'));
  const ringing = page.getByRole('region', exactly('Ringing'));

  /** Waits until the app has stored and booked all that it was asked to. */
  const atRest = () => expect(page.locator('html')).not.toHaveAttribute('data-calls', /^[1-9]/);

  async function inPanel(action: () => Promise<unknown>) {
    await press('Phone controls');
    await atRest();
    await action();
    await atRest();
    await press('Phone controls');
  }
  const control = (...names: string[]) =>
    inPanel(async () => {
      for (const name of names) {
        await panel.getByRole('button', exactly(name)).click();
        await atRest();
      }
    });

  /**
   * A press blocks its spot for a moment, against double taps. An ordinary click waits for that by
   * itself. Call this before a forced click or `page.mouse`.
   */
  const pastDoubleTap = () => expect(page.getByTestId('tap-shield')).toHaveCount(0);

  async function typeTime(digits: string) {
    await pastDoubleTap();
    await page.getByRole('slider', exactly('Hour')).click({ force: true });
    await expect(page.getByLabel('Type the hour')).toBeFocused();
    await page.keyboard.type(digits);
  }

  /** The answer to the Math problem that has the focus. */
  async function answer() {
    const problem = await page.locator('input:focus').getAttribute('aria-label');
    const [left, operator, right] = (problem ?? '').split(' ');
    const [a, b] = [Number(left), Number(right)];
    return String(operator === 'times' ? a * b : a + (operator === 'plus' ? b : -b));
  }

  return {
    page,
    button,
    press,
    choose,
    control,
    ringing,
    atRest,
    pastDoubleTap,
    typeTime,
    async open(scene: string) {
      await page.goto(`/?scene=${scene}`);
      await expect(page.locator('html')).toHaveAttribute('data-calls', '0');
    },
    /** Kills the app with its page, and starts both again. */
    async reload() {
      await atRest();
      await page.reload();
    },
    /** Stops the clock and its timers, however busy the machine, until `page.clock` moves them. */
    async pauseClock() {
      const time = (await page.evaluate(() => Date.now())) + 1000;
      await page.clock.setFixedTime(time);
      await page.clock.pauseAt(time);
      await page.clock.setSystemTime(time);
    },
    /** Text on the screen in front. */
    text: (text: string | RegExp) =>
      page.getByText(text).and(page.locator(':not([aria-hidden=true] *):visible')),
    heading: (name: string | RegExp) => page.getByRole('heading', exactly(name)),
    tab: (name: string) => page.getByRole('tab', exactly(name)).click(),
    rings: page.getByTestId('ring'),
    mornings: page.getByTestId('morning'),

    set: (label: string, value: string | boolean) =>
      inPanel(() => {
        const setting = panel.getByLabel(label, { exact: true });
        return typeof value === 'string' ? setting.selectOption(value) : setting.setChecked(value);
      }),

    async answerNextRing(answer = 'Stop') {
      await control('Jump to the next ring');
      await ringing.getByRole('button', exactly(answer)).click();
    },

    async install(answer = 'Allow') {
      await page.goto('/');
      await press('Allow alarms');
      await press(answer);
    },

    /** From the list, with the time as 24-hour digits. */
    async addAlarm(digits: string, ...choices: Choice[]) {
      await press('Add alarm');
      await typeTime(digits);
      for (const choice of choices) await choose(choice);
      await press('Save');
      await expect(button('Add alarm')).toBeVisible();
    },

    answer,
    async solveRound() {
      for (const problem of [0, 1, 2]) {
        await page.getByRole('textbox').nth(problem).focus();
        await page.keyboard.type(`${await answer()}\n`);
      }
    },
  };
}

export type Phone = ReturnType<typeof phoneOn>;

export { expect, phoneOn };

/**
 * Every test fails on a console error or warning, and on a request that leaves the page's origin.
 */
export const test = base.extend<{ phone: Phone }>({
  async phone({ page, baseURL }, run) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) faults.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:')) faults.push(url);
    });
    await page.clock.install({ time: START });
    await run(phoneOn(page));
    expect(faults).toEqual([]);
  },
});

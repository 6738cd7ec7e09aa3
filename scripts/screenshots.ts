/** Redraws the pictures that the README shows. */
import { test } from '@playwright/test';

const FOLDER = 'docs/images';

test.use({ reducedMotion: 'reduce' });
test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-18T22:42:00+01:00') }));

test.describe(() => {
  test.use({ deviceScaleFactor: 1.5 });

  test('screens', async ({ page }) => {
    const shoot = async (name: string) => {
      await page.waitForTimeout(800);
      await page.screenshot({
        path: `${FOLDER}/${name}.png`,
        style: '.handle span { color: #000 }',
      });
    };
    await page.goto('/?scene=sample');
    await page.getByText('3 rings booked').waitFor();
    await shoot('alarms');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('switch').click();
    await page.getByRole('tab', { name: 'Record' }).click();
    await shoot('record');
    await page.getByRole('tab', { name: 'Alarms' }).click();
    await page.getByRole('button', { name: 'Work' }).click();
    await shoot('editor');
    await page.goto('/?scene=check-math');
    await page.getByText('Solve all three').waitFor();
    await page.clock.fastForward(27_000);
    await shoot('check');
  });
});

test('simulated phone', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 892 });
  await page.goto('/?scene=sample');
  await page.getByRole('tab', { name: 'Reliability' }).click();
  await page.getByText('18 of 18').waitFor();
  await page.waitForTimeout(800);
  await page.screenshot({ path: `${FOLDER}/simulated-phone.png` });
});

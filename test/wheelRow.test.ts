import { wheelRow } from '@/components/editor/wheelRow';

const LAST_ROW = 41 * 60;

/** As ReactScrollViewManager.setSnapToInterval: 32-bit floats, cut down to whole pixels. */
const androidSnapPixels = (interval, density) =>
  Math.trunc(Math.fround(Math.fround(interval) * Math.fround(density)));

test('a row of 50 points would snap beside its minute at 420 dpi', () => {
  const density = 420 / 160;
  expect((1300 * androidSnapPixels(50, density)) / density / 50).toBeCloseTo(1297.5, 1);
});

test('on Android the wheel snaps to its rows at every density from 120 to 640 dpi', () => {
  for (let dpi = 120; dpi <= 640; dpi++) {
    const density = Math.fround(dpi / 160);
    const { height, snapInterval } = wheelRow(density);
    const restsAt = (LAST_ROW * androidSnapPixels(snapInterval, density)) / density;
    expect(restsAt / height).toBeCloseTo(LAST_ROW, 6);
  }
});

test.each([2, 3])('on iOS at scale %i the last row is within half a pixel', (scale) => {
  const { height, snapInterval } = wheelRow(scale);
  expect(LAST_ROW * (snapInterval - height) * scale).toBeLessThan(0.5);
});

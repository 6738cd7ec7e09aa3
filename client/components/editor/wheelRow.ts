const POINTS = 50;

/**
 * A wheel's row, in points, as a whole number of pixels. Android cuts `snapToInterval` down to
 * whole pixels (ReactScrollViewManager), and over a thousand rows the fraction adds up to many rows.
 */
export function wheelRow(density: number) {
  const height = Math.round(POINTS * density) / density;
  // It multiplies 32-bit floats, which can come out just below the whole number.
  return { height, snapInterval: height * (1 + 2 ** -21) };
}

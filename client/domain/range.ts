/** Both ends are included. */
export interface Range {
  min: number;
  max: number;
}

export const numbersIn = ({ min, max }: Range) =>
  Array.from({ length: max - min + 1 }, (_, index) => min + index);

/** If the bounds cross, `min` wins. */
export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(max, value));

/** The week image is laid out on 360 × 450 units, and captured at three pixels a unit. */
import { WEEK_IMAGE, type WeekChart } from '@/domain/record/weekChart';

const pixelsPerUnit = 3;

export const CANVAS = {
  width: WEEK_IMAGE.width / pixelsPerUnit,
  height: WEEK_IMAGE.height / pixelsPerUnit,
  pixelsPerUnit,
};

export const PLOT = { left: 58, right: 334, top: 120, bottom: 266 };
export const COLUMN = (PLOT.right - PLOT.left) / 7;

export const columnX = (day: number) => PLOT.left + (day + 0.5) * COLUMN;

export const minuteY = ({ from, to }: WeekChart, minute: number) =>
  PLOT.top + ((minute - from) / (to - from)) * (PLOT.bottom - PLOT.top);

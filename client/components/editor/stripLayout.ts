import { clamp, numbersIn } from '@/domain/range';
import type { TimeOfDay } from '@/domain/time';

const FIRST_HOUR = 4;
const HOURS_SHOWN = 6;
const LABEL_GAP = 14;

export const AXIS_HOURS = numbersIn({ min: FIRST_HOUR, max: FIRST_HOUR + HOURS_SHOWN });

/** Where a time lies along the axis: from 0 to 1 if it is on it. */
export const axisShare = ({ hour, minute }: TimeOfDay) =>
  (hour + minute / 60 - FIRST_HOUR) / HOURS_SHOWN;

/** The end of the axis that a time lies beyond, or null if it is on the axis. */
export function sideOffAxis(time: TimeOfDay) {
  if (axisShare(time) < 0) return 'left';
  return axisShare(time) > 1 ? 'right' : null;
}

interface Label {
  /** Its marker. */
  x: number;
  width: number;
}

/**
 * Centres two labels on their markers, pushed apart where they would touch, and stacked if they
 * cannot fit.
 */
export function labelStarts(left: Label, right: Label, room: number) {
  const centred = ({ x, width }: Label) => clamp(x - width / 2, 0, room - width);
  const pair = left.width + LABEL_GAP + right.width;
  const overlap = centred(left) + left.width + LABEL_GAP - centred(right);
  const stacked = room > 0 && pair > room;
  if (stacked || overlap <= 0) return { starts: [centred(left), centred(right)], stacked };
  const start = clamp(centred(left) - overlap / 2, 0, room - pair);
  return { starts: [start, start + left.width + LABEL_GAP], stacked };
}

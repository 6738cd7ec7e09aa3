import { EVERY_DAY } from '../time';

export const REPEAT_PRESETS = [
  { name: 'once', days: [] as number[] },
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'weekends', days: [0, 6] },
  { name: 'everyDay', days: EVERY_DAY },
] as const satisfies { name: string; days: number[] }[];

export const presetOf = (days: number[]) =>
  REPEAT_PRESETS.find((preset) => preset.days.join() === days.join())?.name ?? null;

export const toggleDay = (days: number[], toggled: number) =>
  EVERY_DAY.filter((day) => days.includes(day) !== (day === toggled));

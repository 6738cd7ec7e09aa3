import { PROBLEM_COUNT } from '../checks/math';
import { SHAKES_NEEDED } from '../checks/shake';
import type { AlarmSettings } from './alarm';

/** How many taps, problems, sentences or shakes an alarm's check asks for in all. */
export const actionsRequired = ({
  checkMethod,
  rounds,
}: Pick<AlarmSettings, 'checkMethod' | 'rounds'>) =>
  rounds * { tap: 1, math: PROBLEM_COUNT, type: 1, shake: SHAKES_NEEDED }[checkMethod];

import type { Moment } from '../time';
import type { Agenda } from './agenda';
import { closeAsSuccess, retireAlarms } from './close';

/** An honest exit from the whole waking, in any phase and with no second check. */
export const endWaking = (agenda: Agenda, moment: Moment): Agenda =>
  retireAlarms(closeAsSuccess(agenda, { outcome: 'honestExit', at: moment.now }), moment);

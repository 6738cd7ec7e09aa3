import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/**
 * Brazilian usage, in words that Portugal also knows. Ring toque, backup reforço, book agendar,
 * Wake-Up Check Confirmação ao acordar, Record Histórico, streak Sequência. No time follows "às",
 * which is wrong before 1:00, and the user is "de pé", which has no gender.
 */
export const pt = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

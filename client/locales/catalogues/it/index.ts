import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/**
 * Ring squillo, backup riserva, book programmare, Wake-Up Check Verifica del risveglio, Record
 * Diario, streak Serie. A time follows "ore" or a colon, since "alle" is wrong before 1:00, and
 * the user is "in piedi", which has no gender.
 */
export const it = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

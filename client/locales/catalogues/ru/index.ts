import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/**
 * Ring сигнал, backup резервный сигнал, book задать, Wake-Up Check Проверка пробуждения, Record
 * Журнал, streak Серия. The user speaks in the present tense, which has no gender, and a date
 * with a weekday never has to change its case.
 */
export const ru = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/**
 * Ring 벨, backup 예비 벨, book 예약, Wake-Up Check 기상 확인, Record 기록, streak 연속 기상.
 * A placeholder can end in any sound, so only particles with a single form (에, 까지) follow one.
 */
export const ko = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/**
 * Taiwan usage. Ring 響鈴, backup 備用響鈴, book 排定, Wake-Up Check 起床確認, Record 紀錄,
 * streak 連續天數. A time can begin with 上午, so no preposition comes before one.
 */
export const zhHant = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

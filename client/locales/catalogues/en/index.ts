import { alarms } from './alarms';
import { checks } from './checks';
import { common } from './common';
import { record } from './record';
import { reliability } from './reliability';
import { settings } from './settings';

/** The source catalogue. The voice is calm, short and factual: no praise and no blame. */
export const en = { ...common, ...alarms, ...checks, ...record, ...reliability, ...settings };

import { SureriseAlarm } from '../../modules/surerise-alarm';
import { schedulerOn } from './schedulerOn';

// On Android the module asks for its own permission. Only scheduler.ios.ts imports
// expo-notifications, which keeps that package out of the Android bundle.
export const scheduler = schedulerOn(SureriseAlarm);

import * as v from 'valibot';

import { type AlarmSettings, alarmSettingsSchema } from './alarm';

/** The settings that a new alarm takes over from the one saved last. */
export const lastChoicesSchema = v.pick(alarmSettingsSchema, [
  'toneId',
  'intensity',
  'checkMethod',
  'rounds',
]);

export type LastChoices = v.InferOutput<typeof lastChoicesSchema>;

export const choicesOf = (settings: AlarmSettings) => v.parse(lastChoicesSchema, settings);

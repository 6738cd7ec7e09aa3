/** What is stored under which key. A change here is a change of the stored format. */
import * as v from 'valibot';

import { type Agenda, EMPTY_AGENDA, evidenceSchema, noticesSchema } from '@/domain/agenda/agenda';
import { alarmSchema } from '@/domain/alarms/alarm';
import { lastChoicesSchema } from '@/domain/alarms/lastChoices';
import { checkTaskSchema } from '@/domain/checks/task';
import { instantField } from '@/domain/fields';
import { type WakeEvent, wakeEventSchema } from '@/domain/record/wakeEvent';
import { savedLocationSchema } from '@/domain/sun/place';
import { morningNameSchema } from '@/domain/waking/morning';
import { wakingSchema } from '@/domain/waking/waking';

import { NO_PLACE, type PlaceState } from '../slices/place';
import { NEW_PROFILE, type Profile } from '../slices/profile';
import { NO_TASKS, type Tasks } from '../slices/tasks';
import type { Shape } from './format';

export interface Document<T> extends Shape<T> {
  key: string;
}

export const agendaDocument: Document<Agenda> = {
  key: 'surerise/agenda',
  empty: EMPTY_AGENDA,
  fields: {
    alarms: alarmSchema,
    waking: v.nullable(wakingSchema),
    confirmed: morningNameSchema,
    unfiled: wakeEventSchema,
    evidence: evidenceSchema,
    notices: noticesSchema,
  },
};

export const tasksDocument: Document<Tasks> = {
  key: 'surerise/tasks',
  empty: NO_TASKS,
  fields: {
    dealt: v.nullable(v.object({ checkId: v.string(), round: v.number(), task: checkTaskSchema })),
    lastSentence: v.nullable(v.string()),
  },
};

export const profileDocument: Document<Profile> = {
  key: 'surerise/profile',
  empty: NEW_PROFILE,
  fields: {
    unlocked: v.boolean(),
    onboardingDone: v.boolean(),
    installAt: v.nullable(instantField),
    highestClock: instantField,
    lastClock: v.nullable(instantField),
    lastReceiptCheck: v.nullable(instantField),
    ratingAsked: v.boolean(),
    lastChoices: v.nullable(lastChoicesSchema),
    rehearsalOffered: v.boolean(),
    sunrisesStored: v.boolean(),
  },
};

export const placeDocument: Document<PlaceState> = {
  key: 'surerise/place',
  empty: NO_PLACE,
  fields: { location: v.nullable(savedLocationSchema) },
};

const EVENTS_PREFIX = 'surerise/events/';

/** Events are stored a month to a key, so that saving one costs the same after ten years. */
export const monthDocument = (month: string): Document<{ events: WakeEvent[] }> => ({
  key: EVENTS_PREFIX + month,
  empty: { events: [] },
  fields: { events: wakeEventSchema },
});

export const partKey = (key: string, index: number) => (index === 0 ? key : `${key}#${index + 1}`);

export const monthsAmong = (keys: readonly string[]) =>
  keys
    .filter((key) => key.startsWith(EVENTS_PREFIX) && !key.includes('#'))
    .map((key) => key.slice(EVENTS_PREFIX.length));

/** The key prefix for copies of damaged documents. */
export const DAMAGED_PREFIX = 'damaged/';

export const damagedCopyKey = (key: string, at: number) => `${DAMAGED_PREFIX}${key}/${at}`;

export const isDocumentKey = (key: string) => key.includes('surerise/');

/** In secure storage. */
export const INSTALL_DATE_KEY = 'surerise.installAt';

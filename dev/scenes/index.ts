/** The named states that `?scene=` opens. */
import { EMPTY_AGENDA } from '@/domain/agenda/agenda';
import { type Alarm, type CheckMethod, MAX_ALARMS, nextOccurrence } from '@/domain/alarms/alarm';
import { planRings } from '@/domain/rings/plan';
import { DAY, MINUTE, type Moment, monthOf, SECOND } from '@/domain/time';
import { createLocale } from '@/locales/locale';
import { ringTexts } from '@/locales/ringTexts';
import { NEW_PROFILE } from '@/store/slices/profile';
import {
  agendaDocument,
  type Document,
  monthDocument,
  partKey,
  profileDocument,
} from '@/store/storage/documents';
import { encode } from '@/store/storage/format';

import { bookingsFor, inFiringOrder } from '../../test/fakes/heldRings';
import {
  browserLogFile,
  newPhoneState,
  type PhoneState,
  savedPhoneState,
  savePhoneState,
  wipePhone,
} from '../phone/phoneState';
import { BROWSER_ZONE, preferencesOf } from '../phone/preferences';
import {
  alarmsFrom,
  logOf,
  manyAlarms,
  pastMornings,
  type SampleAlarm,
  THREE_ALARMS,
  WORK,
} from './sampleData';

interface Scene {
  title: string;
  alarms: SampleAlarm[];
  daysOfHistory: number;
  installedDaysAgo: number;
  unlocked?: boolean;
  permissionOff?: boolean;
  /** Puts the clock forward to this point in the first alarm's next morning. */
  morning?: keyof typeof AFTER_FIRST_RING;
}

const AFTER_FIRST_RING = { ringing: 0, stopped: 12 * SECOND, sleptThrough: 50 * MINUTE };

const sample: Scene = {
  title: 'A sample month',
  alarms: THREE_ALARMS,
  daysOfHistory: 31,
  installedDaysAgo: 5,
};

const check = (checkMethod: CheckMethod): Scene => ({
  ...sample,
  title: `The ${checkMethod} check`,
  alarms: THREE_ALARMS.map((alarm) => (alarm === WORK ? { ...alarm, checkMethod } : alarm)),
  morning: 'stopped',
});

const SCENES: Record<string, Scene | null> = {
  fresh: null,
  sample,
  ringing: { ...sample, title: 'An alarm ringing', morning: 'ringing' },
  'check-tap': check('tap'),
  'check-math': check('math'),
  'check-type': check('type'),
  'check-shake': check('shake'),
  'slept-through': { ...sample, title: 'Slept through', morning: 'sleptThrough' },
  'permission-off': { ...sample, title: 'Permission off', permissionOff: true },
  'trial-over': { ...sample, title: 'The trial is over', installedDaysAgo: 15 },
  'ten-years': {
    title: 'Ten years of mornings',
    alarms: manyAlarms(30),
    daysOfHistory: 3653,
    installedDaysAgo: 3653,
    unlocked: true,
  },
  'hundred-alarms': { ...sample, title: 'A hundred alarms', alarms: manyAlarms(MAX_ALARMS) },
};

export const SCENE_TITLES = Object.fromEntries(
  Object.entries(SCENES).map(([name, scene]) => [name, scene?.title ?? 'A new install']),
);

export const loadScene = (name: string) => location.assign(`?scene=${name}`);

const store = <T extends object>(document: Document<T>, value: T) =>
  encode(value, document).forEach((part, index) =>
    localStorage.setItem(partKey(document.key, index), part),
  );

/** Leaves the system holding what the app would have booked at that moment. */
function bookRings(alarms: Alarm[], phone: PhoneState, moment: Moment) {
  const locale = createLocale(preferencesOf(phone.settings));
  const plan = planRings({
    alarms,
    waking: null,
    confirmed: [],
    moment,
    textsFor: (label, kind) => ringTexts(locale, label, kind),
  });
  phone.system.bookings = plan
    .flatMap(({ ring }) => bookingsFor({ ...ring, systemId: crypto.randomUUID() }, moment))
    .sort(inFiringOrder);
}

function stage(scene: Scene, phone: PhoneState, label: string | null) {
  const moment = { now: Date.now(), zone: BROWSER_ZONE };
  const alarms = alarmsFrom(
    scene.alarms.map((alarm) => (label ? { ...alarm, label } : alarm)),
    moment,
  );

  const [first] = alarms;
  const ring = first && nextOccurrence(first, moment);
  if (ring && scene.morning) {
    const { firstRingAt } = ring;
    const { zone } = moment;
    const at = firstRingAt + AFTER_FIRST_RING[scene.morning];
    if (scene.morning === 'stopped') {
      const firing = {
        alarmId: first.id,
        kind: 'main',
        fireAt: firstRingAt,
        ...ring,
        zone,
      } as const;
      phone.system.journal = [{ id: 'scene', type: 'stop', at, zone, firing }];
    } else {
      bookRings(alarms, phone, { now: firstRingAt - MINUTE, zone });
    }
    if (scene.morning === 'ringing') phone.settings.app = 'quit';
    phone.settings.clockAhead = at - moment.now;
    moment.now = at;
  }

  const unlocked = scene.unlocked ?? false;
  phone.system.permission = scene.permissionOff ? 'denied' : 'granted';
  phone.appStore.ownership = unlocked ? 'owned' : 'notOwned';
  store(agendaDocument, { ...EMPTY_AGENDA, alarms });
  store(profileDocument, {
    ...NEW_PROFILE,
    unlocked,
    onboardingDone: true,
    ratingAsked: true,
    installAt: moment.now - scene.installedDaysAgo * DAY,
  });
  const mornings = pastMornings(alarms, scene.daysOfHistory, moment);
  browserLogFile.write(
    logOf(mornings)
      .map((entry) => JSON.stringify(entry))
      .join('\n'),
  );
  const months = Map.groupBy(mornings, ({ date }) => monthOf(date));
  months.forEach((events, month) => store(monthDocument(month), { events }));
}

/**
 * The scene that the address names, or else the phone as it was left. `&label=` renames the scene's
 * alarms. The address is then cleared, so that a reload keeps what happens next.
 */
export function openingState(): PhoneState {
  const query = new URLSearchParams(location.search);
  const name = query.get('scene');
  if (name === null) return savedPhoneState();
  if (!Object.hasOwn(SCENES, name)) {
    const message = `There is no scene "${name}". Try: ${Object.keys(SCENES).join(', ')}.`;
    document.body.textContent = message;
    throw new Error(message);
  }

  wipePhone();
  const phone = newPhoneState();
  const scene = SCENES[name];
  if (scene) stage(scene, phone, query.get('label'));
  savePhoneState(phone);
  history.replaceState(null, '', location.pathname);
  return phone;
}

/** The named states that `?scene=` opens. */
import { EMPTY_AGENDA } from '@/domain/agenda/agenda';
import { type CheckMethod, MAX_ALARMS, nextOccurrence } from '@/domain/alarms/alarm';
import { DAY, monthOf, SECOND } from '@/domain/time';
import { NEW_PROFILE } from '@/store/slices/profile';
import {
  agendaDocument,
  type Document,
  monthDocument,
  partKey,
  profileDocument,
} from '@/store/storage/documents';
import { encode } from '@/store/storage/format';

import {
  newPhoneState,
  type PhoneState,
  savedPhoneState,
  savePhoneState,
  wipePhone,
} from '../phone/phoneState';
import { BROWSER_ZONE } from '../phone/preferences';
import {
  alarmsFrom,
  manyAlarms,
  pastMornings,
  type SampleAlarm,
  THREE_ALARMS,
  WORK,
} from './sampleData';

interface Scene {
  alarms: SampleAlarm[];
  daysOfHistory: number;
  installedDaysAgo: number;
  unlocked?: boolean;
  permissionOff?: boolean;
  /** The clock is put forward to the first alarm, whose ring has just been stopped. */
  justStopped?: boolean;
}

const sample: Scene = { alarms: THREE_ALARMS, daysOfHistory: 31, installedDaysAgo: 5 };

const check = (checkMethod: CheckMethod): Scene => ({
  ...sample,
  alarms: THREE_ALARMS.map((alarm) => (alarm === WORK ? { ...alarm, checkMethod } : alarm)),
  justStopped: true,
});

export const SCENES: Record<string, Scene | null> = {
  fresh: null,
  sample,
  'check-tap': check('tap'),
  'check-math': check('math'),
  'check-type': check('type'),
  'check-shake': check('shake'),
  'permission-off': { ...sample, permissionOff: true },
  'trial-over': { ...sample, installedDaysAgo: 15 },
  'ten-years': {
    alarms: manyAlarms(30),
    daysOfHistory: 3653,
    installedDaysAgo: 3653,
    unlocked: true,
  },
  'hundred-alarms': { ...sample, alarms: manyAlarms(MAX_ALARMS) },
};

const store = <T extends object>(document: Document<T>, value: T) =>
  encode(value, document).forEach((part, index) =>
    localStorage.setItem(partKey(document.key, index), part),
  );

function stage(scene: Scene, phone: PhoneState, label: string | null) {
  const moment = { now: Date.now(), zone: BROWSER_ZONE };
  const alarms = alarmsFrom(
    scene.alarms.map((alarm) => (label ? { ...alarm, label } : alarm)),
    moment,
  );

  const [first] = alarms;
  const ring = first && scene.justStopped && nextOccurrence(first, moment);
  if (ring) {
    const { firstRingAt } = ring;
    const at = firstRingAt + 12 * SECOND;
    phone.settings.clockAhead = at - moment.now;
    const { zone } = moment;
    const firing = { alarmId: first.id, kind: 'main', fireAt: firstRingAt, ...ring, zone } as const;
    phone.system.journal = [{ id: 'scene', type: 'stop', at, zone, firing }];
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
  const months = Map.groupBy(pastMornings(alarms, scene.daysOfHistory, moment), ({ date }) =>
    monthOf(date),
  );
  months.forEach((events, month) => store(monthDocument(month), { events }));
}

/**
 * The scene that the address names, or else the phone as it was left. `&label=` renames the scene's
 * alarms. The address is then cleared, so that a reload keeps what happens next.
 */
export function openingState(): PhoneState {
  const query = new URLSearchParams(location.search);
  const name = query.get('scene');
  if (name === null) return savedPhoneState() ?? newPhoneState();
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

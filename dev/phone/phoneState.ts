/** Everything about the simulated phone that outlasts a page reload. */
import type { Storage } from '@/ports/storage';

import { type AlarmSystemState, newAlarmSystemState } from '../../test/fakes/alarmSystem';
import { type AppStoreState, newAppStoreState } from '../../test/fakes/appStore';
import type { LocationAnswer } from './location';

/** An empty text means that the browser's own setting applies. */
export interface PhoneSettings {
  /** How far the phone's clock is ahead of the computer's. */
  clockAhead: number;
  zone: string;
  language: string;
  hourCycle: '' | '12' | '24';
  textScale: number;
  platform: 'ios' | 'android';
  locationAnswer: LocationAnswer;
  hasSensor: boolean;
  hasMailAccount: boolean;
  /** Every call from the app to the scheduler fails. Booked rings still sound. */
  schedulerDown: boolean;
  app: 'open' | 'locked' | 'quit';
}

export interface PhoneState {
  settings: PhoneSettings;
  system: AlarmSystemState;
  appStore: AppStoreState;
}

export const newPhoneState = (): PhoneState => ({
  settings: {
    clockAhead: 0,
    zone: '',
    language: '',
    hourCycle: '',
    textScale: 1,
    platform: 'android',
    locationAnswer: 'allowed',
    hasSensor: true,
    hasMailAccount: true,
    schedulerDown: false,
    app: 'open',
  },
  system: newAlarmSystemState(),
  appStore: newAppStoreState(),
});

const PHONE_KEY = 'surerise.phone';
const LOG_KEY = 'surerise.log';

export const savePhoneState = (state: PhoneState) =>
  localStorage.setItem(PHONE_KEY, JSON.stringify(state));

/** The saved state, with defaults for missing fields. */
export function savedPhoneState(): PhoneState {
  const saved: Partial<PhoneState> = JSON.parse(localStorage.getItem(PHONE_KEY) ?? '{}');
  const { settings, system, appStore } = newPhoneState();
  return {
    settings: { ...settings, ...saved.settings },
    system: { ...system, ...saved.system },
    appStore: { ...appStore, ...saved.appStore },
  };
}

/** Removes the phone and the app's data, and nothing that another project keeps on this origin. */
export function wipePhone() {
  const ours = Object.keys(localStorage).filter((key) => key.includes('surerise'));
  ours.forEach((key) => localStorage.removeItem(key));
}

/** Stands in for both the app's storage and the keychain, whose keys differ. */
export const browserStorage: Storage = {
  keys: async () => Object.keys(localStorage),
  read: async (key) => localStorage.getItem(key),
  write: async (key, text) => localStorage.setItem(key, text),
  remove: async (key) => localStorage.removeItem(key),
};

export const browserLogFile = {
  read: async () => localStorage.getItem(LOG_KEY) ?? '',
  write: (text: string) => localStorage.setItem(LOG_KEY, text),
};

/** The production entry, with its real adapters, on a simulated phone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import * as app from '@/App';

import { createSystem, PHONE } from '../../systems';
import { newServices, services } from './services';

const startApp = jest.spyOn(app, 'startApp');

/** Runs the entry again, as a new process would. What it imports stays loaded. */
function runEntry() {
  for (const name of ['@/App', '@/adapters', 'react']) {
    const loaded = jest.requireActual(name);
    jest.doMock(name, () => loaded);
  }
  jest.isolateModules(() => jest.requireActual('@/index'));
}

const moment = {
  get now() {
    return Date.now();
  },
  zone: 'Europe/Berlin',
};

/** Lets time pass, and the app finish what it was doing. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

const user = () => userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

export async function press(name: string | RegExp, role = 'button') {
  await user().press(screen.getAllByRole(role, { name }).at(-1));
  await wait(600);
}

export const phone = {
  system: null,

  async launch() {
    phone.system.appStarted();
    runEntry();
    render(<services.Root />);
    await wait(1000);
  },

  quit() {
    screen.unmount();
    startApp.mock.results.at(-1).value.stop();
    phone.system.appEnded();
  },

  /** With the app closed, until ten seconds into the next ring, which is returned. */
  sleepUntilRing() {
    jest.setSystemTime(Math.ceil(phone.system.nextEventAt() / 1000) * 1000 + 10_000);
    phone.system.catchUp();
    return phone.system.sounding();
  },
};

/** Each test starts on the alarm list of a new install, and may cause no warning. */
export function onNewPhone() {
  let warnings;
  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-10T22:00+01:00') });
    warnings = ['error', 'warn'].map((level) => jest.spyOn(console, level));
    await AsyncStorage.clear();
    phone.system = createSystem(PHONE, { moment, settle: wait });
    phone.system.update({ permission: 'undetermined' });
    const { tones, ...others } = newServices();
    Object.assign(services, others, { alarm: { ...phone.system.module, ...tones } });
    await phone.launch();
    await press('Allow alarms');
  });
  afterEach(() => {
    startApp.mock.results.at(-1).value.stop();
    const messages = warnings.flatMap(({ mock }) => mock.calls.map(([message]) => message));
    warnings.forEach((spy) => spy.mockRestore());
    expect(messages).toEqual([]);
  });
}

/** Mocks of the services behind the adapters. The alarm module runs this platform's core. */
import { createSignal } from '../../fakes/signal';

const listener = (signal) => (handler) => ({ remove: signal.subscribe(handler) });

const accelerometer = createSignal();

/** Each service answers until a test has it refuse or hang. */
export const newServices = () => ({
  store: {
    getState: jest.fn(async () => 'notOwned'),
    getPrice: jest.fn(async () => '$9.99'),
    purchase: jest.fn(async () => 'success'),
    restore: jest.fn(async () => 'owned'),
    requestRating: jest.fn(async () => {}),
    addListener: () => ({ remove() {} }),
  },
  location: {
    hasServicesEnabledAsync: async () => true,
    enableNetworkProviderAsync: async () => {},
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getCurrentPositionAsync: jest.fn(async () => ({
      coords: { latitude: 48.137, longitude: 11.575 },
    })),
  },
  sharing: { shareAsync: jest.fn(async () => {}) },
  mail: { isAvailableAsync: jest.fn(async () => true), composeAsync: jest.fn(async () => {}) },
  tones: { playTone: jest.fn(async () => {}), stopTone: jest.fn(async () => {}) },
  audio: {
    setAudioModeAsync: async () => {},
    createAudioPlayer: jest.fn(() => ({ play() {}, release() {} })),
  },
  files: new Map(),
  keychain: new Map(),
});

export const services = { ...newServices(), accelerometer, alarm: null, Root: null };

/** An object whose calls go to whatever the service is at the time. */
export const forwardTo = (name: string, constants = {}) =>
  new Proxy(constants, {
    get: (_, key) =>
      constants[key] ?? (key === '__esModule' || ((...args) => services[name][key](...args))),
  });

export const sensors = {
  Accelerometer: {
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    addListener: listener(accelerometer),
  },
};

export class File {
  constructor(folder: string, name: string) {
    this.uri = `${folder}/${name}`;
  }
  text = async () => services.files.get(this.uri) ?? '';
  write = (text: string) => void services.files.set(this.uri, text);
}

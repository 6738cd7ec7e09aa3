import * as Location from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 'low' },
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const system = jest.mocked(Location);
const ROME = { coords: { latitude: 41.9, longitude: 12.5 } };

beforeEach(() => {
  jest.resetAllMocks();
  system.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  system.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a refusal asks nothing more', async () => {
  system.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.requestPermission()).toBe(false);
  expect(system.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

test('a position from the last hour is taken with no dialog and no new fix', async () => {
  system.getLastKnownPositionAsync.mockResolvedValue(ROME);
  expect(await location.requestPermission()).toBe(true);
  expect(await location.read()).toEqual({ lat: 41.9, lon: 12.5 });
  expect(system.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 3_600_000 });
  expect(system.enableNetworkProviderAsync).not.toHaveBeenCalled();
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without one, the system’s dialog comes before the reading, and declining it is no refusal', async () => {
  system.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
  system.getCurrentPositionAsync.mockResolvedValue(ROME);
  expect(await location.requestPermission()).toBe(true);
  expect(system.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
  expect(await location.read()).toEqual({ lat: 41.9, lon: 12.5 });
  expect(system.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 'low',
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [true, true, 'allowed'],
  [true, false, 'refused'],
  [false, true, 'switchedOff'],
])('with location on: %s, and allowed: %s, access is %s', async (enabled, granted, access) => {
  system.hasServicesEnabledAsync.mockResolvedValue(enabled);
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await location.access()).toBe(access);
});

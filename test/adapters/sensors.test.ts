import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Accelerometer } from 'expo-sensors';

import { location } from '@/adapters/location';
import { motion } from '@/adapters/motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 'low' },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 41.9, longitude: 12.5 } })),
}));

test('motion is sampled at 50 Hz or more, timed in milliseconds, until it is stopped', () => {
  const sensor = jest.mocked(Accelerometer);
  const remove = jest.fn();
  const handler = jest.fn();
  sensor.addListener.mockReturnValue({ remove });

  const stop = motion.onSample(handler);
  sensor.addListener.mock.lastCall?.[0]({ x: 1, y: 2, z: 3, timestamp: 12.25 });
  stop();

  expect(sensor.setUpdateInterval.mock.lastCall?.[0]).toBeLessThan(20);
  expect(handler).toHaveBeenCalledWith({ x: 1, y: 2, z: 3, atMs: 12_250 });
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([true, false])('the location prompt’s answer is passed on: %s', async (granted) => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

test('the location is one coarse reading', async () => {
  expect(await location.read()).toEqual({ lat: 41.9, lon: 12.5 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 'low' });
});

import { Accelerometer } from 'expo-sensors';

import { motion } from '@/adapters/motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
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

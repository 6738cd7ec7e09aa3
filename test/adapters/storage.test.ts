import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage, storage } from '@/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('what is written can be listed, read and removed', async () => {
  await storage.write('alarms', '[]');

  expect(await storage.keys()).toEqual(['alarms']);
  expect(await storage.read('alarms')).toBe('[]');
  expect(await storage.read('events')).toBeNull();

  await storage.remove('alarms');
  expect(await storage.keys()).toEqual([]);
});

test('secure text is written so that a locked phone can read it', async () => {
  await secureStorage.write('installAt', '1');

  expect(setItemAsync).toHaveBeenCalledWith('installAt', '1', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a failed read does not pass for an empty one', async () => {
  const error = new Error('Locked');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(error);
  jest.mocked(getItemAsync).mockRejectedValueOnce(error);

  await expect(storage.read('alarms')).rejects.toBe(error);
  await expect(secureStorage.read('installAt')).rejects.toBe(error);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage, Storage } from '@/ports/storage';

export const storage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};

/** Stopping a ring launches the app on a locked phone, where the default class cannot be read. */
const WHILE_LOCKED = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  read: (key) => getItemAsync(key, WHILE_LOCKED),
  write: (key, text) => setItemAsync(key, text, WHILE_LOCKED),
};

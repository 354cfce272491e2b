import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore, SecretStore } from '../storage';

export const storage: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};

// The default can't be read while the phone is locked, which is when background tasks run.
const whileLocked = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key, whileLocked),
  write: (key, value) => SecureStore.setItemAsync(key, value, whileLocked),
  remove: (key) => SecureStore.deleteItemAsync(key, whileLocked),
};

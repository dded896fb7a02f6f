import * as ExpoSecureStore from 'expo-secure-store';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Background sync reads the tokens while the phone is locked. */
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychainStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

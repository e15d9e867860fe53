import * as SecureStore from 'expo-secure-store';
import { KeyStoreError } from './storageErrors';

function optionsFor(key: string): SecureStore.SecureStoreOptions {
  return {
    // Never copied to a backup or another phone, and still readable by a sync as the screen locks.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android has one Keystore key for each service, and a write replaces one that it cannot find.
    // Shared, it would let one user's sign-in cost every user their database.
    keychainService: key,
  };
}

function fail(cause: unknown): never {
  throw new KeyStoreError('Secure storage failed', { cause });
}

/** Keys may hold letters, digits, ".", "-" and "_". Null means that the value is gone for good. */
export const secureStorage = {
  get: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, optionsFor(key)).catch(fail),
  set: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, optionsFor(key)).catch(fail),
  remove: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, optionsFor(key)).catch(fail),
};

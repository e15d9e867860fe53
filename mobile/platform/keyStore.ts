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

/** The Keystore or Keychain itself, with one copy of each value. The app uses `secureStorage`. */
export const keyStore = {
  get: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, optionsFor(key)).catch(fail),

  /** Reads the value back, so that nothing comes to depend on one that cannot be read. */
  async set(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, optionsFor(key)).catch(fail);
    if ((await keyStore.get(key)) !== value) throw new KeyStoreError('A value was not stored');
  },

  remove: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, optionsFor(key)).catch(fail),
};

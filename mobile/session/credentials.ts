import { secureStorage } from '@/platform/secureStorage';

const KEY = 'credentials';

/** One value, so that a token can never be paired with another user's database or another server. */
export interface Credentials {
  userId: string;
  storeId: string;
  token: string;
  serverUrl: string;
}

export async function loadCredentials(): Promise<Credentials | null> {
  return JSON.parse((await secureStorage.get(KEY)) ?? 'null');
}

export function saveCredentials(credentials: Credentials): Promise<void> {
  return secureStorage.set(KEY, JSON.stringify(credentials));
}

export function forgetCredentials(): Promise<void> {
  return secureStorage.remove(KEY);
}

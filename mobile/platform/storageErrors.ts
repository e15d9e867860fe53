/** Another tab of this browser has the database open. */
export class DatabaseBusyError extends Error {
  override name = 'DatabaseBusyError';
}

/** The Keystore or Keychain failed to answer. What it holds may well be readable later. */
export class KeyStoreError extends Error {
  override name = 'KeyStoreError';
}

/** The database is there, and the system answers that its key is not. Nothing was changed. */
export class DatabaseKeyLostError extends Error {
  override name = 'DatabaseKeyLostError';

  constructor(readonly storeId: string) {
    super('The key of the database is lost');
  }
}

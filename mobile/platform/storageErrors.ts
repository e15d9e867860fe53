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

// The native modules and the browser's SQLite worker pass on a message, and no code of their own.
const STORAGE_FAILURES = [
  /database or disk is full|disk I\/O error|unable to open database file/i,
  /SQLITE_(FULL|IOERR|CANTOPEN)|ENOSPC|No space left on device|QuotaExceededError/,
  /out of space|enough space/i,
];

/** True when the disk is full or failing, which is the only time that freeing space helps. */
export function isStorageFailure(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { name, code, message, cause } = error as Record<string, unknown>;
  const text = `${name} ${code} ${message}`;
  return STORAGE_FAILURES.some((sign) => sign.test(text)) || isStorageFailure(cause);
}

/** A failure on the phone itself. Each is worded under `problems`, like a refusal. */
export type PhoneFault = 'storage' | 'app_fault';

export function phoneFaultOf(error: unknown): PhoneFault {
  return isStorageFailure(error) ? 'storage' : 'app_fault';
}

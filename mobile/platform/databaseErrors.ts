/** Another tab of this browser has the database open. */
export class DatabaseBusyError extends Error {
  override name = 'DatabaseBusyError';
}

/** The database is there but its key is not. Nothing was changed; only erasing it starts afresh. */
export class DatabaseKeyMissingError extends Error {
  override name = 'DatabaseKeyMissingError';
}

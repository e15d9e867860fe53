import type { Database, InstallationTable } from '../db';

export function readInstallation(db: Database): Promise<InstallationTable> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

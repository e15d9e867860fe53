import {
  hasTable,
  type ClinicKeysTable,
  type CountersTable,
  type Database,
  type UsersTable,
} from '../db';

/** What a restore needs to know of a database. It may be of any release. */
export interface Lineage {
  /** The same in all copies of one installation. */
  secret: string;
  epoch: string;
  /** Rises with every write within an epoch. 0 while the database is empty. */
  writes: number;
  counters: Partial<Record<CountersTable['name'], number>>;
  users: Pick<UsersTable, 'id' | 'passwordHash' | 'deactivatedAt'>[];
  clinicKeys: Pick<ClinicKeysTable, 'id' | 'revokedAt'>[];
}

export async function readLineage(db: Database): Promise<Lineage> {
  const schemes = await db.selectFrom('schemes').select('sequence').execute();
  const counters = await db.selectFrom('counters').select(['name', 'value']).execute();
  // Release 1.0 had no keys.
  const hasKeys = await hasTable(db, 'clinic_keys');
  return {
    clinicKeys: hasKeys
      ? await db.selectFrom('clinicKeys').select(['id', 'revokedAt']).execute()
      : [],
    ...(await db.selectFrom('installation').select(['secret', 'epoch']).executeTakeFirstOrThrow()),
    writes: schemes.reduce((sum, { sequence }) => sum + sequence + 1, 0),
    counters: Object.fromEntries(counters.map(({ name, value }) => [name, value])),
    users: await db.selectFrom('users').select(['id', 'passwordHash', 'deactivatedAt']).execute(),
  };
}

/** The replaced database, if it tells what happened after the backup. Throws if it is another's. */
export function laterThan(backup: Lineage, replaced: Lineage | undefined): Lineage | undefined {
  if (!replaced) return undefined;
  if (replaced.secret !== backup.secret) {
    // A server that was started on a new computer has made an empty one.
    if (replaced.writes === 0) return undefined;
    throw new Error(
      'This backup is of another installation than the database that it would replace. ' +
        'Nothing was changed. To restore it all the same, begin with no database.',
    );
  }
  // Each new epoch raises the device counter.
  const isLater =
    replaced.epoch === backup.epoch
      ? replaced.writes >= backup.writes
      : (replaced.counters.device ?? 0) > (backup.counters.device ?? 0);
  return isLater ? replaced : undefined;
}

import type { DeviceDatabase, Sql } from './connection';
import { rebuildEveryHousehold } from './households';

/**
 * SQL, or a function for a change that SQL cannot make. It need not convert `households.view`,
 * `listings` or `lookups`: they are worked out again after the last migration.
 */
export type Migration = string | ((sql: Sql) => Promise<void>);

/** Append only: a released entry is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  `
  CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- base is the server's copy; view is base with this phone's unsettled work on top, if there is any.
  CREATE TABLE households (
    id TEXT PRIMARY KEY, kebeleId TEXT NOT NULL, stale INTEGER NOT NULL, base TEXT, view TEXT
  );

  CREATE TABLE queue (
    position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, householdId TEXT NOT NULL,
    kebeleId TEXT NOT NULL, kind TEXT NOT NULL, item TEXT NOT NULL, period TEXT, day TEXT NOT NULL,
    headName TEXT NOT NULL, householdNumber TEXT NOT NULL, state TEXT NOT NULL, error TEXT, note TEXT,
    attempts INTEGER NOT NULL, sent INTEGER NOT NULL, ack TEXT, syncedAt INTEGER, settled INTEGER NOT NULL
  );
  CREATE INDEX queue_unsettled ON queue (householdId) WHERE settled = 0;
  CREATE INDEX queue_day ON queue (day);

  CREATE TABLE photos (
    memberId TEXT PRIMARY KEY, householdId TEXT NOT NULL, uri TEXT NOT NULL, state TEXT NOT NULL,
    attempts INTEGER NOT NULL
  );

  CREATE TABLE drafts (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE notices (id INTEGER PRIMARY KEY, householdId TEXT NOT NULL, notice TEXT NOT NULL);

  -- These two are derived from households, and rewritten with them.
  CREATE TABLE listings (
    householdId TEXT PRIMARY KEY, kebeleId TEXT NOT NULL, mergedInto TEXT, headName TEXT NOT NULL,
    village TEXT NOT NULL, searchText TEXT NOT NULL, periodIds TEXT NOT NULL, people TEXT NOT NULL
  );
  CREATE TABLE lookups (
    householdId TEXT NOT NULL, key TEXT NOT NULL, PRIMARY KEY (householdId, key)
  ) WITHOUT ROWID;
  CREATE INDEX lookups_key ON lookups (key);
  `,
];

/** All steps or none: a failed update leaves the database as the previous version of the app had it. */
export function migrate(db: DeviceDatabase, migrations = MIGRATIONS): Promise<void> {
  return db.writeQuietly(async (sql) => {
    const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length)
      throw new Error('The database belongs to a newer version of the app');
    if (version === migrations.length) return;
    for (const migration of migrations.slice(version))
      await (typeof migration === 'string' ? sql.script(migration) : migration(sql));
    await rebuildEveryHousehold(sql);
    await sql.script(`PRAGMA user_version = ${migrations.length}`);
  });
}

import { startCashBook } from './cashMigration';
import type { DeviceDatabase, Sql } from './connection';
import { storeCoverByPerson } from './coverMigration';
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
  `
  -- One status takes the place of three columns that implied it.
  ALTER TABLE queue ADD COLUMN status TEXT NOT NULL DEFAULT 'unsent';
  UPDATE queue SET status = CASE
    WHEN state = 'synced' THEN iif(settled, 'archived', 'accepted')
    WHEN state = 'pending' AND NOT sent THEN 'unsent'
    WHEN state = 'pending' THEN iif(error IS 'blocked', 'blocked', 'sent')
    WHEN attempts >= 5 THEN 'undelivered'
    WHEN error GLOB 'held_*' THEN 'held'
    WHEN error = 'rejected' THEN 'rejected'
    WHEN error IN ('unsupported', 'server_clock') THEN 'deferred'
    ELSE 'refused' END;
  DROP INDEX queue_unsettled;
  ALTER TABLE queue DROP COLUMN state;
  ALTER TABLE queue DROP COLUMN sent;
  ALTER TABLE queue DROP COLUMN settled;
  CREATE INDEX queue_open ON queue (householdId) WHERE status <> 'archived';

  ALTER TABLE photos ADD COLUMN ack TEXT;

  -- The server tells a 1.0 app to update by adding a notice to the user's name.
  UPDATE facts SET value = json_set(value, '$.displayName',
    substr(value ->> 'displayName', 1, instr(value ->> 'displayName', ' ⚠ ') - 1))
  WHERE name = 'profile' AND instr(value ->> 'displayName', ' ⚠ ') > 0;

  INSERT INTO facts SELECT 'retentionClock', value ->> 'lastContact' FROM facts WHERE name = 'clock';
  `,
  `
  -- For the work lists. searchText becomes a JSON list with a line for each member.
  ALTER TABLE listings ADD COLUMN hasMembers INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE listings ADD COLUMN owingUntil TEXT;
  `,
  storeCoverByPerson,
  'CREATE TABLE indigentLists (periodId TEXT PRIMARY KEY, entries TEXT NOT NULL);',
  startCashBook,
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

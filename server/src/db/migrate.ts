import { sql } from 'kysely';
import type { Database } from './database';
import { hasTable, type Engine } from './engine';
import { createTables } from './migrations/0001-tables';
import { addServerState } from './migrations/0002-server-state';
import { nameItemStates } from './migrations/0003-item-states';
import { addMatchKeys } from './migrations/0004-match-keys';
import { storeCoverByPerson } from './migrations/0005-cover';
import { addIndigentLists } from './migrations/0006-indigent-lists';
import { addCashBook } from './migrations/0007-cash-book';
import { addClinicKeys } from './migrations/0008-clinic-keys';
import { addChecks } from './migrations/0009-checks';
import { addTallies } from './migrations/0010-tallies';

/** Append only: a migration's place here is its version. */
const MIGRATIONS = [
  createTables,
  addServerState,
  nameItemStates,
  addMatchKeys,
  storeCoverByPerson,
  addIndigentLists,
  addCashBook,
  addClinicKeys,
  addChecks,
  addTallies,
];
const MIGRATION_LOCK = 0x63626869;

/** The schema's version, if it has one and that is not the latest. */
export async function outdatedVersion(db: Database): Promise<number | undefined> {
  if (!(await hasTable(db, 'migrations'))) return undefined;
  const { rows } = await sql`select version from migrations`.execute(db);
  return rows.length < MIGRATIONS.length ? rows.length : undefined;
}

/**
 * One transaction under one lock, so a crash leaves nothing half made and a second process waits.
 * Kysely's own migrator gives SQLite neither.
 */
export async function migrate(db: Database, engine: Engine): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK}, hashtext(current_schema()))`.execute(
        trx,
      );
    }
    await sql`create table if not exists migrations (version integer primary key)`.execute(trx);
    const { rows: applied } = await sql`select version from migrations`.execute(trx);
    if (applied.length > MIGRATIONS.length) {
      throw new Error('This database was made by a newer version of cbhi. Upgrade to open it.');
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < applied.length) continue;
      await migration(trx, engine);
      await sql`insert into migrations (version) values (${index + 1})`.execute(trx);
    }
  });
}

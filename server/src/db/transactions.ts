import { RefusedError, toInstant } from '@cbhi/domain';
import type { Database } from './database';
import { inLine } from './line';
import type { CountersTable, SchemesTable } from './tables';

/** A write transaction, or the one that `db` already is. */
export function inTransaction<T>(db: Database, work: (trx: Database) => Promise<T>): Promise<T> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

/**
 * A write to one scheme. Raising its sequence first locks its row, so the scheme's writes commit in
 * sequence order, and what `work` reads cannot change under it.
 */
export function inScheme<T>(
  db: Database,
  schemeId: string,
  work: (trx: Database, scheme: SchemesTable) => Promise<T>,
): Promise<T> {
  const write = (): Promise<T> =>
    inTransaction(db, async (trx) => {
      const scheme = await trx
        .updateTable('schemes')
        .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
        .where('id', '=', schemeId)
        .returningAll()
        .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
      return work(trx, scheme);
    });
  // Writes that waited for the lock in PostgreSQL would take every connection, and stop all reading.
  return db.isTransaction ? write() : inLine(db, schemeId, write);
}

/** Several queries that see one moment. */
export function readSnapshot<T>(db: Database, work: (trx: Database) => Promise<T>): Promise<T> {
  if (db.isTransaction) return work(db);
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(work);
}

/** Tells phones that the scheme's reference data changed. Returns the new revision. */
export async function bumpRevision(trx: Database, schemeId: string): Promise<number> {
  const { revision } = await trx
    .updateTable('schemes')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', schemeId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Returns the first of `count` serials. Every scheme shares the row's lock, so take them late. */
export async function takeSerials(
  trx: Database,
  counter: CountersTable['name'],
  count: number,
  now: number,
): Promise<number> {
  const { value } = await trx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', count), movedAt: toInstant(now) }))
    .where('name', '=', counter)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value - count + 1;
}

import { beginEpoch } from '../backup';
import { inTransaction, insertRows, type Tables } from '../db';
import type { RunningServer } from '.';

/** Parents before their children. A record, so that a new table cannot be forgotten. */
const TABLES: Record<keyof Tables, true> = {
  installation: true,
  counters: true,
  schemes: true,
  kebeles: true,
  users: true,
  assignments: true,
  sessions: true,
  authorizationCodes: true,
  signInAttempts: true,
  deliveries: true,
  periodVersions: true,
  households: true,
  members: true,
  memberships: true,
  payments: true,
  refunds: true,
  clinicKeys: true,
  clinicLookups: true,
  handovers: true,
  departures: true,
  tallies: true,
  recounts: true,
  lateChanges: true,
  eligibleHouseholds: true,
  changeLog: true,
  checks: true,
  duplicateFlags: true,
  matchKeys: true,
  syncItems: true,
  indigentEntries: true,
  photos: true,
  waitingPhotos: true,
  fieldEdits: true,
  lastSyncs: true,
};

/**
 * Backs up either kind of database in memory. Returns what restores it: under a new epoch, or with
 * `sameEpoch` as a copied file would.
 */
export async function takeSnapshot(
  { db, clock }: RunningServer,
  { sameEpoch = false } = {},
): Promise<() => Promise<void>> {
  const tables = Object.keys(TABLES) as (keyof Tables)[];
  const copies = await Promise.all(
    tables.map(async (table) => ({
      table,
      rows: await db.selectFrom(table).selectAll().execute(),
    })),
  );
  return () =>
    inTransaction(db, async (trx) => {
      for (const table of [...tables].reverse()) await trx.deleteFrom(table).execute();
      for (const { table, rows } of copies) await insertRows(trx, table, rows);
      if (!sameEpoch) await beginEpoch(trx, clock.serverNow());
    });
}

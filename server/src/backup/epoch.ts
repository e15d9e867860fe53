import { randomBytes } from 'node:crypto';
import { HOUR_MS, toInstant } from '@cbhi/domain';
import { inTransaction, type Database } from '../db';
import { reopenHeldItems } from '../items';
import type { Lineage } from './lineage';

/** Well above what this many woredas issue in a year of ordinary work. */
const LEAST_JUMP = { household: 100_000, device: 1_000 };
const WOREDAS_PER_JUMP = 10;

/** Moves the counters past whatever the lost database can have issued. */
async function skipIssuedNumbers(trx: Database, now: number, later?: Lineage): Promise<void> {
  const woredas = await trx.selectFrom('users').select('schemeId').distinct().execute();
  const scale = Math.max(1, Math.ceil(woredas.length / WOREDAS_PER_JUMP));
  for (const { name, value, movedAt } of await trx.selectFrom('counters').selectAll().execute()) {
    const issued = later?.counters[name];
    // With nothing else to go by, the jump grows with the backup's age, so that a second restore of
    // it lands beyond the first. It grows slowly, because the clock may be years wrong.
    const hours = Math.max(0, now - Date.parse(movedAt)) / HOUR_MS;
    const jumps = issued === undefined ? scale * (1 + Math.log2(1 + hours)) : 1;
    const next = Math.max(value + Math.ceil(LEAST_JUMP[name] * jumps), issued ?? 0);
    await trx
      .updateTable('counters')
      .set({ value: next, movedAt: toInstant(now) })
      .where('name', '=', name)
      .execute();
  }
}

async function carryOverAccess(trx: Database, { users, clinicKeys }: Lineage): Promise<void> {
  for (const { id, revokedAt } of clinicKeys) {
    await trx.updateTable('clinicKeys').set({ revokedAt }).where('id', '=', id).execute();
  }
  for (const { id, ...access } of users) {
    await trx.updateTable('users').set(access).where('id', '=', id).execute();
  }
}

/**
 * Makes a restored database safe to serve: phones learn that they must resend, everyone signs in
 * again, and no number is issued a second time. `later` is the lost database, where it can be read.
 */
export function beginEpoch(db: Database, now: number, later?: Lineage): Promise<string> {
  return inTransaction(db, async (trx) => {
    await skipIssuedNumbers(trx, now, later);
    if (later) await carryOverAccess(trx, later);
    await trx.deleteFrom('authorizationCodes').execute();
    await trx.deleteFrom('sessions').execute();
    await reopenHeldItems(trx);
    const epoch = randomBytes(9).toString('base64url');
    await trx.updateTable('installation').set({ epoch }).execute();
    return epoch;
  });
}

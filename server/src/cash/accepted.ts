import type { CashChange, CashEntry } from '@cbhi/domain';
import { sql } from 'kysely';
import type { Database } from '../db';
import { handoverEntryOf } from './handovers';
import { householdNames, userNames } from './names';

/** An entry, and the officer in whose book it is. */
export type OfficerEntry = CashEntry & { officerId: string };

export interface Selection {
  schemeId: string;
  /** By default, every officer's. */
  userId?: string;
  /** Only what changed after the first of the scheme's sequences, and no later than the second. */
  changed?: [number, number];
  /** Only this many of the newest of each kind. */
  newest?: number;
}

async function loadPaymentChanges(
  db: Database,
  schemeId: string,
  paymentIds: string[],
): Promise<Map<string, CashChange[]>> {
  const rows = await db
    .selectFrom('changeLog')
    .selectAll()
    .where('schemeId', '=', schemeId)
    // Spelt as in the index `change_log_of_payments`, which SQLite would otherwise not use.
    .where(sql<boolean>`entity = 'payment'`)
    .where('entityId', 'in', paymentIds)
    .orderBy('at')
    .orderBy('field')
    .execute();
  const nameOf = await userNames(
    db,
    rows.map(({ userId }) => userId),
  );
  const changes = new Map<string, CashChange[]>();
  for (const { entityId, field, oldValue, newValue, reason, userId, at } of rows) {
    const [from, to, by] = [oldValue ?? undefined, newValue ?? undefined, nameOf(userId)];
    const list = changes.get(entityId) ?? [];
    if (field === 'voidReason') list.push({ what: 'voided', by, at, reason: to });
    if (field === 'amount' || field === 'receiptNumber')
      list.push({ what: field, from, to, by, at, reason: reason ?? undefined });
    changes.set(entityId, list);
  }
  return changes;
}

async function loadReceipts(
  db: Database,
  { schemeId, userId, changed, newest }: Selection,
): Promise<OfficerEntry[]> {
  let query = db.selectFrom('payments').selectAll().where('schemeId', '=', schemeId);
  if (userId) query = query.where('receivedBy', '=', userId);
  if (changed) query = query.where('sequence', '>', changed[0]).where('sequence', '<=', changed[1]);
  if (newest) query = query.orderBy('receivedAt', 'desc').orderBy('id', 'desc').limit(newest);
  const rows = await query.execute();
  if (rows.length === 0) return [];
  const namesOf = await householdNames(db, schemeId, rows);
  const changes = await loadPaymentChanges(
    db,
    schemeId,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({
    id: row.id,
    kind: 'receipt',
    state: row.voidReason === null ? 'recorded' : 'voided',
    method: row.method === 'bank' ? 'bank' : undefined,
    amount: row.amount,
    at: row.receivedAt,
    reference: row.receiptNumber,
    ...namesOf(row),
    changes: changes.get(row.id),
    officerId: row.receivedBy,
  }));
}

export async function loadRefunds(
  db: Database,
  { schemeId, userId, changed, newest }: Selection,
): Promise<OfficerEntry[]> {
  let query = db.selectFrom('refunds').selectAll().where('schemeId', '=', schemeId);
  if (userId) query = query.where('refundedBy', '=', userId);
  if (changed) query = query.where('sequence', '>', changed[0]).where('sequence', '<=', changed[1]);
  if (newest) query = query.orderBy('refundedAt', 'desc').orderBy('id', 'desc').limit(newest);
  const rows = await query.execute();
  const namesOf = await householdNames(db, schemeId, rows);
  return rows.map((row) => ({
    id: row.id,
    kind: 'refund',
    state: 'recorded',
    amount: row.amount,
    at: row.refundedAt,
    ...namesOf(row),
    officerId: row.refundedBy,
  }));
}

export async function loadHandovers(
  db: Database,
  { schemeId, userId, changed, newest }: Selection,
  only: { unconfirmed?: boolean } = {},
): Promise<OfficerEntry[]> {
  let query = db.selectFrom('handovers').selectAll().where('schemeId', '=', schemeId);
  if (userId) query = query.where('handedBy', '=', userId);
  if (only.unconfirmed) query = query.where('counted', 'is', null);
  if (changed) query = query.where('sequence', '>', changed[0]).where('sequence', '<=', changed[1]);
  if (newest) query = query.orderBy('handedAt', 'desc').orderBy('id', 'desc').limit(newest);
  const rows = await query.execute();
  return rows.map((row) => ({ ...handoverEntryOf(row), officerId: row.handedBy }));
}

/** The entries whose work the server has accepted, in no set order. */
export async function loadAccepted(db: Database, selection: Selection): Promise<OfficerEntry[]> {
  return [
    ...(await loadReceipts(db, selection)),
    ...(await loadRefunds(db, selection)),
    ...(await loadHandovers(db, selection)),
  ];
}

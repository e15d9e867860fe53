import {
  addisDay,
  checksOfReceipts,
  DAY_MS,
  IMPORT_USER_ID,
  receiptKey,
  toInstant,
  type CashEntry,
  type Check,
} from '@cbhi/domain';
import { sql } from 'kysely';
import { loadUnacceptedCash, type OfficerEntry } from '../cash';
import { readRows, type Database } from '../db';
import { loadChanges } from '../households';
import { loadPeriods } from '../reference';
import { listIndigentCases } from './indigent-cases';

/** Far enough to see a whole campaign, and near enough that a reprinted book's numbers are new. */
const RECEIPT_DAYS = 365;

async function findSharedCards(db: Database, schemeId: string): Promise<Check[]> {
  const cards = db
    .selectFrom('matchKeys')
    // "!" follows the space that ends the prefix.
    .where('key', '>', 'card ')
    .where('key', '<', 'card!')
    .where('schemeId', '=', schemeId);
  const shared = await cards
    .select('key')
    .groupBy('key')
    .having((eb) => eb.fn.countAll(), '>', 1)
    .execute();
  const holders = await db
    .selectFrom('matchKeys')
    .select(['key', 'householdId'])
    .where(
      'key',
      'in',
      shared.map(({ key }) => key),
    )
    .where('schemeId', '=', schemeId)
    .execute();
  const ids = holders.map(({ householdId }) => householdId);
  const households = await db
    .selectFrom('households')
    .select(['id', 'cardNumber', 'mergedInto', 'createdAt', 'createdBy'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  const edits = (await loadChanges(db, schemeId, ids)).filter((one) => one.field === 'cardNumber');
  const lastEdits = new Map(edits.map((edit) => [edit.entityId, edit]));
  const keys = new Map(holders.map(({ householdId, key }) => [householdId, key]));

  const usesByKey = new Map<
    string,
    (Omit<Check, 'kind' | 'key' | 'householdIds'> & { id: string })[]
  >();
  for (const { id, cardNumber, mergedInto, createdAt, createdBy } of households) {
    if (mergedInto) continue;
    const { at, userId } = lastEdits.get(id) ?? { at: createdAt, userId: createdBy };
    const key = keys.get(id) as string;
    const use = { id, at, userId, facts: { reference: cardNumber ?? undefined } };
    usesByKey.set(key, [...(usesByKey.get(key) ?? []), use]);
  }
  return [...usesByKey].flatMap(([key, uses]): Check[] => {
    uses.sort((a, b) => (a.at + a.id).localeCompare(b.at + b.id));
    const latest = uses.findLast(({ userId }) => userId !== IMPORT_USER_ID);
    if (!latest || uses.length < 2) return [];
    const { id, ...use } = latest;
    const householdIds = uses.map((one) => one.id);
    return [
      { ...use, kind: 'card_twice', key: `${key} ${householdIds} ${id} ${use.at}`, householdIds },
    ];
  });
}

async function findIndigentCases(db: Database, schemeId: string, now: number): Promise<Check[]> {
  const checks: Check[] = [];
  for (const period of await loadPeriods(db, { schemeId, role: 'supervisor' })) {
    if (period.coverageEnd < addisDay(now)) continue;
    for (const { kind, key, uses } of await listIndigentCases(db, period)) {
      const { enrolledAt: at, enrolledBy: userId, reference } = uses.at(-1)!;
      checks.push({
        kind: kind === 'off_list' ? 'reference_off_list' : 'reference_twice',
        key: `${key} ${reference}`,
        at,
        userId,
        householdIds: uses.map((use) => use.householdId),
        facts: { reference },
      });
    }
  }
  return checks;
}

async function findVoids(db: Database, schemeId: string): Promise<Check[]> {
  const voids = await db
    .selectFrom('changeLog')
    .select(['entityId', 'at', 'userId'])
    .where('schemeId', '=', schemeId)
    // Spelt as in the index `change_log_of_payments`, which SQLite would otherwise not use.
    .where(sql<boolean>`entity = 'payment'`)
    .where('field', '=', 'voidReason')
    .execute();
  const byId = new Map(voids.map(({ entityId, ...made }) => [entityId, made]));
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'householdId', 'amount', 'receiptNumber', 'voidReason'])
    .where('schemeId', '=', schemeId)
    .where('id', 'in', [...byId.keys()])
    .execute();
  return payments.map(({ id, householdId, amount, receiptNumber, voidReason }) => ({
    kind: 'void',
    key: id,
    ...byId.get(id)!,
    householdIds: [householdId],
    facts: { amount, reference: receiptNumber, reason: voidReason ?? undefined },
  }));
}

/** A receipt counts as written whatever became of its work. */
async function findReceiptGaps(
  db: Database,
  schemeId: string,
  unaccepted: OfficerEntry[],
  now: number,
): Promise<Check[]> {
  const since = toInstant(now - RECEIPT_DAYS * DAY_MS);
  const written = await readRows(
    db,
    db.selectFrom('payments').where('schemeId', '=', schemeId).where('receivedAt', '>', since),
    ['receiptNumber', 'receiptKey', 'receivedBy', 'receivedAt'],
  );
  for (const { kind, reference, officerId: receivedBy, at: receivedAt } of unaccepted) {
    if (kind !== 'receipt' || !reference || receivedAt <= since) continue;
    written.push({
      receiptNumber: reference,
      receiptKey: receiptKey(reference),
      receivedBy,
      receivedAt,
    });
  }
  return checksOfReceipts(written);
}

function checkOfDiscard(entry: CashEntry & { officerId: string }): Check {
  const { id, at, officerId: userId, headName: person, amount, reference, fate } = entry;
  const facts = { person, amount, reference, fate };
  const householdIds = entry.householdId ? [entry.householdId] : [];
  return { kind: 'discarded_cash', key: `${userId} ${id}`, at, userId, householdIds, facts };
}

/**
 * The checks that follow from the records as they stand, and that go away when those are put right.
 * The others are stored as the work arrives. Call it inside a snapshot.
 */
export async function findChecks(db: Database, schemeId: string, now: number): Promise<Check[]> {
  const unaccepted = await loadUnacceptedCash(db, schemeId);
  return [
    ...(await findSharedCards(db, schemeId)),
    ...(await findIndigentCases(db, schemeId, now)),
    ...(await findVoids(db, schemeId)),
    ...(await findReceiptGaps(db, schemeId, unaccepted, now)),
    ...unaccepted.filter(({ state }) => state === 'discarded').map(checkOfDiscard),
  ];
}

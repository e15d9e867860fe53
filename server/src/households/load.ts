import type { Household, Membership } from '@cbhi/domain';
import type { Database } from '../db';

function splitIds(ids: string): string[] {
  return ids === '' ? [] : ids.split(' ');
}

// prettier-ignore
export const HOUSEHOLD_COLUMNS = [
  'id', 'householdNumber', 'temporaryNumber', 'kebeleId', 'village', 'cardNumber', 'lat', 'lng',
  'createdBy', 'createdAt', 'updatedAt', 'version', 'mergedInto',
] as const;

// prettier-ignore
const MEMBER_COLUMNS = [
  'householdId', 'position', 'id', 'fullName', 'sex', 'dateOfBirth', 'dobEstimated', 'relationship',
  'phone', 'removedReason', 'mergedInto',
] as const;

// prettier-ignore
const PAYMENT_COLUMNS = [
  'membershipId', 'position', 'id', 'receiptNumber', 'amount', 'receivedBy', 'receivedAt', 'voidReason',
] as const;

type HouseholdRow = Omit<Household, 'members' | 'memberships'>;

/** Gives household rows their members, memberships and payments, in three queries. */
export async function withChildren(
  db: Database,
  schemeId: string,
  rows: HouseholdRow[],
): Promise<Household[]> {
  if (rows.length === 0) return [];
  const households = new Map(
    rows.map((row): [string, Household] => [row.id, { ...row, members: [], memberships: [] }]),
  );
  const ids = [...households.keys()];
  const members = await db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('schemeId', '=', schemeId)
    .where('householdId', 'in', ids)
    .execute();
  for (const row of members) {
    // Spelt out, since a rest pattern would take as long as the query.
    (households.get(row.householdId) as Household).members[row.position] = {
      id: row.id,
      fullName: row.fullName,
      sex: row.sex,
      dateOfBirth: row.dateOfBirth,
      dobEstimated: row.dobEstimated === 1,
      relationship: row.relationship,
      phone: row.phone,
      removedReason: row.removedReason,
      mergedInto: row.mergedInto,
    };
  }

  const memberships = new Map<string, Membership>();
  const membershipRows = await db
    .selectFrom('memberships')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .where('householdId', 'in', ids)
    .execute();
  for (const { schemeId: _schemeId, householdId, position, ...row } of membershipRows) {
    const membership = {
      ...row,
      addedMemberIds: splitIds(row.addedMemberIds),
      replacementIds: splitIds(row.replacementIds),
      late: row.late === 1,
      payments: [],
    };
    memberships.set(row.id, membership);
    (households.get(householdId) as Household).memberships[position] = membership;
  }

  const payments = await db
    .selectFrom('payments')
    .select(PAYMENT_COLUMNS)
    .where('schemeId', '=', schemeId)
    .where('householdId', 'in', ids)
    .execute();
  for (const { membershipId, position, ...payment } of payments) {
    (memberships.get(membershipId) as Membership).payments[position] = payment;
  }
  return [...households.values()];
}

/** In no set order. Call it inside a transaction or snapshot, since it takes several queries. */
export async function loadHouseholds(
  db: Database,
  schemeId: string,
  ids: readonly string[],
): Promise<Household[]> {
  const rows = await db
    .selectFrom('households')
    .select(HOUSEHOLD_COLUMNS)
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
  return withChildren(db, schemeId, rows);
}

/** The households that hold these records, of whatever table, and those that they were merged into. */
export async function loadOwners(
  db: Database,
  schemeId: string,
  recordIds: readonly string[],
): Promise<Household[]> {
  let wanted = [...recordIds];
  for (const table of ['members', 'memberships', 'payments'] as const) {
    const rows = await db
      .selectFrom(table)
      .select('householdId')
      .where('schemeId', '=', schemeId)
      .where('id', 'in', recordIds)
      .execute();
    wanted = wanted.concat(rows.map((row) => row.householdId));
  }
  const owners = new Map<string, Household>();
  while (wanted.length > 0) {
    const found = await loadHouseholds(db, schemeId, wanted);
    found.forEach((household) => owners.set(household.id, household));
    wanted = found.flatMap(({ mergedInto }) =>
      mergedInto && !owners.has(mergedInto) ? [mergedInto] : [],
    );
  }
  return [...owners.values()];
}

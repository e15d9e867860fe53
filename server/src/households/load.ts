import type { Household, Membership } from '@cbhi/domain';
import { readRows, type Database } from '../db';
import { CHILD_TABLES } from './children';
import {
  MEMBER_COLUMNS,
  memberOf,
  MEMBERSHIP_COLUMNS,
  membershipOf,
  PAYMENT_COLUMNS,
  paymentOf,
} from './from-rows';

// prettier-ignore
export const HOUSEHOLD_COLUMNS = [
  'id', 'householdNumber', 'temporaryNumber', 'kebeleId', 'village', 'cardNumber', 'lat', 'lng',
  'createdBy', 'createdAt', 'updatedAt', 'version', 'mergedInto', 'splitFrom', 'formerKebeles',
] as const;

type HouseholdRow = Omit<Household, 'members' | 'memberships' | 'formerKebeles'> & {
  formerKebeles: string;
};

/** Gives household rows their members, memberships and money, in four queries. */
export async function withChildren(
  db: Database,
  schemeId: string,
  rows: HouseholdRow[],
): Promise<Household[]> {
  if (rows.length === 0) return [];
  const households = new Map(
    rows.map((row): [string, Household] => [
      row.id,
      { members: [], memberships: [], ...row, formerKebeles: JSON.parse(row.formerKebeles) },
    ]),
  );
  const ids = [...households.keys()];
  const members = await readRows(
    db,
    db.selectFrom('members').where('schemeId', '=', schemeId).where('householdId', 'in', ids),
    MEMBER_COLUMNS,
  );
  for (const row of members)
    (households.get(row.householdId) as Household).members[row.position] = memberOf(row);

  const memberships = new Map<string, Membership>();
  const membershipRows = await readRows(
    db,
    db.selectFrom('memberships').where('schemeId', '=', schemeId).where('householdId', 'in', ids),
    MEMBERSHIP_COLUMNS,
  );
  for (const row of membershipRows) {
    const household = households.get(row.householdId) as Household;
    const membership = membershipOf(row, household.members);
    memberships.set(row.id, membership);
    household.memberships[row.position] = membership;
  }

  const payments = await readRows(
    db,
    db.selectFrom('payments').where('schemeId', '=', schemeId).where('householdId', 'in', ids),
    PAYMENT_COLUMNS,
  );
  for (const row of payments)
    (memberships.get(row.membershipId) as Membership).payments[row.position] = paymentOf(row);

  const refunds = await db
    .selectFrom('refunds')
    .select(['membershipId', 'position', 'id', 'amount', 'refundedBy', 'refundedAt'])
    .where('schemeId', '=', schemeId)
    .where('householdId', 'in', ids)
    .execute();
  for (const { membershipId, position, ...refund } of refunds) {
    (memberships.get(membershipId) as Membership).refunds[position] = refund;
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

/** The households that hold these records, of whatever table, and any that the records were merged or moved into. */
export async function loadOwners(
  db: Database,
  schemeId: string,
  recordIds: readonly string[],
): Promise<Household[]> {
  const owners = new Map<string, Household>();
  const named = new Set<string>();
  for (let wanted = [...recordIds]; wanted.length > 0;) {
    wanted.forEach((id) => named.add(id));
    let householdIds = wanted;
    for (const table of CHILD_TABLES) {
      const rows = await db
        .selectFrom(table)
        .select('householdId')
        .where('schemeId', '=', schemeId)
        .where('id', 'in', wanted)
        .execute();
      householdIds = householdIds.concat(rows.map((row) => row.householdId));
    }
    const found = await loadHouseholds(
      db,
      schemeId,
      householdIds.filter((id) => !owners.has(id)),
    );
    found.forEach((household) => owners.set(household.id, household));
    wanted = [...owners.values()]
      .flatMap((household) => [household, ...household.members.filter(({ id }) => named.has(id))])
      .flatMap(({ mergedInto }) => (mergedInto && !named.has(mergedInto) ? mergedInto : []));
  }
  return [...owners.values()];
}

import { unpackPlaces, type Change, type Household } from '@cbhi/domain';
import type { TestServer } from '@cbhi/server/testing';
import { firstAmountOf } from './pockets';

export interface ServerState {
  households: Household[];
  /** In the words that deeds use. A record that is held twice appears twice. */
  facts: string[];
}

function without<Row extends object, Key extends keyof Row>(
  row: Row,
  ...keys: Key[]
): Omit<Row, Key> {
  const kept = Object.entries(row).filter(([key]) => !keys.includes(key as Key));
  return Object.fromEntries(kept) as Omit<Row, Key>;
}

const SET_BY_AN_EDIT = /^(Village |0900)\d+$/;

/**
 * An edit is known by its value, since a merge can send it to another record. It is logged as a new
 * value, or, when a later edit overruled it, as an old one that never stood.
 */
function editFacts(changes: Change[]): string[] {
  const edits = changes.flatMap(({ field, entityId, oldValue, newValue }) => {
    const overruled =
      SET_BY_AN_EDIT.test(oldValue ?? '') && !changes.some((one) => one.newValue === oldValue);
    const value = (overruled ? oldValue : newValue) ?? '';
    if (!SET_BY_AN_EDIT.test(value)) return [];
    // A new head with no phone is given the family's, which is logged just like an edit.
    const mayBeInherited =
      oldValue === null &&
      changes.some((one) => one.entityId === entityId && one.newValue === 'head');
    return { fact: `${field} ${value}`, mayBeInherited };
  });
  const certain = edits.filter((edit) => !edit.mayBeInherited).map(({ fact }) => fact);
  const others = edits.map(({ fact }) => fact).filter((fact) => !certain.includes(fact));
  return [...certain, ...new Set(others)];
}

/** Read straight from the tables, so that a fault in the server's own reading cannot hide itself. */
export async function readServerState({ db, userIds }: TestServer): Promise<ServerState> {
  const households = await db.selectFrom('households').selectAll().execute();
  const members = await db.selectFrom('members').selectAll().orderBy('position').execute();
  const memberships = await db.selectFrom('memberships').selectAll().orderBy('position').execute();
  const payments = await db.selectFrom('payments').selectAll().orderBy('position').execute();
  const refunds = await db.selectFrom('refunds').selectAll().orderBy('position').execute();
  // A phone passed on by a merge is no officer's edit.
  const changes = await db
    .selectFrom('changeLog')
    .selectAll()
    .where('userId', '!=', userIds.supervisor)
    .execute();
  const placement = ['schemeId', 'householdId', 'position'] as const;
  return {
    households: households.map((household) => {
      const own = members
        .filter(({ householdId }) => householdId === household.id)
        .map((member) => ({
          ...without(member, ...placement, 'kebeleId'),
          dobEstimated: member.dobEstimated === 1,
          disabled: member.disabled === 1,
          keptCover: JSON.parse(member.keptCover),
        }));
      return {
        ...without(household, 'schemeId', 'sequence'),
        formerKebeles: JSON.parse(household.formerKebeles),
        members: own,
        memberships: memberships
          .filter(({ householdId }) => householdId === household.id)
          .map((membership) => ({
            ...without(membership, ...placement),
            late: membership.late === 1,
            imported: membership.imported === 1,
            noRefund: membership.noRefund === 1,
            places: unpackPlaces(JSON.parse(membership.places), own),
            payments: payments
              .filter(({ membershipId }) => membershipId === membership.id)
              .map((one) =>
                without(one, ...placement, 'membershipId', 'periodId', 'receiptKey', 'sequence'),
              ),
            refunds: refunds
              .filter(({ membershipId }) => membershipId === membership.id)
              .map((one) => without(one, ...placement, 'membershipId', 'sequence')),
          })),
      };
    }),
    facts: [
      ...households.map(({ id }) => `household ${id}`),
      ...members.map(({ id }) => `member ${id}`),
      ...memberships.map(({ id }) => `membership ${id}`),
      ...payments.map(
        (one) => `payment ${firstAmountOf(one.amount)} ${one.receiptNumber} ${one.receivedBy}`,
      ),
      ...editFacts(changes),
    ],
  };
}

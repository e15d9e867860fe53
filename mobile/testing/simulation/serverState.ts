import type { Household } from '@cbhi/domain';
import type { TestServer } from '@cbhi/server/testing';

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

/** Read straight from the tables, so that a fault in the server's own reading cannot hide itself. */
export async function readServerState({ db }: TestServer): Promise<ServerState> {
  const households = await db.selectFrom('households').selectAll().execute();
  const members = await db.selectFrom('members').selectAll().orderBy('position').execute();
  const memberships = await db.selectFrom('memberships').selectAll().orderBy('position').execute();
  const payments = await db.selectFrom('payments').selectAll().orderBy('position').execute();
  const changes = await db.selectFrom('changeLog').selectAll().execute();
  const placement = ['schemeId', 'householdId', 'position'] as const;
  return {
    households: households.map((household) => ({
      ...without(household, 'schemeId', 'sequence'),
      members: members
        .filter(({ householdId }) => householdId === household.id)
        .map((member) => ({
          ...without(member, ...placement, 'kebeleId'),
          dobEstimated: member.dobEstimated === 1,
        })),
      memberships: memberships
        .filter(({ householdId }) => householdId === household.id)
        .map((membership) => ({
          ...without(membership, ...placement),
          late: membership.late === 1,
          addedMemberIds: membership.addedMemberIds.split(' ').filter(Boolean),
          payments: payments
            .filter(({ membershipId }) => membershipId === membership.id)
            .map((one) => without(one, ...placement, 'membershipId', 'periodId', 'receiptKey')),
        })),
    })),
    facts: [
      ...households.map(({ id }) => `household ${id}`),
      ...members.map(({ id }) => `member ${id}`),
      ...memberships.map(({ id }) => `membership ${id}`),
      ...payments.map((one) => `payment ${one.amount} ${one.receiptNumber} ${one.receivedBy}`),
      ...changes.flatMap(({ field, entityId, newValue }) => {
        if (field === 'phone') return `edit ${entityId} ${newValue}`;
        return field === 'village' ? `village ${newValue}` : [];
      }),
    ],
  };
}

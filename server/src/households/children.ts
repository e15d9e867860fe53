import { packPlaces, receiptKey, type Household } from '@cbhi/domain';
import type { Bit, Tables } from '../db';

export const CHILD_TABLES = ['members', 'memberships', 'payments', 'refunds'] as const;
export type Children = {
  [Table in (typeof CHILD_TABLES)[number]]: Omit<Tables[Table], 'sequence'>[];
};

const bit = (flag: boolean): Bit => (flag ? 1 : 0);

/**
 * The rows that hold these households' members, memberships and money. New fields go before a spread:
 * Node 20 takes twenty times as long over an object that starts with one and then grows.
 */
export function childRowsOf(schemeId: string, households: readonly Household[]): Children {
  const rows: Children = { members: [], memberships: [], payments: [], refunds: [] };
  for (const { id: householdId, kebeleId, members, memberships } of households) {
    members.forEach((member, position) => {
      rows.members.push({
        schemeId,
        householdId,
        kebeleId,
        position,
        ...member,
        dobEstimated: bit(member.dobEstimated),
        disabled: bit(member.disabled),
        keptCover: JSON.stringify(member.keptCover),
      });
    });
    memberships.forEach(({ payments, refunds, ...membership }, position) => {
      const parent = { schemeId, householdId, membershipId: membership.id };
      rows.memberships.push({
        schemeId,
        householdId,
        position,
        ...membership,
        places: JSON.stringify(packPlaces(membership.places, members)),
        imported: bit(membership.imported),
        late: bit(membership.late),
        noRefund: bit(membership.noRefund),
      });
      payments.forEach((payment, position) => {
        rows.payments.push({
          periodId: membership.periodId,
          position,
          receiptKey: receiptKey(payment.receiptNumber),
          ...parent,
          ...payment,
        });
      });
      refunds.forEach((refund, position) => rows.refunds.push({ ...refund, ...parent, position }));
    });
  }
  return rows;
}

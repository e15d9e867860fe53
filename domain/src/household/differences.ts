import type { IsoDate } from '../values/dates';
import type { Santim } from '../values/money';
import { accountOf } from './account';
import { findById } from './members';
import { isLive } from './membership';
import type { Household } from './model';

export type MembershipDifference =
  | { field: 'premiumDue' | 'premiumPaid'; from: Santim; to: Santim }
  | { field: 'coverageEnd'; from: IsoDate; to: IsoDate }
  | { field: 'cancelled' };

/** Where the server's memberships overrule what the officer saw, and so may have told the family. */
export function membershipDifferences(shown: Household, actual: Household): MembershipDifference[] {
  return shown.memberships.flatMap((before): MembershipDifference[] => {
    const after = findById(actual.memberships, before.id);
    if (!after) return [];
    if (!isLive(after)) return isLive(before) ? [{ field: 'cancelled' }] : [];
    const [was, is] = [accountOf(shown, before), accountOf(actual, after)];
    const compared = [
      { field: 'premiumDue', from: was.price.total, to: is.price.total },
      {
        field: 'premiumPaid',
        from: was.premiumPaid,
        to: is.premiumPaid,
      },
      { field: 'coverageEnd', from: before.coverageEnd, to: after.coverageEnd },
    ] as const;
    return compared.filter(({ from, to }) => from !== to);
  });
}

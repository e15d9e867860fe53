import { accountOf } from '../household/account';
import { findById, replaceById } from '../household/members';
import type { Family } from '../household/membership';
import type { Membership } from '../household/model';
import { asOf } from '../household/places';
import type { Problem } from '../problems';
import { addisDayOf } from '../values/dates';
import { sumOf, type Santim } from '../values/money';

function owedBackBeforeRefunds(family: Family, membershipId: string): Santim {
  const membership = findById(family.memberships, membershipId);
  if (!membership) return 0;
  const unrefunded = { ...membership, refunds: [] };
  const memberships = replaceById(family.memberships, unrefunded);
  return accountOf({ ...family, memberships }, unrefunded).owedBack;
}

/** What was paid out above what was owed back, as when two phones each refund one family. */
export function overRefunded(family: Family, membership: Membership): Santim {
  const { id, refunds } = membership;
  const lastDay = refunds
    .map(({ refundedAt }) => addisDayOf(refundedAt))
    .sort()
    .pop();
  if (!lastDay) return 0;
  // A dependent who joins afterwards does not make a refund wrong, and a repayment puts one right.
  const owed = [asOf(family, lastDay), family].map((one) => owedBackBeforeRefunds(one, id));
  return Math.max(0, sumOf(refunds, ({ amount }) => amount) - Math.max(...owed));
}

/** For a refund that is being entered. One that has been paid out already is not checked by it. */
export function refundProblem(amount: Santim, owedBack: Santim): Problem | null {
  if (amount === 0) return 'amount_required';
  return amount > owedBack ? 'refund_too_large' : null;
}

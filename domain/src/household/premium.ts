import type { Santim } from '../values/money';
import type { MembershipType, PremiumTerms } from './model';

export interface PremiumQuote {
  household: Santim;
  extraMembers: number;
  extra: Santim;
  total: Santim;
}

/** The itemised premium for a household of this many active members, head included. */
export function quotePremium(
  terms: PremiumTerms,
  type: MembershipType,
  memberCount: number,
): PremiumQuote {
  if (type === 'indigent') return { household: 0, extraMembers: 0, extra: 0, total: 0 };
  const extraMembers = Math.max(0, memberCount - terms.includedMembers);
  const extra = extraMembers * terms.premiumPerExtraMember;
  const household = terms.premiumPerHousehold;
  return { household, extraMembers, extra, total: household + extra };
}

import { findById, type PremiumTerms, type Price } from '@cbhi/domain';
import type { Wording } from './format';

export interface PriceRow {
  label: string;
  value: string;
  /** The extra person whom the row is for. */
  memberId?: string;
}

/** Who costs what. A scheme that charges nothing for extra people does not list them. */
export function priceRows(
  { lines }: Price,
  { extraRule, includedMembers }: Pick<PremiumTerms, 'extraRule' | 'includedMembers'>,
  people: readonly { id: string; fullName: string }[],
  { t, format }: Wording,
): PriceRow[] {
  return lines.flatMap(({ kind, amount, memberIds: [memberId] }): PriceRow | [] => {
    const value = format.money(amount);
    if (kind === 'registration') return { label: t('membership.registrationFee'), value };
    if (kind === 'extra') {
      const name = findById(people, memberId)?.fullName;
      return amount > 0 ? { label: t('membership.extraPerson', { name }), value, memberId } : [];
    }
    const label =
      extraRule === 'core_family'
        ? t('membership.coreFamily')
        : t('membership.householdPremium', { n: includedMembers });
    return { label, value };
  });
}

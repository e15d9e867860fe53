import {
  findBand,
  mayLeaveOut,
  priceOf,
  termsOf,
  valueOrThrow,
  type MembershipKind,
  type Period,
  type PremiumTerms,
  type Price,
  type PricedPerson,
} from '@cbhi/domain';

export interface SalePerson extends PricedPerson {
  fullName: string;
}

/** What the officer chooses about a paying family's price. */
export interface SaleChoices {
  band?: string | null;
  leftOutIds?: string[];
}

/** A membership as it would be sold to a paying family now. */
export interface Sale {
  terms: PremiumTerms & { band: string | null };
  price: Price;
  people: SalePerson[];
  /** The extra people whom the family may leave out, and those whom it does. */
  optionalIds: string[];
  leftOutIds: string[];
}

/** A choice that no longer applies lapses: a band that the period lacks, or someone who is now core family. */
export function saleOf(
  period: Period,
  kind: MembershipKind,
  choices: SaleChoices,
  people: SalePerson[],
): Sale {
  const band = choices.band ? findBand(period, choices.band) : undefined;
  const terms = valueOrThrow(termsOf(period, band?.name, kind));
  const optionalIds = people
    .filter((person) => terms.premiumPerExtraMember > 0 && mayLeaveOut(person, period))
    .map(({ id }) => id);
  const leftOutIds = optionalIds.filter((id) => choices.leftOutIds?.includes(id));
  const price = priceOf(
    { ...terms, type: 'paying', coverageStart: period.coverageStart },
    people.filter(({ id }) => !leftOutIds.includes(id)),
  );
  return { terms, price, people, optionalIds, leftOutIds };
}

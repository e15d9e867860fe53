import { sumCash } from '../cash';
import { accountOf, highestPrice } from '../household/account';
import { allocate, type Allocation } from '../household/allocation';
import { findById, replaceById } from '../household/members';
import { isLive, type Family } from '../household/membership';
import type { Member, Membership, Payment } from '../household/model';
import { occupantsOf } from '../household/places';
import { extraIdsOf, priceOf, type PriceLine } from '../household/premium';
import { sumOf, type Santim } from '../values/money';
import type { Figure, Figures } from './figures';

/** Figures, and the officer for whom they count. */
export type Credit = [officerId: string, figures: Partial<Figures>];

export function personFigure({ sex }: Member, extra: boolean): Figure {
  if (extra) return sex === 'M' ? 'extraMale' : 'extraFemale';
  return sex === 'M' ? 'coreMale' : 'coreFemale';
}

/** A record that was merged or moved is counted where its person is now. */
function coveredMembers(family: Family, { shares }: Allocation): Member[] {
  return shares.flatMap(({ memberId, paidFor }) => {
    const member = findById(family.members, memberId) as Member;
    return paidFor && !member.mergedInto ? member : [];
  });
}

/** The price, had the household been a paying one. A death lowers it no more than it refunds. */
function subsidyOf(family: Family, membership: Membership): Santim {
  const paying: Membership = { ...membership, type: 'paying' };
  const payingFamily = { ...family, memberships: replaceById(family.memberships, paying) };
  return Math.max(allocate(payingFamily, paying).price.total, highestPrice(payingFamily, paying));
}

function householdFigures(
  family: Family,
  membership: Membership,
  { soldPaidFor, shares }: Allocation,
): Partial<Figures> {
  const occupants = occupantsOf(family, membership);
  if (!soldPaidFor) return { partPaid: Number(shares.length > 0) };
  const [first] = occupants;
  // Everybody on it was entered in error.
  if (!first) return {};
  const head = occupants.find(({ relationship }) => relationship === 'head') ?? first;
  const indigent = membership.type === 'indigent';
  const kind = membership.kind === 'new' ? 'new' : 'renewed';
  return {
    [`${kind}${indigent ? 'Indigent' : 'Paying'}`]: 1,
    [findById(family.members, head.id)?.sex === 'M' ? 'maleHeads' : 'femaleHeads']: 1,
    subsidy: indigent ? subsidyOf(family, membership) : 0,
  };
}

/** What the scheme keeps goes to the contribution first, then the fee, then the extra members. */
function moneyFigures(
  family: Family,
  membership: Membership,
  { paid, price, outstanding }: Allocation,
): Partial<Figures> {
  const { owedBack } = accountOf(family, membership);
  const charged = (kind: PriceLine['kind']): Santim =>
    sumOf(price.lines, (line) => (line.kind === kind ? line.amount : 0));
  const kept = paid - owedBack;
  const contributions = Math.min(kept, charged('household'));
  const fees = Math.min(kept - contributions, charged('registration'));
  return { contributions, fees, extraCharges: kept - contributions - fees, outstanding, owedBack };
}

export function paymentFigures({ amount, method, voidReason }: Payment): Partial<Figures> {
  if (voidReason !== null) return { records: 1, voided: amount };
  const cash = sumCash([{ kind: 'receipt', state: 'recorded', method, amount }]).received;
  return { records: 1, cash, bank: amount - cash };
}

export interface Standing {
  credit: Credit;
  coveredIds: string[];
}

/** What one membership adds to a report, for the officer who sold it. */
export function standingOf(family: Family, membership: Membership): Standing {
  const { enrolledBy, kind, type, late } = membership;
  const allocation = allocate(family, membership);
  const covered = coveredMembers(family, allocation);
  const figures: Partial<Figures> = { records: 1, ...moneyFigures(family, membership, allocation) };
  if (isLive(membership)) {
    Object.assign(figures, householdFigures(family, membership, allocation));
    figures[kind === 'new' ? 'soldNew' : 'soldRenewed'] = 1;
    figures.soldIndigent = Number(type === 'indigent');
    figures.late = Number(late);
    const present = occupantsOf(family, membership).filter(({ place }) => !place.leftOn);
    const extraIds = extraIdsOf(priceOf(membership, present));
    for (const name of covered.map((member) => personFigure(member, extraIds.includes(member.id))))
      figures[name] = (figures[name] ?? 0) + 1;
  }
  return { coveredIds: covered.map(({ id }) => id), credit: [enrolledBy, figures] };
}

import { shiftDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import { findById } from './members';
import { isLive, nextMembership, validPayments, type Family } from './membership';
import type { Membership } from './model';
import { asOf, isLaterDependent, occupantsOf, placeOf, type Occupant } from './places';
import { extraChargeOf, priceOf, type Price } from './premium';

export interface Share {
  memberId: string;
  later: boolean;
  /** What a later dependent adds to the price. */
  charge: Santim;
  paidFor: boolean;
  /** The payment, taken for this person, that would cover them. */
  due: Santim;
}

/** How far a membership's money reaches among the people who are on it now. */
export interface Allocation {
  price: Price;
  /** Net of refunds. */
  paid: Santim;
  outstanding: Santim;
  /** The people whom it was sold for are covered together. */
  soldPaidFor: boolean;
  shares: Share[];
}

/** These later dependents cost nothing for the rest of this membership. */
function paidForOnNext(family: Family, membership: Membership, later: Occupant[]): string[] {
  const next = later.length > 0 && nextMembership(family, membership);
  if (!next) return [];
  const { shares } = allocate(family, next);
  // Leaving during the next year must not bring back the charge for this one.
  const sharesWhileThere = (id: string): Share[] => {
    const leftOn = placeOf(next, id)?.leftOn;
    if (!leftOn) return shares;
    const then = asOf(family, shiftDate(leftOn, -1, 'day'));
    const nextThen = findById(then.memberships, next.id);
    return nextThen ? allocate(then, nextThen).shares : [];
  };
  return later
    .map(({ id }) => id)
    .filter((id) => sharesWhileThere(id).some((one) => one.memberId === id && one.paidFor));
}

export function allocate(family: Family, membership: Membership): Allocation {
  return allocateWith(family, membership, (later) => paidForOnNext(family, membership, later));
}

/** The part of what is outstanding that falls away once the next membership is paid in full. */
export function clearedByNext(family: Family, membership: Membership): Santim {
  const next = membership.places.some(isLaterDependent) && nextMembership(family, membership);
  if (!next) return 0;
  const onNext = allocate(family, next).shares.map(({ memberId }) => memberId);
  const then = allocateWith(family, membership, (later) => [
    ...paidForOnNext(family, membership, later),
    ...later.map(({ id }) => id).filter((id) => onNext.includes(id)),
  ]);
  return allocate(family, membership).outstanding - then.outstanding;
}

/**
 * Money goes first to the people whom the membership was sold for. Past that, what was taken for a
 * later dependent is set aside for them, and the rest reaches them in joining order. Were a part
 * payment to move its person up the line instead, it could uncover someone ahead of them.
 */
function allocateWith(
  family: Family,
  membership: Membership,
  waive: (later: Occupant[]) => string[],
): Allocation {
  const occupants = occupantsOf(family, membership);
  const present = occupants.filter(({ place }) => !place.leftOn);
  const sold = present.filter(({ place }) => !isLaterDependent(place));
  const later = present.slice(sold.length);
  const waivedIds = waive(later);
  const price = priceOf(
    membership,
    present.filter(({ id }) => !waivedIds.includes(id)),
  );
  const charges = later.map(({ id }) => extraChargeOf(price, id));
  const soldPrice = price.total - sumOf(charges, (charge) => charge);

  const payments = validPayments(membership);
  const paid =
    sumOf(payments, (one) => one.amount) - sumOf(membership.refunds, (one) => one.amount);
  const soldDue = soldPrice === 0 ? 0 : Math.max(0, soldPrice - paid);
  const hasProof = membership.imported
    ? occupants.some(({ place }) => !isLaterDependent(place))
    : membership.type === 'indigent' || payments.length > 0;
  const soldPaidFor = isLive(membership) && hasProof && soldDue === 0;

  const setAside = later.map(({ id }, index) =>
    Math.min(
      charges[index] as Santim,
      sumOf(payments, ({ memberId, amount }) => (memberId === id ? amount : 0)),
    ),
  );
  const total = (amounts: Santim[]): Santim => sumOf(amounts, (amount) => amount);
  const dueOf = (index: number): Santim => {
    const charge = charges[index] as Santim;
    if (charge === 0) return soldDue;
    const short = soldPrice + charge - paid;
    const byOwnPayments = Math.max(
      charge - (setAside[index] as Santim),
      short + total(setAside.slice(0, index)),
    );
    const byWaiting = short + total(charges.slice(0, index)) + total(setAside.slice(index + 1));
    return Math.max(0, Math.min(byOwnPayments, byWaiting));
  };

  const shares: Share[] = [
    ...sold.map(({ id }) => ({
      memberId: id,
      later: false,
      charge: 0,
      paidFor: soldPaidFor,
      due: soldDue,
    })),
    ...later.map(({ id }, index) => {
      const due = dueOf(index);
      // Nobody knows what an imported membership would charge, so only a renewal covers a newcomer.
      const priced = !membership.imported || waivedIds.includes(id);
      const paidFor = soldPaidFor && priced && due === 0;
      return { memberId: id, later: true, charge: charges[index] as Santim, paidFor, due };
    }),
  ];
  const collectable = isLive(membership) && present.length > 0 && price.total > 0;
  const outstanding = collectable ? Math.max(0, price.total - paid) : 0;
  return { price, paid, outstanding, soldPaidFor, shares };
}

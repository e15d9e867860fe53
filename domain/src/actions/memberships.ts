import { activeMembers, isClosed } from '../household/members';
import { liveMembership } from '../household/membership';
import type {
  Household,
  HouseholdUpdate,
  Member,
  Membership,
  MembershipKind,
} from '../household/model';
import { withMoversPaidFor } from '../household/movers';
import { needsPlace } from '../household/places';
import { isCore } from '../household/premium';
import { membershipProblems, rosterProblem } from '../household/validation';
import { termsOf, type Period } from '../period';
import { accept, firstProblem, refuse, type Outcome } from '../problems';
import type { Action } from '../wire/items';
import { tidyText, unlogged } from './changes';
import type { ActionContext } from './context';
import { addPayment } from './payments';
import { placesOfSale, type PricedPeople } from './sale-places';

type Sale = Action<'enroll'>['payload']['membership'] & PricedPeople;
type Listing = Pick<Membership, 'type' | 'indigentRef' | 'indigentNote'>;

/** A household that was split from another goes on from that one's membership. */
export function kindOfSale(
  household: Pick<Household, 'memberships' | 'splitFrom'>,
  periodId: string,
): MembershipKind {
  const wasMember = household.memberships.some((one) => one.periodId !== periodId);
  return wasMember || household.splitFrom ? 'renewal' : 'new';
}

/** The members whom a sale in this period prices. */
export function peopleToPrice(household: Household, period: Period): Member[] {
  return activeMembers(household).filter((member) => needsPlace(member, period));
}

export function mayLeaveOut(person: Parameters<typeof isCore>[0], period: Period): boolean {
  return period.extraRule === 'core_family' && !isCore(person, period.coverageStart);
}

export function readListing(typed: Pick<Sale, keyof Listing>): Outcome<Listing> {
  const indigent = typed.type === 'indigent';
  const listing = {
    type: typed.type,
    indigentRef: indigent ? tidyText(typed.indigentRef) : null,
    indigentNote: indigent ? tidyText(typed.indigentNote) : null,
  };
  const problem = firstProblem(membershipProblems(listing));
  return problem ? refuse(problem) : accept(listing);
}

export function addMembership(
  household: Household,
  sale: Sale,
  context: ActionContext,
): Outcome<Household> {
  const { period } = context;
  if (!period) return refuse('not_found');
  if (liveMembership(household, period.id)) return refuse('already_enrolled');
  const places = placesOfSale(household, sale, period, context);
  // Another phone may have closed the household since this one took its cash.
  const closedSince = isClosed(household) && places.length > 0;
  const problem = !closedSince && rosterProblem(activeMembers(household));
  if (problem) return refuse(problem);
  if (!closedSince && peopleToPrice(household, period).length === 0)
    return refuse('already_enrolled');
  const listing = readListing(sale);
  if (!listing.ok) return listing;
  if (sale.type === 'indigent' && sale.payment) return refuse('indigent_pays_nothing');
  const kind = kindOfSale(household, period.id);
  const terms = termsOf(period, sale.band, kind);
  if (!terms.ok) return terms;

  const membership: Membership = {
    id: sale.id,
    periodId: period.id,
    periodVersion: period.version,
    imported: false,
    kind,
    ...listing.value,
    coverageStart: period.coverageStart,
    coverageEnd: period.coverageEnd,
    ...terms.value,
    places,
    enrolledBy: context.userId,
    enrolledAt: context.at,
    late: context.late ?? false,
    cancelReason: null,
    noRefund: false,
    payments: [],
    refunds: [],
  };
  const sold = { ...household, memberships: [...household.memberships, membership] };
  // An indigent sale covers its people with no payment.
  const enrolled = withMoversPaidFor(household, sold, context.day);
  return sale.payment ? addPayment(enrolled, sale.id, sale.payment, context) : accept(enrolled);
}

export function renew(
  household: Household,
  { recordId, payload }: Action<'renew'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  if (household.memberships.length === 0 && !household.splitFrom)
    return refuse('no_earlier_membership');
  return unlogged(addMembership(household, { ...payload, id: recordId }, context));
}

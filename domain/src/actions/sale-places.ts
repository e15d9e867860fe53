import { currentRecordOf, headOf, isActive } from '../household/members';
import type { Household, Member, Place } from '../household/model';
import { needsPlace } from '../household/places';
import { isCore } from '../household/premium';
import type { Period } from '../period';
import type { Action } from '../wire/items';
import type { ActionContext } from './context';

export type PricedPeople = Pick<Action<'renew'>['payload'], 'soldForIds' | 'pricedAs'>;

/** A member's place, with any change of head or correction that the phone had not seen made after the sale. */
function placeAsPriced(
  household: Household,
  member: Member,
  { pricedAs = [] }: PricedPeople,
  { extraRule, coverageStart }: Period,
  { at }: ActionContext,
): Place {
  const asPriced = (record: Member | undefined): (typeof pricedAs)[number] | undefined =>
    pricedAs.find(({ id }) => currentRecordOf(household, id) === record);
  const seen = asPriced(member);
  if (!seen) return { memberId: member.id, relationship: member.relationship };
  const headWas = asPriced(headOf(household))?.relationship;
  const underFormerHead = headWas !== 'head' && headWas !== 'spouse';
  const { relationship } = underFormerHead ? seen : member;
  const corrected =
    extraRule === 'core_family' &&
    isCore(seen, coverageStart) &&
    !isCore({ ...member, relationship }, coverageStart);
  return {
    memberId: member.id,
    relationship,
    ...(underFormerHead && { underFormerHead }),
    ...(corrected && { chargedAt: at }),
  };
}

/**
 * The family may have changed on another phone, or in the office, since this phone priced it. The
 * places come out as they would have if this sale had arrived first.
 */
export function placesOfSale(
  household: Household,
  sale: PricedPeople,
  period: Period,
  context: ActionContext,
): Place[] {
  const soldFor = sale.soldForIds?.map((id) => currentRecordOf(household, id)?.id);
  return household.members.flatMap((member): Place | [] => {
    if (!needsPlace(member, period)) return [];
    const { id, removedOn } = member;
    const place = placeAsPriced(household, member, sale, period, context);
    const sold = soldFor ? soldFor.includes(id) : isActive(member);
    if (isActive(member)) return sold ? place : { ...place, joinedAt: context.at };
    return sold && removedOn ? { ...place, leftOn: removedOn } : [];
  });
}

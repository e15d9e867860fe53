import { addisDayOf, shiftDate, toInstant, type IsoDate } from '../values/dates';
import { sumOf, type Santim } from '../values/money';
import type { Household, KeptCover, Member, Membership, Payment, Place } from './model';

/*
 * Release 1.0 stored what a membership cost, but not who was on it. The phone's and the server's
 * migrations both work that out here, so that they agree.
 */

type OldMember = Omit<Member, 'disabled' | 'removedOn' | 'keptCover'>;

interface OldMembership extends Omit<
  Membership,
  | 'periodVersion'
  | 'imported'
  | 'band'
  | 'extraRule'
  | 'registrationFee'
  | 'places'
  | 'noRefund'
  | 'payments'
  | 'refunds'
> {
  /** The price of everyone but `addedMemberIds`. */
  basePremium: Santim;
  addedMemberIds: string[];
  replacementIds: string[];
  payments: Omit<Payment, 'method' | 'memberId'>[];
}

export interface Release1Household extends Omit<
  Household,
  'splitFrom' | 'formerKebeles' | 'members' | 'memberships'
> {
  members: OldMember[];
  memberships: OldMembership[];
}

/** How many people an amount pays for. */
function roomFor(amount: Santim, old: OldMembership): number {
  if (old.type === 'indigent' || old.premiumPerExtraMember === 0) return Infinity;
  return (
    old.includedMembers + Math.floor((amount - old.premiumPerHousehold) / old.premiumPerExtraMember)
  );
}

function placesOf(old: OldMembership, members: Member[], today: IsoDate): Place[] {
  const placeFor = ({ id, relationship }: Member): Place => ({ memberId: id, relationship });
  const born = members.filter(({ dateOfBirth }) => dateOfBirth <= old.coverageEnd);
  const active = born.filter(({ removedReason }) => removedReason === null);
  // Members are stored in joining order, so those who do not fit came after this membership ended.
  const sold = active
    .filter(({ id }) => !old.addedMemberIds.includes(id))
    .slice(0, roomFor(old.basePremium, old));
  const later = old.addedMemberIds.flatMap((id, index) =>
    active
      .filter((member) => member.id === id)
      .map((member) => ({
        ...placeFor(member),
        joinedAt: toInstant(Date.parse(old.enrolledAt) + index),
      })),
  );

  // Those who left were charged for too, and without them their money would read as owed back.
  const soldOn = addisDayOf(old.enrolledAt);
  const room = roomFor(old.basePremium, old) + old.addedMemberIds.length;
  const chargedFor = room > old.includedMembers && room < Infinity;
  const ended = old.coverageEnd < today;
  const leavers = born
    .filter(({ removedReason, removedOn }) =>
      removedReason === 'entered_in_error'
        ? ended && chargedFor
        : removedReason && (chargedFor || (removedOn ?? '') >= soldOn),
    )
    .sort(
      (a, b) =>
        Number(a.removedReason === 'entered_in_error') -
          Number(b.removedReason === 'entered_in_error') ||
        ((a.removedOn ?? '') < (b.removedOn ?? '') ? 1 : -1),
    )
    .slice(0, Math.max(0, room - sold.length - later.length))
    .map((member): Place => ({
      ...placeFor(member),
      leftOn:
        member.removedOn && member.removedOn > soldOn
          ? member.removedOn
          : shiftDate(soldOn, 1, 'day'),
      // Release 1.0 did not reprice a year that had ended, so there a mistaken entry still counts.
      ...(member.removedReason === 'entered_in_error' && { keptFor: member.id }),
    }));
  return [...sold.map(placeFor), ...leavers, ...later];
}

/** Release 1.0 covered every member of a paid family, even one whom it had never charged for. */
function unchargedCover(
  member: Member,
  old: OldMembership,
  places: Place[],
  today: IsoDate,
): KeptCover[] {
  const payments = old.payments.filter(({ voidReason }) => voidReason === null);
  const paid = payments.length > 0 && sumOf(payments, ({ amount }) => amount) >= old.basePremium;
  const running = old.cancelReason === null && today <= old.coverageEnd;
  const placed = places.some(({ memberId }) => memberId === member.id);
  return paid && running && member.removedReason === null && !placed
    ? [{ membershipId: old.id, from: old.coverageStart, until: old.coverageEnd }]
    : [];
}

/** `removalDays` are by member id. Only the server knows them, from its change log. */
export function upgradeHousehold<Old extends Pick<Release1Household, 'members' | 'memberships'>>(
  old: Old,
  today: IsoDate,
  removalDays: ReadonlyMap<string, IsoDate> = new Map(),
): Omit<Old, 'members' | 'memberships'> &
  Pick<Household, 'splitFrom' | 'formerKebeles' | 'members' | 'memberships'> {
  const members = old.members.map((member): Member => ({
    ...member,
    disabled: false,
    removedOn: member.removedReason && (removalDays.get(member.id) ?? null),
    keptCover: [],
  }));
  const memberships = old.memberships.map((sold): Membership => {
    const {
      basePremium: _base,
      addedMemberIds: _added,
      replacementIds: _replacements,
      ...kept
    } = sold;
    const places = placesOf(sold, members, today);
    for (const member of members)
      member.keptCover.push(...unchargedCover(member, sold, places, today));
    return {
      ...kept,
      periodVersion: 0,
      imported: false,
      band: null,
      extraRule: 'headcount',
      registrationFee: 0,
      places,
      noRefund: false,
      payments: sold.payments.map((payment) => ({ ...payment, method: 'cash', memberId: null })),
      refunds: [],
    };
  });
  return { ...old, splitFrom: null, formerKebeles: [], members, memberships };
}

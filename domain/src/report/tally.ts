import { allocate } from '../household/allocation';
import { isActive } from '../household/members';
import type { Family } from '../household/membership';
import type { Household, Member, Membership } from '../household/model';
import { asOf, isLaterDependent } from '../household/places';
import { addisDayOf, shiftDate, type IsoDate } from '../values/dates';
import type { TallySheet } from './sheet';
import { paymentFigures, personFigure, standingOf, type Credit } from './standing';

/** A membership, perhaps another household's, from which a person has kept cover. */
export type CoverSource = Pick<
  Membership,
  'id' | 'periodId' | 'enrolledBy' | 'enrolledAt' | 'coverageStart' | 'coverageEnd'
>;

type Sources = ReadonlyMap<string, CoverSource>;

interface Keeper {
  member: Member;
  source: CoverSource;
  extra: boolean;
  since: IsoDate;
  /** Their first day without it, if that comes before the membership's own end. */
  endedOn: IsoDate | undefined;
}

/** The days within which a membership must end to be the one before a cover that starts on this day. */
export function lastYearsEnds(coverageStart: IsoDate): [IsoDate, IsoDate] {
  return [shiftDate(coverageStart, -6, 'month'), shiftDate(coverageStart, 6, 'month')];
}

function keepersOf({ members }: Family, sources: Sources): Keeper[] {
  return members.flatMap((member) =>
    member.keptCover.flatMap(({ membershipId, from, until, extra = false }): Keeper | [] => {
      const source = sources.get(membershipId);
      if (!source || member.mergedInto || member.removedReason === 'entered_in_error') return [];
      // Cover that was paid for ahead counts from its sale, as it did before the person moved.
      const since = from > source.coverageStart ? from : addisDayOf(source.enrolledAt);
      const removedOn = isActive(member) ? undefined : (member.removedOn ?? since);
      const lapsedOn = until < source.coverageEnd ? shiftDate(until, 1, 'day') : undefined;
      const endedOn = removedOn && removedOn <= until ? removedOn : lapsedOn;
      return { member, source, extra, since, endedOn };
    }),
  );
}

function eventDaysOf({ enrolledAt, places, payments, refunds }: Membership): IsoDate[] {
  const moments = [
    enrolledAt,
    ...places.flatMap(({ joinedAt }) => joinedAt ?? []),
    ...payments.map(({ receivedAt }) => receivedAt),
    ...refunds.map(({ refundedAt }) => refundedAt),
  ];
  return [...moments.map(addisDayOf), ...places.flatMap(({ leftOn }) => leftOn ?? [])];
}

/** A period's own, and the later ones if paying on those can cover a later dependent on these. */
function membershipsBehind({ memberships }: Family, periodId: string): Membership[] {
  const own = memberships.filter((one) => one.periodId === periodId);
  const waiting = own.find(({ places }) => places.some(isLaterDependent));
  return [...own, ...memberships.filter((one) => waiting && one.coverageEnd > waiting.coverageEnd)];
}

/** The days on which a period's figures can have changed, in order. */
function changeDaysOf(family: Family, periodId: string, keepers: Keeper[]): IsoDate[] {
  const days = [
    ...membershipsBehind(family, periodId).flatMap(eventDaysOf),
    ...keepers.flatMap(({ since, endedOn }) => [since, endedOn ?? since]),
  ];
  return [...new Set(days)].sort();
}

function creditsOn(family: Family, periodId: string, keepers: Keeper[], day: IsoDate): Credit[] {
  const standings = family.memberships
    .filter((one) => one.periodId === periodId)
    .map((membership) => standingOf(family, membership));
  const counted = new Set(standings.flatMap(({ coveredIds }) => coveredIds));
  const credits = standings.map(({ credit }) => credit);
  for (const { member, source, extra, since, endedOn } of keepers) {
    if (counted.has(member.id) || day < since || (endedOn && endedOn <= day)) continue;
    counted.add(member.id);
    credits.push([source.enrolledBy, { [personFigure(member, extra)]: 1 }]);
  }
  return credits;
}

/** Unless a merge has brought it together with a membership that was sold here for the same year. */
function countsAsLastYears(family: Family, imported: Membership): boolean {
  const [first, last] = lastYearsEnds(imported.coverageEnd);
  const paidUp = family.memberships.filter(
    (one) => first < one.coverageEnd && one.coverageEnd < last && allocate(family, one).soldPaidFor,
  );
  return paidUp.length === 1 && paidUp[0] === imported;
}

function tally(
  sheet: TallySheet,
  household: Household,
  sources: Sources,
  sign: 1 | -1,
  skips: (periodId: string) => boolean,
): void {
  const { kebeleId, memberships } = household;
  const allKeepers = keepersOf(household, sources);
  const periodIds = new Set(allKeepers.map(({ source }) => source.periodId));
  const credit = (periodId: string, day: IsoDate, [officerId, figures]: Credit, way = 1): void =>
    sheet.add({ periodId, day, kebeleId, officerId }, figures, sign * way);

  for (const membership of memberships) {
    const { periodId, payments, refunds } = membership;
    if (!membership.imported) periodIds.add(periodId);
    else if (countsAsLastYears(household, membership))
      credit(periodId, membership.coverageEnd, [membership.enrolledBy, { imported: 1 }]);
    if (skips(periodId)) continue;
    for (const one of payments)
      credit(periodId, addisDayOf(one.receivedAt), [one.receivedBy, paymentFigures(one)]);
    for (const { refundedAt, refundedBy, amount } of refunds)
      credit(periodId, addisDayOf(refundedAt), [refundedBy, { refunded: amount }]);
  }

  for (const periodId of periodIds) {
    if (skips(periodId)) continue;
    const keepers = allKeepers.filter(({ source }) => source.periodId === periodId);
    const days = changeDaysOf(household, periodId, keepers);
    let before: Credit[] = [];
    for (const day of days) {
      const family = day === days[days.length - 1] ? household : asOf(household, day);
      const after = creditsOn(family, periodId, keepers, day);
      for (const one of before) credit(periodId, day, one, -1);
      for (const one of after) credit(periodId, day, one);
      before = after;
    }
  }
}

/**
 * Takes a household's history as it was, if any, off a sheet, and adds it as it is. `sources` are the
 * memberships that its members' kept cover names, less imported ones, which cover nobody in a report.
 */
export function tallyChange(
  sheet: TallySheet,
  before: Household | undefined,
  after: Household,
  sources: Sources,
): void {
  // Actions leave what they do not change as the same object, so a renewal recounts no earlier year.
  const isUntouched = (periodId: string): boolean => {
    if (before?.members !== after.members || before.kebeleId !== after.kebeleId) return false;
    const [was, is] = [membershipsBehind(before, periodId), membershipsBehind(after, periodId)];
    return was.length === is.length && was.every((one, index) => one === is[index]);
  };
  if (before) tally(sheet, before, sources, -1, isUntouched);
  tally(sheet, after, sources, 1, isUntouched);
}

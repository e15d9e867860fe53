import type { ActionContext } from '../actions/context';
import { overRefunded } from '../cash';
import { allocate } from '../household/allocation';
import { coverOf } from '../household/cover';
import { findById } from '../household/members';
import { isLive, isRunning, validPayments } from '../household/membership';
import type { Household, Member, MemberDetails } from '../household/model';
import { placeOf } from '../household/places';
import { mayBeOneBirth } from '../names/births';
import { isAnotherName } from '../names/renaming';
import type { Period } from '../period';
import { addisDayOf, ageInYears, DAY_MS, type IsoDate } from '../values/dates';
import type { Check, FieldChange } from './check';
import type { LoggedChange } from './history';

/** Someone who pays or joins only this long after the window may have waited until they fell ill. */
export const LONG_AFTER_WINDOW_DAYS = 30;
const ADULT_AGE = 18;

export const IDENTITY_FIELDS = ['fullName', 'sex', 'dateOfBirth'] as const;
type Identity = Pick<MemberDetails, (typeof IDENTITY_FIELDS)[number]>;
type Finding = Pick<Check, 'kind' | 'facts'> & { recordId: string };

/** One piece of an officer's work that the server has accepted. */
export interface Work {
  itemId: string;
  /** Undefined for an enrollment. */
  before: Household | undefined;
  after: Household;
  context: ActionContext;
  periods: readonly Period[];
  /** Earlier edits of its people, oldest first. */
  edits: readonly LoggedChange[];
}

/** The fields that differ by more than a correction would explain. */
export function largeChanges(from: Identity, to: Identity, today: IsoDate): FieldChange[] {
  const roughly = ({ dateOfBirth }: Identity) => ({ dateOfBirth, dobEstimated: true });
  const isLarge = {
    fullName: isAnotherName(from.fullName, to.fullName),
    sex: from.sex !== to.sex,
    dateOfBirth: !mayBeOneBirth(roughly(from), roughly(to), today),
  };
  return IDENTITY_FIELDS.filter((field) => isLarge[field]).map((field) => ({
    field,
    from: from[field],
    to: to[field],
  }));
}

/** The person as they were when their running cover was sold. */
function identityAtSale(member: Member, { after, edits, context }: Work): Identity {
  const [soldAt = ''] = after.memberships
    .filter((one) => isRunning(one, context.day))
    .map((one) => one.enrolledAt)
    .sort();
  const since = edits.filter(({ entityId, at }) => entityId === member.id && at >= soldAt);
  const first = IDENTITY_FIELDS.map((field) => [
    field,
    since.find((edit) => edit.field === field)?.oldValue ?? member[field],
  ]);
  return Object.fromEntries(first) as Identity;
}

function changedPeople(work: Work): Finding[] {
  const { before, after, context } = work;
  return after.members.flatMap((member): Finding[] => {
    const earlier = before && findById(before.members, member.id);
    if (!earlier || IDENTITY_FIELDS.every((field) => earlier[field] === member[field])) return [];
    const cover = coverOf(before, context.day).get(member.id);
    // A removed person can be brought back with their cover.
    if (cover?.state === 'uncovered' && cover.reason !== 'left') return [];
    // Small steps add up, and are raised by the one that makes the difference large.
    const original = identityAtSale(earlier, work);
    const known = largeChanges(original, earlier, context.day).map(({ field }) => field);
    const atOnce = largeChanges(earlier, member, context.day);
    const bySteps = largeChanges(original, member, context.day).filter(
      ({ field }) => !known.includes(field),
    );
    const changes = atOnce.length > 0 ? atOnce : bySteps;
    const facts = { person: member.fullName, changes };
    return changes.length > 0 ? [{ kind: 'person_changed', recordId: member.id, facts }] : [];
  });
}

function daysAfter({ windowEnd }: Period, day: IsoDate): number {
  return (Date.parse(day) - Date.parse(windowEnd)) / DAY_MS;
}

/** Counted from the latest window, since families add people just before they renew. */
function lateAdults({ before, after, context: { day }, periods }: Work): Finding[] {
  const begun = periods.filter((one) => one.status !== 'draft' && one.windowStart <= day);
  const daysAfterWindow = Math.min(...begun.map((period) => daysAfter(period, day)));
  if (!before || begun.length === 0 || daysAfterWindow <= LONG_AFTER_WINDOW_DAYS) return [];
  return after.members
    .filter(
      ({ id, dateOfBirth }) =>
        !findById(before.members, id) &&
        ageInYears(dateOfBirth, day) >= ADULT_AGE &&
        after.memberships.some((one) => isRunning(one, day) && placeOf(one, id)),
    )
    .map(({ id, fullName }) => ({
      kind: 'late_adult',
      recordId: id,
      facts: { person: fullName, daysAfterWindow },
    }));
}

function moneyFindings({ before, after, periods }: Work): Finding[] {
  const findings: Finding[] = [];
  for (const membership of after.memberships) {
    const earlier = before && findById(before.memberships, membership.id);
    const period = findById(periods, membership.periodId);
    for (const payment of membership.payments.slice(earlier?.payments.length)) {
      const { id: recordId, amount, receiptNumber: reference } = payment;
      if (payment.method === 'bank')
        findings.push({ kind: 'bank_payment', recordId, facts: { amount, reference } });
      const daysAfterWindow = period ? daysAfter(period, addisDayOf(payment.receivedAt)) : 0;
      if (daysAfterWindow <= LONG_AFTER_WINDOW_DAYS || !earlier || !isLive(earlier)) continue;
      // One birr in the window must not hide the payment that starts the cover.
      const isFirstOrStartsCover =
        !allocate(before, earlier).soldPaidFor &&
        (validPayments(earlier).length === 0 || allocate(after, membership).soldPaidFor);
      const facts = { amount, reference, daysAfterWindow };
      if (isFirstOrStartsCover) findings.push({ kind: 'late_payment', recordId, facts });
    }
    const refunds = membership.refunds.slice(earlier?.refunds.length);
    const amount = refunds.length > 0 ? overRefunded(after, membership) : 0;
    if (amount > 0)
      findings.push({ kind: 'over_refund', recordId: membership.id, facts: { amount } });
  }
  return findings;
}

export function checksOfWork(work: Work): Check[] {
  const { at, userId } = work.context;
  return [...changedPeople(work), ...lateAdults(work), ...moneyFindings(work)].map(
    ({ kind, recordId, facts }) => {
      const key = `${work.itemId} ${recordId}`;
      return { kind, key, at, userId, householdIds: [work.after.id], facts };
    },
  );
}

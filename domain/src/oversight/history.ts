import { findById } from '../household/members';
import { MERGED_REASON } from '../household/membership';
import type { Change, Household, Membership } from '../household/model';
import { OVERRULED } from '../sync/edits';
import type { Instant } from '../values/dates';
import { formatMoney } from '../values/money';

/** Events of one moment are listed in this order. */
export const EVENT_KINDS = [
  'imported',
  'enrolled',
  'split_off',
  'sold',
  'renewed',
  'merged',
  'moved',
  'joined',
  'came_from',
  'went_to',
  'records_merged',
  'removed',
  'restored',
  'edited',
  'overruled',
  'paid',
  'paid_at_bank',
  'refunded',
  'voided',
  'cancelled',
  'cancelled_no_refund',
  'work_rejected',
  'work_reopened',
  'work_accepted',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

// prettier-ignore
export const EDITED_FIELDS = [
  'fullName', 'sex', 'dateOfBirth', 'dobEstimated', 'relationship', 'phone', 'disabled', 'village',
  'cardNumber', 'lat', 'lng', 'type', 'band', 'indigentRef', 'indigentNote', 'amount', 'receiptNumber',
] as const;
export type EditedField = (typeof EDITED_FIELDS)[number];

export interface HistoryEvent {
  kind: EventKind;
  at: Instant;
  userId: string;
  /** A person's name, a receipt or household number, a membership's last day, or a kind of held work. */
  subject: string;
  field?: EditedField;
  /** Amounts are written as on the wire. */
  from?: string | null;
  to?: string | null;
  reason?: string | null;
}

export interface LoggedChange extends Change {
  userId: string;
  at: Instant;
}

/** A household as it was created. */
export type HouseholdOrigin = Pick<
  Household,
  'id' | 'householdNumber' | 'createdBy' | 'createdAt' | 'splitFrom'
>;

export interface HistorySource {
  household: Household;
  /** The households that were merged into it. */
  absorbed: readonly HouseholdOrigin[];
  /** The records that its people had in other households. */
  formerRecords: readonly { id: string; fullName: string }[];
  /** The changes to all of these, oldest first. */
  log: readonly LoggedChange[];
  /** The number of a household, or of the one that holds a member's record. */
  numberOf(id: string): string | undefined;
  kebeleNameOf(id: string): string | undefined;
}

/** The author of imported records, which no user entered. */
export const IMPORT_USER_ID = '00000000-0000-0000-0000-000000000000';

/** The `field` under which a decision on held work is logged. Its old value is the kind of work. */
export const HELD_WORK = 'heldWork';
export type HeldOutcome = 'work_accepted' | 'work_rejected' | 'work_reopened';

export function heldWorkChange(
  householdId: string,
  actionKind: string,
  outcome: HeldOutcome,
  reason?: string,
): Change {
  const values = { oldValue: actionKind, newValue: outcome, reason };
  return { entity: 'household', entityId: householdId, field: HELD_WORK, ...values };
}

/** What a field said before any correction. */
function firstValue({ log }: HistorySource, id: string, field: string, now: string): string {
  return log.find((one) => one.entityId === id && one.field === field)?.oldValue ?? now;
}

function creationOf(origin: HouseholdOrigin, { numberOf }: HistorySource): HistoryEvent {
  const { createdAt: at, createdBy: userId, householdNumber: subject, splitFrom } = origin;
  if (splitFrom) return { kind: 'split_off', at, userId, subject, from: numberOf(splitFrom) };
  return { kind: userId === IMPORT_USER_ID ? 'imported' : 'enrolled', at, userId, subject };
}

function eventsOfMembership(membership: Membership, source: HistorySource): HistoryEvent[] {
  if (membership.imported) return eventsOfMoney(membership, source);
  const { id, enrolledAt: at, enrolledBy: userId, coverageEnd: subject } = membership;
  const kind = firstValue(source, id, 'kind', membership.kind) === 'new' ? 'sold' : 'renewed';
  const to = firstValue(source, id, 'type', membership.type);
  return [{ kind, at, userId, subject, to }, ...eventsOfMoney(membership, source)];
}

function eventsOfMoney(membership: Membership, source: HistorySource): HistoryEvent[] {
  const payments = membership.payments.map((payment): HistoryEvent => ({
    kind: payment.method === 'bank' ? 'paid_at_bank' : 'paid',
    at: payment.receivedAt,
    userId: payment.receivedBy,
    subject: firstValue(source, payment.id, 'receiptNumber', payment.receiptNumber),
    to: firstValue(source, payment.id, 'amount', formatMoney(payment.amount)),
  }));
  const refunds = membership.refunds.map((refund): HistoryEvent => ({
    kind: 'refunded',
    at: refund.refundedAt,
    userId: refund.refundedBy,
    subject: membership.coverageEnd,
    to: formatMoney(refund.amount),
  }));
  return [...payments, ...refunds];
}

function subjectOf({ entity, entityId: id }: Change, source: HistorySource): string | undefined {
  const { members, memberships } = source.household;
  if (entity === 'household') return source.numberOf(id);
  if (entity === 'membership') return findById(memberships, id)?.coverageEnd;
  if (entity === 'member')
    return (findById(members, id) ?? findById(source.formerRecords, id))?.fullName;
  const payments = memberships.flatMap((one) => one.payments);
  return findById(payments, id)?.receiptNumber;
}

type Wording = Pick<HistoryEvent, 'kind'> & Partial<HistoryEvent>;

/** A record that points to another was a duplicate, or its person went to another household. */
function wordingOfRemoval(change: LoggedChange, source: HistorySource): Wording | undefined {
  const { entityId, newValue: reason, at } = change;
  if (reason === null) return { kind: 'restored' };
  const successorId = source.log.find(
    (one) => one.entityId === entityId && one.field === 'mergedInto' && one.at === at,
  )?.newValue;
  if (!successorId) return { kind: 'removed', to: reason };
  const to = source.numberOf(successorId);
  if (reason === 'entered_in_error') return { kind: 'records_merged', to };
  // Where they arrived, their new record says the same.
  return findById(source.formerRecords, entityId) ? undefined : { kind: 'went_to', to };
}

/** Nothing for a change that only accompanies another. */
function wordingOf(change: LoggedChange, source: HistorySource): Wording | undefined {
  const { entity, entityId, field, oldValue: from, newValue: to, reason } = change;
  switch (field) {
    case 'joined':
      return { kind: 'joined', to };
    case 'householdNumber':
      return { kind: 'came_from', from };
    case 'removedReason':
      return wordingOfRemoval(change, source);
    case 'mergedInto':
      return entity === 'household' ? { kind: 'merged', to: source.numberOf(to ?? '') } : undefined;
    case 'kebeleId': {
      const [left, joined] = [from, to].map((id) => source.kebeleNameOf(id ?? ''));
      return { kind: 'moved', from: left, to: joined };
    }
    case 'voidReason':
      return { kind: 'voided', reason: to };
    case 'cancelReason': {
      if (to === MERGED_REASON) return undefined;
      const noRefund = findById(source.household.memberships, entityId)?.noRefund;
      return { kind: noRefund ? 'cancelled_no_refund' : 'cancelled', reason: to };
    }
    case HELD_WORK:
      return { kind: to as HeldOutcome, subject: from ?? '', reason };
  }
  const edited = EDITED_FIELDS.find((one) => one === field);
  if (!edited) return undefined;
  // The log has an overruled value as the old one.
  if (entity !== 'payment' && entity !== 'membership' && reason === OVERRULED)
    return { kind: 'overruled', field: edited, from: to, to: from };
  return { kind: 'edited', field: edited, from, to, reason };
}

/** All that has happened to a household and its people, oldest first. */
export function historyOf(source: HistorySource): HistoryEvent[] {
  const { household, absorbed, log } = source;
  const logged = log.flatMap((change): HistoryEvent[] => {
    const wording = wordingOf(change, source);
    const { at, userId } = change;
    return wording ? [{ at, userId, subject: subjectOf(change, source) ?? '', ...wording }] : [];
  });
  return [
    ...[household, ...absorbed].map((origin) => creationOf(origin, source)),
    ...household.memberships.flatMap((membership) => eventsOfMembership(membership, source)),
    ...logged,
  ].sort(
    (a, b) =>
      Date.parse(a.at) - Date.parse(b.at) ||
      EVENT_KINDS.indexOf(a.kind) - EVENT_KINDS.indexOf(b.kind),
  );
}

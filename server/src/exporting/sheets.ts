import {
  addisDayOf,
  formatMoney,
  sumOf,
  type HistoryEvent,
  type HouseholdRecord,
  type PriceLine,
} from '@cbhi/domain';
import type { KebelesTable } from '../db';

type MembershipRecord = HouseholdRecord['memberships'][number];
type Cell = string | boolean | null | undefined;

/** A household with only the exported period's memberships, and the names behind its ids. */
export interface Entry {
  household: HouseholdRecord;
  /** Whole, whatever the period. */
  history: HistoryEvent[];
  kebele: KebelesTable | undefined;
  usernames: ReadonlyMap<string, string>;
}

export interface Sheet {
  name: string;
  header: string[];
  rows(entry: Entry): Cell[][];
}

type Columns<Row> = Record<string, (row: Row, entry: Entry) => Cell>;

const HOUSEHOLD_COLUMNS: Columns<unknown> = {
  household_number: (_, { household }) => household.householdNumber,
  kebele_code: (_, { kebele }) => kebele?.code,
  kebele: (_, { kebele }) => kebele?.name,
};

/** New columns go in `last`, so that a reader that counts columns finds the earlier ones in place. */
function sheet<Row>(
  name: string,
  rowsOf: (household: HouseholdRecord, entry: Entry) => Row[],
  own: Columns<Row>,
  last: Columns<Row> = {},
): Sheet {
  const columns: Columns<Row> = {
    ...HOUSEHOLD_COLUMNS,
    ...own,
    household_id: (_, { household }) => household.id,
    ...last,
  };
  const cells = Object.values(columns);
  return {
    name,
    header: Object.keys(columns),
    rows: (entry) =>
      rowsOf(entry.household, entry).map((row) => cells.map((cell) => cell(row, entry))),
  };
}

/** Excel reads ten digits as a number and drops the 0. With spaces they stay text. */
function spacedPhone(phone: string | null): string | undefined {
  return phone?.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

function paymentsOf({ id, payments }: MembershipRecord) {
  return payments.map((payment) => ({ ...payment, membershipId: id }));
}

function linesTotal({ priceLines }: MembershipRecord, kind: PriceLine['kind']): string {
  return formatMoney(sumOf(priceLines, (line) => (line.kind === kind ? line.amount : 0)));
}

export const SHEETS = [
  sheet(
    'members',
    (household) => household.members,
    {
      village: (_, { household }) => household.village,
      full_name: (member) => member.fullName,
      sex: (member) => member.sex,
      date_of_birth: (member) => member.dateOfBirth,
      dob_estimated: (member) => member.dobEstimated,
      relationship: (member) => member.relationship,
      phone: (member) => spacedPhone(member.phone),
      active: (member) => member.active,
      removed_reason: (member) => member.removedReason,
      merged_into: (member) => member.mergedInto,
      member_id: (member) => member.id,
    },
    {
      disabled: (member) => member.disabled,
      removed_on: (member) => member.removedOn,
      covered: (member) => member.covered,
      covered_from: ({ cover }) => (cover.state === 'uncovered' ? null : cover.from),
      covered_until: ({ cover }) => (cover.state === 'uncovered' ? null : cover.until),
      not_covered_because: ({ cover }) => (cover.state === 'uncovered' ? cover.reason : null),
    },
  ),
  sheet(
    'memberships',
    (household) => household.memberships,
    {
      card_number: (_, { household }) => household.cardNumber,
      kind: (membership) => membership.kind,
      type: (membership) => membership.type,
      status: (membership) => membership.status,
      premium_due: (membership) => formatMoney(membership.premiumDue),
      premium_paid: (membership) => formatMoney(membership.premiumPaid),
      outstanding: (membership) => formatMoney(membership.outstanding),
      owed_back: (membership) => formatMoney(membership.owedBack),
      receipt_number: (membership) => membership.receiptNumber,
      indigent_ref: (membership) => membership.indigentRef,
      indigent_note: (membership) => membership.indigentNote,
      coverage_start: (membership) => membership.coverageStart,
      coverage_end: (membership) => membership.coverageEnd,
      enrolled_by: (membership, { usernames }) => usernames.get(membership.enrolledBy),
      enrolled_at: (membership) => membership.enrolledAt,
      late: (membership) => membership.late,
      cancel_reason: (membership) => membership.cancelReason,
      uncovered_member_ids: (membership) => membership.uncoveredMemberIds.join(' '),
      membership_id: (membership) => membership.id,
      period_id: (membership) => membership.periodId,
    },
    {
      band: (membership) => membership.band,
      extra_rule: (membership) => membership.extraRule,
      household_premium: (membership) => linesTotal(membership, 'household'),
      extra_premium: (membership) => linesTotal(membership, 'extra'),
      registration_fee: (membership) => linesTotal(membership, 'registration'),
      refunded: (membership) => formatMoney(membership.refunded),
    },
  ),
  sheet(
    'payments',
    (household) => household.memberships.flatMap(paymentsOf),
    {
      receipt_number: (payment) => payment.receiptNumber,
      amount: (payment) => formatMoney(payment.amount),
      received_by: (payment, { usernames }) => usernames.get(payment.receivedBy),
      received_on: (payment) => addisDayOf(payment.receivedAt),
      received_at: (payment) => payment.receivedAt,
      voided: (payment) => payment.voidReason !== null,
      void_reason: (payment) => payment.voidReason,
      payment_id: (payment) => payment.id,
      membership_id: (payment) => payment.membershipId,
    },
    {
      method: (payment) => payment.method,
      for_member_id: (payment) => payment.memberId,
    },
  ),
  sheet(
    'refunds',
    (household) =>
      household.memberships.flatMap(({ id, refunds }) =>
        refunds.map((refund) => ({ ...refund, membershipId: id })),
      ),
    {
      amount: (refund) => formatMoney(refund.amount),
      refunded_by: (refund, { usernames }) => usernames.get(refund.refundedBy),
      refunded_on: (refund) => addisDayOf(refund.refundedAt),
      refund_id: (refund) => refund.id,
      membership_id: (refund) => refund.membershipId,
    },
  ),
  sheet('history', (_, { history }) => history, {
    on: (event) => addisDayOf(event.at),
    at: (event) => event.at,
    by: (event, { usernames }) => usernames.get(event.userId),
    event: (event) => event.kind,
    subject: (event) => event.subject,
    field: (event) => event.field,
    from: ({ field, from }) => (field === 'phone' ? spacedPhone(from ?? null) : from),
    to: ({ field, to }) => (field === 'phone' ? spacedPhone(to ?? null) : to),
    reason: (event) => event.reason,
  }),
];

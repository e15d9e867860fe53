import { contextAt } from '../actions/apply';
import type { ActionContext } from '../actions/context';
import type { Household, Member, Membership, Payment } from '../household/model';
import type { Period } from '../period';
import type { Santim } from '../values/money';
import type { Action } from '../wire/items';

/** A moment inside the window of `aPeriod`, and its day in Addis Ababa. */
export const NOW = Date.parse('2025-06-10T09:00:00Z');
export const TODAY = '2025-06-10';

const AT = new Date(NOW).toISOString();
const TERMS = { premiumPerHousehold: 250_00, premiumPerExtraMember: 50_00, includedMembers: 5 };
const COVERAGE = { coverageStart: '2025-06-01', coverageEnd: '2026-05-31' };
let serial = 0;

function nextId(entity: string): string {
  return `${entity}-${++serial}`;
}

export function aPeriod(overrides: Partial<Period> = {}): Period {
  return {
    id: 'period',
    schemeId: 'scheme',
    version: 1,
    status: 'open',
    windowStart: '2025-06-01',
    windowEnd: '2025-06-30',
    ...COVERAGE,
    ...TERMS,
    ...overrides,
  };
}

export function aContext(overrides: Partial<ActionContext> = {}): ActionContext {
  return { ...contextAt('officer', NOW), period: aPeriod(), ...overrides };
}

export function aMember(overrides: Partial<Member> = {}): Member {
  return {
    id: nextId('member'),
    fullName: 'Almaz Tesfaye',
    sex: 'F',
    dateOfBirth: '1990-03-15',
    dobEstimated: false,
    relationship: 'head',
    phone: null,
    removedReason: null,
    mergedInto: null,
    ...overrides,
  };
}

/** A head, and children up to this size. */
export function aFamily(size: number): Member[] {
  return Array.from({ length: size }, (_, index) =>
    aMember(index === 0 ? {} : { relationship: 'child', dateOfBirth: '2015-01-01' }),
  );
}

export function aPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: nextId('payment'),
    receiptNumber: nextId('R'),
    amount: 250_00,
    receivedBy: 'officer',
    receivedAt: AT,
    voidReason: null,
    ...overrides,
  };
}

/** Paying, and paid in full. */
export function aMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: nextId('membership'),
    periodId: 'period',
    kind: 'new',
    type: 'paying',
    indigentRef: null,
    indigentNote: null,
    ...COVERAGE,
    ...TERMS,
    basePremium: 250_00,
    addedMemberIds: [],
    replacementIds: [],
    enrolledBy: 'officer',
    enrolledAt: AT,
    late: false,
    cancelReason: null,
    payments: [aPayment()],
    ...overrides,
  };
}

export function aMembershipPaid(amount: Santim, overrides: Partial<Membership> = {}): Membership {
  return aMembership({ payments: [aPayment({ amount })], ...overrides });
}

export function aHousehold(overrides: Partial<Household> = {}): Household {
  return {
    id: nextId('household'),
    householdNumber: 'H-000123',
    temporaryNumber: 'T-15-3',
    kebeleId: 'kebele',
    village: 'Gote 1',
    cardNumber: null,
    lat: null,
    lng: null,
    createdBy: 'officer',
    createdAt: AT,
    updatedAt: AT,
    version: 1,
    mergedInto: null,
    members: aFamily(1),
    memberships: [aMembership()],
    ...overrides,
  };
}

type EnrollPayload = Action<'enroll'>['payload'];

export function anEnrollment(
  payload: Partial<EnrollPayload> = {},
  membership: Partial<EnrollPayload['membership']> = {},
): Action<'enroll'> {
  return {
    kind: 'enroll',
    table: 'households',
    op: 'insert',
    id: nextId('item'),
    recordId: nextId('household'),
    payload: {
      capturedAt: AT,
      kebeleId: 'kebele',
      temporaryNumber: nextId('T'),
      village: 'Gote 1',
      members: aFamily(1),
      membership: {
        id: nextId('membership'),
        periodId: 'period',
        periodVersion: 1,
        type: 'paying',
        payment: aPayment(),
        ...membership,
      },
      ...payload,
    },
  };
}

export function anAddition(household: Household): Action<'addMember'> {
  const { id, ...details } = aMember({ relationship: 'child', dateOfBirth: '2025-01-01' });
  const payload = { capturedAt: AT, householdId: household.id, ...details };
  return {
    kind: 'addMember',
    table: 'members',
    op: 'insert',
    id: nextId('item'),
    recordId: id,
    payload,
  };
}

export function aRemoval(
  memberId: string,
  overrides: Partial<Action<'removeMember'>['payload']> = {},
): Action<'removeMember'> {
  const payload = { capturedAt: AT, reason: 'entered_in_error' as const, ...overrides };
  return {
    kind: 'removeMember',
    table: 'members',
    op: 'delete',
    id: nextId('item'),
    recordId: memberId,
    payload,
  };
}

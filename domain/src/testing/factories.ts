import { contextAt } from '../actions/apply';
import type { ActionContext } from '../actions/context';
import type { Household, Member, Membership, Payment } from '../household/model';
import { PLAIN_TARIFF, type Period } from '../period';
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
    ...PLAIN_TARIFF,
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
    disabled: false,
    removedReason: null,
    removedOn: null,
    mergedInto: null,
    keptCover: [],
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
    method: 'cash',
    memberId: null,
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
    periodVersion: 1,
    imported: false,
    band: null,
    kind: 'new',
    type: 'paying',
    indigentRef: null,
    indigentNote: null,
    ...COVERAGE,
    ...TERMS,
    extraRule: 'headcount',
    registrationFee: 0,
    places: [],
    enrolledBy: 'officer',
    enrolledAt: AT,
    late: false,
    cancelReason: null,
    noRefund: false,
    payments: [aPayment()],
    refunds: [],
    ...overrides,
  };
}

export function aMembershipPaid(amount: Santim, overrides: Partial<Membership> = {}): Membership {
  return aMembership({ payments: [aPayment({ amount })], ...overrides });
}

/** A membership with no places of its own was sold for all the members. */
export function aHousehold({
  members = aFamily(1),
  memberships = [aMembership()],
  ...overrides
}: Partial<Household> = {}): Household {
  const places = members.map(({ id, relationship, removedReason }) => ({
    memberId: id,
    relationship,
    ...(removedReason && { leftOn: TODAY }),
  }));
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
    splitFrom: null,
    formerKebeles: [],
    members,
    memberships: memberships.map((one) => (one.places.length > 0 ? one : { ...one, places })),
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

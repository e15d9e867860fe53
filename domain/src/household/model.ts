import type { Instant, IsoDate } from '../values/dates';
import type { Santim } from '../values/money';

export const SEXES = ['M', 'F'] as const;
export const RELATIONSHIPS = ['head', 'spouse', 'child', 'parent', 'other'] as const;
export const MEMBERSHIP_TYPES = ['paying', 'indigent'] as const;
export const MEMBERSHIP_KINDS = ['new', 'renewal'] as const;
export const MEMBERSHIP_STATUSES = ['pending_payment', 'active', 'expired', 'cancelled'] as const;
export const REMOVAL_REASONS = ['died', 'moved', 'own_household', 'entered_in_error'] as const;

export type Sex = (typeof SEXES)[number];
export type Relationship = (typeof RELATIONSHIPS)[number];
export type MembershipType = (typeof MEMBERSHIP_TYPES)[number];
export type MembershipKind = (typeof MEMBERSHIP_KINDS)[number];
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export interface MemberDetails {
  fullName: string;
  sex: Sex;
  dateOfBirth: IsoDate;
  dobEstimated: boolean;
  relationship: Relationship;
  phone: string | null;
}

export interface Member extends MemberDetails {
  id: string;
  /** Null while the member is active. */
  removedReason: RemovalReason | null;
  /** The record that was kept, when this one was merged away as a duplicate. */
  mergedInto: string | null;
}

export interface Payment {
  id: string;
  receiptNumber: string;
  amount: Santim;
  receivedBy: string;
  receivedAt: Instant;
  voidReason: string | null;
}

export interface PremiumTerms {
  premiumPerHousehold: Santim;
  premiumPerExtraMember: Santim;
  includedMembers: number;
}

/** A membership keeps the terms it was sold under, whatever the period says later. */
export interface Membership extends PremiumTerms {
  id: string;
  periodId: string;
  kind: MembershipKind;
  type: MembershipType;
  indigentRef: string | null;
  indigentNote: string | null;
  coverageStart: IsoDate;
  coverageEnd: IsoDate;
  /** What the family must pay before anyone is covered. */
  basePremium: Santim;
  /** Dependents who joined a covered family and each cost an extra premium, oldest first. */
  addedMemberIds: string[];
  /** Dependents who joined at no further charge, in a place that someone else had left. */
  replacementIds: string[];
  enrolledBy: string;
  enrolledAt: Instant;
  /** It reached the server after its window. */
  late: boolean;
  cancelReason: string | null;
  payments: Payment[];
}

export interface HouseholdDetails {
  village: string;
  /** The number on a paper card that the family already holds. */
  cardNumber: string | null;
  lat: number | null;
  lng: number | null;
}

/** The unit of every rule, write and sync. Its version covers its members and memberships. */
export interface Household extends HouseholdDetails {
  id: string;
  /** The temporary number until the server has issued the permanent one. */
  householdNumber: string;
  temporaryNumber: string;
  kebeleId: string;
  createdBy: string;
  createdAt: Instant;
  updatedAt: Instant;
  version: number;
  /** Set on the emptied household that a merge leaves, so that its numbers still find the family. */
  mergedInto: string | null;
  members: Member[];
  memberships: Membership[];
}

export interface Change {
  entity: 'household' | 'member' | 'membership' | 'payment';
  entityId: string;
  field: string;
  oldValue: string | null;
  newValue: string | null;
}

/** A household after an action, with the change records that the action made. */
export interface HouseholdUpdate {
  household: Household;
  changes: Change[];
}

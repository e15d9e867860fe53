import type { Instant, IsoDate } from '../values/dates';
import type { Santim } from '../values/money';

export const SEXES = ['M', 'F'] as const;
export const RELATIONSHIPS = ['head', 'spouse', 'child', 'parent', 'other'] as const;
export const MEMBERSHIP_TYPES = ['paying', 'indigent'] as const;
export const MEMBERSHIP_KINDS = ['new', 'renewal'] as const;
export const MEMBERSHIP_STATUSES = ['pending_payment', 'active', 'expired', 'cancelled'] as const;
export const REMOVAL_REASONS = ['died', 'moved', 'own_household', 'entered_in_error'] as const;
export const EXTRA_RULES = ['headcount', 'core_family'] as const;
export const PAYMENT_METHODS = ['cash', 'bank'] as const;

export type Sex = (typeof SEXES)[number];
export type Relationship = (typeof RELATIONSHIPS)[number];
export type MembershipType = (typeof MEMBERSHIP_TYPES)[number];
export type MembershipKind = (typeof MEMBERSHIP_KINDS)[number];
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];
export type RemovalReason = (typeof REMOVAL_REASONS)[number];
export type ExtraRule = (typeof EXTRA_RULES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface MemberDetails {
  fullName: string;
  sex: Sex;
  dateOfBirth: IsoDate;
  dobEstimated: boolean;
  relationship: Relationship;
  phone: string | null;
  /** Cannot support themselves through disability, which keeps an adult child in the core family. */
  disabled: boolean;
}

/** Days of cover that a person brought with them through a split or a merge. */
export interface KeptCover {
  membershipId: string;
  from: IsoDate;
  until: IsoDate;
  /** They were an extra person on that membership, and reports go on counting them so. */
  extra?: true;
}

export interface Member extends MemberDetails {
  id: string;
  /** Null while the member is active. */
  removedReason: RemovalReason | null;
  /** Null too for some removals that release 1.0 stored. */
  removedOn: IsoDate | null;
  /** This person's record now, after a merge of duplicates or a move to another household. */
  mergedInto: string | null;
  keptCover: KeptCover[];
}

export interface Payment {
  id: string;
  receiptNumber: string;
  amount: Santim;
  method: PaymentMethod;
  /** The later dependent whom it was taken for. */
  memberId: string | null;
  receivedBy: string;
  receivedAt: Instant;
  voidReason: string | null;
}

export interface Refund {
  id: string;
  amount: Santim;
  refundedBy: string;
  refundedAt: Instant;
}

export interface PremiumTerms {
  premiumPerHousehold: Santim;
  premiumPerExtraMember: Santim;
  includedMembers: number;
  extraRule: ExtraRule;
  registrationFee: Santim;
}

/** One person on one membership. Most places have only the first two fields. */
export interface Place {
  memberId: string;
  /** As at the sale or on joining, so that a change of head never changes the price. */
  relationship: Relationship;
  /** `relationship` is to a former head, so a correction made under today's head says nothing of it. */
  underFormerHead?: true;
  /** Absent for the people whom the membership was sold for. */
  joinedAt?: Instant;
  /** When a correction made them cost extra. They then wait behind everyone who joined before. */
  chargedAt?: Instant;
  leftOn?: IsoDate;
  /** The record, in another household, that goes on using this place. */
  keptFor?: string;
}

/** A membership keeps the terms it was sold under, whatever the period says later. */
export interface Membership extends PremiumTerms {
  id: string;
  periodId: string;
  /** The version of the period that it was sold under, or 0 where that is not known. */
  periodVersion: number;
  /** It comes from an earlier register, so it carries no cash and its tariff is unknown. */
  imported: boolean;
  band: string | null;
  kind: MembershipKind;
  type: MembershipType;
  indigentRef: string | null;
  indigentNote: string | null;
  coverageStart: IsoDate;
  coverageEnd: IsoDate;
  places: Place[];
  enrolledBy: string;
  enrolledAt: Instant;
  /** It reached the server after its window. */
  late: boolean;
  cancelReason: string | null;
  /** Cancelled with nothing owed back. */
  noRefund: boolean;
  payments: Payment[];
  refunds: Refund[];
}

export interface HouseholdDetails {
  village: string;
  /** The number on a paper card that the family already holds. */
  cardNumber: string | null;
  lat: number | null;
  lng: number | null;
}

export interface FormerKebele {
  kebeleId: string;
  leftAt: Instant;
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
  /** The household that a supervisor split this one from. */
  splitFrom: string | null;
  formerKebeles: FormerKebele[];
  members: Member[];
  memberships: Membership[];
}

export interface Change {
  entity: 'household' | 'member' | 'membership' | 'payment';
  entityId: string;
  field: string;
  oldValue: string | null;
  newValue: string | null;
  /** The supervisor's, where the change needs one. */
  reason?: string | null;
}

/** A household after an action, with the change records that the action made. */
export interface HouseholdUpdate {
  household: Household;
  changes: Change[];
}

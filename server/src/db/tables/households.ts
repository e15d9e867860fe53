import type {
  MembershipKind,
  MembershipType,
  PaymentMethod,
  Relationship,
  RemovalReason,
  Sex,
} from '@cbhi/domain';
import type { Bit, InCashBook, InScheme, TermsColumns } from './common';

export interface HouseholdsTable extends InScheme {
  kebeleId: string;
  householdNumber: string;
  temporaryNumber: string;
  cardNumber: string | null;
  village: string;
  lat: number | null;
  lng: number | null;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
  version: number;
  mergedInto: string | null;
  splitFrom: string | null;
  /** JSON. */
  formerKebeles: string;
  /** The scheme's sequence at its last change. With the id, it is the pull cursor. */
  sequence: number;
}

/** A household that has left a kebele, and the scheme's sequence when it did. */
export interface DeparturesTable {
  schemeId: string;
  kebeleId: string;
  householdId: string;
  sequence: number;
}

interface InHousehold extends InScheme {
  householdId: string;
  /** Its place in its parent's list. */
  position: number;
}

export interface MembersTable extends InHousehold {
  kebeleId: string;
  fullName: string;
  sex: Sex;
  dateOfBirth: string;
  dobEstimated: Bit;
  relationship: Relationship;
  phone: string | null;
  disabled: Bit;
  /** JSON. */
  keptCover: string;
  removedOn: string | null;
  removedReason: RemovalReason | null;
  mergedInto: string | null;
}

export interface MembershipsTable extends InHousehold, TermsColumns {
  periodId: string;
  kind: MembershipKind;
  type: MembershipType;
  indigentRef: string | null;
  indigentNote: string | null;
  periodVersion: number;
  imported: Bit;
  band: string | null;
  /** JSON, as `packPlaces` gives it. */
  places: string;
  noRefund: Bit;
  enrolledBy: string;
  enrolledAt: string;
  late: Bit;
  cancelReason: string | null;
}

export interface PaymentsTable extends InHousehold, InCashBook {
  membershipId: string;
  periodId: string;
  receiptNumber: string;
  receiptKey: string;
  amount: number;
  method: PaymentMethod;
  memberId: string | null;
  receivedBy: string;
  receivedAt: string;
  voidReason: string | null;
}

export interface RefundsTable extends InHousehold, InCashBook {
  membershipId: string;
  amount: number;
  refundedBy: string;
  refundedAt: string;
}

export interface HandoversTable extends InScheme, InCashBook {
  /** As the officer entered it. */
  amount: number;
  reference: string;
  handedBy: string;
  handedAt: string;
  /** Null until a supervisor has confirmed it. */
  counted: number | null;
  /** JSON: who counted it, when, and why the amount changed. */
  counts: string;
}

export interface PhotosTable {
  schemeId: string;
  memberId: string;
  jpeg: Buffer;
  uploadedBy: string;
  uploadedAt: string;
}

import type {
  Change,
  CheckKind,
  Delivery,
  ExtraRule,
  IndigentEntry,
  Language,
  MembershipKind,
  MembershipType,
  PaymentMethod,
  PeriodStatus,
  Relationship,
  RemovalReason,
  Role,
  Sex,
  Tally,
} from '@cbhi/domain';

// One set of types serves both databases: money is santim, days and moments are ISO text, and
// booleans are 0 or 1.
export type Bit = 0 | 1;

interface InScheme {
  schemeId: string;
  id: string;
}

/** One row. */
export interface InstallationTable {
  id: 1;
  /** New after each restore, which tells phones to resend. */
  epoch: string;
  /** Signs acknowledgements. */
  secret: string;
  isDemo: Bit;
  /** The latest time that both the server and some phone have reached. */
  reachedAt: string | null;
  backedUpAt: string | null;
  /** Filled and emptied to learn whether the disk has room again. */
  writeProbe: Buffer | null;
}

export interface CountersTable {
  name: 'household' | 'device';
  value: number;
  movedAt: string;
}

export interface SchemesTable {
  id: string;
  region: string;
  zone: string;
  woreda: string;
  /** The three names without case or spacing. Unique. */
  nameKey: string;
  /** Raised first by every write in the scheme. The row lock orders commits, which keeps cursors safe. */
  sequence: number;
  /** Rises with each change to the scheme's periods, kebeles, users or assignments. Starts at 1. */
  revision: number;
}

export interface KebelesTable extends InScheme {
  code: string;
  name: string;
}

export interface UsersTable extends InScheme {
  /** Lower case. Unique. */
  username: string;
  passwordHash: string;
  /** Told to this user alone, at sign-in. */
  storeId: string;
  displayName: string;
  role: Role;
  language: Language;
  deactivatedAt: string | null;
}

/** Ended rows stay, since late work is judged by them. */
export interface AssignmentsTable extends InScheme {
  userId: string;
  kebeleId: string;
  endedAt: string | null;
  endedRevision: number | null;
}

export interface SessionsTable {
  id: string;
  userId: string;
  tokenHash: string;
  expiresAt: string;
}

export interface AuthorizationCodesTable {
  codeHash: string;
  userId: string;
  codeChallenge: string;
  redirectUri: string;
  expiresAt: string;
}

/** In the database so that every server process counts the same guesses. */
export interface SignInAttemptsTable {
  keyHash: string;
  attempts: number;
  expiresAt: string;
}

export interface DeliveriesTable {
  sessionId: string;
  subject: Delivery['subject'];
  revision: number;
  deliveredAt: string;
}

interface TermsColumns {
  premiumPerHousehold: number;
  premiumPerExtraMember: number;
  includedMembers: number;
  extraRule: ExtraRule;
  registrationFee: number;
  coverageStart: string;
  coverageEnd: string;
}

/** Append-only: a period is its highest version. */
export interface PeriodVersionsTable extends InScheme, TermsColumns {
  version: number;
  /** JSON. */
  bands: string;
  windowStart: string;
  windowEnd: string;
  status: PeriodStatus;
  revision: number;
  savedAt: string;
  savedBy: string;
}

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

interface InCashBook {
  /** The scheme's sequence at its last change. It is the cursor of its officer's cash book. */
  sequence: number;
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

export interface ChangeLogTable extends InScheme, Change {
  userId: string;
  at: string;
  /** When an officer saved it on the phone, which may be days before `at`. */
  madeAt: string | null;
}

export interface ChecksTable extends InScheme {
  kind: CheckKind;
  at: string;
  userId: string;
  /** JSON. */
  householdIds: string;
  /** JSON. */
  facts: string;
  seenBy: string | null;
  seenAt: string | null;
}

export interface DuplicateFlagsTable extends InScheme {
  kebeleId: string;
  memberId: string;
  matchMemberId: string;
  /** Names what is alike. Unique, so that a pair once kept is not flagged again. */
  pairKey: string;
  /** The match key of a card or phone that the two households share, if that is what is alike. */
  sharedKey: string | null;
  score: number;
  status: 'open' | 'merged' | 'kept';
  createdAt: string;
  resolvedBy: string | null;
}

/** Derived from a household, and rewritten with it. A name's key carries its person. */
export interface MatchKeysTable {
  key: string;
  schemeId: string;
  householdId: string;
  /** Its place among the household's keys. */
  position: number;
  kebeleId: string;
  fullName: string | null;
  dateOfBirth: string | null;
  dobEstimated: Bit;
}

/** The result of every item, by its sender and id. */
export interface SyncItemsTable extends InScheme {
  userId: string;
  state:
    | 'accepted'
    /** It failed for a reason that can pass, and is judged afresh when its phone sends it again. */
    | 'waiting'
    /** A supervisor will decide. */
    | 'held'
    /** It breaks a rule. */
    | 'refused'
    /** A supervisor said no. */
    | 'rejected'
    /** The item in `replacedBy` has taken its place, and its cash. */
    | 'corrected'
    /** The officer gave it up. */
    | 'discarded';
  error: string | null;
  householdNumber: string | null;
  ack: string | null;
  /** The item as JSON, kept until it has an `ack`, so that no cash is known to a phone alone. */
  body: string | null;
  receivedAt: string;
  /** Its place in its batch. */
  position: number;
  replacedBy: string | null;
  discardedAt: string | null;
  decidedBy: string | null;
  /** The supervisor's reason for a rejection. */
  note: string | null;
}

export interface PhotosTable {
  schemeId: string;
  memberId: string;
  jpeg: Buffer;
  uploadedBy: string;
  uploadedAt: string;
}

/** A photo that is kept out of sight until the item that it came with is accepted. */
export interface WaitingPhotosTable {
  schemeId: string;
  userId: string;
  memberId: string;
  itemId: string;
  jpeg: Buffer;
  uploadedAt: string;
}

/** For each edited field of a member or household, the place of the edit that last set it. */
export interface FieldEditsTable {
  schemeId: string;
  recordId: string;
  field: string;
  editOrder: number;
}

/** One row for each user who has synced. */
export interface LastSyncsTable {
  schemeId: string;
  userId: string;
  at: string;
  /** Null for release 1.0 and for outside clients. */
  appVersion: string | null;
  format: number;
}

export interface IndigentEntriesTable extends IndigentEntry {
  schemeId: string;
  periodId: string;
  /** Its place in the period's list. */
  position: number;
}

export interface ClinicKeysTable extends InScheme {
  name: string;
  keyHash: string;
  createdAt: string;
  revokedAt: string | null;
}

export interface ClinicLookupsTable {
  schemeId: string;
  keyId: string;
  householdId: string | null;
  /** The day that was asked about. */
  day: string;
  at: string;
}

/** Derived from the households, and changed with them. */
export interface TalliesTable extends Tally {
  schemeId: string;
}

/** A kebele whose tallies are out of date. */
export interface RecountsTable {
  schemeId: string;
  kebeleId: string;
  /** Null when no record changed, as at an upgrade. */
  changedAt: string | null;
}

/** A day whose figures changed after its Ethiopian month had ended, and when they last did. */
export interface LateChangesTable {
  schemeId: string;
  day: string;
  changedAt: string;
}

export interface EligibleHouseholdsTable {
  schemeId: string;
  periodId: string;
  kebeleId: string;
  /** Null once it is cleared, so that an earlier period's number does not return. */
  eligible: number | null;
}

export interface Tables {
  installation: InstallationTable;
  counters: CountersTable;
  schemes: SchemesTable;
  kebeles: KebelesTable;
  users: UsersTable;
  assignments: AssignmentsTable;
  sessions: SessionsTable;
  authorizationCodes: AuthorizationCodesTable;
  signInAttempts: SignInAttemptsTable;
  deliveries: DeliveriesTable;
  periodVersions: PeriodVersionsTable;
  households: HouseholdsTable;
  members: MembersTable;
  memberships: MembershipsTable;
  payments: PaymentsTable;
  refunds: RefundsTable;
  handovers: HandoversTable;
  departures: DeparturesTable;
  tallies: TalliesTable;
  recounts: RecountsTable;
  lateChanges: LateChangesTable;
  eligibleHouseholds: EligibleHouseholdsTable;
  changeLog: ChangeLogTable;
  checks: ChecksTable;
  duplicateFlags: DuplicateFlagsTable;
  matchKeys: MatchKeysTable;
  syncItems: SyncItemsTable;
  indigentEntries: IndigentEntriesTable;
  photos: PhotosTable;
  clinicKeys: ClinicKeysTable;
  clinicLookups: ClinicLookupsTable;
  waitingPhotos: WaitingPhotosTable;
  fieldEdits: FieldEditsTable;
  lastSyncs: LastSyncsTable;
}

import type {
  AssignmentsTable,
  CountersTable,
  DeliveriesTable,
  IndigentEntriesTable,
  InstallationTable,
  KebelesTable,
  PeriodVersionsTable,
  SchemesTable,
} from './reference';
import type {
  AuthorizationCodesTable,
  ClinicKeysTable,
  ClinicLookupsTable,
  SessionsTable,
  SignInAttemptsTable,
  UsersTable,
} from './access';
import type {
  DeparturesTable,
  HandoversTable,
  HouseholdsTable,
  MembersTable,
  MembershipsTable,
  PaymentsTable,
  PhotosTable,
  RefundsTable,
} from './households';
import type { FieldEditsTable, LastSyncsTable, SyncItemsTable, WaitingPhotosTable } from './sync';
import type {
  ChangeLogTable,
  ChecksTable,
  DuplicateFlagsTable,
  EligibleHouseholdsTable,
  LateChangesTable,
  MatchKeysTable,
  RecountsTable,
  TalliesTable,
} from './oversight';

export type { Bit } from './common';
export type * from './reference';
export type * from './access';
export type * from './households';
export type * from './sync';
export type * from './oversight';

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

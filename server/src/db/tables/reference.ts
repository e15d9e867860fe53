import type { Delivery, IndigentEntry, PeriodStatus } from '@cbhi/domain';
import type { Bit, InScheme, TermsColumns } from './common';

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

/** Ended rows stay, since late work is judged by them. */
export interface AssignmentsTable extends InScheme {
  userId: string;
  kebeleId: string;
  endedAt: string | null;
  endedRevision: number | null;
}

export interface DeliveriesTable {
  sessionId: string;
  subject: Delivery['subject'];
  revision: number;
  deliveredAt: string;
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

export interface IndigentEntriesTable extends IndigentEntry {
  schemeId: string;
  periodId: string;
  /** Its place in the period's list. */
  position: number;
}

import type { InScheme } from './common';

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

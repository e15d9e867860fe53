import type { Change, CheckKind, Tally } from '@cbhi/domain';
import type { Bit, InScheme } from './common';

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

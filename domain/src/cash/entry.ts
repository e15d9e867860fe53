import type { PaymentMethod } from '../household/model';
import type { Instant } from '../values/dates';
import type { Santim } from '../values/money';

export const CASH_KINDS = ['receipt', 'refund', 'handover'] as const;
export const CASH_FATES = ['given_back', 'other_record', 'never_taken'] as const;

/** The server has accepted the work. A supervisor may since have confirmed or voided it. */
export const ACCEPTED_CASH_STATES = ['recorded', 'confirmed', 'voided'] as const;
export const CASH_STATES = [
  ...ACCEPTED_CASH_STATES,
  'pending',
  'held',
  'refused',
  'rejected',
  'discarded',
] as const;

export type CashKind = (typeof CASH_KINDS)[number];
export type CashState = (typeof CASH_STATES)[number];
/** Where the cash of discarded work went. */
export type CashFate = (typeof CASH_FATES)[number];

/** A supervisor's change to an entry. Amounts in `from` and `to` are written as on the wire. */
export interface CashChange {
  what: 'amount' | 'receiptNumber' | 'voided' | 'confirmed';
  from?: string;
  to?: string;
  /** The supervisor's name. */
  by: string;
  at: Instant;
  reason?: string;
}

/** What the sum needs to know of an entry, or of several alike that a database has added up. */
export interface CashAmount {
  kind: CashKind;
  state: CashState;
  /** Absent for cash. */
  method?: PaymentMethod;
  /** As it stands, after any correction or count. */
  amount: Santim;
}

/** One line of an officer's cash book. */
export interface CashEntry extends CashAmount {
  /** The payment's, refund's or hand-over's. A corrected item keeps it, so the cash counts once. */
  id: string;
  at: Instant;
  /** The receipt number, or the number on a hand-over's slip. */
  reference?: string;
  householdId?: string;
  householdNumber?: string;
  headName?: string;
  /** The sync item that holds it, while it is not accepted. */
  itemId?: string;
  /** Absent when the discard did not say, as those of release 1.0 do not. */
  fate?: CashFate;
  changes?: CashChange[];
}

export function isAcceptedCash({ state }: { state: CashState }): boolean {
  return (ACCEPTED_CASH_STATES as readonly CashState[]).includes(state);
}

export function newestFirst(a: CashEntry, b: CashEntry): number {
  const [first, second] = [a.at + a.id, b.at + b.id];
  return first < second ? 1 : first > second ? -1 : 0;
}

import type { CashFate } from '../cash';
import type { Instant } from '../values/dates';
import type { Santim } from '../values/money';
import type { EditedField } from './history';

export const CHECK_KINDS = [
  'person_changed',
  'late_adult',
  'late_payment',
  'card_twice',
  'reference_twice',
  'reference_off_list',
  'receipt_gap',
  'void',
  'bank_payment',
  'over_refund',
  'discarded_cash',
  'discarded_accepted',
  'item_changed',
] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

export interface FieldChange {
  field: EditedField;
  from: string;
  to: string;
}

export interface CheckDetails {
  person?: string;
  changes?: FieldChange[];
  daysAfterWindow?: number;
  /** A receipt, card or indigent reference, or a run of receipts. */
  reference?: string;
  amount?: Santim;
  fate?: CashFate;
  reason?: string;
}

/** Something that is worth a supervisor's look. It may well be in order. */
export interface Check {
  kind: CheckKind;
  /** Names one occurrence within its kind, so that a second one comes up after the first was seen. */
  key: string;
  at: Instant;
  userId: string;
  householdIds: string[];
  facts: CheckDetails;
}

import {
  cashOf,
  displayMoney,
  fieldProblems,
  firstProblem,
  membershipProblems,
  parseMoney,
  receiptProblem,
  type Action,
  type FieldProblems,
  type MembershipType,
  type Santim,
} from '@cbhi/domain';
import { cashInputOf, type CashInput, type MembershipInput } from '@/services/capture/inputs';

export interface TypeForm {
  type: MembershipType | null;
  indigentRef: string;
  indigentNote: string;
}

export interface CashForm {
  receiptNumber: string;
  /** Null until it is typed in. Until then, what is due stands as the amount. */
  amount: string | null;
  /** What was due when the receipt was typed. */
  offer?: { amount: Santim };
  /** The receipt that the officer last went on with, which is not asked about again. */
  acceptedReceipt?: string;
}

export type CashProblems = FieldProblems<keyof CashInput>;

export const EMPTY_TYPE: TypeForm = { type: null, indigentRef: '', indigentNote: '' };
export const EMPTY_CASH: CashForm = { receiptNumber: '', amount: null };

export function cashFormOf({ receiptNumber, amount }: CashInput): CashForm {
  return { receiptNumber, amount: displayMoney(amount) };
}

/** A correction starts from the cash that it held. */
export function startingCash(corrected: Action | undefined): CashForm {
  return corrected && cashOf(corrected) ? cashFormOf(cashInputOf(corrected)) : EMPTY_CASH;
}

export function isBlankCash({ receiptNumber, amount }: CashForm): boolean {
  return !receiptNumber.trim() && !amount?.trim();
}

/** A written receipt keeps its amount, whatever a change of members or of premium does to what is due. */
export function offeredAmount({ offer, receiptNumber }: CashForm, due: Santim): Santim {
  return receiptNumber.trim() && offer ? offer.amount : due;
}

export function withReceipt(form: CashForm, receiptNumber: string, due: Santim): CashForm {
  return { ...form, receiptNumber, offer: { amount: offeredAmount(form, due) } };
}

export function amountText(form: CashForm, due: Santim): string {
  return form.amount ?? displayMoney(offeredAmount(form, due));
}

/** Null while the amount cannot be read. */
export function amountOf(form: CashForm, due: Santim): Santim | null {
  const amount = parseMoney(amountText(form, due));
  return amount.ok ? amount.value : null;
}

export function cashProblems(form: CashForm, due: Santim): CashProblems {
  const amount = parseMoney(amountText(form, due));
  return fieldProblems({
    receiptNumber: receiptProblem(form.receiptNumber, amount.ok ? amount.value : 0),
    amount: amount.ok ? null : amount.problem,
  });
}

/** Null while either form has a problem. */
export function membershipOf(typeForm: TypeForm, cash: CashInput | null): MembershipInput | null {
  const { type, indigentRef, indigentNote } = typeForm;
  if (!type || firstProblem(membershipProblems(typeForm))) return null;
  const terms = { type, indigentRef, indigentNote };
  if (type === 'indigent') return { ...terms, receiptNumber: '', amount: 0 };
  return cash && { ...terms, ...cash };
}

import {
  displayMoney,
  fieldProblems,
  firstProblem,
  membershipProblems,
  parseMoney,
  receiptProblem,
  type FieldProblems,
  type MembershipType,
  type Santim,
} from '@cbhi/domain';
import type { CashInput, MembershipInput } from '@/services/capture/inputs';

export interface TypeForm {
  type: MembershipType | null;
  indigentRef: string;
  indigentNote: string;
}

export interface CashForm {
  receiptNumber: string;
  /** Null until it is typed in: it then follows what is due, also when members come or go. */
  amount: string | null;
}

export type CashProblems = FieldProblems<keyof CashForm>;

export const EMPTY_TYPE: TypeForm = { type: null, indigentRef: '', indigentNote: '' };
export const EMPTY_CASH: CashForm = { receiptNumber: '', amount: null };

export function cashFormOf({ receiptNumber, amount }: CashInput): CashForm {
  return { receiptNumber, amount: displayMoney(amount) };
}

export function amountText(form: CashForm, due: Santim): string {
  return form.amount ?? displayMoney(due);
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

/** Null while either form has a problem. Cash typed before a switch to indigent is left out. */
export function membershipOf(
  typeForm: TypeForm,
  cash: CashForm,
  due: Santim,
): MembershipInput | null {
  const { type, indigentRef, indigentNote } = typeForm;
  if (!type || firstProblem(membershipProblems(typeForm))) return null;
  const terms = { type, indigentRef, indigentNote };
  if (type === 'indigent') return { ...terms, receiptNumber: '', amount: 0 };
  const amount = amountOf(cash, due);
  if (amount === null || firstProblem(cashProblems(cash, due))) return null;
  return { ...terms, receiptNumber: cash.receiptNumber, amount };
}

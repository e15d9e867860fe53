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

/** What is due for this many members, which stands as the amount until another is typed. */
export interface Offer {
  amount: Santim;
  memberCount: number;
}

export interface CashForm {
  receiptNumber: string;
  /** Null until it is typed in. */
  amount: string | null;
  /** As it stood when the receipt was typed. */
  offer?: Offer;
}

export type CashProblems = FieldProblems<keyof CashForm>;

export const EMPTY_TYPE: TypeForm = { type: null, indigentRef: '', indigentNote: '' };
export const EMPTY_CASH: CashForm = { receiptNumber: '', amount: null };

export function cashFormOf({ receiptNumber, amount }: CashInput): CashForm {
  return { receiptNumber, amount: displayMoney(amount) };
}

/** A written receipt follows the members, but not a premium or a payment that a sync brings. */
export function offerOf({ offer, receiptNumber }: CashForm, current: Offer): Offer {
  return receiptNumber.trim() && offer?.memberCount === current.memberCount ? offer : current;
}

export function amountText(form: CashForm, offer: Offer): string {
  return form.amount ?? displayMoney(offer.amount);
}

/** Null while the amount cannot be read. */
export function amountOf(form: CashForm, offer: Offer): Santim | null {
  const amount = parseMoney(amountText(form, offer));
  return amount.ok ? amount.value : null;
}

export function cashProblems(form: CashForm, offer: Offer): CashProblems {
  const amount = parseMoney(amountText(form, offer));
  return fieldProblems({
    receiptNumber: receiptProblem(form.receiptNumber, amount.ok ? amount.value : 0),
    amount: amount.ok ? null : amount.problem,
  });
}

/** Null while either form has a problem. Cash typed before a switch to indigent is left out. */
export function membershipOf(typeForm: TypeForm, cash: CashInput | null): MembershipInput | null {
  const { type, indigentRef, indigentNote } = typeForm;
  if (!type || firstProblem(membershipProblems(typeForm))) return null;
  const terms = { type, indigentRef, indigentNote };
  if (type === 'indigent') return { ...terms, receiptNumber: '', amount: 0 };
  return cash && { ...terms, ...cash };
}

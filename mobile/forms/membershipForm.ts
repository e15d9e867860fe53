import {
  cashOf,
  displayMoney,
  fieldProblems,
  firstProblem,
  membershipProblems,
  parseMoney,
  receiptNumberProblem,
  receiptProblem,
  type Action,
  type FieldProblems,
  type MembershipType,
  type PaymentMethod,
  type Santim,
} from '@cbhi/domain';
import { cashInputOf, type CashInput, type MembershipInput } from '@/services/capture/inputs';
import type { Sale, SaleChoices } from './sale';

export interface TypeForm extends SaleChoices {
  type: MembershipType | null;
  indigentRef: string;
  indigentNote: string;
}

export interface CashForm {
  receiptNumber: string;
  /** Null until it is typed in. Until then, what is due stands as the amount. */
  amount: string | null;
  method?: PaymentMethod;
  /** What was due when the receipt was typed. */
  offer?: { amount: Santim };
  /** The receipt that the officer last went on with, which is not asked about again. */
  acceptedReceipt?: string;
}

export type CashProblems = FieldProblems<'receiptNumber' | 'amount'>;

export const EMPTY_TYPE: TypeForm = { type: null, indigentRef: '', indigentNote: '' };
export const EMPTY_CASH: CashForm = { receiptNumber: '', amount: null };

export function cashFormOf({ receiptNumber, amount, method }: CashInput): CashForm {
  return { receiptNumber, amount: displayMoney(amount), method };
}

/** A correction starts from the cash on the item that it corrects. */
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
  const receipt = form.receiptNumber.trim();
  return fieldProblems({
    receiptNumber:
      receiptProblem(receipt, amount.ok ? amount.value : 0) ??
      (receipt ? receiptNumberProblem(receipt) : null),
    amount: amount.ok ? null : amount.problem,
  });
}

/** The choices that a queued sale was made with. */
export function typeFormOf(sold: MembershipInput, people: readonly { id: string }[]): TypeForm {
  const { type, indigentRef, indigentNote, band, soldForIds } = sold;
  const leftOutIds = people.map(({ id }) => id).filter((id) => soldForIds?.includes(id) === false);
  return { type, indigentRef, indigentNote, band, leftOutIds };
}

/** Null while either form has a problem. */
export function membershipOf(
  typeForm: TypeForm,
  cash: CashInput | null,
  sale: Sale,
): MembershipInput | null {
  const { type, indigentRef, indigentNote } = typeForm;
  if (!type || firstProblem(membershipProblems(typeForm))) return null;
  const listing = { type, indigentRef, indigentNote };
  const everyone = sale.people.map(({ id }) => id);
  if (type === 'indigent')
    return { ...listing, soldForIds: everyone, receiptNumber: '', amount: 0 };
  const soldForIds = everyone.filter((id) => !sale.leftOutIds.includes(id));
  return cash && { ...listing, band: sale.terms.band, soldForIds, ...cash };
}

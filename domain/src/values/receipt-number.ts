import type { Problem } from '../problems';
import { cardKey } from './card-number';
import { asciiDigits } from './digits';
import { referenceKey } from './references';

/** Receipts are compared as card numbers are. Release 1.0 also took ones of punctuation alone, such as "-". */
export function receiptKey(receiptNumber: string): string {
  return cardKey(asciiDigits(receiptNumber.replace(/\p{Cf}/gu, ''))) || referenceKey(receiptNumber);
}

/** For a number that is being typed. Work that is already queued is not checked by it. */
export function receiptNumberProblem(receiptNumber: string): Problem | null {
  return /\d/.test(asciiDigits(receiptNumber)) ? null : 'receipt_needs_digit';
}

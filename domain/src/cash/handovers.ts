import { textProblem } from '../household/validation';
import { fieldProblems, type FieldProblems } from '../problems';
import { MAX_AMOUNT, type Santim } from '../values/money';
import { referenceKey } from '../values/references';
import { newestFirst, type CashEntry } from './entry';
import { countsAsCash, sumCash } from './sum';

/** More than is in hand is allowed: the book may lack receipts that are still on another phone. */
export function handoverProblems(handover: {
  amount: Santim;
  reference: string;
}): FieldProblems<'amount' | 'reference'> {
  const { amount, reference } = handover;
  return fieldProblems({
    amount: amount > MAX_AMOUNT ? 'amount_too_large' : amount > 0 ? null : 'amount_required',
    reference: referenceKey(reference) ? textProblem(reference) : 'reference_required',
  });
}

/** What a hand-over is made of. */
export interface HandoverSheet {
  /** What the previous hand-over left in hand. */
  broughtForward: Santim;
  /** The receipts and refunds since then, oldest first. */
  entries: CashEntry[];
  handover: CashEntry;
  left: Santim;
}

export function handoverSheetOf(handover: CashEntry, book: readonly CashEntry[]): HandoverSheet {
  const earlier = book
    .filter((entry) => entry.id !== handover.id && entry.at <= handover.at && countsAsCash(entry))
    .sort(newestFirst);
  const previous = earlier.find(({ kind }) => kind === 'handover');
  const isSince = ({ at }: CashEntry): boolean => !previous || at > previous.at;
  return {
    broughtForward: sumCash(earlier.filter((entry) => !isSince(entry))).inHand,
    entries: earlier.filter(isSince).reverse(),
    handover,
    left: sumCash([...earlier, handover]).inHand,
  };
}

import {
  fieldProblems,
  firstProblem,
  receiptsOf,
  receiptUseProblem,
  referenceKey,
  type Household,
  type Santim,
} from '@cbhi/domain';
import { useDeviceQuery } from '@/hooks/useDevice';
import type { CashInput } from '@/services/capture/inputs';
import { findHolders } from '@/services/queries/checks';
import {
  amountOf,
  cashProblems,
  offerOf,
  type CashForm,
  type CashProblems,
  type Offer,
} from '@/forms/membershipForm';

interface CashTerms {
  due: Santim;
  memberCount: number;
  periodId: string;
  attempted: boolean;
  /** In a correction, the receipt that the corrected item holds. It is not a second use. */
  own?: { householdId: string; receiptNumber: string };
}

export interface CashCheck {
  due: Santim;
  offer: Offer;
  /** Null while the amount cannot be read. */
  amount: Santim | null;
  /** What to save. Null while there is a problem. */
  input: CashInput | null;
  problems: CashProblems;
  /** The problems to point out now. */
  shown: CashProblems;
  /** The household that already holds this receipt. */
  holder: Household | undefined;
}

export function useCashCheck(
  form: CashForm,
  { due, memberCount, periodId, attempted, own }: CashTerms,
): CashCheck {
  const key = referenceKey(form.receiptNumber);
  const holders = useDeviceQuery('holders', findHolders, ['receipt', periodId, key], {
    enabled: key !== '',
  });
  const ownId = own && referenceKey(own.receiptNumber) === key ? own.householdId : undefined;
  const use = { periodId, receiptKey: key };
  const holder = holders.data?.find(
    (household) => household.id !== ownId && receiptUseProblem(use, receiptsOf(household)),
  );
  const offer = offerOf(form, { amount: due, memberCount });
  const problems: CashProblems = {
    ...cashProblems(form, offer),
    ...(holder && { receiptNumber: 'receipt_used' }),
  };
  const amount = amountOf(form, offer);
  const typedWrong = fieldProblems({
    receiptNumber: key ? problems.receiptNumber : null,
    amount: form.amount?.trim() ? problems.amount : null,
  });
  return {
    due,
    offer,
    amount,
    input:
      amount === null || firstProblem(problems)
        ? null
        : { receiptNumber: form.receiptNumber, amount },
    problems,
    shown: attempted ? problems : typedWrong,
    holder,
  };
}

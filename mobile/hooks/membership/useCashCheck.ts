import {
  cashOf,
  fieldProblems,
  firstProblem,
  headOf,
  isOutOfOrder,
  proposeReceipt,
  receiptsOf,
  receiptUseProblem,
  receiptKey,
  textProblem,
  type Action,
  type Santim,
} from '@cbhi/domain';
import {
  amountOf,
  cashProblems,
  EMPTY_CASH,
  isBlankCash,
  offeredAmount,
  withReceipt,
  type CashForm,
  type CashProblems,
} from '@/forms/membershipForm';
import { useDevice, useDeviceQuery } from '@/hooks/useDevice';
import { useWaitingDrafts } from '@/hooks/useDrafts';
import { useFailureToast } from '@/hooks/useFailureToast';
import { noteDroppedCash } from '@/services/capture/discards';
import type { CashInput } from '@/services/capture/inputs';
import { noteSpentReceipt } from '@/services/capture/spentReceipts';
import { findHolders } from '@/services/queries/checks';
import { listRecentReceipts } from '@/services/queries/proposals';
import { useCashQuestions } from './useCashQuestions';
import { useWording } from '@/hooks/useWording';

export interface CashTerms {
  due: Santim;
  periodId: string;
  householdId: string;
  attempted: boolean;
  /** The item that is being corrected. Its receipt is no second use. */
  corrected?: Action;
  /** This form's own draft, whose receipt is no second use either. */
  draftName?: string;
  /** False while the cash fields are not on the page, so that no receipt is taken unseen. */
  proposes?: boolean;
}

export interface CashCheck {
  form: CashForm;
  setForm: (form: CashForm) => void;
  due: Santim;
  /** Null while the amount cannot be read. */
  amount: Santim | null;
  /** The next receipt of the book. It stands in while the field is empty. */
  proposed: string | null;
  /** Null while there is a problem. */
  input: CashInput | null;
  problems: CashProblems;
  /** The problems to point out now. */
  shown: CashProblems;
  /** Says who has this receipt already. */
  usedBy: string | undefined;
  /** The item that is being corrected has cash, which stays on it if this form is discarded. */
  isInBook: boolean;
  /** The amount as the saving button names it. Empty when nothing is paid. */
  paidText: string;
  /** The label of the button that calls `accept`. It names a proposed receipt, which is then never unseen. */
  withReceipt: (label: string) => string;
  /** Asks about an unlikely receipt or amount. Gives what to save, or null when the form must stay open. */
  accept: () => Promise<CashInput | null>;
  /** Empties the form, once the officer has said what became of any cash. Gives that in words, or null if they keep it. */
  drop: () => Promise<string | null>;
}

/** The rules and questions of a receipt and an amount, for every form that takes cash. */
export function useCashCheck(
  form: CashForm,
  setForm: (form: CashForm) => void,
  { due, periodId, householdId, attempted, corrected, draftName, proposes = true }: CashTerms,
): CashCheck {
  const { t, format } = useWording();
  const ask = useCashQuestions();
  const device = useDevice();
  const showFailure = useFailureToast();
  const drafts = useWaitingDrafts().filter(
    ({ name, receiptNumber }) => name !== draftName && receiptNumber,
  );
  const { data: saved = [] } = useDeviceQuery(listRecentReceipts, []);
  const written = [...saved, ...drafts.map((draft) => draft.receiptNumber)];

  const amount = amountOf(form, due);
  const typed = form.receiptNumber.trim();
  const next = proposes && !typed && amount ? proposeReceipt(written) : null;
  const key = receiptKey(next ?? typed);
  const isThis = (receipt?: string | null): boolean => !!receipt && receiptKey(receipt) === key;
  const inBook = corrected && cashOf(corrected);
  const isOwn = isThis(form.acceptedReceipt) || isThis(inBook?.receiptNumber);

  const holders = useDeviceQuery(findHolders, ['receipt', periodId, key], {
    enabled: key !== '',
  });
  const holder = holders.data?.find(
    (household) =>
      !(isOwn && household.id === householdId) &&
      receiptUseProblem({ periodId, receiptKey: key }, receiptsOf(household)),
  );
  const holdingDraft = drafts.find((draft) => isThis(draft.receiptNumber));
  const proposed = holders.data && !holder ? next : null;
  const used = !!typed && !!(holder ?? holdingDraft);

  const filled = proposed ? withReceipt(form, proposed, due) : form;
  const problems: CashProblems = {
    ...cashProblems(filled, due),
    ...(used && { receiptNumber: 'receipt_used' }),
  };
  // "R-" has no digit yet, but is not wrong until the officer tries to go on.
  const typedWrong = fieldProblems({
    receiptNumber: used ? 'receipt_used' : textProblem(typed),
    amount: form.amount?.trim() ? problems.amount : null,
  });
  const { receiptNumber } = filled;
  const input =
    amount === null || firstProblem(problems)
      ? null
      : { receiptNumber, amount, method: form.method };

  const paid = amount ? format.money(amount) : '';

  function usedBy(): string | undefined {
    if (!used) return undefined;
    if (!holder)
      return t('membership.receiptInDraft', { name: holdingDraft?.fullName || t('drafts.noName') });
    const name = headOf(holder)?.fullName;
    return t('membership.receiptHolder', { name, number: holder.householdNumber });
  }

  async function accept(): Promise<CashInput | null> {
    if (!input) return null;
    const [last] = written;
    const skips = last && !isOwn && isOutOfOrder(receiptNumber, written);
    if (skips && !(await ask.aboutGap(receiptNumber.trim(), last))) return null;
    // Written before the amount's question, so that changing the amount does not ask about the gap again.
    setForm({ ...filled, acceptedReceipt: receiptNumber });
    return (await ask.aboutAmount(input.amount, due)) ? input : null;
  }

  async function drop(): Promise<string | null> {
    const taken = isBlankCash(form) ? 0 : (amount ?? offeredAmount(form, due));
    const receipt = receiptNumber.trim();
    const answer = taken > 0 && (await ask.aboutFate({ receiptNumber: receipt, amount: taken }));
    if (answer === null) return null;
    // If this fails, the supervisor still sees the cash, as a discard that does not say.
    if (answer && inBook)
      await noteDroppedCash(device, corrected.id, answer.fate).catch(showFailure);
    if (answer && answer.fate === 'given_back')
      await noteSpentReceipt(device, receipt).catch(showFailure);
    setForm(EMPTY_CASH);
    return answer ? answer.words : '';
  }

  return {
    form,
    setForm,
    due,
    amount,
    proposed,
    input,
    problems,
    shown: attempted ? problems : typedWrong,
    usedBy: usedBy(),
    isInBook: !!inBook,
    paidText: form.method === 'bank' && paid ? t('membership.atBank', { amount: paid }) : paid,
    withReceipt: (action) =>
      proposed ? t('membership.withReceipt', { action, receipt: proposed }) : action,
    accept,
    drop,
  };
}

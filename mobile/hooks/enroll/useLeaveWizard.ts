import useLatestCallback from 'use-latest-callback';
import type { Draft } from '@/forms/enrollmentDraft';
import type { CashCheck } from '@/hooks/membership/useCashCheck';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { choose, type Answer } from '@/stores/dialog';
import type { DraftState } from '@/stores/draftStore';
import { toast } from '@/stores/toast';

interface Leaving {
  cash: Pick<CashCheck, 'amount' | 'drop' | 'isInBook'>;
  windowOpen: boolean;
  /** A correction before anything is changed in it. */
  uncorrected: Draft | undefined;
  exit: () => void;
}

/** Leaves the wizard, asking whether the family is set aside or discarded. */
export function useLeaveWizard(
  { draft, blank, update, discard, hasEnded }: DraftState<Draft>,
  { cash: { amount, drop, isInBook }, windowOpen, uncorrected, exit }: Leaving,
): () => Promise<void> {
  const { t, format } = useWording();
  const showFailure = useFailureToast();
  const receipt = draft.cash.receiptNumber.trim();

  function ask(): Promise<'setAside' | 'discard' | null> {
    const answers: Answer<'setAside' | 'discard'>[] = [
      { value: 'setAside', label: t('enroll.setAside'), kind: 'main' },
      { value: 'discard', label: t('enroll.discard'), kind: 'danger' },
    ];
    const question = { title: t('enroll.discardTitle'), cancelLabel: t('enroll.keepEditing') };
    if (draft.corrects)
      return choose({
        ...question,
        message: t('enroll.discardMessage'),
        answers: answers.slice(1),
      });
    const cash =
      receipt && amount && t('enroll.draftCash', { amount: format.money(amount), receipt });
    const message = [t('enroll.setAsideMessage'), cash].filter(Boolean).join('\n\n');
    return choose({ ...question, message, answers });
  }

  return useLatestCallback(async () => {
    if (hasEnded()) return;
    const nothingToLose = blank || draft === uncorrected;
    // Nothing can be confirmed now, and discarding must not be the only way out.
    if (!windowOpen && !nothingToLose) return exit();
    const answer = nothingToLose ? 'discard' : await ask();
    if (!answer) return;
    // The receipt may only have been proposed, and only the officer knows whether its page is used.
    if (answer === 'discard' && receipt && !isInBook && (await drop()) === null) return;
    if (answer === 'discard') await discard().catch(showFailure);
    else if (!(await update({}))) return toast(t('enroll.draftNotSaved'), 'danger');
    exit();
  });
}

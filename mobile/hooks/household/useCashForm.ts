import { useEffect } from 'react';
import type { CashDraft } from '@/forms/cashDraft';
import { withReceipt } from '@/forms/membershipForm';
import { useCashCheck, type CashCheck, type CashTerms } from '@/hooks/membership/useCashCheck';
import type { Subject } from '@/services/queries/subject';
import type { DraftState } from '@/stores/draftStore';

/** The receipt and amount of a renewal or a payment, kept in its draft. */
export function useCashForm(
  { household, corrected }: Subject,
  { name, draft, blank, update }: DraftState<CashDraft>,
  terms: Pick<CashTerms, 'due' | 'attempted' | 'proposes'>,
): CashCheck {
  const check = useCashCheck(draft.cash, (cash) => void update({ cash }), {
    ...terms,
    periodId: draft.periodId,
    householdId: household.id,
    corrected: corrected?.action,
    draftName: name,
  });

  const { form, proposed: receipt, due } = check;
  const isNoted = !!draft.proposed;
  useEffect(() => {
    if (blank || !(receipt || isNoted)) return;
    void update({ proposed: receipt ? withReceipt(form, receipt, due) : undefined });
  }, [blank, isNoted, form, receipt, due, update]);
  return check;
}

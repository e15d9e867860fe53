import { activeMembers, cashOf, type Santim } from '@cbhi/domain';
import { useState } from 'react';
import type { Subject } from '@/services/queries/subject';
import { cashFormOf, EMPTY_CASH, type CashForm } from '@/forms/membershipForm';
import { useCashCheck, type CashCheck } from '@/hooks/membership/useCashCheck';
import { cashInputOf } from '@/services/capture/inputs';

interface CashFormState {
  fields: { form: CashForm; check: CashCheck; onChange: (change: Partial<CashForm>) => void };
  dirty: boolean;
  /** From now on the typed receipt is this household's own, and no second use. */
  claimReceipt: () => void;
}

/** The receipt and amount of a household form. A correction starts from the cash that it held. */
export function useCashForm(
  { household, corrected }: Subject,
  terms: { due: Santim; periodId: string; attempted: boolean },
): CashFormState {
  const [initial] = useState(() =>
    corrected && cashOf(corrected.action) ? cashFormOf(cashInputOf(corrected.action)) : EMPTY_CASH,
  );
  const [form, setForm] = useState(initial);
  const [receiptNumber, setOwnReceipt] = useState(initial.receiptNumber);
  const check = useCashCheck(form, {
    ...terms,
    memberCount: activeMembers(household).length,
    own: { householdId: household.id, receiptNumber },
  });
  return {
    fields: { form, check, onChange: (change) => setForm((typed) => ({ ...typed, ...change })) },
    dirty: form !== initial,
    claimReceipt: () => setOwnReceipt(form.receiptNumber),
  };
}

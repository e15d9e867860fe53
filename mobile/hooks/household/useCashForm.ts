import { useState } from 'react';
import { startingCash } from '@/forms/membershipForm';
import { useCashCheck, type CashCheck, type CashTerms } from '@/hooks/membership/useCashCheck';
import type { Subject } from '@/services/queries/subject';

/** The receipt and amount of a household form with no draft. */
export function useCashForm(
  { household, corrected }: Subject,
  terms: Pick<CashTerms, 'due' | 'periodId' | 'attempted' | 'proposes'>,
): CashCheck & { dirty: boolean } {
  const [initial] = useState(() => startingCash(corrected?.action));
  const [form, setForm] = useState(initial);
  const whose = { householdId: household.id, corrected: corrected?.action };
  return { ...useCashCheck(form, setForm, { ...terms, ...whose }), dirty: form !== initial };
}

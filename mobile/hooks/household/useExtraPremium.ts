import { accountOf, chargesForNewMember, findById, type Charge } from '@cbhi/domain';
import { useState } from 'react';
import type { Subject } from '@/services/queries/subject';
import { useWorkspace } from '@/hooks/useDevice';
import { useCashForm } from './useCashForm';

export interface ExtraPremium {
  /** The charge that can be paid in the same action. */
  charge: Charge | undefined;
  /** A family that has renewed early has two running memberships. */
  otherCharges: Charge[];
  when: 'now' | 'later';
  setWhen: (when: 'now' | 'later') => void;
  cash: ReturnType<typeof useCashForm>;
}

/** What one more dependent costs, and the cash taken for it. */
export function useExtraPremium(subject: Subject, attempted: boolean): ExtraPremium {
  const { household, corrected } = subject;
  const { today } = useWorkspace();
  const earlier =
    corrected?.action.kind === 'addMember' ? corrected.action.payload.payment : undefined;
  const charges = chargesForNewMember(household, corrected?.entry.day ?? today);
  // Cash already taken stays in a correction, even where the charge has since gone.
  const paid = findById(household.memberships, earlier?.membershipId);
  const charge = paid
    ? (charges.find(({ membership }) => membership === paid) ?? {
        membership: paid,
        amount: 0,
        due: accountOf(paid).outstanding,
      })
    : charges[charges.length - 1];

  const cash = useCashForm(subject, {
    due: charge?.due ?? 0,
    periodId: charge?.membership.periodId ?? '',
    attempted,
  });
  const [when, setWhen] = useState<'now' | 'later'>(corrected && !earlier ? 'later' : 'now');
  return { charge, otherCharges: charges.filter((other) => other !== charge), when, setWhen, cash };
}

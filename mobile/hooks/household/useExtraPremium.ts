import { accountOf, chargesForNewMember, findById, type Charge } from '@cbhi/domain';
import type { MemberDraft } from '@/forms/memberDraft';
import type { Subject } from '@/services/queries/subject';
import { useWorkspace } from '@/hooks/useDevice';
import { useCashCheck, type CashCheck } from '@/hooks/membership/useCashCheck';
import type { DraftState } from '@/stores/draftStore';

export interface ExtraPremium {
  /** The charge that can be paid in the same action. */
  charge: Charge | undefined;
  /** A family that has renewed early has two running memberships. */
  otherCharges: Charge[];
  pays: MemberDraft['pays'];
  setPays: (pays: MemberDraft['pays']) => Promise<void>;
  cash: CashCheck;
}

/** What one more dependent costs, and the cash taken for it. */
export function useExtraPremium(
  subject: Subject,
  { name, draft, update }: DraftState<MemberDraft>,
  attempted: boolean,
): ExtraPremium {
  const { household, corrected } = subject;
  const { today } = useWorkspace();
  const earlier =
    corrected?.action.kind === 'addMember' ? corrected.action.payload.payment : undefined;
  const charges = chargesForNewMember(
    household,
    { relationship: 'other', dateOfBirth: today, disabled: false },
    corrected?.entry.day ?? today,
  );
  // Cash already taken stays in a correction, even where the charge has since gone.
  const paid = findById(household.memberships, earlier?.membershipId);
  const charge = paid
    ? (charges.find(({ membership }) => membership === paid) ?? {
        membership: paid,
        amount: 0,
        due: accountOf(household, paid).outstanding,
      })
    : charges[charges.length - 1];

  const cash = useCashCheck(draft.cash, (form) => void update({ cash: form }), {
    due: charge?.due ?? 0,
    periodId: charge?.membership.periodId ?? '',
    householdId: household.id,
    attempted,
    corrected: corrected?.action,
    draftName: name,
  });

  async function setPays(pays: MemberDraft['pays']): Promise<void> {
    if (pays === 'now' || (await cash.drop()) !== null) await update({ pays });
  }
  const otherCharges = charges.filter((other) => other !== charge);
  return { charge, otherCharges, pays: draft.pays, setPays, cash };
}

import {
  accountOf,
  chargesForNewMember,
  currentMembership,
  findById,
  type Charge,
} from '@cbhi/domain';
import type { MemberDraft } from '@/forms/memberDraft';
import { pricedPersonOf } from '@/forms/memberForm';
import { isBlankCash } from '@/forms/membershipForm';
import type { Subject } from '@/services/queries/subject';
import { useWorkspace } from '@/hooks/useDevice';
import { useCashCheck, type CashCheck } from '@/hooks/membership/useCashCheck';
import type { DraftState } from '@/stores/draftStore';

export interface ExtraPremium {
  /** The charge that can be paid in the same action. */
  charge: Charge | undefined;
  /** A family that has renewed early has two running memberships. */
  otherCharges: Charge[];
  /** The charge does not depend on who joins, so it can be told before anything is typed. */
  anyoneCosts: boolean;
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
  const day = corrected?.entry.day ?? today;
  const charges = chargesForNewMember(household, pricedPersonOf(draft.member, day), day);
  // Cash that was taken or typed stays on the form, even where the charge has since gone.
  const paid =
    findById(household.memberships, earlier?.membershipId) ??
    (charges.length > 0 || isBlankCash(draft.cash) ? undefined : currentMembership(household, day));
  const charge = paid
    ? (charges.find(({ membership }) => membership === paid) ?? {
        membership: paid,
        amount: 0,
        due: accountOf(household, paid).outstanding,
      })
    : charges[0];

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
  const anyoneCosts = !!charge?.amount && charge.membership.extraRule === 'headcount';
  return { charge, otherCharges, anyoneCosts, pays: draft.pays, setPays, cash };
}

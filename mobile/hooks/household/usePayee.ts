import { allocate, findById, type Membership, type Santim } from '@cbhi/domain';
import type { CashDraft } from '@/forms/cashDraft';
import { useWording } from '@/hooks/useWording';
import type { Subject } from '@/services/queries/subject';
import type { DraftState } from '@/stores/draftStore';

const EVERYONE = 'everyone';

export interface Payee {
  /** More than one only where later dependents wait for their extra premium. */
  options: { value: string; label: string }[];
  value: string;
  choose: (value: string) => void;
  memberId: string | undefined;
  due: Santim;
}

/** Whom a payment is for, since money taken for a later dependent covers that person first. */
export function usePayee(
  { household, corrected }: Subject,
  membership: Membership,
  { draft, update }: DraftState<CashDraft>,
): Payee {
  const { t, format } = useWording();
  const { shares, outstanding } = allocate(household, membership);
  const earlier = corrected?.action.kind === 'pay' ? corrected.action.payload.memberId : undefined;
  const chosen = draft.payee ?? earlier;
  const waiting = shares.filter(({ charge, due }) => charge > 0 && due > 0);
  const share = waiting.find(({ memberId }) => memberId === chosen);
  const option = (value: string, name: string | undefined, due: Santim) => ({
    value,
    label: `${name} · ${format.money(due)}`,
  });
  const people = waiting.map(({ memberId, due }) =>
    option(memberId, findById(household.members, memberId)?.fullName, due),
  );
  return {
    options: [
      option(EVERYONE, t('pay.everyone'), outstanding),
      ...(waiting.length > 1 ? people : []),
    ],
    value: share?.memberId ?? EVERYONE,
    choose: (payee) => void update({ payee }),
    memberId: share?.memberId,
    due: share?.due ?? outstanding,
  };
}

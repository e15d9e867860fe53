import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { WaitingDraft } from '@/forms/waitingDrafts';
import { useCashQuestions } from '@/hooks/membership/useCashQuestions';
import { useDevice } from '@/hooks/useDevice';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { noteSpentReceipt } from '@/services/capture/spentReceipts';
import { discardDraft } from '@/services/database/drafts';
import { choose } from '@/stores/dialog';

/** A family that may have paid, on a form that can no longer be saved. Its cash is in no book. */
export function LapsedDraftNotice({ draft }: { draft: WaitingDraft }): ReactElement {
  const { t, format } = useWording();
  const device = useDevice();
  const showFailure = useFailureToast();
  const { fates } = useCashQuestions();
  const name = draft.fullName || t('drafts.noName');
  const receipt = draft.receiptNumber;
  const reason = draft.canResume ? 'lapsedCash' : draft.onPhone ? 'changedCash' : 'goneCash';
  const entered = draft.amount ? [t('drafts.entered', { amount: format.money(draft.amount) })] : [];

  async function discard(): Promise<void> {
    const fate = await choose({
      title: t('drafts.fateTitle', { receipt }),
      message: [...entered, t('drafts.fateMessage', { name })].join(' '),
      answers: fates,
    });
    if (fate === 'given_back') await noteSpentReceipt(device, receipt);
    if (fate) await discardDraft(device, draft.name);
  }

  return (
    <Notice
      tone="warning"
      title={t(draft.kind === 'enroll' ? 'drafts.lapsed' : 'drafts.notSaved', { name })}
      message={[t(`drafts.${reason}`, { receipt }), ...entered].join(' ')}
      action={{ label: t('enroll.discard'), onPress: () => void discard().catch(showFailure) }}
    />
  );
}

import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { WaitingDraft } from '@/forms/waitingDrafts';
import { useCashQuestions } from '@/hooks/membership/useCashQuestions';
import { useDevice } from '@/hooks/useDevice';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { abandonDraft } from '@/services/capture/spentReceipts';
import { discardDraft } from '@/services/database/drafts';
import { choose } from '@/stores/dialog';

/** A family that may have paid, and that the window closed on or that left the phone. Its cash is in no book. */
export function LapsedDraftNotice({ draft }: { draft: WaitingDraft }): ReactElement {
  const { t } = useWording();
  const device = useDevice();
  const showFailure = useFailureToast();
  const { fates } = useCashQuestions();
  const message = t(draft.canResume ? 'drafts.lapsedCash' : 'drafts.goneCash', {
    receipt: draft.receiptNumber,
  });

  async function discard(): Promise<void> {
    const fate = await choose({ title: t('enroll.discardTitle'), message, answers: fates });
    const remove = fate === 'given_back' ? abandonDraft : discardDraft;
    if (fate) await remove(device, draft.name).catch(showFailure);
  }

  return (
    <Notice
      tone="warning"
      title={t('drafts.lapsed', { name: draft.fullName || t('drafts.noName') })}
      message={message}
      action={{ label: t('enroll.discard'), onPress: () => void discard() }}
    />
  );
}

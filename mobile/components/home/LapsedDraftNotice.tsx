import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { WaitingDraft } from '@/forms/waitingDrafts';
import { useDevice } from '@/hooks/useDevice';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useWording } from '@/hooks/useWording';
import { abandonDraft } from '@/services/capture/spentReceipts';
import { confirm } from '@/stores/dialog';

/** A family that may have paid, and that the window closed on or that left the phone. Its cash is in no book. */
export function LapsedDraftNotice({ draft }: { draft: WaitingDraft }): ReactElement {
  const { t } = useWording();
  const device = useDevice();
  const showFailure = useFailureToast();
  const message = t(draft.canResume ? 'drafts.lapsedCash' : 'drafts.goneCash', {
    receipt: draft.receiptNumber,
  });

  async function discard(): Promise<void> {
    const question = {
      title: t('enroll.discardTitle'),
      message,
      confirmLabel: t('enroll.discard'),
    };
    if (await confirm({ ...question, danger: true }))
      await abandonDraft(device, draft.name).catch(showFailure);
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

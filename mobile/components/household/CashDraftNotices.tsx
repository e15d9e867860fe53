import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { CashDraft } from '@/forms/cashDraft';
import { UNFINISHED_LABELS } from '@/forms/waitingDrafts';
import { useWording } from '@/hooks/useWording';
import type { DraftState } from '@/stores/draftStore';

interface CashDraftNoticesProps {
  form: CashDraft['kind'];
  state: DraftState<CashDraft>;
}

export function CashDraftNotices({ form, state }: CashDraftNoticesProps): ReactElement {
  const { t } = useWording();
  const { kind, cash } = state.draft;
  // Unannounced, a draft's receipt would pass for the last recorded one, and be typed over.
  const [receipt] = useState(state.blank ? '' : cash.receiptNumber.trim());
  return (
    <>
      {state.unsaved && <Notice tone="warning" title={t('enroll.draftNotSaved')} />}
      {form === 'pay' && kind === 'renew' ? (
        <Notice
          tone="warning"
          title={t('problems.already_enrolled')}
          message={t('pay.afterRenewal')}
        />
      ) : (
        receipt !== '' && (
          <Notice
            icon="create-outline"
            title={t(UNFINISHED_LABELS[kind])}
            message={t('drafts.receipt', { receipt })}
          />
        )
      )}
    </>
  );
}

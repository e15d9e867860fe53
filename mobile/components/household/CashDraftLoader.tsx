import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { CashDraft } from '@/forms/cashDraft';
import { findCashDraft } from '@/forms/waitingDrafts';
import { useDevice } from '@/hooks/useDevice';
import { knownDrafts, useOpenDraft } from '@/hooks/useDrafts';
import { openCashDraft, startCashDraft } from '@/stores/cashDraft';
import type { DraftStore } from '@/stores/draftStore';
import { NoHousehold } from './HouseholdLoader';

interface CashDraftLoaderProps {
  /** The form as it opens when no draft of it waits. */
  fresh: CashDraft;
  children: (store: DraftStore<CashDraft>) => ReactElement;
}

export function CashDraftLoader({ fresh, children }: CashDraftLoaderProps): ReactElement {
  const device = useDevice();
  const { draft: name } = useLocalSearchParams<{ draft?: string }>();
  const opening = useOpenDraft(
    () => openCashDraft(device, fresh, name),
    fresh.periodId,
    // Mostly Home has read that none waits, and the form is then drawn at once.
    () => {
      const drafts = knownDrafts(device);
      return drafts && !findCashDraft(drafts, fresh) ? startCashDraft(device, fresh) : undefined;
    },
  );
  return opening.data ? children(opening.data) : <NoHousehold query={opening} />;
}

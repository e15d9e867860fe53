import type { ReactElement } from 'react';
import { NoHousehold } from '@/components/household/HouseholdLoader';
import type { MemberDraft } from '@/forms/memberDraft';
import { useDevice } from '@/hooks/useDevice';
import { useOpenDraft } from '@/hooks/useDrafts';
import type { DraftStore } from '@/stores/draftStore';
import { openMemberDraft } from '@/stores/memberDraft';

interface MemberDraftLoaderProps {
  /** The form as it opens when no draft of it waits. */
  fresh: () => MemberDraft;
  children: (store: DraftStore<MemberDraft>) => ReactElement;
}

export function MemberDraftLoader({ fresh, children }: MemberDraftLoaderProps): ReactElement {
  const device = useDevice();
  const opening = useOpenDraft(() => openMemberDraft(device, fresh()));
  return opening.data ? children(opening.data) : <NoHousehold query={opening} />;
}

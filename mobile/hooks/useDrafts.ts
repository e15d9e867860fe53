import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { listWaitingDrafts, needsAttention, type WaitingDraft } from '@/forms/waitingDrafts';
import { DEVICE_QUERIES, queryClient } from '@/services/queryClient';
import { useDeviceQuery } from './useDevice';

const DRAFTS = 'drafts';

/** The drafts that can still be finished, or that hold a receipt. */
export function useWaitingDrafts(): WaitingDraft[] {
  // Drafts are written without waking other screens, so each screen reads them anew.
  const { data = [] } = useDeviceQuery(DRAFTS, listWaitingDrafts, [], { staleTime: 0 });
  return data.filter(needsAttention);
}

/** Opens a form's draft once a visit, or when `key` changes: from then on its store is ahead of the database. */
export function useOpenDraft<Opened>(
  open: () => Promise<Opened>,
  key?: string,
): UseQueryResult<Opened> {
  const visit = useId();
  // Screens that are open already learn of this draft as it closes.
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({
        queryKey: [DEVICE_QUERIES],
        predicate: ({ queryKey }) => queryKey[2] === DRAFTS,
      }),
    [],
  );
  return useQuery({ queryKey: ['draft', visit, key], queryFn: open, staleTime: 'static' });
}

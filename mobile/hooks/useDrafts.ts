import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { listWaitingDrafts, needsAttention, type WaitingDraft } from '@/forms/waitingDrafts';
import type { Device } from '@/services/device';
import { keyOfRead, queryClient } from '@/services/queryClient';
import { currentAnswer, deviceQuery, useDeviceQuery } from './useDevice';

/** The drafts that can still be finished, or that hold a receipt. */
export function useWaitingDrafts(): WaitingDraft[] {
  // Drafts are written without waking other screens, so each screen reads them anew.
  const { data = [] } = useDeviceQuery(listWaitingDrafts, [], { staleTime: 0 });
  return data.filter(needsAttention);
}

/** The drafts as another screen has read them. Undefined when they may have changed since. */
export function knownDrafts(device: Device): WaitingDraft[] | undefined {
  return currentAnswer(deviceQuery(device, listWaitingDrafts, []));
}

/** Hidden screens read too, so that the next form finds the drafts known. */
function rereadDrafts(): void {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keyOfRead(listWaitingDrafts) });
  for (const query of queries) {
    query.invalidate();
    // A failure stays on the query.
    query.fetch(undefined, { cancelRefetch: true }).catch(() => undefined);
  }
}

/**
 * Opens a form's draft once a visit, or when `key` changes: from then on its store is ahead of the
 * database. `atOnce` gives it where nothing need be read.
 */
export function useOpenDraft<Opened>(
  open: () => Promise<Opened>,
  key?: string,
  atOnce?: () => Opened | undefined,
): UseQueryResult<Opened> {
  const visit = useId();
  // Screens that are open already learn of this draft as it closes.
  useEffect(() => rereadDrafts, []);
  return useQuery({
    queryKey: ['draft', visit, key],
    queryFn: open,
    initialData: atOnce,
    staleTime: 'static',
  });
}

import { MINUTE_MS, type KnownName } from '@cbhi/domain';
import { useQuery } from '@tanstack/react-query';
import { deviceQuery, useDevice } from '@/hooks/useDevice';
import { readKnownNames } from '@/services/queries/proposals';

const NONE: KnownName[] = [];
// Long enough to last from one family to the next, since counting a kebele's names is slow.
const KEPT_MS = 10 * MINUTE_MS;

/** The names of the kebele's people, counted once and again only when the phone's households change. */
export function useKnownNames(kebeleId: string): KnownName[] {
  const query = deviceQuery(useDevice(), readKnownNames, [kebeleId]);
  const keeping = { staleTime: Infinity, gcTime: KEPT_MS, structuralSharing: false };
  return useQuery({ ...query, ...keeping }).data ?? NONE;
}

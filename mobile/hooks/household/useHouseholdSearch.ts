import type { Household } from '@cbhi/domain';
import { useState } from 'react';
import { useDeviceQuery, useKebele, useWorkspace } from '@/hooks/useDevice';
import { searchHouseholds } from '@/services/queries/search';

const FIRST_PAGE = 10;

export interface HouseholdSearch {
  /** Undefined until the first answer. */
  found: { households: Household[]; total: number } | undefined;
  error: Error | null;
  /** A searched kebele has not arrived whole yet. */
  incomplete: boolean;
  retry: () => void;
  loadMore: () => void;
}

/** No text lists the current kebele; text searches every kebele of the user's. */
export function useHouseholdSearch(typed: string, notRenewedIn?: string): HouseholdSearch {
  const { kebeles, pulls, loaded } = useWorkspace();
  const current = useKebele();
  const searched = typed === '' && current ? [current] : kebeles;
  const kebeleIds = searched.map((kebele) => kebele.id);

  const key = JSON.stringify([typed, kebeleIds, notRenewedIn]);
  const [paging, setPaging] = useState({ key, limit: FIRST_PAGE });
  if (paging.key !== key) setPaging({ key, limit: FIRST_PAGE });
  const limit = paging.key === key ? paging.limit : FIRST_PAGE;
  const { data, error, refetch } = useDeviceQuery(
    'search',
    searchHouseholds,
    [{ typed, kebeleIds, notRenewedIn, limit }],
    // Rows that caught up only once the tab showed would move under the officer's finger.
    { keepPrevious: true, whileHidden: true },
  );

  // It depends on the results alone, so that a keystroke does not redraw the list before they come.
  const loadMore = (): void => {
    const listed = data?.households.length ?? 0;
    if (data && data.total > listed)
      setPaging((now) => ({ ...now, limit: Math.max(now.limit, listed * 3) }));
  };

  return {
    found: data,
    error,
    incomplete: !loaded || kebeleIds.some((id) => !pulls[id]?.complete),
    retry: () => void refetch(),
    loadMore,
  };
}

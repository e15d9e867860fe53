import { useState } from 'react';
import { useDeviceQuery, useKebele, useWorkspace } from '@/hooks/useDevice';
import type { Device } from '@/services/device';
import { searchHouseholds, type Found, type Search } from '@/services/queries/search';
import type { WorkList } from '@/services/queries/workLists';

const FIRST_PAGE = 10;

export interface HouseholdFilter {
  list: WorkList;
  /** Of the current kebele. */
  village?: string;
}

export interface HouseholdSearch {
  /** Undefined until the first answer. The last one stays while the next is on its way. */
  found: (Search & Found) | undefined;
  error: Error | null;
  /** A searched kebele has not arrived whole yet. */
  incomplete: boolean;
  searchFor: (typed: string) => void;
  retry: () => void;
  loadMore: () => void;
}

async function answer(device: Device, search: Search): Promise<Search & Found> {
  return { ...search, ...(await searchHouseholds(device, search)) };
}

/** No text lists the current kebele; text searches every kebele of the user's. */
export function useHouseholdSearch({ list, village }: HouseholdFilter): HouseholdSearch {
  const { kebeles, pulls, loaded, openPeriod, today } = useWorkspace();
  const current = useKebele();
  const [{ typed, limit }, ask] = useState({ typed: '', limit: FIRST_PAGE });
  const searched = current && (village !== undefined || !typed.trim()) ? [current] : kebeles;
  const search: Search = {
    typed,
    limit,
    village,
    kebeleIds: searched.map(({ id }) => id),
    notRenewedIn: list === 'notRenewed' ? openPeriod?.id : undefined,
    owingOn: list === 'owing' ? today : undefined,
  };
  // Also while the tab is hidden: rows that caught up once it showed would move under the finger.
  const options = { whileHidden: true, keepsLast: true };
  const { data: found, error, refetch } = useDeviceQuery('search', answer, [search], options);

  return {
    found,
    error,
    incomplete: !loaded || !!found?.kebeleIds.some((id) => !pulls[id]?.complete),
    searchFor: (text) => ask({ typed: text, limit: FIRST_PAGE }),
    retry: () => void refetch(),
    loadMore() {
      const listed = found?.households.length ?? 0;
      if (found?.typed === typed && found.total > listed)
        ask({ typed, limit: Math.max(limit, listed * 3) });
    },
  };
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useDevice, useKebele, useWorkspace } from '@/hooks/useDevice';
import { logError } from '@/platform/log';
import { afterChange } from '@/services/afterChange';
import { searchHouseholds, type Found, type Search } from '@/services/queries/search';
import type { WorkList } from '@/services/queries/workLists';

type Question = Pick<Search, 'typed' | 'limit'>;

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

/**
 * No text lists the current kebele; text searches every kebele of the user's.
 *
 * This does not use `useDeviceQuery`, which would draw each keystroke twice: for the new text, and
 * for its answer. That is a quarter more work, and a keystroke has only 50 ms.
 */
export function useHouseholdSearch(
  { list, village }: HouseholdFilter,
  firstPage: number,
): HouseholdSearch {
  const device = useDevice();
  const { kebeles, pulls, loaded, openPeriod, today } = useWorkspace();
  const notRenewedIn = list === 'notRenewed' ? openPeriod?.id : undefined;
  const owingOn = list === 'owing' ? today : undefined;
  const current = useKebele();
  // A store's change is drawn at once, where React's own state would wait its turn.
  const [answers] = useState(() => createStore<HouseholdSearch['found']>(() => undefined));
  const found = useStore(answers);
  const [error, setError] = useState<Error | null>(null);
  const latest = useRef<Question>({ typed: '', limit: firstPage });

  const ask = useCallback(
    (change?: Partial<Question>): void => {
      const question = { ...latest.current, ...change };
      latest.current = question;
      const inOneKebele = village !== undefined || question.typed.trim() === '';
      const kebeleIds = (inOneKebele && current ? [current] : kebeles).map(({ id }) => id);
      const search = { ...question, kebeleIds, village, notRenewedIn, owingOn };
      searchHouseholds(device, search).then(
        (matches) => {
          if (latest.current !== question) return;
          const answer = { ...search, ...matches };
          // The same question mostly gets the same answer, which then redraws nothing.
          answers.setState((shown) => (change ? answer : replaceEqualDeep(shown, answer)), true);
          setError(null);
        },
        (failure: Error) => {
          logError('search', failure);
          setError(failure);
        },
      );
    },
    [answers, device, kebeles, current, village, notRenewedIn, owingOn],
  );

  // Also while the tab is hidden: rows that caught up once it showed would move under the finger.
  useEffect(() => {
    ask({ limit: firstPage });
    return afterChange(device, () => ask());
  }, [device, ask, firstPage]);

  return {
    found,
    error,
    incomplete: !loaded || !!found?.kebeleIds.some((id) => !pulls[id]?.complete),
    searchFor: (typed) => ask({ typed, limit: firstPage }),
    retry: () => ask(),
    loadMore() {
      const listed = found?.households.length ?? 0;
      const answered =
        found?.typed === latest.current.typed && found.limit === latest.current.limit;
      if (answered && found.total > listed) ask({ limit: found.limit * 3 });
    },
  };
}

import { ApiError } from '@cbhi/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { LoadingState, Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

export function LoadFailure({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useWording();
  const problemText = useProblemText();
  const { error, isFetching, refetch } = query;
  if (!error) return null;
  const offline = error instanceof ApiError && error.problem === 'offline';
  return (
    <Notice
      tone={offline ? 'warning' : 'danger'}
      icon={offline ? 'cloud-offline-outline' : undefined}
      title={t(offline ? 'supervise.needsConnection' : 'supervise.notLoaded')}
      message={problemText(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch(), busy: isFetching }}
    />
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children?: (data: Data) => ReactNode;
}

/** What was loaded stays on screen, with anything typed into it, when a later refresh fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  return (
    <>
      <LoadFailure query={query} />
      {query.isPending && <LoadingState />}
      {query.data !== undefined && children?.(query.data)}
    </>
  );
}

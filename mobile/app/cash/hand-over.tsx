import type { ReactElement } from 'react';
import { HandoverForm } from '@/components/cash/HandoverForm';
import { LoadingPage, Page, TopRow } from '@/components/layout';
import { ErrorState } from '@/components/ui';
import { useCashBook } from '@/hooks/cash/useCashBook';
import { useLatest } from '@/hooks/cash/useLatest';

export default function HandoverScreen(): ReactElement {
  const { data, error, isFetching, refetch } = useCashBook();
  // The form proposes the amount that it opens with, so it waits for a fresh read.
  const totals = useLatest(isFetching ? undefined : data);
  if (totals) return <HandoverForm inHand={totals.inHand} />;
  if (!error) return <LoadingPage />;
  return (
    <Page top={<TopRow back />}>
      <ErrorState error={error} onRetry={() => void refetch()} />
    </Page>
  );
}

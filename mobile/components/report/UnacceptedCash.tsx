import type { ReactElement } from 'react';
import { LoadFailure } from '@/components/supervise/Loaded';
import { UnacceptedCard } from '@/components/supervise/UnacceptedCard';
import { Subheading, Text } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

/** Why the cash books hold more than the memberships do. */
export function UnacceptedCash({ periodId }: { periodId: string }): ReactElement {
  const { t } = useWording();
  const totals = useSupervisorQuery('readTotals', periodId);
  const items = totals.data?.unacceptedCash ?? [];
  if (items.length === 0) return <LoadFailure query={totals} />;
  return (
    <>
      <Subheading title={t('report.unaccepted')} />
      <Text color="muted">{t('report.unacceptedHint')}</Text>
      {items.map((item) => (
        <UnacceptedCard key={`${item.officerId} ${item.id}`} item={item} />
      ))}
    </>
  );
}

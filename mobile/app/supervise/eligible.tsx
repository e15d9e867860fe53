import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EligibleForm } from '@/components/report/EligibleForm';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

export default function EligibleHouseholds(): ReactElement {
  const { t } = useWording();
  const { periodId } = useLocalSearchParams<{ periodId: string }>();
  const query = useSupervisorQuery('readReport', { period: periodId });
  if (query.data?.period)
    return <EligibleForm period={query.data.period} kebeles={query.data.kebeles} />;
  return (
    <SupervisePage title={t('report.eligible')}>
      <Loaded query={query} />
    </SupervisePage>
  );
}

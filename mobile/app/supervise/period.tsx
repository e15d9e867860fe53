import { findById } from '@cbhi/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/supervise/Loaded';
import { PeriodForm } from '@/components/supervise/PeriodForm';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

export default function EditPeriod(): ReactElement {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useSupervisorQuery('listPeriods');
  if (!query.data) {
    return (
      <SupervisePage title={t('supervise.periods.title')}>
        <Loaded query={query} />
      </SupervisePage>
    );
  }
  const period = findById(query.data, id);
  if (id && !period) return <Redirect href="/supervise/periods" />;
  return <PeriodForm period={period} others={query.data.filter((other) => other !== period)} />;
}

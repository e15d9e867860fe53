import { findById } from '@cbhi/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssignmentForm } from '@/components/supervise/AssignmentForm';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

export default function AssignOfficer(): ReactElement {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSupervisorQuery('listOfficers');
  if (!query.data) {
    return (
      <SupervisePage title={t('supervise.officers.title')}>
        <Loaded query={query} />
      </SupervisePage>
    );
  }
  const officer = findById(query.data, id);
  return officer ? <AssignmentForm officer={officer} /> : <Redirect href="/supervise/officers" />;
}

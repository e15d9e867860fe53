import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NoHousehold } from '@/components/household/HouseholdLoader';
import { TransferForm } from '@/components/supervise/TransferForm';
import { useDeviceQuery } from '@/hooks/useDevice';
import { viewHousehold } from '@/services/queries/household';

export default function TransferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDeviceQuery(viewHousehold, [id]);
  return query.data ? (
    <TransferForm household={query.data.household} />
  ) : (
    <NoHousehold query={query} />
  );
}

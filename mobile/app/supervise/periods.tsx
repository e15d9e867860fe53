import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/supervise/Loaded';
import { PeriodCard } from '@/components/supervise/PeriodCard';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, NothingHere } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

export default function Periods(): ReactElement {
  const { t } = useWording();
  const query = useSupervisorQuery('listPeriods');
  return (
    <SupervisePage
      title={t('supervise.periods.title')}
      footer={
        <Button
          icon="add"
          label={t('supervise.periods.new')}
          disabled={!query.data}
          onPress={() => router.push('/supervise/period')}
        />
      }
    >
      <Loaded query={query}>
        {(periods) =>
          periods.length === 0 ? (
            <NothingHere
              icon="calendar-outline"
              title={t('supervise.periods.empty')}
              message={t('supervise.periods.emptyHint')}
            />
          ) : (
            periods.map((period) => <PeriodCard key={period.id} period={period} />)
          )
        }
      </Loaded>
    </SupervisePage>
  );
}

import { findById, type Period } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/supervise/Loaded';
import { PeriodTotals } from '@/components/supervise/PeriodTotals';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { useDateRange } from '@/hooks/supervise/useDateRange';
import { NothingHere, ListRow, OptionSheet } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useSupervisorQuery } from '@/hooks/useSupervisor';

function ChosenPeriod({ periods }: { periods: Period[] }): ReactElement {
  const { t } = useTranslation();
  const range = useDateRange();
  const { today } = useWorkspace();
  const [chosenId, setChosenId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const period =
    findById(periods, chosenId) ?? periods.find((one) => one.windowStart <= today) ?? periods[0];
  if (!period) {
    return (
      <NothingHere
        icon="calendar-outline"
        title={t('supervise.periods.empty')}
        message={t('supervise.periods.emptyHint')}
      />
    );
  }
  const windowOf = (one: Period): string => range(one.windowStart, one.windowEnd);
  return (
    <>
      <ListRow
        card
        icon="calendar-outline"
        title={t('supervise.totals.period')}
        subtitle={windowOf(period)}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        title={t('supervise.totals.period')}
        options={periods.map((one) => ({ value: one.id, label: windowOf(one) }))}
        value={period.id}
        onChange={setChosenId}
        onClose={() => setChoosing(false)}
      />
      <PeriodTotals periodId={period.id} />
    </>
  );
}

export default function Totals(): ReactElement {
  const { t } = useTranslation();
  const query = useSupervisorQuery('listPeriods');
  return (
    <SupervisePage title={t('supervise.totals.title')}>
      <Loaded query={query}>
        {(periods) => <ChosenPeriod periods={periods.filter((one) => one.status !== 'draft')} />}
      </Loaded>
    </SupervisePage>
  );
}

import type { Period } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { ReportView, WHOLE_WOREDA } from '@/components/report/ReportView';
import { ScopePicker } from '@/components/report/ScopePicker';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { NothingHere, Text } from '@/components/ui';
import { useReportScope } from '@/hooks/supervise/useReportScope';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

function ChosenReport({ periods }: { periods: Period[] }): ReactElement {
  const { t } = useWording();
  const form = useReportScope(periods);
  const [subjectId, setSubjectId] = useState(WHOLE_WOREDA);
  return (
    <>
      <ScopePicker form={form} />
      {form.scope ? (
        <ReportView scope={form.scope} subjectId={subjectId} onSubject={setSubjectId} />
      ) : (
        <Text color="muted">{t('report.enterDates')}</Text>
      )}
    </>
  );
}

export default function ReportScreen(): ReactElement {
  const { t } = useWording();
  const query = useSupervisorQuery('listPeriods');
  const periods = query.data?.filter(({ status }) => status !== 'draft') ?? [];
  return (
    <SupervisePage title={t('supervise.report.title')}>
      <Loaded query={query}>
        {() =>
          periods.length > 0 ? (
            <ChosenReport periods={periods} />
          ) : (
            <NothingHere
              icon="calendar-outline"
              title={t('supervise.periods.empty')}
              message={t('supervise.periods.emptyHint')}
            />
          )
        }
      </Loaded>
    </SupervisePage>
  );
}

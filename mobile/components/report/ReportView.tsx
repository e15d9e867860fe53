import { enrolledOf, findById, type Report, type ReportScope } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/supervise/Loaded';
import { Button, Notice, ValueRow, type Option } from '@/components/ui';
import { useReportDownload } from '@/hooks/supervise/useReportDownload';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';
import { monthText } from '@/i18n/reportText';
import { ChoiceRow } from './ChoiceRow';
import { FigureCards } from './FigureCards';
import { ProgressChart } from './ProgressChart';
import { UnacceptedCash } from './UnacceptedCash';

export const WHOLE_WOREDA = 'woreda';

interface ReportViewProps {
  scope: ReportScope;
  /** A kebele's or an officer's id, or `WHOLE_WOREDA`. */
  subjectId: string;
  onSubject: (id: string) => void;
}

export function ReportView({ scope, subjectId, onSubject }: ReportViewProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const query = useSupervisorQuery('readReport', scope);
  const { busy, download } = useReportDownload(scope);

  const optionsOf = (report: Report, part: 'kebele' | 'officer'): Option<string>[] =>
    report[`${part}s`].map((one) => ({
      value: one.id,
      label: one.name,
      detail: t(`report.${part}Detail`, { n: enrolledOf(one) }),
    }));

  return (
    <Loaded query={query}>
      {(report) => {
        const { kebeles, officers, total, period, changedMonths } = report;
        const subject = findById(kebeles, subjectId) ?? findById(officers, subjectId);
        return (
          <>
            {changedMonths.length > 0 && (
              <Notice tone="warning" title={t('report.changed')} message={t('report.changedHint')}>
                {changedMonths.map(({ month, changedAt }) => (
                  <ValueRow
                    key={month}
                    label={monthText(wording, month)}
                    value={format.dateTime(changedAt)}
                  />
                ))}
              </Notice>
            )}
            <Button
              icon="download-outline"
              label={t('report.download')}
              busy={busy}
              onPress={() => download(report)}
            />
            <ChoiceRow
              icon="funnel-outline"
              title={t('report.subject')}
              options={[
                { value: WHOLE_WOREDA, label: t('report.woreda') },
                ...optionsOf(report, 'kebele'),
                ...optionsOf(report, 'officer'),
              ]}
              value={subject?.id ?? WHOLE_WOREDA}
              onChange={onSubject}
            />
            <FigureCards report={report} figures={subject ?? total} wholePeriod={!!scope.period} />
            {period && !subject && <ProgressChart periodId={period.id} kebeles={kebeles} />}
            {scope.period && !subject && <UnacceptedCash periodId={scope.period} />}
          </>
        );
      }}
    </Loaded>
  );
}

import { sumOf, type TotalsRow } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, NothingHere, Subheading, Text, ValueRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { Loaded } from './Loaded';
import { UnacceptedCard } from './UnacceptedCard';

const COUNTS = ['new', 'renewed', 'indigent', 'late'] as const;
const AMOUNTS = ['cash', 'outstanding', 'voided', 'owedBack'] as const;

function Figures({ title, rows }: { title: string; rows: TotalsRow[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const figure = (
    name: (typeof COUNTS | typeof AMOUNTS)[number],
    write: (total: number) => string,
  ): ReactElement => (
    <ValueRow
      key={name}
      label={t(`supervise.totals.${name}`)}
      value={write(sumOf(rows, (row) => row[name]))}
    />
  );
  return (
    <Card tight testID="figures">
      <Subheading title={title} />
      {COUNTS.map((name) => figure(name, String))}
      <Divider />
      {AMOUNTS.map((name) => figure(name, money))}
    </Card>
  );
}

export function PeriodTotals({ periodId }: { periodId: string }): ReactElement {
  const { t } = useTranslation();
  const totals = useSupervisorQuery('readTotals', periodId);
  return (
    <Loaded query={totals}>
      {({ rows, unacceptedCash }) => (
        <>
          {rows.length === 0 ? (
            <NothingHere icon="stats-chart-outline" title={t('supervise.totals.empty')} />
          ) : (
            <Figures title={t('supervise.totals.all')} rows={rows} />
          )}
          {unacceptedCash.length > 0 && (
            <>
              <Subheading title={t('supervise.totals.unaccepted')} />
              <Text color="muted">{t('supervise.totals.unacceptedHint')}</Text>
            </>
          )}
          {unacceptedCash.map((item) => (
            <UnacceptedCard key={`${item.officerId} ${item.id}`} item={item} />
          ))}
          {rows.length > 0 && <Subheading title={t('supervise.totals.byOfficer')} />}
          {rows.map((row) => (
            <Figures
              key={`${row.kebeleId} ${row.officerId}`}
              title={`${row.kebeleName} · ${row.officerName}`}
              rows={[row]}
            />
          ))}
        </>
      )}
    </Loaded>
  );
}

import type { ReactElement } from 'react';
import { Card, ChoiceChips, DateField } from '@/components/ui';
import { useDateRange } from '@/hooks/supervise/useDateRange';
import { SCOPE_KINDS, type ScopeForm } from '@/hooks/supervise/useReportScope';
import { useWording } from '@/hooks/useWording';
import { monthText } from '@/i18n/reportText';
import { ChoiceRow } from './ChoiceRow';

export function ScopePicker({ form }: { form: ScopeForm }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const range = useDateRange();
  const { kind, period, periods, month, months, from, to, change } = form;
  return (
    <>
      <ChoiceChips
        labelHidden
        label={t('report.scope')}
        options={SCOPE_KINDS.map((value) => ({ value, label: t(`report.${value}`) }))}
        value={kind}
        onChange={(chosen) => change({ kind: chosen })}
      />
      {kind === 'period' && (
        <ChoiceRow
          icon="calendar-outline"
          title={t('report.period')}
          options={periods.map((one) => ({
            value: one.id,
            label: range(one.windowStart, one.windowEnd),
          }))}
          value={period}
          onChange={(chosen) => change({ period: chosen })}
        />
      )}
      {kind === 'month' && (
        <ChoiceRow
          icon="calendar-outline"
          title={t('report.month')}
          options={months.map((value) => ({ value, label: monthText(wording, value) }))}
          value={month}
          onChange={(chosen) => change({ month: chosen })}
        />
      )}
      {kind === 'dates' && (
        <Card>
          <DateField
            label={t('report.from')}
            value={from}
            onChange={(date) => change({ from: date })}
          />
          <DateField
            label={t('report.to')}
            value={to}
            onChange={(date) => change({ to: date })}
            error={from && to && to < from ? t('report.datesOrder') : null}
          />
        </Card>
      )}
    </>
  );
}

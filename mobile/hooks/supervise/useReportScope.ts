import {
  monthOf,
  monthsBetween,
  reportScopeSchema,
  type EthiopianMonth,
  type IsoDate,
  type Period,
  type ReportScope,
} from '@cbhi/domain';
import { useState } from 'react';
import { useWorkspace } from '@/hooks/useDevice';

export const SCOPE_KINDS = ['period', 'month', 'dates'] as const;

interface ScopeChoice {
  kind: (typeof SCOPE_KINDS)[number];
  period: string;
  month: EthiopianMonth;
  from: IsoDate | null;
  to: IsoDate | null;
}

export interface ScopeForm extends ScopeChoice {
  periods: Period[];
  months: EthiopianMonth[];
  /** Undefined while the dates make no range. */
  scope: ReportScope | undefined;
  change: (change: Partial<ScopeChoice>) => void;
}

/** `periods` has the latest first, and at least one. */
export function useReportScope(periods: Period[]): ScopeForm {
  const { today } = useWorkspace();
  const begun = periods.filter(({ windowStart }) => windowStart <= today);
  const [choice, setChoice] = useState<ScopeChoice>({
    kind: 'period',
    period: (begun[0] ?? periods[0])?.id ?? '',
    month: monthOf(today),
    from: begun[0]?.windowStart ?? today,
    to: today,
  });
  const { kind, period, month, from, to } = choice;
  const asked = { period: { period }, month: { month }, dates: { from, to } }[kind];
  return {
    ...choice,
    periods,
    months: monthsBetween(begun[begun.length - 1]?.windowStart ?? today, today),
    scope: reportScopeSchema.safeParse(asked).data,
    change: (change) => setChoice((before) => ({ ...before, ...change })),
  };
}

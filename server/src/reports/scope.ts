import {
  daysOfMonth,
  findById,
  RefusedError,
  shiftDate,
  type IsoDate,
  type Period,
  type ReportScope,
} from '@cbhi/domain';

export interface Span {
  from: IsoDate;
  to: IsoDate;
  /** A period's report has all of its work, on whatever day it was done. */
  wholePeriod: boolean;
  /** The period of the figures that run to date. */
  period: Period | undefined;
}

/** `periods` has the latest window first. A period's days run until the next window opens. */
export function spanOf(scope: ReportScope, periods: readonly Period[], today: IsoDate): Span {
  const opened = periods.filter(({ status }) => status !== 'draft');
  if (!scope.period) {
    const { from = today, to = today } = scope.month ? daysOfMonth(scope.month) : scope;
    const period = opened.find(({ windowStart }) => windowStart <= to);
    return { from, to, period, wholePeriod: false };
  }
  const period = findById(periods, scope.period);
  if (!period) throw new RefusedError('not_found');
  const from = period.windowStart;
  const next = opened.findLast(({ windowStart }) => from < windowStart && windowStart <= today);
  const to = next ? shiftDate(next.windowStart, -1, 'day') : today;
  return { from, to: to < from ? from : to, period, wholePeriod: true };
}

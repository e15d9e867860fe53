import type { PremiumTerms } from './household/model';
import { LIMITS } from './limits';
import { fieldProblems, type FieldProblems } from './problems';
import type { IsoDate } from './values/dates';

export const PERIOD_STATUSES = ['draft', 'open', 'closed'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

export interface PeriodSettings extends PremiumTerms {
  windowStart: IsoDate;
  windowEnd: IsoDate;
  coverageStart: IsoDate;
  coverageEnd: IsoDate;
  status: PeriodStatus;
}

export interface Period extends PeriodSettings {
  id: string;
  schemeId: string;
  version: number;
}

export const DEFAULT_INCLUDED_MEMBERS = 5;

export function isWindowOpen(period: PeriodSettings, today: IsoDate): boolean {
  return period.status === 'open' && period.windowStart <= today && today <= period.windowEnd;
}

/** A scheme's windows never overlap, so at most one is open. */
export function openPeriod(periods: readonly Period[], today: IsoDate): Period | undefined {
  return periods.find((period) => isWindowOpen(period, today));
}

/** `others` are the scheme's other periods. */
export function periodProblems(
  period: PeriodSettings,
  others: readonly PeriodSettings[],
): FieldProblems<'windowStart' | 'windowEnd' | 'coverageEnd' | 'includedMembers'> {
  const { windowStart, windowEnd, coverageStart, coverageEnd, includedMembers } = period;
  const overlaps = others.some(
    (other) => other.windowStart <= windowEnd && windowStart <= other.windowEnd,
  );
  const countFits =
    Number.isInteger(includedMembers) &&
    includedMembers >= 1 &&
    includedMembers <= LIMITS.householdMembers;
  return fieldProblems({
    windowEnd: windowEnd < windowStart ? 'window_order' : null,
    windowStart: overlaps ? 'windows_overlap' : null,
    // Cover that ends inside the window would be sold already expired.
    coverageEnd: coverageEnd < coverageStart || coverageEnd < windowEnd ? 'coverage_order' : null,
    includedMembers: countFits ? null : 'count_invalid',
  });
}

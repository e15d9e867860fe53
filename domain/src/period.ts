import type { MembershipKind, PremiumTerms } from './household/model';
import { textProblem } from './household/validation';
import { LIMITS } from './limits';
import {
  accept,
  fieldProblems,
  refuse,
  type FieldProblems,
  type Outcome,
  type Problem,
} from './problems';
import type { IsoDate } from './values/dates';
import type { Santim } from './values/money';
import { referenceKey } from './values/references';

export const PERIOD_STATUSES = ['draft', 'open', 'closed'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

/** Other amounts than the period's own, for example for a higher income or for the town. */
export interface Band {
  name: string;
  premiumPerHousehold: Santim;
  premiumPerExtraMember: Santim;
}

export interface PeriodSettings extends PremiumTerms {
  bands: Band[];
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

/** The optional settings, as a scheme has them when it chooses none. */
export const PLAIN_TARIFF: Pick<PeriodSettings, 'extraRule' | 'bands' | 'registrationFee'> = {
  extraRule: 'headcount',
  bands: [],
  registrationFee: 0,
};

/** Release 1.0 would misprice such a period, so its phones are never sent one. */
export function usesNewTerms({ extraRule, bands, registrationFee }: PeriodSettings): boolean {
  return extraRule !== 'headcount' || bands.length > 0 || registrationFee > 0;
}

/** Case and spacing do not tell two bands apart. */
export function findBand(period: PeriodSettings, name: string): Band | undefined {
  return period.bands.find((band) => referenceKey(band.name) === referenceKey(name));
}

/** What a household is charged under: its band's amounts, and the fee only on a first membership. */
export function termsOf(
  period: PeriodSettings,
  bandName: string | null | undefined,
  kind: MembershipKind,
): Outcome<PremiumTerms & { band: string | null }> {
  const band = bandName ? findBand(period, bandName) : undefined;
  if (bandName && !band) return refuse('band_unknown');
  const { premiumPerHousehold, premiumPerExtraMember } = band ?? period;
  return accept({
    band: band?.name ?? null,
    premiumPerHousehold,
    premiumPerExtraMember,
    includedMembers: period.includedMembers,
    extraRule: period.extraRule,
    registrationFee: kind === 'new' ? period.registrationFee : 0,
  });
}

function bandsProblem(bands: readonly Band[]): Problem | null {
  const keys = bands.map(({ name }) => referenceKey(name));
  if (keys.includes('') || new Set(keys).size < keys.length) return 'band_names';
  return bands.map(({ name }) => textProblem(name)).find(Boolean) ?? null;
}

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
): FieldProblems<'windowStart' | 'windowEnd' | 'coverageEnd' | 'includedMembers' | 'bands'> {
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
    bands: bandsProblem(period.bands),
  });
}

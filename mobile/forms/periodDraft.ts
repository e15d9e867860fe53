import {
  DEFAULT_INCLUDED_MEMBERS,
  displayMoney,
  fieldProblems,
  parseMoney,
  periodProblems,
  type Band,
  type ExtraRule,
  type Santim,
  shiftDate,
  type FieldProblems,
  type IsoDate,
  type PeriodSettings,
  type PeriodStatus,
} from '@cbhi/domain';

export type PeriodDateField = 'windowStart' | 'windowEnd' | 'coverageStart' | 'coverageEnd';
export type PeriodNumberField =
  'premiumPerHousehold' | 'premiumPerExtraMember' | 'includedMembers' | 'registrationFee';
export type BandDraft = Record<keyof Band, string>;
export type PeriodDraft = Record<PeriodDateField, IsoDate | null> &
  Record<PeriodNumberField, string> & { extraRule: ExtraRule; bands: BandDraft[] };

function amountsText({
  premiumPerHousehold,
  premiumPerExtraMember,
}: Omit<Band, 'name'>): Omit<BandDraft, 'name'> {
  return {
    premiumPerHousehold: displayMoney(premiumPerHousehold),
    premiumPerExtraMember: displayMoney(premiumPerExtraMember),
  };
}

const USUAL_WINDOW_MONTHS = 2;

export function draftOf(period: PeriodSettings): PeriodDraft {
  return {
    windowStart: period.windowStart,
    windowEnd: period.windowEnd,
    coverageStart: period.coverageStart,
    coverageEnd: period.coverageEnd,
    ...amountsText(period),
    includedMembers: String(period.includedMembers),
    extraRule: period.extraRule,
    bands: period.bands.map((band) => ({ name: band.name, ...amountsText(band) })),
    registrationFee: displayMoney(period.registrationFee),
  };
}

function lastDay(first: IsoDate, length: number, unit: 'month' | 'year'): IsoDate {
  return shiftDate(shiftDate(first, length, unit), -1, 'day');
}

function latestOf(...days: IsoDate[]): IsoDate {
  return days.reduce((a, b) => (a > b ? a : b));
}

/** A year on from the latest period and at its prices, with coverage that leaves no gap. */
export function nextDraft(latest: PeriodSettings | undefined, today: IsoDate): PeriodDraft {
  const windowStart = latest
    ? latestOf(
        today,
        shiftDate(latest.windowStart, 1, 'year'),
        shiftDate(latest.windowEnd, 1, 'day'),
      )
    : today;
  const coverageStart = latest ? latestOf(today, shiftDate(latest.coverageEnd, 1, 'day')) : today;
  return {
    premiumPerHousehold: '',
    premiumPerExtraMember: '0',
    includedMembers: String(DEFAULT_INCLUDED_MEMBERS),
    extraRule: 'headcount',
    bands: [],
    registrationFee: '0',
    ...(latest && draftOf(latest)),
    windowStart,
    windowEnd: lastDay(windowStart, USUAL_WINDOW_MONTHS, 'month'),
    coverageStart,
    coverageEnd: lastDay(coverageStart, 1, 'year'),
  };
}

/** `settings` is null until the draft has no problem. `others` are the scheme's other periods. */
export function readDraft(
  draft: PeriodDraft,
  status: PeriodStatus,
  others: readonly PeriodSettings[],
): { settings: PeriodSettings | null; problems: FieldProblems<keyof PeriodDraft> } {
  const { windowStart, windowEnd, coverageStart, coverageEnd } = draft;
  const typing: FieldProblems<keyof PeriodDraft> = fieldProblems({
    windowStart: windowStart ? null : 'date_invalid',
    windowEnd: windowEnd ? null : 'date_invalid',
    coverageStart: coverageStart ? null : 'date_invalid',
    coverageEnd: coverageEnd ? null : 'date_invalid',
  });
  const amountIn = (field: keyof PeriodDraft, typed: string): Santim => {
    const amount = parseMoney(typed);
    if (!amount.ok) typing[field] ??= amount.problem;
    return amount.ok ? amount.value : 0;
  };
  const tariff = {
    premiumPerHousehold: amountIn('premiumPerHousehold', draft.premiumPerHousehold),
    premiumPerExtraMember: amountIn('premiumPerExtraMember', draft.premiumPerExtraMember),
    registrationFee: amountIn('registrationFee', draft.registrationFee.trim() || '0'),
    // Its field is hidden under the other rule, where a slip in it could not be mended.
    includedMembers:
      draft.extraRule === 'headcount' ? Number(draft.includedMembers) : DEFAULT_INCLUDED_MEMBERS,
    extraRule: draft.extraRule,
    bands: draft.bands.map((band) => ({
      name: band.name.trim(),
      premiumPerHousehold: amountIn('bands', band.premiumPerHousehold),
      premiumPerExtraMember: amountIn('bands', band.premiumPerExtraMember),
    })),
  };
  if (
    !(windowStart && windowEnd && coverageStart && coverageEnd) ||
    Object.keys(typing).length > 0
  ) {
    return { settings: null, problems: typing };
  }
  const settings = { windowStart, windowEnd, coverageStart, coverageEnd, ...tariff, status };
  const problems = periodProblems(settings, others);
  return { settings: Object.keys(problems).length === 0 ? settings : null, problems };
}

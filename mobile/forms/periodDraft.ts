import {
  DEFAULT_INCLUDED_MEMBERS,
  displayMoney,
  fieldProblems,
  parseMoney,
  periodProblems,
  PLAIN_TARIFF,
  shiftDate,
  type FieldProblems,
  type IsoDate,
  type PeriodSettings,
  type PeriodStatus,
} from '@cbhi/domain';

export type PeriodDateField = 'windowStart' | 'windowEnd' | 'coverageStart' | 'coverageEnd';
export type PeriodNumberField = 'premiumPerHousehold' | 'premiumPerExtraMember' | 'includedMembers';
export type PeriodDraft = Record<PeriodDateField, IsoDate | null> &
  Record<PeriodNumberField, string> &
  typeof PLAIN_TARIFF;

const USUAL_WINDOW_MONTHS = 2;

export function draftOf(period: PeriodSettings): PeriodDraft {
  return {
    windowStart: period.windowStart,
    windowEnd: period.windowEnd,
    coverageStart: period.coverageStart,
    coverageEnd: period.coverageEnd,
    premiumPerHousehold: displayMoney(period.premiumPerHousehold),
    premiumPerExtraMember: displayMoney(period.premiumPerExtraMember),
    includedMembers: String(period.includedMembers),
    extraRule: period.extraRule,
    bands: period.bands,
    registrationFee: period.registrationFee,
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
    ...PLAIN_TARIFF,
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
  const perHousehold = parseMoney(draft.premiumPerHousehold);
  const perExtraMember = parseMoney(draft.premiumPerExtraMember);
  const typing = fieldProblems({
    windowStart: windowStart ? null : 'date_invalid',
    windowEnd: windowEnd ? null : 'date_invalid',
    coverageStart: coverageStart ? null : 'date_invalid',
    coverageEnd: coverageEnd ? null : 'date_invalid',
    premiumPerHousehold: perHousehold.ok ? null : perHousehold.problem,
    premiumPerExtraMember: perExtraMember.ok ? null : perExtraMember.problem,
  });
  if (!(
    windowStart &&
    windowEnd &&
    coverageStart &&
    coverageEnd &&
    perHousehold.ok &&
    perExtraMember.ok
  )) {
    return { settings: null, problems: typing };
  }
  const settings = {
    windowStart,
    windowEnd,
    coverageStart,
    coverageEnd,
    premiumPerHousehold: perHousehold.value,
    premiumPerExtraMember: perExtraMember.value,
    includedMembers: Number(draft.includedMembers),
    extraRule: draft.extraRule,
    bands: draft.bands,
    registrationFee: draft.registrationFee,
    status,
  };
  const problems = periodProblems(settings, others);
  return { settings: Object.keys(problems).length === 0 ? settings : null, problems };
}

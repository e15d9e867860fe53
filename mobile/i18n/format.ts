import { addisDay, addisTime, displayMoney, toCalendar, type Calendar } from '@cbhi/domain';
import type { TFunction } from 'i18next';

const MONTHS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;
export const MONTH_LABELS = {
  gregorian: MONTHS.map((month) => `date.gregorianMonths.${month}` as const),
  ethiopian: [...MONTHS, '13' as const].map((month) => `date.ethiopianMonths.${month}` as const),
};

export interface Format {
  /** "30 Jun 2025" or "23 Sene 2017 E.C.", in the user's calendar unless one is named. */
  date: (iso: string, calendar?: Calendar) => string;
  /** In Addis Ababa time, from epoch milliseconds or an ISO instant. */
  dateTime: (instant: number | string) => string;
  money: (santim: number) => string;
}

/** All that it takes to put something into words outside a component. */
export interface Wording {
  t: TFunction;
  format: Format;
  language: string;
}

// Several screens' worth, with their names and amounts.
const MOST_LABELS_KEPT = 2000;

export function createWording(translate: TFunction, language: string, calendar: Calendar): Wording {
  // i18next works a label out anew at each call, and screens and rows repeat the same few.
  const labels = new Map<string, string>();
  const t = ((...call: Parameters<TFunction>) => {
    const key = JSON.stringify(call);
    if (labels.size > MOST_LABELS_KEPT) labels.clear();
    if (!labels.has(key)) labels.set(key, String(translate(...call)));
    return labels.get(key);
  }) as TFunction;
  return { t, format: createFormat(t, calendar), language };
}

function createFormat(t: TFunction, usualCalendar: Calendar): Format {
  // Most rows of a list show the same few days.
  const written: Record<string, string> = {};
  const date: Format['date'] = (iso, calendar = usualCalendar) =>
    (written[calendar + iso] ??= write(iso, calendar));

  function write(iso: string, calendar: Calendar): string {
    const { year, month, day } = toCalendar(iso, calendar);
    return t(`date.written.${calendar}`, {
      day,
      month: t(MONTH_LABELS[calendar][month - 1]!),
      year,
    });
  }

  return {
    date,
    dateTime(instant) {
      const ms = new Date(instant).getTime();
      return t('date.withTime', { date: date(addisDay(ms)), time: addisTime(ms) });
    },
    money: (santim) => t('common.money', { amount: displayMoney(santim) }),
  };
}

/** To about a metre. */
export function positionText({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

import { monthParts, percentOf, type EthiopianMonth } from '@cbhi/domain';
import { MONTH_LABELS, type Wording } from './format';

export function monthText({ t }: Wording, name: EthiopianMonth): string {
  const { year, month } = monthParts(name);
  return t('report.monthOfYear', { month: t(MONTH_LABELS.ethiopian[month - 1]!), year });
}

/** "412 of 600 (68%)", or the count alone where there is nothing to measure it against. */
export function shareText({ t }: Wording, part: number, whole: number | null = null): string {
  const percent = percentOf(part, whole);
  return percent === null ? String(part) : t('report.share', { part, whole, percent });
}

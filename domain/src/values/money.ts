import { accept, refuse, type Outcome } from '../problems';

/** Money as a whole number of santim, a hundredth of a birr. */
export type Santim = number;

export const MAX_AMOUNT: Santim = 1_000_000_00;

const PLAIN = /^(\d*)(?:\.(\d*))?$/;
const GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const CURRENCY_WORD = /^(etb|birr|br|ብር|qarshii)\s*|\s*(etb|birr|br|ብር|qarshii)$/i;

/** Reads an amount as people type it. "250,50" and "1.250" have two readings, so both are refused. */
export function parseMoney(typed: string): Outcome<Santim> {
  const text = typed.trim().replace(CURRENCY_WORD, '');
  if (text === '') return refuse('amount_required');
  const parts = PLAIN.exec(GROUPED.test(text) ? text.replace(/,/g, '') : text);
  if (!parts || text === '.') {
    return refuse(/^\d[\d., ]*$/.test(text) ? 'amount_ambiguous' : 'amount_invalid');
  }
  const [, birr = '', fraction = ''] = parts;
  if (fraction.length > 2) return refuse('amount_decimals');
  const amount = Number(birr) * 100 + Number(fraction.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? refuse('amount_too_large') : accept(amount);
}

/** `"1250.50"`: the form on the wire and in exports. */
export function formatMoney(amount: Santim): string {
  return (amount / 100).toFixed(2);
}

/** `"1,250.50"`, or `"250"` for whole birr: the form on screens. */
export function displayMoney(amount: Santim): string {
  return formatMoney(amount)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/\.00$/, '');
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => Santim): Santim {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

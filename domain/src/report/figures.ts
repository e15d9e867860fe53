/** Of households, and then of people. */
export const COUNTS = [
  'newPaying',
  'newIndigent',
  'renewedPaying',
  'renewedIndigent',
  'maleHeads',
  'femaleHeads',
  'partPaid',
  'late',
  'coreMale',
  'coreFemale',
  'extraMale',
  'extraFemale',
] as const;

export const AMOUNTS = [
  'cash',
  'bank',
  'voided',
  'refunded',
  'contributions',
  'extraCharges',
  'fees',
  'subsidy',
  'outstanding',
  'owedBack',
] as const;

export const CASH_BOOK = ['received', 'refunded', 'handedOver', 'inHand'] as const;

/** What is tallied besides the figures that a report shows. */
const OTHER_COUNTS = [
  /** Households that an earlier register shows as members. */
  'imported',
  /** Memberships that are not cancelled, paid for or not. */
  'soldNew',
  'soldRenewed',
  'soldIndigent',
  /** Memberships and payments of any kind. */
  'records',
] as const;

export const FIGURES = [...COUNTS, ...AMOUNTS, ...OTHER_COUNTS] as const;
export type Figure = (typeof FIGURES)[number];
export type Figures = Record<Figure, number>;

export const NO_FIGURES = Object.fromEntries(FIGURES.map((name) => [name, 0])) as Figures;

export function addFigures(sum: Figures, more: Partial<Figures>, sign: number): void {
  for (const name in more) sum[name as Figure] += sign * (more[name as Figure] as number);
}

export function sumFigures(parts: readonly Figures[]): Figures {
  const sum = { ...NO_FIGURES };
  for (const part of parts) for (const name of FIGURES) sum[name] += part[name];
  return sum;
}

type Households = Pick<Figures, 'newPaying' | 'newIndigent' | 'renewedPaying' | 'renewedIndigent'>;

export function renewedOf({ renewedPaying, renewedIndigent }: Households): number {
  return renewedPaying + renewedIndigent;
}

/** Paid in full, or indigent. */
export function enrolledOf(figures: Households): number {
  return figures.newPaying + figures.newIndigent + renewedOf(figures);
}

export function peopleOf(
  figures: Pick<Figures, 'coreMale' | 'coreFemale' | 'extraMale' | 'extraFemale'>,
): number {
  return figures.coreMale + figures.coreFemale + figures.extraMale + figures.extraFemale;
}

/** Rounded down, so that 100 means all. Null where there is nothing to measure against. */
export function percentOf(part: number, whole: number | null): number | null {
  return whole ? Math.floor((100 * part) / whole) : null;
}

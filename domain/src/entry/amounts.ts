import type { Santim } from '../values/money';

/** A premium of 0 still needs its receipt, so nothing is a valid payment only then. */
export function paysNothing(amount: Santim, due: Santim): boolean {
  return amount === 0 && due > 0;
}

/** `digit_slip`: what is due with a digit too many or too few, such as 2500 or 25 for 250. */
export type AmountDoubt = 'digit_slip' | 'above_due';

const TIMES_DUE_OF_EXTRA_DIGIT = 5;

/** Why an amount deserves a question before it is saved. An ordinary part payment does not. */
export function amountDoubt(amount: Santim, due: Santim): AmountDoubt | null {
  if (due > 0 && (amount >= due * TIMES_DUE_OF_EXTRA_DIGIT || amount * 10 === due))
    return 'digit_slip';
  return amount > due ? 'above_due' : null;
}

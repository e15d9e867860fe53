import { asciiDigits } from './digits';

/**
 * Two card numbers are the same when their runs of letters and their numbers are, whatever the
 * case, punctuation, leading zeros or script of the digits: AB-0012 is ab12, and 1-23 is not 12-3.
 */
export function cardKey(cardNumber: string): string {
  const runs =
    asciiDigits(cardNumber.normalize('NFKC'))
      .toUpperCase()
      .match(/\p{L}+|\p{N}+/gu) ?? [];
  return runs.map((run) => run.replace(/^0+(?=.)/, '')).join('-');
}

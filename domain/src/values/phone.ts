import { asciiDigits } from './digits';

const PUNCTUATION = /[\s\-.()]/g;

/** Rewrites a number, or the start of one, from its international form to the national one. */
export function nationalDigits(typed: string): string {
  return asciiDigits(typed)
    .replace(PUNCTUATION, '')
    .replace(/^(\+|00)?2510?/, '0');
}

/** The ten-digit form, or null when it is no Ethiopian mobile number. */
export function parsePhone(typed: string): string | null {
  const digits = nationalDigits(typed);
  return /^0[79]\d{8}$/.test(digits) ? digits : null;
}

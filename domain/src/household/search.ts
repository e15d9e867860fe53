import { searchPrefixes, searchTerms } from '../names';
import { nationalDigits } from '../values/phone';
import { activeMembers, headOf } from './members';
import type { Household } from './model';

/** `H-000123` becomes `#h123` and `T 15/3` becomes `#t15-3`. The mark keeps numbers apart from names. */
function numberTerm(number: string): string {
  const key = number
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '')
    .replace(/(\p{L})-/gu, '$1')
    .replace(/^h0+/, 'h');
  return `#${key}`;
}

/** What a household can be found by, each term between spaces. */
export function searchTextOf(household: Household): string {
  const { householdNumber, temporaryNumber, cardNumber } = household;
  const phones = activeMembers(household).flatMap((member) => member.phone ?? []);
  const numbers = [
    householdNumber,
    temporaryNumber,
    ...(cardNumber ? [cardNumber] : []),
    ...phones,
  ];
  return ` ${[...searchTerms(headOf(household)?.fullName ?? ''), ...numbers.map(numberTerm)].join(' ')} `;
}

/** For each typed word, the prefixes of which one must start a term. Anything with a digit is one number. */
export function searchQueryOf(typed: string): string[][] {
  if (!/\d/.test(typed)) return searchPrefixes(typed);
  const readings = [typed];
  if (/^[\s+(]*\d/.test(typed)) {
    const digits = nationalDigits(typed);
    const serial = typed.replace(/\s/g, '');
    readings.push(`T${typed.trim()}`, `0${digits}`);
    // The country code alone would match every phone number.
    if (digits !== '0') readings.push(digits);
    // "09" and "+251" start a phone number, but "2519" may be a household.
    if (/^\d+$/.test(serial) && (!/^0[79]/.test(serial) || serial.length === 6)) {
      readings.push(`H${serial}`);
    }
  }
  return [[...new Set(readings.map(numberTerm))]];
}

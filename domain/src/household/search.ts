import { searchPrefixes, searchTerms } from '../names';
import { cardKey } from '../values/card-number';
import { asciiDigits } from '../values/digits';
import { nationalDigits } from '../values/phone';
import { activeMembers, headOf } from './members';
import type { Household, Member } from './model';

/** For each typed word, the prefixes of which one must start a term. */
export type SearchQuery = string[][];

// A number is stored in two forms, each with a mark that keeps it apart from names.
/** Without leading zeros: `H-000123` and `h 123` are both `#H-123`. */
const byValue = (number: string): string => `#${cardKey(number)}`;
/** Without punctuation: `12/345` and `123 45` are both `=12345`. */
const bySigns = (number: string): string => `=${signsOf(number)}`;

function signsOf(number: string): string {
  return asciiDigits(number.normalize('NFKC'))
    .replace(/[^\p{L}\d]/gu, '')
    .toUpperCase();
}

const lineOf = (terms: string[]): string => ` ${terms.join(' ')} `;

/** In a line, it parts a person's own name from their father's and all that follows. */
const END_OF_OWN_NAME = '|';

function termsOf({ fullName, phone }: Member): string[] {
  const [ownName = '', ...fathers] = fullName.split(' ');
  const rest = [...searchTerms(fathers.join(' ')), ...(phone ? [bySigns(phone)] : [])];
  return [...searchTerms(ownName), END_OF_OWN_NAME, ...rest];
}

function dependentsOf(household: Household): Member[] {
  const head = headOf(household);
  return activeMembers(household).filter((member) => member !== head);
}

/**
 * What a household is found by: a line of terms for each member, each term between spaces. The
 * first line is the head's, and holds the household's numbers too.
 */
export function searchLinesOf(household: Household): string[] {
  const { householdNumber, temporaryNumber, cardNumber } = household;
  const head = headOf(household);
  const numbers = [householdNumber, temporaryNumber, ...(cardNumber ? [cardNumber] : [])];
  // Text without a digit is searched as a name.
  const numberTerms = numbers.flatMap((number) =>
    /\d/.test(asciiDigits(number)) ? [byValue(number), bySigns(number)] : searchTerms(number),
  );
  return [
    [...(head ? termsOf(head) : []), ...numberTerms],
    ...dependentsOf(household).map(termsOf),
  ].map(lineOf);
}

/** Digits alone may be a phone number, or a household's number without its letter. */
function readingsOfDigits(signs: string, typed: string): string[] {
  const phone = nationalDigits(signs);
  const readings = [byValue(`T${typed}`), `=0${phone}`];
  // The country code alone would match every phone number.
  if (phone !== '0') readings.push(`=${phone}`);
  // "09" and "+251" start a phone number, but "2519" may be a household.
  const startsPhone = typed.includes('+') || (/^0[79]/.test(signs) && signs.length !== 6);
  return startsPhone ? readings : [...readings, byValue(`H${signs}`), `=H${signs}`];
}

/** Anything with a digit is one number. */
export function searchQueryOf(typed: string): SearchQuery {
  const signs = signsOf(typed);
  if (!/\d/.test(signs)) return searchPrefixes(typed);
  const readings = [byValue(typed)];
  // T-15-3 and T-1-53 are two households, so there a typed dash counts.
  if (!/^#T-\d+-\d/.test(byValue(typed))) readings.push(bySigns(typed));
  if (/^\d+$/.test(signs)) readings.push(...readingsOfDigits(signs, typed));
  return [[...new Set(readings)]];
}

/** Every word must be in one line: an Almaz and a Tesfaye in a family are not Almaz Tesfaye. */
export function lineMatches(line: string, query: SearchQuery): boolean {
  return query.every((prefixes) => prefixes.some((prefix) => line.includes(` ${prefix}`)));
}

/**
 * The members, other than the head, by whom a search found this household. `lines` are its stored
 * `searchLinesOf`, since sounding out its names again would slow every keystroke.
 */
export function matchedMembers(
  household: Household,
  lines: string[],
  query: SearchQuery,
): Member[] {
  if (query.length === 0) return [];
  const [headLine = '', ...dependentLines] = lines;
  const headMatches = lineMatches(headLine, query);
  return dependentsOf(household).filter((_member, place) => {
    const line = dependentLines[place] ?? '';
    const [ownName = ''] = line.split(END_OF_OWN_NAME);
    // Children carry their father's names, and a search for him is not a search for them.
    return lineMatches(line, query) && (!headMatches || lineMatches(ownName, query.slice(0, 1)));
  });
}

import type { Relationship, Sex } from '../household/model';
import { foldCase, offeredChildSurname, tidyName, wordsOf } from '../names/typed';

export { wordsOf };

/** Own name, father's name and grandfather's name. */
export const WORDS_IN_FULL_NAME = 3;

const MOST_COMPLETIONS = 3;
const MOST_SURNAMES = 2;
const BEARERS_TO_TELL_SEX = 3;

export interface NamedPerson {
  fullName: string;
  sex: Sex | null;
  relationship: Relationship | null;
}

/** A single name, and how many women and men bear it. A father's or grandfather's name is a man's. */
export interface KnownName extends Record<Sex, number> {
  name: string;
  folded: string;
}

export function countNames(people: readonly { fullName: string; sex: Sex }[]): KnownName[] {
  const known = new Map<string, KnownName>();
  for (const { fullName, sex } of people) {
    wordsOf(fullName).forEach((name, place) => {
      const counted = known.get(name) ?? { name, folded: foldCase(name), M: 0, F: 0 };
      counted[place === 0 ? sex : 'M'] += 1;
      known.set(name, counted);
    });
  }
  return [...known.values()];
}

/** The commonest known names that begin like the word being typed, and that suit its place. */
export function nameCompletions(
  { fullName, sex }: Pick<NamedPerson, 'fullName' | 'sex'>,
  known: readonly KnownName[],
): string[] {
  const words = wordsOf(fullName);
  const begun = words[words.length - 1];
  if (!begun || !fullName.endsWith(begun)) return [];
  const bearer = words.length === 1 ? sex : 'M';
  const bearers = (name: KnownName): number => (bearer ? name[bearer] : name.M + name.F);
  const beginning = foldCase(begun);
  return known
    .filter((name) => name.folded.startsWith(beginning) && bearers(name) > 0)
    .sort((a, b) => bearers(b) - bearers(a))
    .slice(0, MOST_COMPLETIONS)
    .map(({ name }) => name);
}

/** The sex that an own name tells, when several people bear it and all are of that sex. */
export function sexOfName(ownName: string, known: readonly KnownName[]): Sex | null {
  const { M = 0, F = 0 } = known.find(({ name }) => name === ownName) ?? {};
  if (M + F < BEARERS_TO_TELL_SEX || (M > 0 && F > 0)) return null;
  return M > 0 ? 'M' : 'F';
}

/** The name with the word being typed replaced, and a space after it while more names should follow. */
export function completeName(typed: string, word: string): string {
  const words = [...wordsOf(typed).slice(0, -1), word];
  return words.join(' ') + (words.length < WORDS_IN_FULL_NAME ? ' ' : '');
}

/** The father's and grandfather's names that may follow this person's own name, the likeliest first. */
export function surnameProposals(
  relationship: Relationship,
  others: readonly NamedPerson[],
): string[] {
  const latestFirst = [...others].reverse();
  const whoAre = (...relationships: (Relationship | null)[]): NamedPerson[] =>
    latestFirst.filter((person) => relationships.includes(person.relationship));
  const asFathers = (people: NamedPerson[]): string[] =>
    people.filter(({ sex }) => sex === 'M').map(({ fullName }) => offeredChildSurname(fullName));
  const asSiblings = (people: NamedPerson[]): string[] =>
    people.map(({ fullName }) => wordsOf(tidyName(fullName)).slice(1).join(' '));

  function proposals(): string[] {
    // A widow's children and stepchildren have a father who is not in the household.
    if (relationship === 'child')
      return [...asFathers(whoAre('head', 'spouse')), ...asSiblings(whoAre('child'))];
    if (relationship !== 'other') return [];
    // A second grandchild, a son's child, or the head's brother or sister.
    return [
      ...asSiblings(whoAre('other')),
      ...asFathers(whoAre('child')).reverse().slice(0, 1),
      ...asSiblings(whoAre('head')),
    ];
  }
  return [...new Set(proposals())].filter(Boolean).slice(0, MOST_SURNAMES);
}

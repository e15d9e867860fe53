import type { Relationship } from '../household/model';
import { ageInYears, type IsoDate } from '../values/dates';

const YOUNGEST_USUAL_HEAD = 15;
const YOUNGEST_USUAL_PARENT = 12;

export interface Relative {
  id: string;
  relationship: Relationship | null;
  dateOfBirth: IsoDate | null;
}

/** An age that is more often a typing slip than the truth. It is asked about, and never refused. */
export type AgeDoubt<Person> =
  { kind: 'young_head'; person: Person } | { kind: 'young_parent'; person: Person; parent: Person };

type Born<Person> = Person & { dateOfBirth: IsoDate };

/** People with no birth or relationship yet are passed over. */
export function ageDoubts<Person extends Relative>(
  family: readonly Person[],
  today: IsoDate,
): AgeDoubt<Born<Person>>[] {
  const born = family.filter((person): person is Born<Person> => person.dateOfBirth !== null);
  const whoAre = (relationship: Relationship): Born<Person>[] =>
    born.filter((person) => person.relationship === relationship);
  const [head] = whoAre('head');
  if (!head) return [];
  const spouses = whoAre('spouse');
  const tooYoungFor = (person: Born<Person>, parent: Born<Person>): boolean =>
    ageInYears(parent.dateOfBirth, person.dateOfBirth) < YOUNGEST_USUAL_PARENT;

  const doubts: AgeDoubt<Born<Person>>[] = [];
  if (ageInYears(head.dateOfBirth, today) < YOUNGEST_USUAL_HEAD)
    doubts.push({ kind: 'young_head', person: head });
  for (const person of whoAre('child')) {
    // A spouse may be a step-parent, so only a child older than every spouse is doubted.
    const olderThanSpouses = spouses.every((spouse) => person.dateOfBirth < spouse.dateOfBirth);
    const parent = tooYoungFor(person, head) ? head : olderThanSpouses && spouses[0];
    if (parent) doubts.push({ kind: 'young_parent', person, parent });
  }
  for (const parent of whoAre('parent')) {
    if (tooYoungFor(head, parent)) doubts.push({ kind: 'young_parent', person: head, parent });
  }
  return doubts;
}

/** Stays the same until one of the births changes, so that an answered question is not asked again. */
export function ageDoubtKey(doubt: AgeDoubt<Relative>): string {
  const people = doubt.kind === 'young_head' ? [doubt.person] : [doubt.person, doubt.parent];
  return people.map(({ id, dateOfBirth }) => `${id} ${dateOfBirth}`).join(' ');
}

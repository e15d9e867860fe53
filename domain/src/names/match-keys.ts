import type { Member } from '../household/model';
import { cardKey } from '../values/card-number';
import type { IsoDate } from '../values/dates';
import { birthRange } from './births';
import type { Person } from './duplicates';
import { nameKeys } from './keys';

type KeyedMember = Person & Pick<Member, 'relationship' | 'phone' | 'removedReason'>;

/** As much of a household as its keys depend on. */
export interface KeyedHousehold {
  cardNumber: string | null;
  members: readonly KeyedMember[];
}

/** Something by which a household is found among a whole woreda's. */
export interface MatchKey {
  key: string;
  /** Whose name it is. A card's or a phone's key has nobody. */
  person: Person | null;
}

export type SharedKind = 'card' | 'phone';

export function cardMatchKey(cardNumber: string): string {
  return `card ${cardKey(cardNumber)}`;
}

export function sharedKindOf(key: string): SharedKind {
  return key.startsWith('card ') ? 'card' : 'phone';
}

function present({ members }: KeyedHousehold): KeyedMember[] {
  return members.filter((member) => member.removedReason === null);
}

/** A card typed as "-" or "none" has no digit, and is no number. */
export function isCardNumber(typed: string): boolean {
  return /\d/.test(cardKey(typed));
}

/** The household's card and phones. */
export function sharedKeysOf(household: KeyedHousehold): string[] {
  const { cardNumber } = household;
  const cards = cardNumber && isCardNumber(cardNumber) ? [cardMatchKey(cardNumber)] : [];
  const phones = present(household).flatMap(({ phone }) => (phone ? `phone ${phone}` : []));
  return [...new Set([...cards, ...phones])];
}

/** A family that enrolls twice brings its head or a spouse, so only their names are keys. */
export function parentsOf(household: KeyedHousehold): Person[] {
  return present(household).filter(({ relationship }) => ['head', 'spouse'].includes(relationship));
}

function decadeOf(date: IsoDate): number {
  return Number(date.slice(0, 3));
}

function keysIn({ fullName, sex }: Person, from: IsoDate, to: IsoDate): string[] {
  const keys: string[] = [];
  for (const key of nameKeys(fullName)) {
    for (let decade = decadeOf(from); decade <= decadeOf(to); decade++)
      keys.push(`${sex}${decade} ${key}`);
  }
  return keys;
}

/** What is stored for a household. A change to these needs a migration that stores them again. */
export function matchKeysOf(household: KeyedHousehold): MatchKey[] {
  return [
    ...sharedKeysOf(household).map((key) => ({ key, person: null })),
    ...parentsOf(household).flatMap((person) =>
      keysIn(person, person.dateOfBirth, person.dateOfBirth).map((key) => ({ key, person })),
    ),
  ];
}

/** The keys under which another record of this person would be stored. */
export function keysToFind(person: Person, today: IsoDate): string[] {
  const { from, to } = birthRange(person.dateOfBirth, today);
  return keysIn(person, from, to);
}

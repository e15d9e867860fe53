import { offeredChildSurname } from '../names';
import type { Household, Member, Relationship, Sex } from './model';

export function isActive(member: Member): boolean {
  return member.removedReason === null;
}

export function activeMembers(household: Household): Member[] {
  return household.members.filter(isActive);
}

/** The current head, or the last one of a household that nobody is left in. */
export function headOf(household: Household): Member | undefined {
  const heads = household.members.filter((member) => member.relationship === 'head');
  return heads.find(isActive) ?? heads[heads.length - 1];
}

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

export function replaceById<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.map((other) => (other.id === record.id ? record : other));
}

/** The names that a child of this family would follow its own with, if the father is among these members. */
export function childSurnameIn(
  members: readonly { fullName: string; sex: Sex | null; relationship: Relationship | null }[],
): string | undefined {
  const father = members.find(
    ({ sex, relationship }) =>
      sex === 'M' && (relationship === 'head' || relationship === 'spouse'),
  );
  return father && offeredChildSurname(father.fullName);
}

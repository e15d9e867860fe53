import type { Household, Member } from './model';

export function isActive(member: Member): boolean {
  return member.removedReason === null;
}

export function activeMembers(household: Household): Member[] {
  return household.members.filter(isActive);
}

export function headFirst(members: readonly Member[]): Member[] {
  const isHead = (member: Member): number => Number(member.relationship === 'head');
  return [...members].sort((a, b) => isHead(b) - isHead(a));
}

/** Nobody is left in it. Adding a head reopens it under its number. */
export function isClosed(household: Pick<Household, 'members'>): boolean {
  return !household.members.some(isActive);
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

/** A member's record, or the one in this household that it was merged into. */
export function currentRecordOf(
  household: Pick<Household, 'members'>,
  memberId: string | null | undefined,
): Member | undefined {
  const member = findById(household.members, memberId);
  return (member?.mergedInto && currentRecordOf(household, member.mergedInto)) || member;
}

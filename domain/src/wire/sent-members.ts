import type { Member } from '../household/model';
import { readItem } from './read-item';

/** By household id. */
export type SentMembers = ReadonlyMap<string, Member[]>;

export const NONE_SENT: SentMembers = new Map();

/**
 * The members of the households that a request enrolls, exactly as it spells them. Both ends know
 * these, so the reply need not carry them back. No rule may be applied here: phone and server can be
 * of different versions, and must agree.
 */
export function membersSentIn(items: readonly unknown[]): SentMembers {
  const sent = new Map<string, Member[]>();
  for (const item of items) {
    const action = readItem(item);
    if (!action.ok || action.value.kind !== 'enroll') continue;
    const members = action.value.payload.members.map((member) => ({
      ...member,
      dobEstimated: member.dobEstimated ?? false,
      phone: member.phone ?? null,
      disabled: member.disabled ?? false,
      removedReason: null,
      removedOn: null,
      mergedInto: null,
      keptCover: [],
    }));
    sent.set(action.value.recordId, members);
  }
  return sent;
}

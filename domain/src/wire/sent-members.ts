import type { Member } from '../household/model';
import type { SyncItem } from './items';

/** By household id. */
export type SentMembers = ReadonlyMap<string, Member[]>;

export const NONE_SENT: SentMembers = new Map();

function asStored(member: SyncItem<'enroll'>['payload']['members'][number]): Member {
  const { id, fullName, sex, dateOfBirth, dobEstimated, relationship, phone, disabled } = member;
  return {
    id,
    fullName,
    sex,
    dateOfBirth,
    dobEstimated: dobEstimated ?? false,
    relationship,
    phone: phone ?? null,
    disabled: disabled ?? false,
    removedReason: null,
    removedOn: null,
    mergedInto: null,
    keptCover: [],
  };
}

/**
 * The members of the households that a request enrolls, exactly as it spells them. Both ends know
 * these, so the reply need not carry them back. No rule may be applied here: phone and server can be
 * of different versions, and must agree.
 */
export function membersSentIn(items: readonly unknown[]): SentMembers {
  const sent = new Map<string, Member[]>();
  for (const item of items) {
    // Unchecked: a member that makes no sense differs from the stored one, which is then sent.
    const { table, op, recordId, payload } = Object(item) as SyncItem<'enroll'>;
    if (table === 'households' && op === 'insert' && Array.isArray(payload?.members))
      sent.set(
        recordId,
        payload.members.map((member) => asStored(Object(member))),
      );
  }
  return sent;
}

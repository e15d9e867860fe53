import { activeMembers, currentRecordOf, headOf, isActive } from '../household/members';
import type { Household, HouseholdUpdate, Member, Relationship } from '../household/model';
import { mapPlaces } from '../household/places';
import { birthProblem } from '../household/validation';
import { accept, refuse, type Outcome } from '../problems';
import type { IsoDate } from '../values/dates';
import type { Action } from '../wire/items';
import { changesBetween } from './changes';
import type { ActionContext } from './context';

export type Relationships = readonly { memberId: string; relationship: Relationship }[];

/** By how the new head was related to the old one, and then by how this member was. */
const LIKELY_RELATIONSHIPS: Partial<
  Record<Relationship, Partial<Record<Relationship, Relationship>>>
> = {
  spouse: { head: 'spouse', child: 'child' },
  child: { head: 'parent', spouse: 'parent' },
  parent: { head: 'child' },
};

/** What the screen proposes for the officer to review. */
export function likelyRelationship(member: Member, newHead: Member): Relationship {
  return LIKELY_RELATIONSHIPS[newHead.relationship]?.[member.relationship] ?? 'other';
}

/** Members who are not named keep their relationship, except a head who stays. A new head with no phone gets the family's. */
export function appointHead(
  household: Household,
  newHead: Member,
  relationships: Relationships,
  familyPhone: string | null,
  day: IsoDate,
): Outcome<HouseholdUpdate> {
  const named = new Map(
    relationships.map((one) => [currentRecordOf(household, one.memberId)?.id, one.relationship]),
  );
  const members = household.members.map((member): Member => {
    if (member.id === newHead.id) {
      return { ...member, relationship: 'head', phone: member.phone ?? familyPhone };
    }
    if (!isActive(member)) return member;
    const unnamed =
      member.relationship === 'head' ? likelyRelationship(member, newHead) : member.relationship;
    return { ...member, relationship: named.get(member.id) ?? unnamed };
  });
  const after = { ...household, members };
  const others = activeMembers(after).filter(({ id }) => id !== newHead.id);
  if (others.some(({ relationship }) => relationship === 'head')) return refuse('one_head');
  const tooYoung = others.some(
    (one) => birthProblem(one.dateOfBirth, one.relationship, day) === 'spouse_too_young',
  );
  if (tooYoung) return refuse('spouse_too_young');

  // A spouse has the same core family as the head, so later corrections still mean what they say.
  const sameCore = newHead.relationship === 'spouse' || newHead.relationship === 'head';
  return accept({
    household: sameCore
      ? after
      : mapPlaces(after, (place) => ({ ...place, underFormerHead: true })),
    changes: household.members.flatMap((before, index) =>
      changesBetween('member', before, members[index] as Member, ['relationship', 'phone']),
    ),
  });
}

export function changeHead(
  household: Household,
  { recordId, payload }: Action<'changeHead'>,
  context: ActionContext,
): Outcome<HouseholdUpdate> {
  const newHead = currentRecordOf(household, recordId);
  if (!newHead) return refuse('not_found');
  if (!isActive(newHead)) return refuse('member_removed');
  return appointHead(
    household,
    newHead,
    payload.relationships ?? [],
    headOf(household)?.phone ?? null,
    context.day,
  );
}

import {
  editedValues,
  tidyDetails,
  type IsoDate,
  type Member,
  type MemberDetails,
} from '@cbhi/domain';
import type { Subject } from '@/services/queries/subject';
import { emptyMemberForm, isBlankMember, memberFormOf, type DraftMember } from './memberForm';
import { EMPTY_CASH, isBlankCash, startingCash, type CashForm } from './membershipForm';

/** A person who is being added to a saved household, or edited in it. */
export interface MemberDraft {
  householdId: string;
  kebeleId: string;
  /** The queued item that this replaces. */
  corrects: string | null;
  member: DraftMember;
  /** The edited member as first shown. Changes are measured from it, so that a sync meanwhile is not undone. */
  shown: Member | null;
  cameraFor: string | null;
  /** When a new member's extra premium is paid. */
  pays: 'now' | 'later';
  cash: CashForm;
}

function draftOf({ household, corrected }: Subject, member: DraftMember): MemberDraft {
  return {
    householdId: household.id,
    kebeleId: household.kebeleId,
    corrects: corrected?.entry.id ?? null,
    member,
    shown: null,
    cameraFor: null,
    pays: 'now',
    cash: EMPTY_CASH,
  };
}

export function savedPhotoOf(
  { photos }: Subject,
  memberId: string,
): Subject['photos'][0] | undefined {
  return photos.find((photo) => photo.memberId === memberId && photo.state !== 'missing');
}

export function additionDraft(subject: Subject, today: IsoDate, newId: string): MemberDraft {
  const action = subject.corrected?.action;
  if (action?.kind !== 'addMember') return draftOf(subject, { ...emptyMemberForm(), id: newId });
  const { recordId: id, payload } = action;
  const form = memberFormOf(tidyDetails(payload), today, savedPhotoOf(subject, id)?.uri);
  return {
    ...draftOf(subject, { ...form, id }),
    pays: payload.payment ? 'now' : 'later',
    cash: startingCash(action),
  };
}

export function editDraft(subject: Subject, member: Member, today: IsoDate): MemberDraft {
  const action = subject.corrected?.action;
  const earlier =
    action?.kind === 'updateMember' ? editedValues<MemberDetails>(action.payload.changes) : {};
  const form = memberFormOf(
    { ...member, ...earlier },
    today,
    savedPhotoOf(subject, member.id)?.uri,
  );
  return { ...draftOf(subject, { ...form, id: member.id }), shown: member };
}

/** Whether leaving would lose nothing, given the form as it opens with no draft. */
export function isUnchanged(draft: MemberDraft, fresh: MemberDraft): boolean {
  if (isBlankMember(fresh.member)) return isBlankMember(draft.member) && isBlankCash(draft.cash);
  const entered = ({ member, pays, cash }: MemberDraft): string =>
    JSON.stringify([{ ...member, typedBirth: undefined }, pays, cash]);
  return entered(draft) === entered(fresh);
}

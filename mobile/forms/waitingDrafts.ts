import { loadDrafts } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { viewEntry } from '@/services/queries/queue';
import { readSubject } from '@/services/queries/subject';
import { isCorrectionDraft, isEnrollmentDraft, isMemberDraft } from './draftNames';
import type { Draft } from './enrollmentDraft';
import type { MemberDraft } from './memberDraft';

/** A form that was set aside, or that was open when the app was ended. */
export interface WaitingDraft {
  name: string;
  kind: 'enroll' | 'addMember' | 'updateMember';
  /** The head's, or the member's. It may still be empty. */
  fullName: string;
  memberId: string;
  householdId: string;
  kebeleId: string;
  corrects: string | undefined;
  receiptNumber: string;
  /** False once its household has left the phone, or the item that it corrects has been decided. */
  canResume: boolean;
}

async function describe(device: Device, name: string, value: unknown): Promise<WaitingDraft> {
  const draft = value as Draft | MemberDraft;
  const enrolls = 'head' in draft;
  const person = enrolls ? draft.head : draft.member;
  const corrects = (enrolls ? draft.corrects?.itemId : draft.corrects) ?? undefined;
  const { householdId, kebeleId, cash } = draft;
  const canResume = corrects
    ? (await viewEntry(device, corrects))?.canCorrect
    : enrolls || (await readSubject(device, householdId));
  return {
    name,
    kind: enrolls ? 'enroll' : draft.shown ? 'updateMember' : 'addMember',
    fullName: person.fullName.trim(),
    memberId: person.id,
    householdId,
    kebeleId,
    corrects,
    receiptNumber: cash.receiptNumber.trim(),
    canResume: !!canResume,
  };
}

/** One that cannot be finished still matters while cash may have been taken on it that is in no book. */
export function needsAttention({ canResume, corrects, receiptNumber }: WaitingDraft): boolean {
  return canResume || (!corrects && receiptNumber !== '');
}

/** The one typed in last comes first. */
export async function listWaitingDrafts(device: Device): Promise<WaitingDraft[]> {
  const drafts = (await loadDrafts(device)).filter(
    ({ name }) => isEnrollmentDraft(name) || isMemberDraft(name) || isCorrectionDraft(name),
  );
  return Promise.all(drafts.map(({ name, value }) => describe(device, name, value)));
}

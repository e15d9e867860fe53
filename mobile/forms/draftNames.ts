import type { CashDraft } from './cashDraft';
import type { MemberDraft } from './memberDraft';

// A draft's name in the database says which form it belongs to.
const ENROLLMENT = 'enrollment';
const CORRECTION = 'enrollment-correction';
const MEMBER = 'member';
const CASH = 'cash';

export function correctionDraftName(itemId: string): string {
  return `${CORRECTION}.${itemId}`;
}

export function isCorrectionDraft(name: string): boolean {
  return name.split('.')[0] === CORRECTION;
}

export function enrollmentDraftName(id: string): string {
  return `${ENROLLMENT}.${id}`;
}

/** Release 1.0 had one such draft, whose name has no id. */
export function isEnrollmentDraft(name: string): boolean {
  return name.split('.')[0] === ENROLLMENT;
}

/** One for each form, so that opening the same form again finds what was typed in it. */
export function memberDraftName({ householdId, corrects, shown, member }: MemberDraft): string {
  return `${MEMBER}.${householdId}.${corrects ?? (shown ? member.id : 'new')}`;
}

export function isMemberDraft(name: string): boolean {
  return name.split('.')[0] === MEMBER;
}

export function cashDraftName({ householdId, corrects, periodId }: CashDraft): string {
  return `${CASH}.${householdId}.${corrects ?? periodId}`;
}

export function isCashDraft(name: string): boolean {
  return name.split('.')[0] === CASH;
}

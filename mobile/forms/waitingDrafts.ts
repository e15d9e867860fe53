import { cashOf, findById, liveMembership, type Santim } from '@cbhi/domain';
import { readDeviceState } from '@/services/database/deviceState';
import { loadDrafts } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { viewEntry } from '@/services/queries/queue';
import { readSubject } from '@/services/queries/subject';
import { isEnrolledFor, shownCash, type CashDraft } from './cashDraft';
import { isCashDraft, isCorrectionDraft, isEnrollmentDraft, isMemberDraft } from './draftNames';
import type { Draft } from './enrollmentDraft';
import type { MemberDraft } from './memberDraft';
import { amountOf, type CashForm } from './membershipForm';

/** A form that was set aside, or that was open when the app was ended. */
export interface WaitingDraft {
  name: string;
  kind: 'enroll' | 'addMember' | 'updateMember' | 'renew' | 'pay';
  /** The head's, or the member's. It may still be empty. */
  fullName: string;
  memberId?: string;
  /** The period of a renewal or a payment. */
  periodId?: string;
  /** The membership that a payment goes on. */
  membershipId?: string;
  householdId: string;
  kebeleId: string;
  corrects: string | undefined;
  receiptNumber: string;
  /** 0 where the draft does not say. */
  amount: Santim;
  /** False once there is nothing left for it to change, or the item that it corrects has been decided. */
  canResume: boolean;
  /** The household of a renewal or a payment is still on the phone. */
  onPhone?: boolean;
}

/** The label that says what is not finished. */
export const UNFINISHED_LABELS = {
  enroll: 'home.draft',
  addMember: 'drafts.member',
  updateMember: 'drafts.member',
  renew: 'drafts.renew',
  pay: 'drafts.pay',
} as const;

function writtenOn(cash: CashForm): Pick<WaitingDraft, 'receiptNumber' | 'amount'> {
  return { receiptNumber: cash.receiptNumber.trim(), amount: amountOf(cash, 0) ?? 0 };
}

async function describeCash(device: Device, name: string, draft: CashDraft): Promise<WaitingDraft> {
  const { periodId, kebeleId } = draft;
  const view = draft.corrects ? await viewEntry(device, draft.corrects) : undefined;
  const canCorrect = !!(view?.canCorrect || view?.movablePayment);
  // Cash that was being added to an item with none is in no book, and goes on without that item.
  const standsAlone = view && !canCorrect && !cashOf(view.action);
  const corrects = standsAlone ? undefined : (draft.corrects ?? undefined);
  const household = corrects
    ? view?.before
    : (await readSubject(device, draft.householdId))?.household;
  const period = findById((await device.db.read(readDeviceState)).periods, periodId);
  const written = writtenOn(shownCash(draft));
  const membership = household && liveMembership(household, periodId);
  // The cash of a renewal that came second can still go on the membership that came first.
  const pays = membership && (draft.kind === 'pay' || written.receiptNumber !== '');
  const renews =
    draft.kind === 'renew' && household && !(period && isEnrolledFor(household, period));
  return {
    name,
    kind: membership ? 'pay' : draft.kind,
    fullName: draft.headName,
    periodId,
    membershipId: membership?.id,
    householdId: household?.id ?? draft.householdId,
    kebeleId,
    corrects,
    ...written,
    canResume: !!(pays || renews) && (!corrects || canCorrect),
    onPhone: !!household,
  };
}

async function describe(device: Device, name: string, value: unknown): Promise<WaitingDraft> {
  if (isCashDraft(name)) return describeCash(device, name, value as CashDraft);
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
    ...writtenOn(cash),
    canResume: !!canResume,
  };
}

/** One that cannot be finished still matters while cash may have been taken on it that is in no book. */
export function needsAttention({ canResume, corrects, receiptNumber }: WaitingDraft): boolean {
  return canResume || (!corrects && receiptNumber !== '');
}

/** The one typed in last comes first. */
export async function listWaitingDrafts(device: Device): Promise<WaitingDraft[]> {
  const kinds = [isEnrollmentDraft, isMemberDraft, isCorrectionDraft, isCashDraft];
  const drafts = (await loadDrafts(device)).filter(({ name }) => kinds.some((is) => is(name)));
  return Promise.all(drafts.map(({ name, value }) => describe(device, name, value)));
}

/** The draft that a renewal or a payment goes on with: the named one, or else the latest. */
export function findCashDraft(
  drafts: WaitingDraft[],
  { householdId, periodId, corrects }: CashDraft,
  name?: string,
): WaitingDraft | undefined {
  const own = drafts
    .filter(needsAttention)
    .filter((draft) => draft.householdId === householdId && draft.periodId === periodId)
    .filter((draft) => (draft.corrects ?? null) === corrects);
  return own.find((draft) => draft.name === name) ?? own[0];
}

import {
  headOf,
  isClosed,
  liveMembership,
  peopleToPrice,
  type Household,
  type Period,
} from '@cbhi/domain';
import type { Subject } from '@/services/queries/subject';
import { startingCash, type CashForm, type TypeForm } from './membershipForm';

/**
 * A renewal or a payment. A household has one for a period, so that its cash goes on as a payment
 * when another phone has renewed meanwhile.
 */
export interface CashDraft {
  /** The form that it was begun in. */
  kind: 'renew' | 'pay';
  householdId: string;
  kebeleId: string;
  /** Names the family once its household has left the phone. */
  headName: string;
  periodId: string;
  /** The queued item that this replaces. */
  corrects: string | null;
  cash: CashForm;
  /** The cash with the receipt that stands in for an empty field. It may be on paper already. */
  proposed?: CashForm;
  /** A renewal's choices, once the officer has changed one. */
  membership?: TypeForm;
  /** Whom a payment is for, once the officer has chosen. */
  payee?: string;
  cameraFor: null;
}

export function newCashDraft(
  kind: CashDraft['kind'],
  { household, corrected }: Subject,
  periodId: string,
): CashDraft {
  return {
    kind,
    householdId: household.id,
    kebeleId: household.kebeleId,
    headName: headOf(household)?.fullName ?? '',
    periodId,
    corrects: corrected?.entry.id ?? null,
    cash: startingCash(corrected?.action),
    cameraFor: null,
  };
}

/** The receipt and amount that the officer last saw. */
export function shownCash({ cash, proposed }: CashDraft): CashForm {
  return cash.receiptNumber.trim() ? cash : (proposed ?? cash);
}

/** Whether leaving would lose nothing, given the form as it opens with no draft. */
export function isUntouched(draft: CashDraft, fresh: CashDraft): boolean {
  const entered = ({ cash, membership, payee }: CashDraft): string =>
    JSON.stringify([cash.receiptNumber.trim(), cash.amount, cash.method, membership, payee]);
  return entered(draft) === entered(fresh);
}

/** People who came by a split or a merge may have brought cover for the whole period. */
export function isEnrolledFor(household: Household, period: Period): boolean {
  const covered = !isClosed(household) && peopleToPrice(household, period).length === 0;
  return covered || !!liveMembership(household, period.id);
}

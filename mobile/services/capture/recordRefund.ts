import {
  accountOf,
  findById,
  formatMoney,
  RefusedError,
  refundProblem,
  type Household,
  type Santim,
} from '@cbhi/domain';
import { countedOf } from '../database/householdView';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';

export interface RefundInput {
  householdId: string;
  membershipId: string;
  amount: Santim;
}

/** What an officer may pay out. Work that the server has not taken makes no claim, and no refund is paid twice. */
export function refundableOn(household: Household, membershipId: string): Santim {
  const owedBackIn = (one: Household): Santim => {
    const membership = findById(one.memberships, membershipId);
    return membership ? accountOf(one, membership).owedBack : 0;
  };
  return Math.min(owedBackIn(household), owedBackIn(countedOf(household)));
}

export function recordRefund(
  device: Device,
  { householdId, membershipId, amount }: RefundInput,
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, (context) => {
    const problem = refundProblem(amount, refundableOn(context.household(), membershipId));
    if (problem) throw new RefusedError(problem);
    return {
      kind: 'refund',
      // A correction keeps the id, so that the cash can never count twice.
      recordId: context.corrected?.action.recordId ?? device.newId(),
      payload: { membershipId, amount: formatMoney(amount) },
    };
  });
}

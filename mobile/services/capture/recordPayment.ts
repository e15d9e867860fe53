import { formatMoney, type Household } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import type { CashInput } from './inputs';

export interface PaymentInput extends CashInput {
  householdId: string;
  membershipId: string;
  /** The later dependent whom it is taken for. */
  memberId?: string;
}

/** With `corrects`, it also moves the cash of a refused renewal onto the membership that won. */
export function recordPayment(
  device: Device,
  input: PaymentInput,
  options: CaptureOptions = {},
): Promise<Household> {
  const { householdId, membershipId, memberId, receiptNumber, amount, method } = input;
  return capture(device, householdId, options, (context) => ({
    kind: 'pay',
    recordId: context.paymentId(),
    payload: { membershipId, memberId, receiptNumber, amount: formatMoney(amount), method },
  }));
}

import { formatMoney, type Household } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import type { CashInput } from './inputs';

export interface PaymentInput extends CashInput {
  householdId: string;
  membershipId: string;
}

/** With `corrects`, it also moves the cash of a refused renewal onto the membership that won. */
export function recordPayment(
  device: Device,
  input: PaymentInput,
  options: CaptureOptions = {},
): Promise<Household> {
  const { householdId, membershipId, receiptNumber, amount } = input;
  return capture(device, householdId, options, (context) => ({
    kind: 'pay',
    recordId: context.paymentId(),
    payload: { membershipId, receiptNumber, amount: formatMoney(amount) },
  }));
}

import type { Household } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import { wirePayment, type CashInput, type NewMemberInput } from './inputs';

export interface DependentInput {
  householdId: string;
  member: NewMemberInput;
  /** The extra premium, when it is paid on the spot. */
  payment?: CashInput & { membershipId: string };
}

export function addDependent(
  device: Device,
  { householdId, member, payment }: DependentInput,
  options: CaptureOptions = {},
): Promise<Household> {
  const { id, photoUri: _photoUri, ...details } = member;
  return capture(device, householdId, options, (context) => {
    const cash = payment && wirePayment(payment, context);
    return {
      kind: 'addMember',
      recordId: id,
      photos: [member],
      payload: {
        householdId: context.household().id,
        ...details,
        payment: payment && cash && { ...cash, membershipId: payment.membershipId },
      },
    };
  });
}

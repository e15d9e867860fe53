import { findById, type Household, type Relationship } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';

export interface Return {
  householdId: string;
  memberId: string;
  relationship?: Relationship;
}

export function restoreMember(
  device: Device,
  { householdId, memberId, relationship }: Return,
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, (context) => ({
    kind: 'restoreMember',
    recordId: memberId,
    payload: {
      relationship,
      undoes: findById(context.household().members, memberId)?.removedReason,
    },
  }));
}

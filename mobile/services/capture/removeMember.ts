import type { Household, Relationships, RemovalReason } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';

export interface Removal {
  householdId: string;
  memberId: string;
  reason: RemovalReason;
  /** Needed when the head goes and others stay. */
  newHeadId?: string;
  relationships?: Relationships;
}

export function removeMember(
  device: Device,
  removal: Removal,
  options: CaptureOptions = {},
): Promise<Household> {
  const { householdId, memberId, reason, newHeadId, relationships } = removal;
  return capture(device, householdId, options, () => ({
    kind: 'removeMember',
    recordId: memberId,
    payload: { reason, newHeadId, relationships: relationships && [...relationships] },
  }));
}

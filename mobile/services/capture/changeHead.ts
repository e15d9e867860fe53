import type { Household, Relationships } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';

export interface HeadChange {
  householdId: string;
  newHeadId: string;
  relationships: Relationships;
}

export function changeHead(
  device: Device,
  { householdId, newHeadId, relationships }: HeadChange,
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, () => ({
    kind: 'changeHead',
    recordId: newHeadId,
    payload: { relationships: [...relationships] },
  }));
}

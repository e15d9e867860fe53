import { editsBetween, type Household, type HouseholdDetails } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';

/** `details` holds only the fields that the officer changed. */
export function updateHousehold(
  device: Device,
  { householdId, details }: { householdId: string; details: Partial<HouseholdDetails> },
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, (scene) => {
    const household = scene.household();
    const changes = editsBetween<HouseholdDetails>(household, details);
    if (Object.keys(changes).length === 0 && !scene.corrected) return null;
    return { kind: 'updateHousehold', recordId: household.id, payload: { changes } };
  });
}

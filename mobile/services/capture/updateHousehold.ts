import type { Household, HouseholdDetails } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import { editsToSend } from './edits';

/** `details` holds only the fields that the officer changed. */
export function updateHousehold(
  device: Device,
  { householdId, details }: { householdId: string; details: Partial<HouseholdDetails> },
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, (context) => {
    const household = context.household();
    const action = context.corrected?.action;
    const earlier = action?.kind === 'updateHousehold' ? action.payload.changes : undefined;
    const changes = editsToSend<HouseholdDetails>(household, details, earlier);
    if (Object.keys(changes).length === 0 && !context.corrected) return null;
    return { kind: 'updateHousehold', recordId: household.id, payload: { changes } };
  });
}

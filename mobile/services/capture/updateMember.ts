import { findById, RefusedError, type Household, type MemberDetails } from '@cbhi/domain';
import { forgetPhotos, putPhotos } from '../database/photos';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import { editsToSend } from './edits';

export interface MemberUpdate {
  householdId: string;
  memberId: string;
  /** Only the fields that the officer changed: any other would undo another phone's edit. */
  details: Partial<MemberDetails>;
  /** Null removes the photo. Its file goes with the next launch's sweep. */
  photoUri?: string | null;
}

export function updateMember(
  device: Device,
  update: MemberUpdate,
  options: CaptureOptions = {},
): Promise<Household> {
  const { householdId, memberId, details, photoUri } = update;
  return capture(device, householdId, options, async (context) => {
    const household = context.household();
    const member = findById(household.members, memberId);
    if (!member) throw new RefusedError('not_found');
    if (photoUri === null) await forgetPhotos(context.sql, [memberId]);
    await putPhotos(context.sql, household.id, [{ id: memberId, photoUri }]);
    const action = context.corrected?.action;
    const earlier = action?.kind === 'updateMember' ? action.payload.changes : undefined;
    const changes = editsToSend<MemberDetails>(member, details, earlier);
    if (Object.keys(changes).length === 0 && !context.corrected) return null;
    return { kind: 'updateMember', recordId: memberId, payload: { changes } };
  });
}

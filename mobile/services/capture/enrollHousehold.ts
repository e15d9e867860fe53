import { findById, temporaryNumber, type Household, type HouseholdDetails } from '@cbhi/domain';
import type { Sql } from '../database/connection';
import type { DeviceState } from '../database/deviceState';
import { forgetPhotos } from '../database/photos';
import { deleteEntries, readUnsyncedOf } from '../database/queue';
import type { Device } from '../device';
import { capture, type CaptureOptions, type CaptureContext } from './capture';
import { wireMembership, type MembershipInput, type NewMemberInput } from './inputs';

export interface EnrollmentInput extends HouseholdDetails {
  /** Chosen when the draft starts, so that confirming twice makes one household. */
  householdId: string;
  kebeleId: string;
  members: NewMemberInput[];
  membership: MembershipInput;
}

function nextNumber({ state, corrected }: CaptureContext): {
  number: string;
  state?: Partial<DeviceState>;
} {
  // The family may have written the first number down already.
  if (corrected?.action.kind === 'enroll' && corrected.entry.error !== 'temporary_number_taken') {
    return { number: corrected.action.payload.temporaryNumber };
  }
  const numbering = { ...state.numbering, issued: state.numbering.issued + 1 };
  return {
    number: temporaryNumber(numbering.deviceNumber, numbering.issued),
    state: { numbering },
  };
}

/** The server will never know these members, so it could only refuse their edits. */
async function forgetUnsentEdits(
  sql: Sql,
  householdId: string,
  memberIds: string[],
): Promise<void> {
  const entries = await readUnsyncedOf(sql, householdId);
  const edits = entries.filter(
    ({ status, item }) => status === 'unsent' && memberIds.includes(item.recordId),
  );
  await deleteEntries(sql, edits);
}

export function enrollHousehold(
  device: Device,
  input: EnrollmentInput,
  options: CaptureOptions = {},
): Promise<Household> {
  const { householdId, kebeleId, village, cardNumber, lat, lng, members, membership } = input;
  return capture(device, householdId, options, async (context) => {
    const earlier = context.corrected?.action;
    if (!earlier && context.known) return null;
    if (earlier?.kind === 'enroll') {
      const earlierIds = earlier.payload.members.map(({ id }) => id);
      const dropped = earlierIds.filter((id) => !findById(members, id));
      const withoutPhoto = earlierIds.filter((id) => !findById(members, id)?.photoUri);
      await forgetPhotos(context.sql, withoutPhoto);
      await forgetUnsentEdits(context.sql, householdId, dropped);
    }
    const period = context.period();
    const membershipId =
      earlier?.kind === 'enroll' ? earlier.payload.membership.id : device.newId();
    const { number, state } = nextNumber(context);
    return {
      kind: 'enroll',
      recordId: householdId,
      period,
      state,
      photos: members,
      payload: {
        kebeleId,
        temporaryNumber: number,
        village,
        cardNumber,
        lat,
        lng,
        members: members.map(({ photoUri: _photoUri, ...member }) => member),
        membership: { id: membershipId, ...wireMembership(membership, period, context) },
      },
    };
  });
}

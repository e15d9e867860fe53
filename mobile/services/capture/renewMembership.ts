import { activeMembers, type Household } from '@cbhi/domain';
import type { Device } from '../device';
import { capture, type CaptureOptions } from './capture';
import { wireMembership, type MembershipInput } from './inputs';

export function renewMembership(
  device: Device,
  { householdId, membership }: { householdId: string; membership: MembershipInput },
  options: CaptureOptions = {},
): Promise<Household> {
  return capture(device, householdId, options, (context) => {
    const period = context.period();
    const people = activeMembers(context.household()).map(
      ({ id, relationship, dateOfBirth, disabled }) => ({
        id,
        relationship,
        dateOfBirth,
        disabled,
      }),
    );
    return {
      kind: 'renew',
      // Later payments in the queue name this membership, so a correction keeps its id.
      recordId: context.corrected?.action.recordId ?? device.newId(),
      period,
      payload: {
        householdId: context.household().id,
        ...wireMembership(membership, period, context),
        pricedAs: period.extraRule === 'core_family' ? people : undefined,
      },
    };
  });
}

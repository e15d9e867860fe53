import { SYNC_FORMAT, UNNAMED_FORMAT, type ItemResult, type SyncReply } from '@cbhi/domain';
import type { DeviceState } from '../database/deviceState';

export function outdatedSideIn({
  format = UNNAMED_FORMAT,
  unreadable,
}: SyncReply): DeviceState['outdated'] {
  if (format < SYNC_FORMAT) return 'server';
  return format > SYNC_FORMAT || unreadable ? 'app' : null;
}

/** A 1.0 server calls a hand-over or a refund `invalid_item`. It takes them once it is updated. */
export function resultsIn(reply: SyncReply): ItemResult[] {
  if (outdatedSideIn(reply) !== 'server') return reply.results;
  return reply.results.map((one) =>
    one.error === 'invalid_item' ? { ...one, error: 'unsupported' } : one,
  );
}

export function referenceIn(reply: SyncReply, known: DeviceState): Partial<DeviceState> {
  if (reply.deactivated) return { deactivated: true, profile: { ...known.profile, kebeleIds: [] } };
  if (!reply.reference) return {};
  const { user, kebeles, periods } = reply.reference;
  const reference = {
    profile: user,
    kebeles,
    periods,
    revision: reply.revision ?? 0,
    deactivated: false,
  };
  if (known.format === SYNC_FORMAT) return reference;
  // The first reply after an update of the app. Each kebele is pulled from its start, and until a
  // household has come again the officer works on the copy that the phone has.
  const pulls = Object.entries(known.pulls).map(([id, pull]) => [id, { ...pull, cursor: '' }]);
  return { ...reference, format: SYNC_FORMAT, pulls: Object.fromEntries(pulls) };
}

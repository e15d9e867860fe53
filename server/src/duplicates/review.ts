import {
  contextAt,
  HouseholdSet,
  mergeMembers,
  RefusedError,
  valueOrThrow,
  type FlagResolution,
  type Household,
} from '@cbhi/domain';
import { inScheme, type Database } from '../db';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Caller } from '../users';
import { loadOpenFlags } from './open-flags';

export function resolveFlag(
  db: Database,
  caller: Caller,
  flagId: string,
  resolution: FlagResolution,
  now: number,
): Promise<void> {
  const { schemeId, userId } = caller;
  return inScheme(db, schemeId, async (trx, scheme) => {
    const flag = await trx
      .selectFrom('duplicateFlags')
      .selectAll()
      .where('schemeId', '=', schemeId)
      .where('id', '=', flagId)
      .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
    if (flag.status !== 'open') throw new RefusedError('already_decided');
    const status = resolution.action === 'merge' ? 'merged' : 'kept';
    const open = await loadOpenFlags(trx, schemeId);
    const findings = open.find((all) => all.some(({ id }) => id === flagId)) ?? [flag];
    await trx
      .updateTable('duplicateFlags')
      .set({ status, resolvedBy: userId })
      .where('schemeId', '=', schemeId)
      .where(
        'id',
        'in',
        findings.map(({ id }) => id),
      )
      .execute();
    if (status === 'kept') return;

    const pair = [flag.matchMemberId, flag.memberId];
    const { keepMemberId = flag.matchMemberId } = resolution;
    if (!pair.includes(keepMemberId)) throw new RefusedError('invalid_request');
    const dropMemberId = keepMemberId === flag.memberId ? flag.matchMemberId : flag.memberId;
    const loaded = await loadOwners(trx, schemeId, pair);
    const householdSet = new HouseholdSet(loaded);
    const sideOf = (memberId: string) => ({
      memberId,
      household: householdSet.ownerOf(memberId) as Household,
    });
    const merge = valueOrThrow(
      mergeMembers(sideOf(keepMemberId), sideOf(dropMemberId), contextAt(userId, now)),
    );
    await saveHouseholds(trx, scheme, loaded, merge.households);
    await logChanges(trx, caller, merge.changes, now);
  });
}

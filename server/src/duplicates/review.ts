import {
  activeMembers,
  contextAt,
  findById,
  HouseholdSet,
  mergeMembers,
  RefusedError,
  valueOrThrow,
  type DuplicateFlag,
  type FlaggedMember,
  type FlagResolution,
  type Household,
  type Member,
} from '@cbhi/domain';
import { inScheme, readSnapshot, type Database } from '../db';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Caller } from '../users';

const FLAGS_PER_PAGE = 100;

function describe(householdSet: HouseholdSet, memberId: string): FlaggedMember {
  const household = householdSet.ownerOf(memberId) as Household;
  const member = findById(household.members, memberId) as Member;
  const { id: householdId, householdNumber, village } = household;
  const relatives = activeMembers(household).filter((other) => other !== member);
  return {
    ...member,
    householdId,
    householdNumber,
    village,
    relatives: relatives.map((other) => other.fullName),
  };
}

/** A flag drops out of the queue once either person has been removed, since nothing is left to decide. */
export function listOpenFlags(
  db: Database,
  schemeId: string,
): Promise<{ flags: DuplicateFlag[]; more: boolean }> {
  return readSnapshot(db, async (trx) => {
    let query = trx
      .selectFrom('duplicateFlags')
      .selectAll()
      .where('schemeId', '=', schemeId)
      .where('status', '=', 'open');
    for (const side of ['memberId', 'matchMemberId'] as const) {
      query = query.where((eb) =>
        eb.exists(
          eb
            .selectFrom('members')
            .select('members.id')
            .where('members.schemeId', '=', schemeId)
            .whereRef('members.id', '=', `duplicateFlags.${side}`)
            .where('removedReason', 'is', null),
        ),
      );
    }
    const rows = await query
      .orderBy('createdAt')
      .orderBy('id')
      .limit(FLAGS_PER_PAGE + 1)
      .execute();
    const page = rows.slice(0, FLAGS_PER_PAGE);
    const householdSet = new HouseholdSet(
      await loadOwners(
        trx,
        schemeId,
        page.flatMap((row) => [row.memberId, row.matchMemberId]),
      ),
    );
    const flags = page.map((row) => ({
      ...row,
      member: describe(householdSet, row.memberId),
      matchMember: describe(householdSet, row.matchMemberId),
    }));
    return { flags, more: rows.length > page.length };
  });
}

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
    await trx
      .updateTable('duplicateFlags')
      .set({ status, resolvedBy: userId })
      .where('schemeId', '=', schemeId)
      .where('id', '=', flagId)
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

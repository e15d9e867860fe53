import {
  contextAt,
  findById,
  HouseholdSet,
  mergeMembers,
  moveHousehold,
  planMerge,
  RefusedError,
  valueOrThrow,
  type DuplicateFlag,
  type FlagResolution,
  type Household,
  type MergeDecision,
  type MergePlan,
  type MergePreview,
  type MergeSide,
} from '@cbhi/domain';
import { inScheme, readSnapshot, type Database } from '../db';
import { loadOwners, logChanges, saveHouseholds } from '../households';
import type { Caller } from '../users';
import { flagDuplicates } from './flagging';
import { requireOpenFlag, sidesOf, type OpenFinding, type OpenFlag } from './open-flags';
import { previewMerge } from './preview';

async function loadSides(
  trx: Database,
  schemeId: string,
  flag: OpenFlag,
  { keepMemberId }: MergeDecision,
): Promise<{ loaded: Household[]; keep: MergeSide; drop: MergeSide }> {
  const [{ memberId, matchMemberId }] = flag;
  const loaded = await loadOwners(trx, schemeId, [matchMemberId, memberId]);
  const { earlier, later } = sidesOf(new HouseholdSet(loaded), flag);
  if (keepMemberId === later.memberId) return { loaded, keep: later, drop: earlier };
  if (keepMemberId && keepMemberId !== earlier.memberId) throw new RefusedError('invalid_request');
  return { loaded, keep: earlier, drop: later };
}

async function close(
  trx: Database,
  { schemeId, userId }: Caller,
  findings: readonly OpenFinding[],
  status: DuplicateFlag['status'],
): Promise<void> {
  const ids = findings.map(({ id }) => id);
  await trx
    .updateTable('duplicateFlags')
    .set({ status, resolvedBy: userId })
    .where('schemeId', '=', schemeId)
    .where('id', 'in', ids)
    .execute();
}

/** Where two households stay apart, whatever else is alike in them is still to be decided. */
async function closeMerged(
  trx: Database,
  caller: Caller,
  flag: OpenFlag,
  { joinHouseholds, samePeople }: MergePlan,
): Promise<void> {
  const isMerged = ({ memberId, matchMemberId }: OpenFinding): boolean =>
    samePeople.some(({ keepId, dropId }) =>
      [keepId, dropId].every((id) => id === memberId || id === matchMemberId),
    );
  if (joinHouseholds) await close(trx, caller, flag, 'kept');
  await close(trx, caller, [flag[0], ...flag.filter(isMerged)], 'merged');
}

export function previewFlag(
  db: Database,
  { schemeId, userId }: Caller,
  flagId: string,
  decision: MergeDecision,
  now: number,
): Promise<MergePreview> {
  return readSnapshot(db, async (trx) => {
    const flag = await requireOpenFlag(trx, schemeId, flagId);
    const { keep, drop } = await loadSides(trx, schemeId, flag, decision);
    return previewMerge(keep, drop, decision, contextAt(userId, now));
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
  const context = contextAt(userId, now);
  return inScheme(db, schemeId, async (trx, scheme) => {
    const flag = await requireOpenFlag(trx, schemeId, flagId);
    if (resolution.action === 'keep') return close(trx, caller, flag, 'kept');

    const { loaded, keep, drop } = await loadSides(trx, schemeId, flag, resolution);
    const { kebeleId = keep.household.kebeleId } = resolution;
    if (!caller.kebeleIds.includes(kebeleId)) throw new RefusedError('not_found');
    const plan = valueOrThrow(planMerge(keep, drop, resolution, context.day));
    const merge = valueOrThrow(mergeMembers(keep, drop, context, resolution));
    const households = findById(merge.households, keep.household.id)
      ? merge.households
      : [keep.household, ...merge.households];
    // An emptied household goes with the one that it points at, so that no phone has it alone.
    const moves = households.map((household) =>
      (household.mergedInto ?? household.id) === keep.household.id
        ? moveHousehold(household, kebeleId, context)
        : { household, changes: [] },
    );
    const changed = moves.map(({ household }) => household);

    await closeMerged(trx, caller, flag, plan);
    await flagDuplicates(trx, schemeId, loaded, changed, now);
    await saveHouseholds(trx, scheme, loaded, changed, now);
    await logChanges(
      trx,
      caller,
      [merge, ...moves].flatMap(({ changes }) => changes),
      now,
    );
  });
}

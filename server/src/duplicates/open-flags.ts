import {
  findById,
  FLAG_REASONS,
  headOf,
  RefusedError,
  sharedKindOf,
  type FlagReason,
  type Household,
  type HouseholdSet,
  type MergeSide,
} from '@cbhi/domain';
import type { Database } from '../db';
import { findKeyHolders } from '../households';
import { MAX_HOLDERS, type Finding } from './finding';

export interface OpenFinding extends Omit<Finding, 'pairKey'> {
  id: string;
  householdId: string;
  matchHouseholdId: string;
}

/** Everything that is alike between two households, or one pair of people inside one. */
export type OpenFlag = [OpenFinding, ...OpenFinding[]];

export function reasonOf({ sharedKey }: OpenFinding): FlagReason {
  return sharedKey === null ? 'people' : sharedKindOf(sharedKey);
}

function rankOf(finding: OpenFinding): number {
  return FLAG_REASONS.indexOf(reasonOf(finding));
}

/** Two alike people drop out once either has been removed, since nothing is left to decide. */
function loadFindings(trx: Database, schemeId: string): Promise<OpenFinding[]> {
  return trx
    .selectFrom('duplicateFlags as flag')
    .innerJoin('members as later', (join) =>
      join.on('later.schemeId', '=', schemeId).onRef('later.id', '=', 'flag.memberId'),
    )
    .innerJoin('members as earlier', (join) =>
      join.on('earlier.schemeId', '=', schemeId).onRef('earlier.id', '=', 'flag.matchMemberId'),
    )
    .select(['flag.id', 'flag.kebeleId', 'memberId', 'matchMemberId', 'score', 'sharedKey'])
    .select(['later.householdId', 'earlier.householdId as matchHouseholdId'])
    .where('flag.schemeId', '=', schemeId)
    .where('status', '=', 'open')
    .where((eb) =>
      eb('sharedKey', 'is not', null).or(
        eb('later.removedReason', 'is', null).and('earlier.removedReason', 'is', null),
      ),
    )
    .orderBy('createdAt')
    .orderBy('later.position')
    .orderBy('flag.id')
    .execute();
}

/** A card or phone drops out once either household has corrected it, or too many others hold it. */
async function withoutOutdated(
  trx: Database,
  schemeId: string,
  findings: OpenFinding[],
): Promise<OpenFinding[]> {
  const holders = new Map(
    findings.flatMap(({ sharedKey }) => (sharedKey ? [[sharedKey, new Set<string>()]] : [])),
  );
  for (const { key, householdId } of await findKeyHolders(trx, schemeId, [...holders.keys()]))
    holders.get(key)?.add(householdId);
  return findings.filter(({ sharedKey, householdId, matchHouseholdId }) => {
    const ids = sharedKey && holders.get(sharedKey);
    if (!ids) return true;
    return (
      householdId !== matchHouseholdId &&
      ids.has(householdId) &&
      ids.has(matchHouseholdId) &&
      ids.size <= MAX_HOLDERS[sharedKindOf(sharedKey)]
    );
  });
}

/** The strongest kind first, and within it the oldest. A flag is led by its strongest finding. */
export async function loadOpenFlags(trx: Database, schemeId: string): Promise<OpenFlag[]> {
  const findings = await withoutOutdated(trx, schemeId, await loadFindings(trx, schemeId));
  const flags = new Map<string, OpenFlag>();
  for (const finding of findings.sort((a, b) => rankOf(a) - rankOf(b))) {
    const { id, householdId, matchHouseholdId } = finding;
    const key =
      householdId === matchHouseholdId ? id : [householdId, matchHouseholdId].sort().join(' ');
    const flag = flags.get(key);
    if (flag) flag.push(finding);
    else flags.set(key, [finding]);
  }
  return [...flags.values()];
}

/** The flag that a finding belongs to. One that has dropped out of the list counts as decided. */
export async function requireOpenFlag(
  trx: Database,
  schemeId: string,
  findingId: string,
): Promise<OpenFlag> {
  await trx
    .selectFrom('duplicateFlags')
    .select('id')
    .where('schemeId', '=', schemeId)
    .where('id', '=', findingId)
    .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
  const flag = (await loadOpenFlags(trx, schemeId)).find((one) => findById(one, findingId));
  if (!flag) throw new RefusedError('already_decided');
  return flag;
}

/** The two records that a flag shows: the alike people who lead it, or else today's heads. */
export function sidesOf(
  households: HouseholdSet,
  [{ memberId, matchMemberId, sharedKey }]: OpenFlag,
): { earlier: MergeSide; later: MergeSide } {
  const sideOf = (id: string): MergeSide => {
    const household = households.ownerOf(id) as Household;
    return { household, memberId: (sharedKey && headOf(household)?.id) || id };
  };
  return { earlier: sideOf(matchMemberId), later: sideOf(memberId) };
}

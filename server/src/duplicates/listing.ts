import {
  activeMembers,
  addisDay,
  coverOf,
  findById,
  HouseholdSet,
  type Cover,
  type DuplicateFlag,
  type FlaggedMember,
  type IsoDate,
  type Member,
  type MergeSide,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadOwners } from '../households';
import { loadOpenFlags, reasonOf, sidesOf, type OpenFlag } from './open-flags';

const FLAGS_PER_PAGE = 100;

function describeSide({ household, memberId }: MergeSide, today: IsoDate): FlaggedMember {
  const { id: householdId, householdNumber, cardNumber, kebeleId, village } = household;
  const family = activeMembers(household).filter(({ id }) => id !== memberId);
  return {
    ...(findById(household.members, memberId) as Member),
    cover: coverOf(household, today).get(memberId) as Cover,
    householdId,
    householdNumber,
    cardNumber,
    kebeleId,
    village,
    family,
    relatives: family.map(({ fullName }) => fullName),
  };
}

function describe(households: HouseholdSet, flag: OpenFlag, today: IsoDate): DuplicateFlag {
  const [{ id, score }] = flag;
  const { earlier, later } = sidesOf(households, flag);
  return {
    id,
    score,
    status: 'open',
    reasons: [...new Set(flag.map(reasonOf))],
    kebeleId: later.household.kebeleId,
    memberId: later.memberId,
    matchMemberId: earlier.memberId,
    member: describeSide(later, today),
    matchMember: describeSide(earlier, today),
  };
}

export function listOpenFlags(
  db: Database,
  schemeId: string,
  now: number,
): Promise<{ flags: DuplicateFlag[]; more: boolean }> {
  return readSnapshot(db, async (trx) => {
    const open = await loadOpenFlags(trx, schemeId);
    const page = open.slice(0, FLAGS_PER_PAGE);
    const memberIds = page.flatMap(([{ memberId, matchMemberId }]) => [memberId, matchMemberId]);
    const households = new HouseholdSet(await loadOwners(trx, schemeId, memberIds));
    return {
      flags: page.map((flag) => describe(households, flag, addisDay(now))),
      more: open.length > page.length,
    };
  });
}

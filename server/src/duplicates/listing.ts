import {
  activeMembers,
  findById,
  HouseholdSet,
  type DuplicateFlag,
  type FlaggedMember,
  type Household,
  type Member,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadOwners } from '../households';
import { loadOpenFlags, reasonOf, type OpenFlag } from './open-flags';

const FLAGS_PER_PAGE = 100;

function describeMember(householdSet: HouseholdSet, memberId: string): FlaggedMember {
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

function describe(householdSet: HouseholdSet, findings: OpenFlag): DuplicateFlag {
  const [leading] = findings;
  return {
    ...leading,
    status: 'open',
    reasons: [...new Set(findings.map(reasonOf))],
    member: describeMember(householdSet, leading.memberId),
    matchMember: describeMember(householdSet, leading.matchMemberId),
  };
}

export function listOpenFlags(
  db: Database,
  schemeId: string,
): Promise<{ flags: DuplicateFlag[]; more: boolean }> {
  return readSnapshot(db, async (trx) => {
    const open = await loadOpenFlags(trx, schemeId);
    const page = open.slice(0, FLAGS_PER_PAGE);
    const memberIds = page.flatMap(([{ memberId, matchMemberId }]) => [memberId, matchMemberId]);
    const householdSet = new HouseholdSet(await loadOwners(trx, schemeId, memberIds));
    return {
      flags: page.map((findings) => describe(householdSet, findings)),
      more: open.length > page.length,
    };
  });
}

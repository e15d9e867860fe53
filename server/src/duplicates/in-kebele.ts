import {
  activeMembers,
  birthRange,
  createDuplicateIndex,
  SEXES,
  type Household,
  type IsoDate,
  type Member,
  type Person,
} from '@cbhi/domain';
import { readRows, type Database } from '../db';
import { alikePeople, MAX_FINDINGS_EACH, type Finding } from './finding';

type Candidate = Person & { id: string };

function identityOf({ id, fullName, sex, dateOfBirth, dobEstimated }: Member): string {
  return [id, fullName, sex, dateOfBirth, dobEstimated].join('|');
}

/** The fewest date ranges that hold every birth which may be that of one of these people. */
function birthRangesOf(people: readonly Person[], today: IsoDate): { from: string; to: string }[] {
  const merged: { from: string; to: string }[] = [];
  const ranges = people.map((person) => birthRange(person.dateOfBirth, today));
  for (const range of ranges.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = merged.at(-1);
    if (!last || range.from > last.to) merged.push(range);
    else if (range.to > last.to) last.to = range.to;
  }
  return merged;
}

async function loadCandidates(
  trx: Database,
  schemeId: string,
  kebeleId: string,
  people: Person[],
  today: IsoDate,
): Promise<Candidate[]> {
  const found: Candidate[] = [];
  for (const sex of SEXES) {
    const ofSex = people.filter((person) => person.sex === sex);
    for (const { from, to } of birthRangesOf(ofSex, today)) {
      const born = trx
        .selectFrom('members')
        .where('schemeId', '=', schemeId)
        .where('kebeleId', '=', kebeleId)
        .where('sex', '=', sex)
        .where('dateOfBirth', '>=', from)
        .where('dateOfBirth', '<=', to)
        .where('removedReason', 'is', null);
      const rows = await readRows(trx, born, ['id', 'fullName', 'dateOfBirth', 'dobEstimated']);
      for (const { id, fullName, dateOfBirth, dobEstimated } of rows)
        found.push({ id, fullName, sex, dateOfBirth, dobEstimated: dobEstimated === 1 });
    }
  }
  return found;
}

/** Members who are new to their kebele, or newly renamed or redated, and resemble someone in it. */
export async function findInKebeles(
  trx: Database,
  schemeId: string,
  loaded: readonly Household[],
  changed: readonly Household[],
  today: IsoDate,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const kebeleId of new Set(changed.map((household) => household.kebeleId))) {
    const isHere = (household: Household): boolean => household.kebeleId === kebeleId;
    const known = new Set(loaded.filter(isHere).flatMap(activeMembers).map(identityOf));
    const households = changed.filter(isHere);
    const members = households.flatMap(activeMembers);
    const isKnown = (member: Member): boolean => known.size > 0 && known.has(identityOf(member));
    const arrivals = members.filter((member) => !isKnown(member));
    // The stored rows of the changed households are out of date, so their new state stands in.
    const outdated = new Set(households.flatMap(({ members }) => members.map(({ id }) => id)));
    const stored = await loadCandidates(trx, schemeId, kebeleId, arrivals, today);
    const index = createDuplicateIndex<Candidate>(
      [...stored.filter((candidate) => !outdated.has(candidate.id)), ...members.filter(isKnown)],
      today,
    );
    for (const member of arrivals) {
      for (const { match, score } of index.find(member).slice(0, MAX_FINDINGS_EACH))
        findings.push(alikePeople(kebeleId, member.id, match.id, score));
      index.add(member);
    }
  }
  return findings;
}

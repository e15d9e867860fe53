import { randomUUID } from 'node:crypto';
import {
  activeMembers,
  addisDay,
  birthRange,
  createDuplicateIndex,
  SEXES,
  toInstant,
  type Household,
  type Member,
  type Person,
} from '@cbhi/domain';
import { insertRows, type Database, type DuplicateFlagsTable } from '../db';

const MAX_FLAGS_PER_MEMBER = 5;

type Candidate = Person & { id: string };

function identityOf({ id, fullName, sex, dateOfBirth }: Member): string {
  return [id, fullName, sex, dateOfBirth].join('|');
}

/** The fewest date ranges that cover every birth within a year of one of these people. */
function birthRangesOf(people: readonly Person[], today: string): { from: string; to: string }[] {
  const merged: { from: string; to: string }[] = [];
  for (const range of people
    .map((person) => person.dateOfBirth)
    .sort()
    .map((born) => birthRange(born, today))) {
    const last = merged.at(-1);
    if (last && range.from <= last.to) last.to = range.to;
    else merged.push(range);
  }
  return merged;
}

async function loadCandidates(
  trx: Database,
  schemeId: string,
  kebeleId: string,
  people: Person[],
  today: string,
): Promise<Candidate[]> {
  const found: Candidate[][] = [];
  for (const sex of SEXES) {
    for (const { from, to } of birthRangesOf(
      people.filter((person) => person.sex === sex),
      today,
    )) {
      found.push(
        await trx
          .selectFrom('members')
          .select(['id', 'fullName', 'sex', 'dateOfBirth', 'dobEstimated'])
          .where('schemeId', '=', schemeId)
          .where('kebeleId', '=', kebeleId)
          .where('sex', '=', sex)
          .where('dateOfBirth', '>=', from)
          .where('dateOfBirth', '<=', to)
          .where('removedReason', 'is', null)
          .execute()
          .then((rows) => rows.map((row) => ({ ...row, dobEstimated: row.dobEstimated === 1 }))),
      );
    }
  }
  return found.flat();
}

/** Flags members who are new, or newly renamed or redated, and resemble someone in their kebele. Call it before saving. */
export async function flagDuplicates(
  trx: Database,
  schemeId: string,
  loaded: readonly Household[],
  changed: readonly Household[],
  now: number,
): Promise<void> {
  const known = new Set(loaded.flatMap((household) => household.members).map(identityOf));
  const flags: DuplicateFlagsTable[] = [];
  for (const kebeleId of new Set(changed.map((household) => household.kebeleId))) {
    const households = changed.filter((household) => household.kebeleId === kebeleId);
    const members = households.flatMap(activeMembers);
    const arrivals = members.filter((member) => !known.has(identityOf(member)));
    // The stored rows of the changed households are out of date, so their new state stands in.
    const outdated = new Set(
      households.flatMap((household) => household.members.map((member) => member.id)),
    );
    const stored = await loadCandidates(trx, schemeId, kebeleId, arrivals, addisDay(now));
    const index = createDuplicateIndex<Candidate>(
      [
        ...stored.filter((candidate) => !outdated.has(candidate.id)),
        ...members.filter((member) => known.has(identityOf(member))),
      ],
      addisDay(now),
    );
    for (const member of arrivals) {
      for (const { match, score } of index.find(member).slice(0, MAX_FLAGS_PER_MEMBER)) {
        const pair = {
          memberId: member.id,
          matchMemberId: match.id,
          pairKey: [member.id, match.id].sort().join(' '),
        };
        flags.push({
          ...pair,
          id: randomUUID(),
          schemeId,
          kebeleId,
          score,
          status: 'open',
          createdAt: toInstant(now),
          resolvedBy: null,
        });
      }
      index.add(member);
    }
  }
  await insertRows(trx, 'duplicateFlags', flags, { skipExisting: true });
}

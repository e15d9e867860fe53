import {
  addisDay,
  asOf,
  coveredSince,
  coverOf,
  HouseholdSet,
  RefusedError,
  type Cover,
  type Household,
  type IsoDate,
  type Kebele,
  type Member,
} from '@cbhi/domain';
import { readSnapshot, type Database } from '../db';
import { loadOwners } from '../households';
import { requireHouseholdByNumber } from '../households/by-number';
import { loadKebeles, schemeKebeleIds } from '../reference';
import { recordLookup, refusePastDailyLimit, type Clinic } from '../users/clinic-keys';

export interface Question {
  /** A household, temporary or card number. */
  number?: string;
  memberId?: string;
  day: IsoDate;
}

export interface Answer {
  household: Household;
  kebele: Kebele;
  day: IsoDate;
  people: { member: Member; cover: Cover }[];
}

/** The household's people on that day. Someone who has gone elsewhere since is answered for from there. */
async function peopleOn(
  db: Database,
  schemeId: string,
  household: Household,
  day: IsoDate,
  today: IsoDate,
): Promise<Answer['people']> {
  const goneSince = household.members.filter(
    ({ mergedInto, removedReason, removedOn }) =>
      mergedInto && removedReason !== 'entered_in_error' && (removedOn ?? '') > day && day < today,
  );
  const elsewhere = new HouseholdSet(
    await loadOwners(
      db,
      schemeId,
      goneSince.map(({ id }) => id),
    ),
  );
  return household.members.flatMap((member) => {
    const now = elsewhere.currentRecordOf(member.id);
    // Someone who has come back since is listed once, by their new record.
    const isAway = now && goneSince.includes(member) && now.household.id !== household.id;
    const record = isAway ? now : { household, member };
    const then = day < today ? asOf(record.household, day) : record.household;
    const cover = coverOf(record.household, day, today).get(record.member.id) as Cover;
    if (cover.state === 'uncovered') return cover.reason === 'left' ? [] : { member, cover };
    return {
      member,
      cover: { ...cover, from: coveredSince(then, record.member, cover) },
    };
  });
}

async function find(
  db: Database,
  schemeId: string,
  { number, memberId }: Question,
): Promise<{ household: Household; member?: Member } | undefined> {
  if (memberId)
    return new HouseholdSet(await loadOwners(db, schemeId, [memberId])).currentRecordOf(memberId);
  const kebeleIds = await schemeKebeleIds(db, schemeId);
  try {
    return { household: await requireHouseholdByNumber(db, { schemeId, kebeleIds }, number ?? '') };
  } catch (error) {
    if (error instanceof RefusedError && error.problem === 'not_found') return undefined;
    throw error;
  }
}

/** Answers for one household or one person in the clinic's woreda, and records that it was asked. */
export async function lookUp(
  db: Database,
  clinic: Clinic,
  question: Question,
  now: number,
): Promise<Answer | undefined> {
  const { schemeId } = clinic;
  const { day } = question;
  await refusePastDailyLimit(db, clinic, now);
  let answer: Answer | undefined;
  try {
    answer = await readSnapshot(db, async (trx) => {
      const found = await find(trx, schemeId, question);
      if (!found) return undefined;
      const { household, member } = found;
      const [kebele] = await loadKebeles(trx, { schemeId, kebeleIds: [household.kebeleId] });
      const people = await peopleOn(trx, schemeId, household, day, addisDay(now));
      return {
        household,
        kebele: kebele as Kebele,
        day,
        people: people.filter((one) => !member || one.member === member),
      };
    });
    return answer;
  } finally {
    await recordLookup(db, clinic, answer?.household.id ?? null, day, now);
  }
}

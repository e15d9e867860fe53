import {
  addisDayOf,
  birthRange,
  cardKey,
  headOf,
  isActive,
  isLive,
  nameOpening,
  owingUntil,
  peopleToPrice,
  receiptKey,
  referenceKey,
  searchLinesOf,
  type Household,
  type IsoDate,
  type Period,
  type Person,
} from '@cbhi/domain';
import { IN_LIST, putRows, type Sql } from './connection';
import { readDeviceState } from './deviceState';

const INDEX_TABLES = ['listings', 'lookups'];

/** A member of a household on this phone. */
export interface ListedPerson extends Person {
  householdId: string;
  /** Among the household's members. */
  place: number;
}

export const lookupKeys = {
  receipt: (periodId: string, receipt: string): string =>
    `receipt ${receiptKey(receipt)} ${periodId}`,
  indigent: (periodId: string, reference: string): string =>
    `indigent ${referenceKey(reference)} ${periodId}`,
  card: (cardNumber: string): string => `card ${cardKey(cardNumber)}`,
  /** A day on which this phone's user enrolled or renewed the household. */
  workday: (day: IsoDate): string => `workday ${day}`,
};

/**
 * Names by sex, birth, whether it is estimated, the name's opening and the member's place, as in
 * `F1990-03-01 0 4104 2`, so that SQL can pick the few people worth comparing.
 */
function peopleOf({ members }: Household): Record<string, string> {
  const names = members.flatMap((member, place) => {
    if (!isActive(member)) return [];
    const { sex, dateOfBirth, dobEstimated, fullName } = member;
    const key = `${sex}${dateOfBirth} ${Number(dobEstimated)} ${nameOpening(fullName)} ${place}`;
    return [[key, fullName]];
  });
  return Object.fromEntries(names);
}

/** The kebele's people of this one's sex and about their age, whose names may start alike. */
export async function readPeers(
  sql: Sql,
  kebeleId: string,
  person: Person,
  today: IsoDate,
): Promise<ListedPerson[]> {
  const { sex, dateOfBirth, fullName } = person;
  const { from, to } = birthRange(dateOfBirth, today);
  // Sorted, so that the whole search runs in the first call to the database, while the screen is drawn.
  const rows = await sql.all<{ householdId: string; key: string; value: string }>(
    `SELECT householdId, key, value FROM listings, json_each(people)
     WHERE kebeleId = ? AND key BETWEEN ? AND ? AND CAST(substr(key, 15) AS INTEGER) & ?
     ORDER BY key`,
    kebeleId,
    sex + from,
    `${sex}${to}~`,
    nameOpening(fullName),
  );
  return rows.map(({ householdId, key, value }) => {
    const [born = '', estimated, , place] = key.slice(1).split(' ');
    const birth = { dateOfBirth: born, dobEstimated: estimated === '1' };
    return { householdId, place: Number(place), fullName: value, sex, ...birth };
  });
}

function lookupsOf(household: Household, userId: string): string[] {
  const keys = household.cardNumber ? [lookupKeys.card(household.cardNumber)] : [];
  for (const membership of household.memberships) {
    const { periodId, indigentRef, enrolledBy, enrolledAt } = membership;
    if (indigentRef && isLive(membership)) keys.push(lookupKeys.indigent(periodId, indigentRef));
    if (enrolledBy === userId) keys.push(lookupKeys.workday(addisDayOf(enrolledAt)));
    for (const { receiptNumber, voidReason } of membership.payments) {
      if (voidReason === null) keys.push(lookupKeys.receipt(periodId, receiptNumber));
    }
  }
  return [...new Set(keys)];
}

export async function unindexHouseholds(sql: Sql, ids: string[]): Promise<void> {
  const list = JSON.stringify(ids);
  for (const table of INDEX_TABLES)
    await sql.run(`DELETE FROM ${table} WHERE householdId ${IN_LIST}`, list);
}

/** The periods that need no sale: it has a membership, or all its people brought that year's cover along. */
function settledPeriodIds(household: Household, periods: Period[]): string[] {
  const brought = periods.filter((period) => peopleToPrice(household, period).length === 0);
  return [
    ...household.memberships.filter(isLive).map(({ periodId }) => periodId),
    ...brought.map(({ id }) => id),
  ];
}

export async function indexHouseholds(
  sql: Sql,
  households: Household[],
  userId: string,
): Promise<void> {
  // Few households have kept cover, and a capture should not wait for a read that it does not need.
  const keepsCover = households.some(({ members }) =>
    members.some((one) => one.keptCover.length > 0),
  );
  const periods = keepsCover ? (await readDeviceState(sql)).periods : [];
  await putRows(
    sql,
    'listings',
    [
      'householdId',
      'kebeleId',
      'mergedInto',
      'headName',
      'village',
      'searchText',
      'periodIds',
      'people',
      'hasMembers',
      'owingUntil',
    ],
    households.map((household) => [
      household.id,
      household.kebeleId,
      household.mergedInto,
      headOf(household)?.fullName ?? '',
      household.village,
      searchLinesOf(household),
      settledPeriodIds(household, periods).join(' '),
      peopleOf(household),
      Number(household.members.some(isActive)),
      owingUntil(household),
    ]),
  );
  await putRows(
    sql,
    'lookups',
    ['householdId', 'key'],
    households.flatMap((household) =>
      lookupsOf(household, userId).map((key) => [household.id, key]),
    ),
  );
}

export async function lookUp(sql: Sql, key: string): Promise<string[]> {
  const rows = await sql.all<{ householdId: string }>(
    'SELECT householdId FROM lookups WHERE key = ?',
    key,
  );
  return rows.map((row) => row.householdId);
}

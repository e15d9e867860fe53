import {
  addisDayOf,
  headOf,
  isActive,
  isLive,
  referenceKey,
  searchTextOf,
  type Household,
  type IsoDate,
  type Sex,
} from '@cbhi/domain';
import { IN_LIST, putRows, type Sql } from './connection';

const INDEX_TABLES = ['listings', 'people', 'lookups'];

export const lookupKeys = {
  receipt: (periodId: string, receipt: string): string =>
    `receipt ${referenceKey(receipt)} ${periodId}`,
  indigent: (periodId: string, reference: string): string =>
    `indigent ${referenceKey(reference)} ${periodId}`,
  /** A day on which this phone's user enrolled the household or took its cash. */
  workday: (day: IsoDate): string => `workday ${day}`,
};

/** Sorts by sex and then birth, so that possible duplicates are one range. */
export function cohortOf(sex: Sex, dateOfBirth: IsoDate): string {
  return sex + dateOfBirth;
}

function lookupsOf(household: Household, userId: string): string[] {
  const keys: string[] = [];
  for (const membership of household.memberships) {
    const { periodId, indigentRef, enrolledBy, enrolledAt } = membership;
    if (indigentRef && isLive(membership)) keys.push(lookupKeys.indigent(periodId, indigentRef));
    if (enrolledBy === userId) keys.push(lookupKeys.workday(addisDayOf(enrolledAt)));
    for (const { receiptNumber, voidReason, receivedBy, receivedAt } of membership.payments) {
      if (voidReason === null) keys.push(lookupKeys.receipt(periodId, receiptNumber));
      if (receivedBy === userId) keys.push(lookupKeys.workday(addisDayOf(receivedAt)));
    }
  }
  return [...new Set(keys)];
}

export async function unindexHouseholds(sql: Sql, ids: string[]): Promise<void> {
  const list = JSON.stringify(ids);
  for (const table of INDEX_TABLES)
    await sql.run(`DELETE FROM ${table} WHERE householdId ${IN_LIST}`, list);
}

export async function indexHouseholds(
  sql: Sql,
  households: Household[],
  userId: string,
): Promise<void> {
  await putRows(
    sql,
    'listings',
    ['householdId', 'kebeleId', 'mergedInto', 'headName', 'village', 'searchText', 'periodIds'],
    households.map((household) => [
      household.id,
      household.kebeleId,
      household.mergedInto,
      headOf(household)?.fullName ?? '',
      household.village,
      searchTextOf(household),
      household.memberships
        .filter(isLive)
        .map((membership) => membership.periodId)
        .join(' '),
    ]),
  );
  await putRows(
    sql,
    'people',
    ['householdId', 'place', 'cohort', 'fullName'],
    households.flatMap(({ id, members }) =>
      members.flatMap((member, place) =>
        isActive(member)
          ? [[id, place, cohortOf(member.sex, member.dateOfBirth), member.fullName]]
          : [],
      ),
    ),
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

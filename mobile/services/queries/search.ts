import { searchQueryOf, type Household } from '@cbhi/domain';
import { IN_LIST, type SqlValue } from '../database/connection';
import { readHouseholds } from '../database/households';
import { readLastEnrollment } from '../database/queue';
import type { Device } from '../device';

export interface Search {
  typed: string;
  kebeleIds: string[];
  /** Only households with no membership in this period. */
  notRenewedIn?: string;
  limit: number;
}

const MAX_WORDS = 6;
const ORDER = 'whole DESC, headName, householdId';

/** Households whose terms match whole come first, so that H-000012 is above H-000120. */
export function searchHouseholds(
  device: Device,
  search: Search,
): Promise<{ households: Household[]; total: number }> {
  const words = searchQueryOf(search.typed).slice(0, MAX_WORDS);
  const anyOf = (prefixes: string[]): string =>
    `(${prefixes.map(() => 'instr(searchText, ?) > 0').join(' OR ')})`;
  const conditions = [`kebeleId ${IN_LIST}`, ...words.map(anyOf)];
  const params: SqlValue[] = [
    JSON.stringify(search.kebeleIds),
    ...words.flat().map((prefix) => ` ${prefix}`),
  ];
  // The emptied side of a merge is there only so that its numbers lead to the family.
  if (words.length === 0 || search.notRenewedIn) conditions.push('mergedInto IS NULL');
  if (search.notRenewedIn) {
    conditions.push('instr(periodIds, ?) = 0');
    params.push(search.notRenewedIn);
  }
  const wholeMatches = words.map(anyOf).join(' + ') || '0';

  return device.db.read(async (sql) => {
    // The households come with the matches, since a second call would cost more than the search.
    const rows = await sql.all<{ json: string; total: number }>(
      `SELECT (SELECT coalesce(view, base) FROM households WHERE id = householdId) AS json, total
       FROM (SELECT householdId, headName, ${wholeMatches} AS whole, count(*) OVER () AS total
         FROM listings WHERE ${conditions.join(' AND ')} ORDER BY ${ORDER} LIMIT ?)
       ORDER BY ${ORDER}`,
      ...words.flat().map((prefix) => ` ${prefix} `),
      ...params,
      search.limit,
    );
    let households = rows.map((row): Household => JSON.parse(row.json));
    while (households.some((household) => household.mergedInto)) {
      households = await readHouseholds(sql, [
        ...new Set(households.map((one) => one.mergedInto ?? one.id)),
      ]);
    }
    return { households, total: (rows[0]?.total ?? 0) - (rows.length - households.length) };
  });
}

/** The kebele's villages, the one that this officer used last and then the most used. */
export async function listVillages(device: Device, kebeleId: string): Promise<string[]> {
  const rows = await device.db.read(async (sql) =>
    sql.all<{ village: string }>(
      `SELECT village FROM listings WHERE kebeleId = ? GROUP BY village
       ORDER BY village IS (SELECT village FROM listings WHERE householdId = ?) DESC,
         count(*) DESC, village`,
      kebeleId,
      (await readLastEnrollment(sql))?.householdId ?? null,
    ),
  );
  return rows.map((row) => row.village);
}

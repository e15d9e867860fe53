import { searchQueryOf, type Household } from '@cbhi/domain';
import { IN_LIST, type SqlValue } from '../database/connection';
import { readHouseholds } from '../database/households';
import type { Device } from '../device';

export interface Search {
  typed: string;
  kebeleIds: string[];
  /** Only households with no membership in this period. */
  notRenewedIn?: string;
  limit: number;
}

const MAX_WORDS = 6;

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
  const order = words.length > 0 ? `${words.map(anyOf).join(' + ')} DESC, headName` : 'headName';

  return device.db.read(async (sql) => {
    const rows = await sql.all<{ id: string; total: number }>(
      `SELECT householdId AS id, count(*) OVER () AS total FROM listings
       WHERE ${conditions.join(' AND ')} ORDER BY ${order}, householdId LIMIT ?`,
      ...params,
      ...words.flat().map((prefix) => ` ${prefix} `),
      search.limit,
    );
    let households = await readHouseholds(
      sql,
      rows.map((row) => row.id),
    );
    while (households.some((household) => household.mergedInto)) {
      households = await readHouseholds(sql, [
        ...new Set(households.map((one) => one.mergedInto ?? one.id)),
      ]);
    }
    return { households, total: (rows[0]?.total ?? 0) - (rows.length - households.length) };
  });
}

/** The kebele's villages, the most used first. */
export async function listVillages(device: Device, kebeleId: string): Promise<string[]> {
  const rows = await device.db.read((sql) =>
    sql.all<{ village: string }>(
      'SELECT village FROM listings WHERE kebeleId = ? GROUP BY village ORDER BY count(*) DESC, village',
      kebeleId,
    ),
  );
  return rows.map((row) => row.village);
}

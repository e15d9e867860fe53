import {
  matchedMembers,
  remember,
  searchQueryOf,
  type Household,
  type IsoDate,
  type Member,
  type SearchQuery,
} from '@cbhi/domain';
import { IN_LIST, type SqlValue } from '../database/connection';
import { readHouseholds } from '../database/households';
import { readLastEnrollment } from '../database/queue';
import type { Device } from '../device';
import { NOT_RENEWED_IN, OWING_ON } from './workLists';

export interface Search {
  typed: string;
  kebeleIds: string[];
  village?: string;
  /** Only households with no membership in this period. */
  notRenewedIn?: string;
  /** Only households with something outstanding on a membership that has not ended by this day. */
  owingOn?: IsoDate;
  limit: number;
}

export interface Found {
  households: Household[];
  total: number;
  /** By household id, the members other than the head whom the text matched. */
  matched: Record<string, Member[]>;
}

/** A piece of SQL, then its parameters. */
type Clause = [source: string, ...params: SqlValue[]];

const MAX_WORDS = 6;
const HOUSEHOLDS_REMEMBERED = 100;

// No term holds a comma, and reading each match as JSON would take a third of the search's time.
const HEAD_LINE = "substr(searchText, 1, instr(searchText || ',', ','))";

/** The next letter often finds the same households, whose rows are then not drawn again. */
const parseHousehold = remember<Household>(JSON.parse, HOUSEHOLDS_REMEMBERED);

function join(clauses: Clause[], operator: string): Clause {
  const source = clauses.map(([text]) => text).join(` ${operator} `);
  return [`(${source || '1'})`, ...clauses.flatMap(([, ...params]) => params)];
}

/** `lineMatches` in SQL. With a space as `ending`, only whole terms match. */
function matches(text: string, query: SearchQuery, ending = ''): Clause {
  const starts = (prefix: string): Clause => [`instr(${text}, ?) > 0`, ` ${prefix}${ending}`];
  // Whatever starts with `aba` starts with `ab`, and each search of the text costs the same.
  const needed = (prefixes: string[]): string[] =>
    prefixes.filter(
      (one) => !prefixes.some((other) => other !== one && one.startsWith(other + ending)),
    );
  return join(
    query.map((prefixes) => join(needed(prefixes).map(starts), 'OR')),
    'AND',
  );
}

function conditionsOf(search: Search, query: SearchQuery): Clause {
  const { kebeleIds, village, notRenewedIn, owingOn } = search;
  const conditions: Clause[] = [[`kebeleId ${IN_LIST}`, JSON.stringify(kebeleIds)]];
  if (village !== undefined) conditions.push(['village = ? COLLATE NOCASE', village]);
  if (notRenewedIn) conditions.push([NOT_RENEWED_IN, notRenewedIn]);
  if (owingOn) conditions.push([OWING_ON, owingOn]);
  // The emptied side of a merge is there only so that its numbers lead to the family.
  conditions.push(query.length === 0 ? ['mergedInto IS NULL'] : matches('searchText', query));
  if (query.length > 1) {
    const [source, ...params] = matches('value', query);
    conditions.push([`EXISTS (SELECT 1 FROM json_each(searchText) WHERE ${source})`, ...params]);
  }
  return join(conditions, 'AND');
}

/** A head's match comes first, then a whole term's, so that H-000012 is above H-000120. */
function rankOf({ notRenewedIn, owingOn }: Search, query: SearchQuery): Clause {
  // A list of visits goes village by village.
  if (query.length === 0) return [notRenewedIn || owingOn ? 'lower(village)' : '0'];
  const [byHead, ...headParams] = matches(HEAD_LINE, query);
  const [whole, ...wholeParams] = matches('searchText', query, ' ');
  return [`-(2 * ${byHead} + ${whole})`, ...headParams, ...wholeParams];
}

export function searchHouseholds(device: Device, search: Search): Promise<Found> {
  const query = searchQueryOf(search.typed).slice(0, MAX_WORDS);
  const [rank, ...rankParams] = rankOf(search, query);
  const [conditions, ...params] = conditionsOf(search, query);
  const order = 'rank, headName, householdId';

  return device.db.read(async (sql) => {
    // The households come with the matches, since a second call would cost more than the search.
    const rows = await sql.all<{ json: string; lines: string; total: number }>(
      `WITH matching AS MATERIALIZED (
         SELECT householdId, headName, ${rank} AS rank FROM listings WHERE ${conditions})
       SELECT (SELECT coalesce(view, base) FROM households WHERE id = householdId) AS json,
         (SELECT count(*) FROM matching) AS total,
         (SELECT searchText FROM listings WHERE householdId = found.householdId) AS lines
       FROM (SELECT * FROM matching ORDER BY ${order} LIMIT ?) AS found
       ORDER BY ${order}`,
      ...rankParams,
      ...params,
      search.limit,
    );
    let households = rows.map((row) => parseHousehold(row.json));
    const matched = households.map((one, place) => [
      one.id,
      matchedMembers(one, JSON.parse(rows[place]!.lines), query),
    ]);
    while (households.some((household) => household.mergedInto)) {
      households = await readHouseholds(sql, [
        ...new Set(households.map((one) => one.mergedInto ?? one.id)),
      ]);
    }
    return {
      households,
      total: (rows[0]?.total ?? 0) - (rows.length - households.length),
      matched: Object.fromEntries(matched),
    };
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
      (await readLastEnrollment(sql, kebeleId))?.householdId ?? null,
    ),
  );
  return rows.map((row) => row.village);
}

import type { Kebele } from '@cbhi/domain';
import { stringify } from 'csv-stringify/sync';
import { wordKey, type Layout } from './header';
import { readTable } from './table';

export interface Location {
  kebele: Kebele;
  village: string;
}

/** Where a household lives, from the place written for it and its old id. */
export type Locate = (place: string, id: string) => Location | undefined;

/** A place that is not plainly one kebele, with the households that wait for it. */
export interface UnknownPlace {
  place: string;
  households: number;
  exampleId: string;
}

const PLACES: Layout<'place' | 'kebele' | 'idStart'> = {
  headings: { place: ['place'], kebele: ['kebele', 'kebele code'], idStart: ['id starts with'] },
  required: ['place', 'kebele'],
};

/** A kebele by its code, or by a name that no other in the woreda has. Spelling is never guessed at. */
function kebeleFinder(kebeles: readonly Kebele[]): (text: string) => Kebele | undefined {
  const found = new Map<string, Kebele | undefined>();
  for (const kebele of kebeles) {
    for (const key of new Set([kebele.code, kebele.name].map(wordKey))) {
      found.set(key, found.has(key) ? undefined : kebele);
    }
  }
  return (text) => found.get(wordKey(text));
}

type Rules = Map<string, { idStart: string; kebele: Kebele; line: number }[]>;

async function readRules(file: string, find: (text: string) => Kebele | undefined): Promise<Rules> {
  const rules: Rules = new Map();
  for (const { line, cells } of (await readTable(file, PLACES)).rows) {
    if (!cells.kebele) continue;
    const kebele = find(cells.kebele);
    if (!kebele) {
      throw new Error(
        `Row ${line} of ${file}: "${cells.kebele}" is not one kebele of this woreda. Give its code from "cbhi kebeles".`,
      );
    }
    const idStart = cells.idStart.toUpperCase();
    const earlier = rules.get(wordKey(cells.place)) ?? [];
    const rival = earlier.find((rule) => rule.idStart === idStart && rule.kebele !== kebele);
    if (rival) {
      throw new Error(
        `Rows ${rival.line} and ${line} of ${file} put "${cells.place}" in two kebeles. Tell them apart under "id starts with".`,
      );
    }
    const longestFirst = [...earlier, { idStart, kebele, line }].sort(
      (a, b) => b.idStart.length - a.idStart.length,
    );
    rules.set(wordKey(cells.place), longestFirst);
  }
  return rules;
}

/** The places file comes before the kebeles' own names, since a gote can be named like another kebele. */
export async function createLocator(
  kebeles: readonly Kebele[],
  placesFile?: string,
): Promise<Locate> {
  const find = kebeleFinder(kebeles);
  const rules: Rules = placesFile ? await readRules(placesFile, find) : new Map();
  return (place, id) => {
    const rule = rules
      .get(wordKey(place))
      ?.find(({ idStart }) => id.toUpperCase().startsWith(idStart));
    const kebele = rule?.kebele ?? find(place);
    return kebele && { kebele, village: place === kebele.code ? kebele.name : place };
  };
}

export function countUnknownPlaces(unplaced: { place: string; id: string }[]): UnknownPlace[] {
  const places = new Map<string, UnknownPlace>();
  for (const { place, id } of unplaced) {
    const entry = places.get(wordKey(place)) ?? { place, households: 0, exampleId: id };
    entry.households++;
    places.set(wordKey(place), entry);
  }
  return [...places.values()];
}

/** The operator fills in `kebele`, and passes the file as `--places`. */
export function placesCsv(places: readonly UnknownPlace[]): string {
  return stringify(
    [
      ['place', 'kebele', 'id starts with', 'households', 'example id'],
      ...places.map(({ place, households, exampleId }) => [place, '', '', households, exampleId]),
    ],
    { escape_formulas: true },
  );
}

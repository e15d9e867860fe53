import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { Option } from 'commander';
import type { Database } from '../db';
import { createLocator, placesCsv, type Locate, type UnknownPlace } from '../importing';
import { selectKebeles } from '../reference';
import { print, typedPath, type Shell } from './shell';

/** Without it, Excel shows Ge'ez in a CSV as Latin letters. */
const BYTE_ORDER_MARK = '\uFEFF';

export function placesOption(): Option {
  return new Option('--places <file>', 'the kebele of each place that is not plainly one');
}

export async function locatorFor(
  shell: Shell,
  db: Database,
  schemeId: string,
  placesFile?: string,
): Promise<Locate> {
  const kebeles = await selectKebeles(db).where('schemeId', '=', schemeId).execute();
  return createLocator(kebeles, placesFile && typedPath(shell, placesFile));
}

/** Prints them, and saves them in the current folder unless that would overwrite the operator's work. */
export async function listUnknownPlaces(
  shell: Shell,
  file: string,
  places: readonly UnknownPlace[],
): Promise<void> {
  if (places.length === 0) return;
  const csv = placesCsv(places);
  const name = `${parse(file).name}-places.csv`;
  const path = typedPath(shell, name);
  print(shell, 'These places are not plainly one kebele, so their households wait:', '', csv);
  if (existsSync(path)) {
    return print(shell, `Give each its kebele's code in ${name}, and pass that as --places.`);
  }
  await writeFile(path, BYTE_ORDER_MARK + csv);
  print(shell, `Saved as ${name}. Fill in each kebele's code, and add --places ${name}.`);
}

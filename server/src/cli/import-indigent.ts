import type { Command } from 'commander';
import type { Database } from '../db';
import { readIndigentFile } from '../importing';
import { saveIndigentEntries } from '../reference';
import { listUnknownPlaces, locatorFor, placesOption } from './import-places';
import { periodById } from './places';
import { print, typedPath, withDatabase, type Shell } from './shell';

interface Options {
  period: string;
  places?: string;
  replace?: true;
  dryRun?: true;
}

async function importIndigent(
  shell: Shell,
  db: Database,
  file: string,
  options: Options,
): Promise<void> {
  const period = await periodById(db, options.period);
  const locate = await locatorFor(shell, db, period.schemeId, options.places);
  const { entries, skipped, unknownPlaces } = await readIndigentFile(
    typedPath(shell, file),
    locate,
  );
  for (const { line, reason } of skipped) print(shell, `Left out row ${line}: ${reason}`);
  await listUnknownPlaces(shell, file, unknownPlaces);
  const unread = unknownPlaces.reduce((sum, place) => sum + place.households, skipped.length);
  if (options.replace && unread > 0) {
    throw new Error('--replace would take the rows left out off the list. Mend them first.');
  }
  if (entries.length === 0 && !options.replace) {
    throw new Error(`${file} has no row that can be imported.`);
  }

  const changes = await saveIndigentEntries(db, period, entries, options);
  const { added, changed, unchanged, removed, conflicts } = changes;
  for (const { line, reference } of conflicts) {
    print(shell, `Left out row ${line}: the list has the reference ${reference} in another kebele`);
  }
  print(
    shell,
    `${options.dryRun ? 'Would import' : 'Imported'} ${added + changed + unchanged} families ` +
      `(${added} new, ${changed} changed, ${unchanged} unchanged). ` +
      `Removed: ${removed}. Rows left out: ${unread + conflicts.length}.`,
  );
}

export function addIndigentImport(imports: Command, shell: Shell): void {
  imports
    .command('indigent')
    .description("add to or correct a period's indigent list, by reference; safe to repeat")
    .argument('<file>', 'CSV or XLSX with the columns reference, name and kebele')
    .requiredOption('--period <id>', 'an id from "cbhi periods"')
    .addOption(placesOption())
    .option('--replace', 'also remove every family that is not in the file')
    .option('--dry-run', 'show what would happen, and change nothing')
    .action((file: string, options: Options) =>
      withDatabase(shell, (db) => importIndigent(shell, db, file, options)),
    );
}

import { referenceKey } from '@cbhi/domain';
import type { Command } from 'commander';
import type { Database } from '../db';
import { readKebeleFile } from '../importing';
import { addKebeles } from '../reference';
import { allKebeles, woredaName } from './places';
import { print, printTable, typedPath, withDatabase, type Shell } from './shell';

async function importKebeles(shell: Shell, file: string): Promise<void> {
  const { rows, skipped } = await readKebeleFile(typedPath(shell, file));
  const { added, changed, unchanged, schemesAdded, conflicts } = await withDatabase(
    shell,
    (db) => addKebeles(db, rows),
    { create: true },
  );
  const leftOut = conflicts
    .map(({ row, owner }) => ({
      line: row.line,
      reason: `${row.code} already belongs to ${woredaName(owner)}`,
    }))
    .concat(skipped)
    .sort((a, b) => a.line - b.line);
  for (const { line, reason } of leftOut) print(shell, `Skipped line ${line}: ${reason}`);

  const imported = added + changed + unchanged;
  if (imported === 0) throw new Error(`${file} has no row that can be imported.`);
  print(
    shell,
    `Imported ${imported} kebeles (${added} new, ${changed} changed, ${unchanged} unchanged). ` +
      `New schemes: ${schemesAdded}. Rows skipped: ${leftOut.length}.`,
  );
}

async function findKebeles(shell: Shell, db: Database, words: string[]): Promise<void> {
  const wanted = words.map(referenceKey);
  const rows = (await allKebeles(db))
    .map(({ code, name, woreda, zone, region }) => [code, name, woreda, zone, region])
    .filter((row) => {
      const text = referenceKey(row.join('|'));
      return wanted.every((word) => text.includes(word));
    });
  if (rows.length === 0) return print(shell, 'No kebele found. Try a shorter part of the name.');
  printTable(shell, ['CODE', 'KEBELE', 'WOREDA', 'ZONE', 'REGION'], rows);
}

export function addKebeleImport(imports: Command, shell: Shell): void {
  imports
    .command('kebeles')
    .description('add or correct kebeles by code, with a scheme for each woreda; safe to repeat')
    .argument('<file>', 'CSV or XLSX with the columns code, name, woreda, zone and region')
    .action((file: string) => importKebeles(shell, file));
}

export function addKebeleCommands(program: Command, shell: Shell): void {
  program
    .command('kebeles')
    .description('list kebeles and their codes')
    .argument('[words...]', 'parts of a code, or of a kebele, woreda, zone or region name')
    .action((words: string[]) => withDatabase(shell, (db) => findKebeles(shell, db, words)));
}

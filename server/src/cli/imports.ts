import { Argument, type Command } from 'commander';
import { TEMPLATES, writeTemplate } from '../importing';
import { addHouseholdImport } from './import-households';
import { addIndigentImport } from './import-indigent';
import { addKebeleImport } from './kebeles';
import { print, typedPath, type Shell } from './shell';

export function addImportCommands(program: Command, shell: Shell): void {
  const imports = program
    .command('import')
    .description('import kebeles, households or an indigent list from a spreadsheet');
  addKebeleImport(imports, shell);
  addHouseholdImport(imports, shell);
  addIndigentImport(imports, shell);

  imports
    .command('template')
    .description('write an empty sheet to type a paper list into')
    .addArgument(new Argument('<list>').choices(Object.keys(TEMPLATES)))
    .argument('<file>', 'a new .xlsx or .csv file')
    .action(async (list: keyof typeof TEMPLATES, file: string) => {
      await writeTemplate(list, typedPath(shell, file));
      print(shell, `Wrote ${file}.`);
    });
}

import { addisDay, dateSchema, DAY_MS, type IsoDate } from '@cbhi/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Database } from '../db';
import { DATE_ORDERS, planRegister, readRegisterFile, saveRegister } from '../importing';
import type { DateStyle, RegisterPlan } from '../importing';
import { listUnknownPlaces, locatorFor, placesOption } from './import-places';
import { kebeleByCode, woredaName } from './places';
import { print, printTable, typedPath, withDatabase, type Shell } from './shell';

interface Options extends DateStyle {
  woreda: string;
  coveredUntil: IsoDate;
  places?: string;
  dryRun?: true;
}

/** An Ethiopian date read as Gregorian is seven years back, and a slip in the year gives free cover. */
const COVER_ENDS_WITHIN_DAYS = { before: 5 * 366, after: 2 * 366 };
const PROGRESS_EVERY = 1000;

function parseCoverEnd(text: string): IsoDate {
  if (!dateSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Give a Gregorian date as YYYY-MM-DD.');
  }
  const days = (Date.parse(text) - Date.now()) / DAY_MS;
  if (days < -COVER_ENDS_WITHIN_DAYS.before || days > COVER_ENDS_WITHIN_DAYS.after) {
    throw new InvalidArgumentError(
      'Give a Gregorian date in the last five years or the next two, whatever --calendar is.',
    );
  }
  return text;
}

function countsOf(households: RegisterPlan['toAdd']): Record<string, number> {
  const ofType = (type: string | null): number =>
    households.filter(({ listed }) => listed.type === type).length;
  return {
    HOUSEHOLDS: households.length,
    PEOPLE: households.reduce((sum, { listed }) => sum + listed.people.length, 0),
    PAYING: ofType('paying'),
    INDIGENT: ofType('indigent'),
    LAPSED: ofType(null),
  };
}

function printPlan(shell: Shell, { toAdd, leftOut }: RegisterPlan): void {
  for (const { cardNumber, faults } of leftOut) {
    print(shell, `Left out ${cardNumber || 'a household with no id'}:`);
    print(shell, ...faults.map(({ line, reason }) => `  row ${line}: ${reason}`));
  }
  if (toAdd.length === 0) return;
  const kebeles = [...new Set(toAdd.map(({ kebele }) => kebele))];
  const rowOf = (name: string, households: typeof toAdd): string[] => [
    name,
    ...Object.values(countsOf(households)).map(String),
  ];
  printTable(
    shell,
    ['KEBELE', ...Object.keys(countsOf([]))],
    [
      ...kebeles.map((one) =>
        rowOf(
          one.name,
          toAdd.filter(({ kebele }) => kebele === one),
        ),
      ),
      rowOf('All', toAdd),
    ],
  );
}

/** Returns how many households it added. */
async function save(
  shell: Shell,
  db: Database,
  schemeId: string,
  { toAdd }: RegisterPlan,
  { coveredUntil }: Options,
): Promise<number> {
  let [added, reported] = [0, 0];
  for await (const { households, done } of saveRegister(db, schemeId, toAdd, coveredUntil)) {
    added += households;
    if (done >= reported + PROGRESS_EVERY || done === toAdd.length) {
      reported = done;
      shell.stderr.write(`Saved ${done} of ${toAdd.length} households\n`);
    }
  }
  return added;
}

async function countOpenFlags(db: Database, schemeId: string): Promise<number> {
  const { flags } = await db
    .selectFrom('duplicateFlags')
    .select((eb) => eb.fn.countAll<number>().as('flags'))
    .where('schemeId', '=', schemeId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return flags;
}

async function importHouseholds(
  shell: Shell,
  db: Database,
  file: string,
  options: Options,
): Promise<void> {
  const home = await kebeleByCode(db, options.woreda);
  const { schemeId } = home;
  const locate = await locatorFor(shell, db, schemeId, options.places);
  shell.stderr.write(`Reading ${file} for ${woredaName(home)}...\n`);
  const listed = await readRegisterFile(typedPath(shell, file), options, addisDay(Date.now()));
  if (listed.length === 0) throw new Error(`${file} has headings, but no household under them.`);

  const plan = await planRegister(db, schemeId, listed, locate);
  printPlan(shell, plan);
  await listUnknownPlaces(shell, file, plan.unknownPlaces);
  const total = plan.toAdd.length;
  const leftOut = listed.length - total - plan.alreadyImported;
  const added = options.dryRun ? total : await save(shell, db, schemeId, plan, options);
  print(
    shell,
    `${options.dryRun ? 'Would import' : 'Imported'} ${added} households. ` +
      `Already imported: ${listed.length - added - leftOut}. Left out: ${leftOut}.`,
    options.dryRun
      ? 'Nothing was saved.'
      : `Possible duplicates that await the supervisor: ${await countOpenFlags(db, schemeId)}.`,
  );
  if (leftOut === listed.length) throw new Error(`${file} has no household that can be imported.`);
}

export function addHouseholdImport(imports: Command, shell: Shell): void {
  imports
    .command('households')
    .description("add a woreda's earlier register; safe to repeat, and to run beside the server")
    .argument('<file>', 'CSV or XLSX with a row for each person; see "cbhi import template"')
    .requiredOption('--woreda <code>', 'the code of any kebele of the woreda')
    .addOption(
      new Option('--calendar <name>', "the calendar of the file's dates")
        .choices(['ethiopian', 'gregorian'])
        .makeOptionMandatory(),
    )
    .requiredOption(
      '--covered-until <date>',
      "the last day of that year's cover, Gregorian",
      parseCoverEnd,
    )
    .addOption(placesOption())
    .addOption(
      new Option('--date-order <order>', 'for dates that end with the year').choices(DATE_ORDERS),
    )
    .option('--dry-run', 'show what would happen, and change nothing')
    .action((file: string, options: Options) =>
      withDatabase(shell, (db) => importHouseholds(shell, db, file, options)),
    );
}

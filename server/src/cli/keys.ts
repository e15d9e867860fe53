import { textProblem } from '@cbhi/domain';
import type { Command } from 'commander';
import type { ClinicKeysTable, Database } from '../db';
import { addClinicKey, revokeClinicKey } from '../users/clinic-keys';
import { kebeleByCode, woredaName } from './places';
import { print, printTable, withDatabase, type Shell } from './shell';

const LOOKUPS_SHOWN = 1000;

function selectKeys(db: Database) {
  return db.selectFrom('clinicKeys').selectAll('clinicKeys');
}

async function keyNamed(db: Database, name: string): Promise<ClinicKeysTable> {
  return selectKeys(db)
    .where('name', '=', name.trim())
    .executeTakeFirstOrThrow(() => new Error(`There is no key "${name}". See "cbhi keys list".`));
}

async function add(shell: Shell, db: Database, typed: string, code: string): Promise<void> {
  const name = typed.trim();
  if (!name || textProblem(name)) throw new Error('Give the key a name of up to 80 characters.');
  if (await selectKeys(db).where('name', '=', name).executeTakeFirst())
    throw new Error(`There is already a key "${name}". Choose another name.`);
  const kebele = await kebeleByCode(db, code);
  print(shell, await addClinicKey(db, kebele.schemeId, name, Date.now()));
  shell.stderr.write(`This key reads cover in ${woredaName(kebele)}. It is shown only now.\n`);
}

async function list(shell: Shell, db: Database): Promise<void> {
  const keys = await selectKeys(db)
    .innerJoin('schemes', 'schemes.id', 'schemeId')
    .select(['woreda', 'zone', 'region'])
    .orderBy('name')
    .execute();
  if (keys.length === 0) return print(shell, 'No keys yet. Make one with "cbhi keys add".');
  printTable(
    shell,
    ['NAME', 'MADE', 'REVOKED', 'WOREDA'],
    keys.map((key) => [key.name, key.createdAt, key.revokedAt ?? '', woredaName(key)]),
  );
}

async function showLookups(
  shell: Shell,
  db: Database,
  name: string,
  before?: string,
): Promise<void> {
  const { id, schemeId } = await keyNamed(db, name);
  const lookups = await db
    .selectFrom('clinicLookups')
    .leftJoin('households', (join) =>
      join.onRef('households.id', '=', 'householdId').on('households.schemeId', '=', schemeId),
    )
    .select(['at', 'day', 'householdNumber'])
    .where('keyId', '=', id)
    .$if(!!before, (query) => query.where('at', '<', before as string))
    .orderBy('at', 'desc')
    .limit(LOOKUPS_SHOWN)
    .execute();
  printTable(
    shell,
    ['ASKED AT', 'ABOUT THE DAY', 'HOUSEHOLD'],
    lookups.map(({ at, day, householdNumber }) => [at, day, householdNumber ?? 'none found']),
  );
}

export function addKeyCommands(program: Command, shell: Shell): void {
  const keys = program
    .command('keys')
    .description('read-only keys with which clinics ask about cover');
  keys
    .command('add')
    .description('make a key for one woreda, and print it')
    .argument('<name>', "the clinic's name")
    .requiredOption('--woreda <code>', 'the code of any kebele of the woreda')
    .action((name: string, { woreda }: { woreda: string }) =>
      withDatabase(shell, (db) => add(shell, db, name, woreda)),
    );
  keys
    .command('list')
    .description('list the keys')
    .action(() => withDatabase(shell, (db) => list(shell, db)));
  keys
    .command('revoke')
    .description('end a key for good')
    .argument('<name>')
    .action((name: string) =>
      withDatabase(shell, async (db) => {
        await revokeClinicKey(db, (await keyNamed(db, name)).id, Date.now());
        print(shell, `The key "${name}" no longer works.`);
      }),
    );
  keys
    .command('log')
    .description(`show a key's latest ${LOOKUPS_SHOWN} look-ups`)
    .argument('<name>')
    .option('--before <time>', 'only those before this day or time, as the log writes it')
    .action((name: string, { before }: { before?: string }) =>
      withDatabase(shell, (db) => showLookups(shell, db, name, before)),
    );
}

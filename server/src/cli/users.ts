import { LANGUAGES, type Language, type Role } from '@cbhi/domain';
import { Option, type Command } from 'commander';
import type { Database, UsersTable } from '../db';
import {
  addUser,
  deactivateUser,
  findUser,
  generatePassword,
  listUsers,
  reactivateUser,
  resetPassword,
} from '../users';
import { readPassword } from './password';
import { allKebeles, kebeleByCode, woredaName } from './places';
import { print, printTable, withDatabase, type Shell } from './shell';

interface PasswordOptions {
  generate?: true;
}

interface AddOptions extends PasswordOptions {
  name: string;
  role: Role;
  kebele: [string, ...string[]];
  language: Language;
}

const GENERATE_HELP = 'make a password and print it, instead of reading the terminal or a pipe';

async function userNamed(db: Database, username: string): Promise<UsersTable> {
  const user = await findUser(db, username);
  if (!user) throw new Error(`There is no user "${username}". See "cbhi users list".`);
  return user;
}

async function withPassword(
  shell: Shell,
  { generate }: PasswordOptions,
  save: (password: string) => Promise<unknown>,
): Promise<void> {
  const password = generate ? generatePassword() : await readPassword(shell);
  await save(password);
  if (generate) print(shell, `Password: ${password}`);
}

async function add(
  shell: Shell,
  db: Database,
  username: string,
  options: AddOptions,
): Promise<void> {
  const { name: displayName, role, language, kebele: codes } = options;
  const home = await kebeleByCode(db, codes[0]);
  const kebeles = await Promise.all(codes.map((code) => kebeleByCode(db, code)));
  const outsider = kebeles.find((kebele) => kebele.schemeId !== home.schemeId);
  if (outsider) {
    throw new Error(`A user works in one woreda, and ${outsider.code} is not in ${home.woreda}.`);
  }
  const kebeleIds = [...new Set(kebeles.map((kebele) => kebele.id))];
  const user = { schemeId: home.schemeId, username, displayName, role, language, kebeleIds };
  await withPassword(shell, options, (password) => addUser(db, { ...user, password }, Date.now()));
  print(shell, `Added ${role} ${username} in ${woredaName(home)}.`);
}

async function list(shell: Shell, db: Database, code?: string): Promise<void> {
  const users = await listUsers(db, code && (await kebeleByCode(db, code)).schemeId);
  if (users.length === 0) return print(shell, 'No users yet. Add one with "cbhi users add".');
  const kebeles = await allKebeles(db);
  const codes = new Map(kebeles.map((kebele) => [kebele.id, kebele.code]));
  const woredas = new Map(kebeles.map((kebele) => [kebele.schemeId, kebele.woreda]));
  printTable(
    shell,
    ['USERNAME', 'NAME', 'ROLE', 'STATE', 'WOREDA', 'KEBELES'],
    users.map((user) => [
      user.username,
      user.displayName,
      user.role,
      user.active ? 'active' : 'deactivated',
      woredas.get(user.schemeId) ?? '',
      user.role === 'supervisor' ? 'all' : user.kebeleIds.map((id) => codes.get(id)).join(' '),
    ]),
  );
}

async function reactivate(shell: Shell, db: Database, username: string): Promise<void> {
  const changed = await reactivateUser(db, (await userNamed(db, username)).id);
  print(
    shell,
    changed
      ? `Reactivated ${username}, who must sign in again, with the same password as before.`
      : `${username} is already active.`,
  );
}

export function addUserCommands(program: Command, shell: Shell): void {
  const users = program
    .command('users')
    .description('add, list, deactivate and reactivate users; reset passwords');

  users
    .command('add')
    .description('add an officer or a supervisor')
    .argument('<username>')
    .requiredOption('--name <name>', 'the name shown in the app')
    .addOption(new Option('--role <role>').choices(['officer', 'supervisor']).default('officer'))
    .requiredOption('--kebele <codes...>', "an officer's kebeles, or any in a supervisor's woreda")
    .addOption(new Option('--language <code>').choices(LANGUAGES).default('en'))
    .option('--generate', GENERATE_HELP)
    .action((username: string, options: AddOptions) =>
      withDatabase(shell, (db) => add(shell, db, username, options)),
    );

  users
    .command('list')
    .description('list users')
    .option('--kebele <code>', "only those of this kebele's woreda")
    .action(({ kebele }: { kebele?: string }) =>
      withDatabase(shell, (db) => list(shell, db, kebele)),
    );

  users
    .command('deactivate')
    .description('stop a user from signing in and from reading records')
    .argument('<username>')
    .action((username: string) =>
      withDatabase(shell, async (db) => {
        await deactivateUser(db, (await userNamed(db, username)).id, Date.now());
        print(
          shell,
          `Deactivated ${username}. Work still on their phone is held for a supervisor.`,
        );
      }),
    );

  users
    .command('reactivate')
    .description('let a deactivated user sign in again')
    .argument('<username>')
    .action((username: string) => withDatabase(shell, (db) => reactivate(shell, db, username)));

  users
    .command('reset-password')
    .description('set a new password, and sign the user out everywhere')
    .argument('<username>')
    .option('--generate', GENERATE_HELP)
    .action((username: string, options: PasswordOptions) =>
      withDatabase(shell, async (db) => {
        const { id } = await userNamed(db, username);
        await withPassword(shell, options, (password) => resetPassword(db, id, password));
        print(shell, `Reset the password of ${username}, who is now signed out everywhere.`);
      }),
    );
}

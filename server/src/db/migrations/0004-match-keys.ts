import { sql } from 'kysely';
import type { Database } from '../database';
import { matchKeyRows } from '../match-key-rows';
import { COLUMN_TYPES, type Engine } from '../engine';
import { insertRows } from '../rows';

function statements(engine: Engine): string[] {
  const { key } = COLUMN_TYPES[engine];
  return [
    // The key leads, or PostgreSQL would read the whole scheme whenever its statistics are stale.
    `create table match_keys (key ${key} not null, scheme_id ${key} not null,
      household_id ${key} not null, position integer not null, kebele_id ${key} not null,
      full_name text, date_of_birth text, dob_estimated integer not null,
      primary key (key, scheme_id, household_id, position))
      ${engine === 'sqlite' ? 'without rowid' : ''}`,
    `alter table duplicate_flags add column shared_key ${key}`,
    `drop index members_by_birth`,
    `create index members_by_birth on members
      (scheme_id, kebele_id, sex, date_of_birth, dob_estimated, removed_reason, full_name, id)`,
  ];
}

async function storeKeys(trx: Database, schemeId: string, kebeleId: string): Promise<void> {
  const households = await trx
    .selectFrom('households')
    .select(['id', 'kebeleId', 'cardNumber'])
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .execute();
  const members = await trx
    .selectFrom('members')
    .select(['householdId', 'fullName', 'sex', 'dateOfBirth', 'dobEstimated'])
    .select(['relationship', 'phone', 'removedReason'])
    .where('schemeId', '=', schemeId)
    .where('kebeleId', '=', kebeleId)
    .orderBy('position')
    .execute();
  const people = members.map((member) => ({ ...member, dobEstimated: member.dobEstimated === 1 }));
  const families = new Map(households.map(({ id }) => [id, [] as typeof people]));
  for (const person of people) families.get(person.householdId)?.push(person);
  await insertRows(
    trx,
    'matchKeys',
    households.flatMap((household) =>
      matchKeyRows(schemeId, { ...household, members: families.get(household.id) ?? [] }),
    ),
  );
}

export async function addMatchKeys(trx: Database, engine: Engine): Promise<void> {
  for (const statement of statements(engine)) await sql.raw(statement).execute(trx);
  for (const { schemeId, id } of await trx
    .selectFrom('kebeles')
    .select(['schemeId', 'id'])
    .execute())
    await storeKeys(trx, schemeId, id);
}

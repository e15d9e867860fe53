import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';

function statements(engine: Engine): string[] {
  const { key, bytes } = COLUMN_TYPES[engine];
  const inScheme = `scheme_id ${key} not null, id ${key} not null`;
  const inHousehold = `${inScheme}, household_id ${key} not null, position integer not null`;
  const householdKeys = `primary key (scheme_id, id),
    foreign key (scheme_id, household_id) references households (scheme_id, id)`;
  const terms = `premium_per_household bigint not null, premium_per_extra_member bigint not null,
    included_members integer not null, coverage_start ${key} not null, coverage_end ${key} not null`;

  return [
    `create table installation (id integer primary key check (id = 1), epoch text not null,
      secret text not null, is_demo integer not null)`,
    `create table counters (name ${key} primary key, value bigint not null, moved_at ${key} not null)`,
    `create table schemes (id ${key} primary key, region text not null, zone text not null,
      woreda text not null, name_key ${key} not null unique, sequence bigint not null,
      revision integer not null)`,
    `create table kebeles (${inScheme} unique, code ${key} not null unique, name text not null,
      primary key (scheme_id, id), foreign key (scheme_id) references schemes (id))`,

    `create table users (${inScheme} unique, username ${key} not null unique,
      password_hash text not null, store_id text not null, display_name text not null,
      role text not null, language text not null, deactivated_at ${key},
      primary key (scheme_id, id), foreign key (scheme_id) references schemes (id))`,
    `create table assignments (${inScheme}, user_id ${key} not null, kebele_id ${key} not null,
      ended_at ${key}, ended_revision integer, primary key (scheme_id, id),
      foreign key (scheme_id, user_id) references users (scheme_id, id),
      foreign key (scheme_id, kebele_id) references kebeles (scheme_id, id))`,
    `create index assignments_by_user on assignments (scheme_id, user_id)`,
    `create table sessions (id ${key} primary key, user_id ${key} not null references users (id),
      token_hash ${key} not null unique, expires_at ${key} not null)`,
    `create index sessions_by_user on sessions (user_id)`,
    `create table authorization_codes (code_hash ${key} primary key,
      user_id ${key} not null references users (id), code_challenge text not null,
      redirect_uri text not null, expires_at ${key} not null)`,
    `create table sign_in_attempts (key_hash ${key} primary key, attempts integer not null,
      expires_at ${key} not null)`,
    `create index sign_in_attempts_by_expiry on sign_in_attempts (expires_at)`,
    `create table deliveries (session_id ${key} not null references sessions (id) on delete cascade,
      subject ${key} not null, revision integer not null, delivered_at ${key} not null,
      primary key (session_id, subject, revision))`,

    `create table period_versions (${inScheme}, version integer not null, ${terms},
      window_start ${key} not null, window_end ${key} not null, status text not null,
      revision integer not null, saved_at ${key} not null, saved_by ${key} not null,
      primary key (scheme_id, id, version), foreign key (scheme_id) references schemes (id))`,

    `create table households (${inScheme}, kebele_id ${key} not null,
      household_number ${key} not null, temporary_number ${key} not null, card_number text,
      village text not null, lat double precision, lng double precision,
      created_by ${key} not null, created_at ${key} not null, updated_at ${key} not null,
      version integer not null, merged_into ${key}, sequence bigint not null,
      primary key (scheme_id, id),
      foreign key (scheme_id, kebele_id) references kebeles (scheme_id, id))`,
    `create unique index households_by_number on households (household_number)`,
    `create unique index households_by_temporary_number on households (scheme_id, temporary_number)`,
    `create index households_by_cursor on households (scheme_id, kebele_id, sequence, id)`,

    `create table members (${inHousehold}, kebele_id ${key} not null, full_name text not null,
      sex ${key} not null, date_of_birth ${key} not null, dob_estimated integer not null,
      relationship text not null, phone text, removed_reason text, merged_into ${key},
      ${householdKeys})`,
    `create index members_by_household on members (scheme_id, household_id)`,
    `create index members_by_birth on members
      (scheme_id, kebele_id, sex, date_of_birth, removed_reason, full_name, id)`,

    `create table memberships (${inHousehold}, period_id ${key} not null, kind text not null,
      type text not null, indigent_ref text, indigent_note text, ${terms},
      base_premium bigint not null, added_member_ids text not null, replacement_ids text not null,
      enrolled_by ${key} not null, enrolled_at ${key} not null, late integer not null,
      cancel_reason text, ${householdKeys})`,
    `create index memberships_by_household on memberships (scheme_id, household_id)`,
    `create index memberships_by_period on memberships (scheme_id, period_id)`,
    `create unique index memberships_one_live on memberships (scheme_id, household_id, period_id)
      where cancel_reason is null`,

    `create table payments (${inHousehold}, membership_id ${key} not null, period_id ${key} not null,
      receipt_number text not null, receipt_key ${key} not null, amount bigint not null,
      received_by ${key} not null, received_at ${key} not null, void_reason text, ${householdKeys})`,
    `create index payments_by_household on payments (scheme_id, household_id)`,
    `create unique index payments_one_receipt on payments (scheme_id, receipt_key, period_id)
      where void_reason is null`,

    `create table change_log (${inScheme}, entity text not null, entity_id ${key} not null,
      field text not null, old_value text, new_value text, user_id ${key} not null,
      at ${key} not null, primary key (scheme_id, id))`,

    `create table duplicate_flags (${inScheme}, kebele_id ${key} not null, member_id ${key} not null,
      match_member_id ${key} not null, pair_key ${key} not null, score double precision not null,
      status text not null, created_at ${key} not null, resolved_by ${key},
      primary key (scheme_id, id), unique (scheme_id, pair_key))`,
    `create index duplicate_flags_open on duplicate_flags (scheme_id, created_at, id)
      where status = 'open'`,

    `create table sync_items (${inScheme}, user_id ${key} not null, state text not null, error text,
      household_number text, ack text, body text, received_at ${key} not null,
      position integer not null, replaced_by ${key}, discarded_at ${key}, decided_by ${key},
      note text, primary key (scheme_id, user_id, id))`,
    `create index sync_items_failed on sync_items (scheme_id, received_at, position)
      where state = 'failed'`,

    `create table photos (scheme_id ${key} not null, member_id ${key} not null,
      jpeg ${bytes} not null, uploaded_by ${key} not null, uploaded_at ${key} not null,
      primary key (scheme_id, member_id))`,
  ];
}

export async function createTables(trx: Database, engine: Engine): Promise<void> {
  for (const statement of statements(engine)) await sql.raw(statement).execute(trx);

  const secret = randomBytes(32).toString('base64url');
  await trx
    .insertInto('installation')
    .values({ id: 1, epoch: randomUUID(), secret, isDemo: 0 })
    .execute();
  const unused = { value: 0, movedAt: new Date().toISOString() };
  await trx
    .insertInto('counters')
    .values([
      { name: 'household', ...unused },
      { name: 'device', ...unused },
    ])
    .execute();
}

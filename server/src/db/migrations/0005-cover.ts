import {
  addisDay,
  addisDayOf,
  packPlaces,
  receiptKey,
  upgradeHousehold,
  type Release1Household,
} from '@cbhi/domain';
import { sql } from 'kysely';
import type { Database } from '../database';
import { COLUMN_TYPES, type Engine } from '../engine';
import { chunksOf } from '../rows';

const HOUSEHOLDS_AT_A_TIME = 500;

function additions(engine: Engine): string[] {
  const { key } = COLUMN_TYPES[engine];
  const list = `text not null default '[]'`;
  const flag = 'integer not null default 0';
  const terms = [
    `extra_rule text not null default 'headcount'`,
    'registration_fee bigint not null default 0',
  ];
  const columns = {
    period_versions: [...terms, `bands ${list}`],
    households: [`split_from ${key}`, `former_kebeles ${list}`],
    members: [`disabled ${flag}`, `removed_on ${key}`, `kept_cover ${list}`],
    memberships: [
      ...terms,
      `period_version ${flag}`,
      `imported ${flag}`,
      'band text',
      `places ${list}`,
      `no_refund ${flag}`,
    ],
    payments: [`method text not null default 'cash'`, `member_id ${key}`],
    change_log: ['reason text'],
  };
  return [
    ...Object.entries(columns).flatMap(([table, added]) =>
      added.map((column) => `alter table ${table} add column ${column}`),
    ),
    `create table refunds (scheme_id ${key} not null, id ${key} not null, household_id ${key} not null,
      position integer not null, membership_id ${key} not null, amount bigint not null,
      refunded_by ${key} not null, refunded_at ${key} not null, primary key (scheme_id, id),
      foreign key (scheme_id, household_id) references households (scheme_id, id))`,
    'create index refunds_by_household on refunds (scheme_id, household_id)',
    `create table departures (scheme_id ${key} not null, kebele_id ${key} not null,
      household_id ${key} not null, sequence bigint not null,
      primary key (scheme_id, kebele_id, household_id))`,
    // Receipts that release 1.0 told apart may now be one, and both stay. The scheme's lock keeps new ones unique.
    'drop index payments_one_receipt',
    'create index payments_by_receipt on payments (scheme_id, receipt_key, period_id)',
  ];
}

type Row<T> = T & { householdId: string };
type OldMembership = Release1Household['memberships'][number];
type MembershipRow = Row<Omit<OldMembership, 'addedMemberIds'> & { addedMemberIds: string }>;
type PaymentRow = Row<OldMembership['payments'][number] & { membershipId: string }>;

async function convert(
  trx: Database,
  schemeId: string,
  ids: string[],
  removalDays: Map<string, string>,
): Promise<void> {
  const read = async <T extends { householdId: string }>(
    table: string,
  ): Promise<(id: string) => T[]> => {
    const { rows } = await sql<T>`select * from ${sql.table(table)} where scheme_id = ${schemeId}
      and household_id >= ${ids[0]} and household_id <= ${ids.at(-1)} order by position`.execute(
      trx,
    );
    return (id) => rows.filter((row) => row.householdId === id);
  };
  const set = (table: string, id: string, column: string, value: string): Promise<unknown> =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = ${value} where scheme_id = ${schemeId} and id = ${id}`.execute(
      trx,
    );
  const membersOf = await read<Row<Release1Household['members'][number]>>('members');
  const membershipsOf = await read<MembershipRow>('memberships');
  const paymentsOf = await read<PaymentRow>('payments');

  for (const id of ids) {
    const payments = paymentsOf(id);
    const old = {
      members: membersOf(id),
      memberships: membershipsOf(id).map((row) => ({
        ...row,
        addedMemberIds: row.addedMemberIds.split(' ').filter(Boolean),
        payments: payments.filter(({ membershipId }) => membershipId === row.id),
      })),
    };
    const { members, memberships } = upgradeHousehold(old, addisDay(Date.now()), removalDays);
    for (const { id: memberId, removedOn, keptCover } of members) {
      if (removedOn) await set('members', memberId, 'removed_on', removedOn);
      if (keptCover.length > 0)
        await set('members', memberId, 'kept_cover', JSON.stringify(keptCover));
    }
    for (const one of memberships)
      await set('memberships', one.id, 'places', JSON.stringify(packPlaces(one.places, members)));
    for (const one of payments)
      await set('payments', one.id, 'receipt_key', receiptKey(one.receiptNumber));
  }
}

/** Memberships come to list their people, in place of a price and a head count. */
export async function storeCoverByPerson(trx: Database, engine: Engine): Promise<void> {
  for (const statement of additions(engine)) await sql.raw(statement).execute(trx);
  const schemes = await sql<{
    schemeId: string;
  }>`select distinct scheme_id from households`.execute(trx);
  for (const { schemeId } of schemes.rows) {
    const removals = await sql<{
      entityId: string;
      at: string;
    }>`select entity_id, at from change_log
      where scheme_id = ${schemeId} and field = 'removedReason'`.execute(trx);
    const removalDays = new Map(
      removals.rows.map(({ entityId, at }) => [entityId, addisDayOf(at)]),
    );
    const households = await sql<{
      id: string;
    }>`select id from households where scheme_id = ${schemeId} order by id`.execute(trx);
    for (const some of chunksOf(households.rows, HOUSEHOLDS_AT_A_TIME)) {
      await convert(
        trx,
        schemeId,
        some.map(({ id }) => id),
        removalDays,
      );
    }
  }
  for (const column of ['base_premium', 'added_member_ids', 'replacement_ids']) {
    await sql.raw(`alter table memberships drop column ${column}`).execute(trx);
  }
}

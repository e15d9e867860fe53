import { addisDay, PLAIN_TARIFF, upgradeHousehold, type Release1Household } from '@cbhi/domain';
import { putRows, type Sql } from './connection';

const HOUSEHOLDS_AT_A_TIME = 250;

/** Converts what release 1.0 pulled, so that an updated phone works offline until it can pull afresh. */
export async function storeCoverByPerson(sql: Sql): Promise<void> {
  const tariff = JSON.stringify(PLAIN_TARIFF);
  await sql.run("UPDATE queue SET period = json_patch(period, ?) WHERE period <> 'null'", tariff);
  await sql.run(
    `UPDATE facts SET value = (SELECT json_group_array(json_patch(one.value, ?)) FROM json_each(facts.value) AS one)
     WHERE name = 'periods'`,
    tariff,
  );

  const [clock] = await sql.all<{ latestSeen: number }>(
    "SELECT value ->> 'latestSeen' AS latestSeen FROM facts WHERE name = 'clock'",
  );
  const today = addisDay(clock?.latestSeen ?? 0);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; kebeleId: string; stale: number; base: string }[] = await sql.all(
      'SELECT id, kebeleId, stale, base FROM households WHERE id > ? AND base IS NOT NULL ORDER BY id LIMIT ?',
      after,
      HOUSEHOLDS_AT_A_TIME,
    );
    await putRows(
      sql,
      'households',
      ['id', 'kebeleId', 'stale', 'base'],
      rows.map(({ id, kebeleId, stale, base }) => [
        id,
        kebeleId,
        stale,
        upgradeHousehold(JSON.parse(base) as Release1Household, today),
      ]),
    );
    after = rows[HOUSEHOLDS_AT_A_TIME - 1]?.id;
  }
}

import { sql } from 'kysely';
import type { Database } from '../database';
import type { Engine } from '../engine';

export async function addServerState(trx: Database, engine: Engine): Promise<void> {
  const bytes = engine === 'postgres' ? 'bytea' : 'blob';
  for (const column of ['reached_at text', 'backed_up_at text', `write_probe ${bytes}`]) {
    await sql.raw(`alter table installation add column ${column}`).execute(trx);
  }
  // The earlier of the last capture and the last arrival: a time that both sides had reached.
  await sql`update installation set reached_at = (select min(latest) from (
    select max(created_at) as latest from households
    union all select max(received_at) from sync_items) as times)`.execute(trx);
}

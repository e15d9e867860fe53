import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase, startTestServer, type TestServer } from '../testing';
import { householdRow, membershipRow } from '../testing/households';
import { POOL_SIZE } from './postgres';
import {
  connectDatabase,
  inScheme,
  inTransaction,
  insertRows,
  openDatabase,
  readRows,
  readSnapshot,
  takeSerials,
} from '.';

const onPostgres = Boolean(process.env.DATABASE_URL);
let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

describe('opening a database', () => {
  it('migrates once when several processes start together', async () => {
    const { target, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const script = `const { openDatabase } = await import('${new URL('database.ts', import.meta.url)}');
      const db = await openDatabase(${JSON.stringify(target)});
      console.log((await db.selectFrom('installation').select('epoch').execute())[0].epoch);
      await db.destroy();`;
    const start = () =>
      promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);
    const runs = await Promise.all([start(), start(), start()]);
    expect(new Set(runs.map((run) => run.stdout)).size).toBe(1);
  });

  it('takes no other schema’s tables for its own', async () => {
    const { target, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const upgrades = [];
    const db = await openDatabase(target, async (_db, version) => void upgrades.push(version));
    await db.destroy();
    expect(upgrades).toEqual([]);
  });

  it('refuses a database from a newer version', async () => {
    await sql`insert into migrations (version) values (1000)`.execute(server.db);
    await expect(openDatabase(server.target)).rejects.toThrow('newer version');
  });
});

describe('rows', () => {
  it('come back as they went in, past the limit on parameters', async () => {
    const rows = Array.from({ length: 5000 }, () => householdRow(server));
    await inTransaction(server.db, (trx) => insertRows(trx, 'households', rows));
    const stored = await server.db.selectFrom('households').selectAll().orderBy('id').execute();
    expect(stored).toEqual(rows.sort((a, b) => (a.id < b.id ? -1 : 1)));
  });

  it('are the same when they are read a column at a time', async () => {
    const columns = ['id', 'village', 'cardNumber', 'sequence'] as const;
    const households = server.db.selectFrom('households');
    expect(await readRows(server.db, households, columns)).toEqual([]);

    const rows = ['ጎጥ 1', 'Ka\'o "😀" \\\n', '[1]', '007', 'null', ''].map((village, index) => ({
      ...householdRow(server),
      village,
      cardNumber: index % 2 ? village : null,
      sequence: 3e9 + index,
    }));
    await insertRows(server.db, 'households', rows);
    const read = await readRows(server.db, households, columns);
    expect(read.sort((a, b) => a.sequence - b.sequence)).toEqual(
      await households.select(columns).orderBy('sequence').execute(),
    );
  });

  it('sum to numbers beyond 32 bits', async () => {
    const households = [householdRow(server), householdRow(server)];
    await insertRows(server.db, 'households', households);
    await insertRows(
      server.db,
      'memberships',
      households.map((one) => ({ ...membershipRow(one, server.period), premiumPerHousehold: 3e9 })),
    );
    const totals = await server.db
      .selectFrom('memberships')
      .select((eb) => [
        eb.fn.sum('premiumPerHousehold').as('totalDue'),
        eb.fn.countAll().as('count'),
      ])
      .execute();
    expect(totals).toEqual([{ totalDue: 6e9, count: 2 }]);
  });

  it('hold one live membership per household and period', async () => {
    const household = householdRow(server);
    const live = () => membershipRow(household, server.period);
    await insertRows(server.db, 'households', [household]);
    await insertRows(server.db, 'memberships', [{ ...live(), cancelReason: 'Error' }, live()]);
    await expect(insertRows(server.db, 'memberships', [live()])).rejects.toThrow(/unique/i);
  });

  it("cannot point at another scheme's kebele", async () => {
    const stray = { ...householdRow(server), kebeleId: server.otherKebeleId };
    await expect(insertRows(server.db, 'households', [stray])).rejects.toThrow(/foreign key/i);
  });
});

describe('writes to a scheme', () => {
  it('take serials in the order of their sequence, with no gap or repeat', async () => {
    const write = () =>
      inScheme(server.db, server.schemeId, async (trx, { sequence }) => ({
        sequence,
        first: await takeSerials(trx, 'household', 3, 0),
      }));
    const writes = await Promise.all(Array.from({ length: 20 }, write));
    writes.sort((a, b) => a.sequence - b.sequence);
    expect(writes.map((one) => one.first)).toEqual(writes.map((_, index) => 1 + index * 3));
  });

  it('leave nothing behind when they fail', async () => {
    const failing = inScheme(server.db, server.schemeId, async (trx) => {
      await takeSerials(trx, 'household', 3, 0);
      throw new Error('stop');
    });
    await expect(failing).rejects.toThrow('stop');
    expect(await takeSerials(server.db, 'household', 1, 0)).toBe(1);
  });

  it('go on beside a snapshot, which does not see them', async () => {
    const other = await openDatabase(server.target);
    onTestFinished(() => other.destroy());
    await readSnapshot(server.db, async (trx) => {
      const read = () => trx.selectFrom('schemes').selectAll().orderBy('id').execute();
      const before = await read();
      await inScheme(other, server.schemeId, async () => {});
      expect(await read()).toEqual(before);
    });
  });
});

describe.skipIf(onPostgres)('SQLite', () => {
  const file = () => (server.target as { file: string }).file;

  it('flushes every commit to its write-ahead log, and waits for other writers', async () => {
    const pragma = async (name: string) =>
      Object.values((await sql.raw<object>(`pragma ${name}`).execute(server.db)).rows[0]!)[0];
    expect(await pragma('journal_mode')).toBe('wal');
    expect(await pragma('synchronous')).toBe(2);
    expect(await pragma('foreign_keys')).toBe(1);
    expect(await pragma('busy_timeout')).toBeGreaterThan(0);
  });

  it('takes the write lock as a transaction begins', async () => {
    const other = new Sqlite(file(), { timeout: 0 });
    await inTransaction(server.db, async () => {
      expect(() => other.exec('begin immediate')).toThrow('locked');
    });
    other.close();
  });

  it.skipIf(process.platform === 'win32')('keeps its files from other users', () => {
    for (const path of [file(), `${file()}-wal`]) expect(statSync(path).mode & 0o077).toBe(0);
  });
});

describe.runIf(onPostgres)('PostgreSQL', () => {
  it('survives a connection that drops inside a transaction', async () => {
    const dropped = inTransaction(server.db, (trx) =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(trx),
    );
    await expect(dropped).rejects.toThrow();
    expect(await takeSerials(server.db, 'household', 1, 0)).toBe(1);
  });

  it('loses no place in its pool to connections that drop as they open', async () => {
    const url = new URL((server.target as { url: string }).url);
    const postgres = { host: url.hostname, port: Number(url.port || 5432) };
    let isDropping = true;
    const relay = createServer((near) => {
      const far = connect(postgres);
      near.on('data', (data) => isDropping && data.includes('random_page_cost') && near.destroy());
      pipeline(near, far, near, () => {});
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void relay.close());
    url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
    const db = await connectDatabase({ url: url.href });
    const ask = () => sql`show random_page_cost`.execute(db);

    for (let tries = 0; tries < POOL_SIZE; tries++) await expect(ask()).rejects.toThrow();
    isDropping = false;
    expect((await ask()).rows).toEqual([{ randomPageCost: '1.1' }]);
    await db.destroy();
  });
});

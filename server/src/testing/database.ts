import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseTarget } from '../db';

export interface ScratchDatabase {
  /** Another process may open it too. */
  target: DatabaseTarget;
  drop(): Promise<void>;
}

export async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty place for a database: a schema of its own under `DATABASE_URL`, or else a temporary file. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const base = process.env.DATABASE_URL;
  if (!base) {
    const folder = await mkdtemp(join(tmpdir(), 'cbhi-test-'));
    return {
      target: { file: join(folder, 'cbhi.sqlite') },
      drop: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(base, `create schema ${schema}`);
  const url = new URL(base);
  url.searchParams.set('options', `--search_path=${schema}`);
  return { target: { url: url.href }, drop: () => runOn(base, `drop schema ${schema} cascade`) };
}

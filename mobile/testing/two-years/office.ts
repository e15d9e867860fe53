import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addisDay, startOfAddisDay, HOUR_MS, type IsoDate } from '@cbhi/domain';
import {
  createScratchDatabase,
  serveDatabase,
  takeSnapshot,
  TEST_PASSWORD,
  type RunningServer,
  type ScratchDatabase,
} from '@cbhi/server/testing';
import { onTestFinished, vi } from 'vitest';
import { commandLineIn } from '../../../server/src/testing/command-line';
import { scratchFolder } from '../../../server/src/testing/folders';
import { createHttp, type Http } from '../../services/api/http';
import { createSupervisorApi, type SupervisorApi } from '../../services/api/supervisor';

const morningOf = (day: IsoDate): number => startOfAddisDay(day) + 9 * HOUR_MS;

/** A woreda office's computer: an empty database, the `cbhi` command and the server. */
export class Office {
  readonly folder = scratchFolder();
  server!: RunningServer;
  supervisor!: SupervisorApi;
  clinicKey = '';

  private constructor(private readonly database: ScratchDatabase) {}

  static async open(day: IsoDate, files: Record<string, string>): Promise<Office> {
    const office = new Office(await createScratchDatabase());
    // The command reads the computer's clock.
    vi.setSystemTime(morningOf(day));
    onTestFinished(async () => {
      vi.useRealTimers();
      await office.server?.close();
      await office.database.drop();
    });
    for (const [name, text] of Object.entries(files))
      writeFileSync(join(office.folder, name), text);
    return office;
  }

  /** Follows the server to its new port after a restart. */
  readonly http: Http = (...request) =>
    createHttp(this.server.url, async () => true, { phoneTime: Date.now })(...request);

  get today(): IsoDate {
    return addisDay(Date.now());
  }

  set today(day: IsoDate) {
    vi.setSystemTime(morningOf(day));
    this.server.clock.set(Date.now());
  }

  /** Returns what it printed, and throws if it fails. A password is piped in. */
  async cbhi(line: string): Promise<string> {
    const run = commandLineIn(this.folder, this.database.target);
    const { out, err, code } = await run(line, `${TEST_PASSWORD}\n`);
    if (code !== 0) throw new Error(`cbhi ${line}: ${err}`);
    return out;
  }

  async serve(): Promise<void> {
    const kept = { ...this.database, drop: async () => {} };
    this.server = await serveDatabase(kept, { startAt: Date.now() });
  }

  async signInSupervisor(username: string): Promise<void> {
    const { accessToken } = await this.server.signIn(username);
    this.supervisor = createSupervisorApi(this.http, accessToken);
  }

  /** Returns what restores it. On PostgreSQL, a copy in memory stands in for `pg_dump`. */
  async backUp(): Promise<() => Promise<void>> {
    const onSqlite = 'file' in this.database.target;
    const pgRestore = onSqlite ? undefined : await takeSnapshot(this.server, { sameEpoch: true });
    if (onSqlite) await this.cbhi('backup backup.sqlite');
    return async () => {
      await pgRestore?.();
      await this.server.close();
      await this.cbhi(onSqlite ? 'restore backup.sqlite' : 'restore --after-pg-restore');
      await this.serve();
    };
  }
}

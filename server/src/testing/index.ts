import type { Authorization, TokenReply } from '@cbhi/domain';
import type { FastifyInstance } from 'fastify';
import { openDatabase, type Database, type DatabaseTarget } from '../db';
import { buildApp, type AppOptions } from '../app';
import { findUser, openSession } from '../users';
import { createScratchDatabase, type ScratchDatabase } from './database';
import { authorize, call, exchangeCode, type CallOptions, type TestReply } from './requests';
import { seedDatabase, TEST_PASSWORD, type Seed } from './seed';

export { saveIndigentEntries } from '../reference';
export * from './database';
export * from './release';
export * from './requests';
export * from './seed';
export * from './snapshot';

export const TEST_START = Date.parse('2027-01-06T07:00:00Z');

export interface TestServerOptions extends Omit<AppOptions, 'db' | 'now' | 'uptime'> {
  /** Where the clock stands until it is moved. */
  startAt?: number;
}

export interface TestClock {
  now(): number;
  set(time: number): void;
  advance(ms: number): void;
  /** Puts the server's clock this far ahead of the true time, which `now` goes on telling. */
  setError(ms: number): void;
  serverNow(): number;
}

export type TestServer = RunningServer & Seed;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  db: Database;
  target: DatabaseTarget;
  clock: TestClock;
  /** A new sign-in that skips the page and its password hashing. */
  session(username: string): Promise<Omit<TokenReply, 'serverTime'>>;
  token(username: string): Promise<string>;
  /** A code from the real page, not yet exchanged. */
  authorize(username: string, password?: string): Promise<Authorization>;
  /** A new sign-in through the real page and token route. */
  signIn(username: string, password?: string): Promise<TokenReply>;
  call<Body = Record<string, unknown>>(
    method: string,
    path: string,
    options?: CallOptions,
  ): Promise<TestReply<Body>>;
  close(): Promise<void>;
}

function createClock(start: number): TestClock {
  let time = start;
  let error = 0;
  return {
    now: () => time,
    set: (to) => void (time = to),
    advance: (ms) => void (time += ms),
    setError: (ms) => void (error = ms),
    serverNow: () => time + error,
  };
}

/** The real server on a free loopback port, over a fresh seeded database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await serveDatabase(await createScratchDatabase(), options);
  return { ...server, ...(await seedDatabase(server.db, server.clock.now())) };
}

/** The real server over whatever the database holds. Closing it drops the database. */
export async function serveDatabase(
  { target, drop }: ScratchDatabase,
  { startAt = TEST_START, ...settings }: TestServerOptions = {},
): Promise<RunningServer> {
  const clock = createClock(startAt);
  const db = await openDatabase(target);
  const app = await buildApp({
    rateLimit: 1_000_000,
    ...settings,
    db,
    now: clock.serverNow,
    uptime: clock.now,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const server: RunningServer = {
    url,
    app,
    db,
    target,
    clock,
    async session(username) {
      const user = await findUser(db, username);
      if (!user) throw new Error(`No user is named ${username}`);
      return openSession(db, user.id, clock.serverNow());
    },
    token: async (username) => (await server.session(username)).accessToken,
    authorize: (username, password = TEST_PASSWORD) => authorize(url, username, password),
    signIn: async (username, password) =>
      (await exchangeCode(url, await server.authorize(username, password))).body,
    call: (method, path, request) => call(url + path, method, request),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await db.destroy();
      await drop();
    },
  };
  return server;
}

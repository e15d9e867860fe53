import { addisDay, DAY_MS, MINUTE_MS, startOfAddisDay } from '@cbhi/domain';
import { startTestServer, type TestServer } from '@cbhi/server/testing';
import { test as base, type BrowserContext, type Page } from '@playwright/test';

export { expect } from '@playwright/test';
export * from './app';
export * from './seed';
export * from './taps';

interface Fixtures {
  /** The real server over a fresh database. Its clock stands at the test's start until moved. */
  server: TestServer;
  /** Opens another browser that shares nothing with the first. */
  newPhone: () => Promise<Page>;
}

/** Now, but never so near midnight in Addis Ababa that the day changes during a test. */
function startTime(): number {
  const now = Date.now();
  return Math.min(now, startOfAddisDay(addisDay(now)) + DAY_MS - 10 * MINUTE_MS);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const webDir = process.env.CBHI_WEB_DIR ?? 'dist/web';
    const server = await startTestServer({ startAt: startTime(), webDir });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  newPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ baseURL });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

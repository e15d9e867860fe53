import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => {
  const onPostgres = mode === 'postgres';
  if (onPostgres && !process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL to a PostgreSQL database in which tests may create schemas.');
  }
  return {
    resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
    test: {
      // Component tests, `*.test.tsx`, run under Jest with Expo's phone presets.
      include: [`{server,mobile${onPostgres ? '' : ',domain'}}/**/*.test.ts`],
      testTimeout: 120_000,
      hookTimeout: 120_000,
    },
  };
});

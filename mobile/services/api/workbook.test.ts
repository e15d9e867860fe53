import { startTestServer } from '@cbhi/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createHttp } from './http';
import { createSupervisorApi } from './supervisor';
import { workbookSchema } from './workbook';

test('a download is the workbook, or else the refusal in its own words', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const http = createHttp(server.url, async () => true);
  const download = (token) => createSupervisorApi(http, token).downloadReport({ month: '2019-04' });
  const bytes = await download(await server.token('supervisor'));
  expect(Buffer.from(bytes).includes('xl/workbook.xml')).toBe(true);
  await expect(download('ended')).rejects.toMatchObject({ problem: 'unauthorized' });
});

test("a carrier's page is not taken for a workbook", () => {
  expect(workbookSchema.safeParse(Buffer.from('<html>Top up</html>')).success).toBe(false);
});

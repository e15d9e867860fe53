import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@cbhi/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer, TEST_START } from '../testing';
import { scratchFolder } from '../testing/folders';
import { makeDailyBackup } from '.';

async function setUp(folder = scratchFolder()) {
  const { db, close } = await startTestServer();
  onTestFinished(close);
  const writeEmpty = async (file) => writeFileSync(file, '');
  const on = (day, write = writeEmpty) =>
    makeDailyBackup(db, { folder, kept: 3, write }, TEST_START + day * DAY_MS);
  const days = () => readdirSync(folder).map((name) => name.slice(-17, -7));
  return { folder, on, days };
}

test('one is made a day, and the newest are kept', async () => {
  const { on, days } = await setUp();
  for (const day of [0, 0, 1, 2, 2, 40]) await on(day);
  expect(days()).toEqual(['2027-01-07', '2027-01-08', '2027-02-15']);
});

test.each([-730, 730])('one made under a clock wrong by %d days takes its turn', async (error) => {
  const { on, days } = await setUp();
  for (const day of [0, 1, 2 + error, 2]) await on(day);
  expect(days()).toEqual(['2027-01-07', expect.stringMatching(/^202[59]/), '2027-01-08']);
  for (const day of [3, 4]) await on(day);
  expect(days()).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
});

test('one that is cut off deletes none, and its remains go with the next', async () => {
  const { on, days } = await setUp();
  for (const day of [0, 1, 2]) await on(day);
  const cutOff = async (file) => {
    writeFileSync(`${file}.1234.partial`, '');
    throw new Error('killed');
  };
  await expect(on(3, cutOff)).rejects.toThrow('killed');
  expect(days()).toContain('2027-01-06');
  await on(3);
  expect(days()).toEqual(['2027-01-07', '2027-01-08', '2027-01-09']);
});

test("other files in the folder stay, another installation's backups among them", async () => {
  const theirs = await setUp();
  await theirs.on(0);
  writeFileSync(join(theirs.folder, 'cbhi-2026-12-31.sqlite'), '');
  const { on, days } = await setUp(theirs.folder);
  for (const day of [1, 2, 3, 4]) await on(day);
  expect(days().sort()).toEqual([
    '2026-12-31',
    '2027-01-06',
    '2027-01-08',
    '2027-01-09',
    '2027-01-10',
  ]);
});

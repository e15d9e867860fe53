import { randomUUID } from 'node:crypto';
import { addisDay } from '@cbhi/domain';
import { createSamplePeople, paidEnrollmentItem } from '@cbhi/domain/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db';
import { call, createScratchDatabase, seedDatabase } from '../testing';
import { spawnServer } from '../testing/process';
import { openSession } from '../users';

const KILLS = Number(process.env.CBHI_TEST_KILLS ?? 5);
const PHONES = 8;
const BATCH = 5;

test(
  `${KILLS} kills under load lose no acknowledged item`,
  { timeout: KILLS * 30_000 },
  async ({ annotate }) => {
    const { target, drop } = await createScratchDatabase();
    onTestFinished(drop);
    const setup = await openDatabase(target);
    const { period, kebeleIds, userIds } = await seedDatabase(setup, Date.now());
    const { accessToken: token } = await openSession(setup, userIds.officer, Date.now());
    // With no other connection open, each start has to recover the database by itself.
    await setup.destroy();

    const people = createSamplePeople(1, addisDay(Date.now()));
    const terms = { newId: randomUUID, kebeleId: kebeleIds[0], period, capturedAt: Date.now() };
    const capture = () =>
      Array.from({ length: BATCH }, () =>
        paidEnrollmentItem({ ...terms, receiptNumber: randomUUID(), head: people.household(1)[0] }),
      );
    const phones = Array.from({ length: PHONES }, () => ({ items: capture() }));
    const acknowledged = new Map();
    let cutOff = 0;

    // An acknowledged item is never sent again, so nothing could hide its loss.
    const push = async (url, phone) => {
      const { items } = phone;
      const reply = await call(`${url}/sync`, 'POST', { token, body: { items } }).catch(() => null);
      if (!reply) return false;
      expect(reply.body.results).toMatchObject(items.map(({ id }) => ({ id, state: 'synced' })));
      items.forEach(({ recordId }, n) =>
        acknowledged.set(recordId, reply.body.results[n].householdNumber),
      );
      phone.items = capture();
      return true;
    };

    for (let kill = 0; kill < KILLS; kill++) {
      const server = await spawnServer(target);
      onTestFinished(server.kill);
      // The kill follows a different number of replies, by a different delay, each time.
      let repliesLeft = 5 + ((kill * 7) % 16);
      await Promise.all(
        phones.map(async (phone) => {
          while (await push(server.url, phone)) {
            if (--repliesLeft === 0) setTimeout(server.kill, (kill * 3) % 20);
          }
          cutOff++;
        }),
      );
      expect(repliesLeft).toBeLessThanOrEqual(0);
      await server.kill();
    }

    const last = await spawnServer(target);
    onTestFinished(last.kill);
    for (const phone of phones) expect(await push(last.url, phone)).toBe(true);
    await last.kill();

    const db = await openDatabase(target);
    onTestFinished(() => db.destroy());
    const stored = await db.selectFrom('households').select(['id', 'householdNumber']).execute();
    expect(new Map(stored.map((row) => [row.id, row.householdNumber]))).toEqual(acknowledged);
    expect(new Set(acknowledged.values()).size).toBe(acknowledged.size);
    for (const table of ['members', 'memberships', 'payments'] as const) {
      const owners = await db.selectFrom(table).select('householdId').execute();
      expect(owners.map((row) => row.householdId).sort()).toEqual([...acknowledged.keys()].sort());
    }
    await annotate(`${acknowledged.size} items acknowledged, ${cutOff} requests cut off`);
  },
);

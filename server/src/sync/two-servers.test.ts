import { randomUUID } from 'node:crypto';
import { addisDay, unpackHouseholds } from '@cbhi/domain';
import { createSamplePeople, paidEnrollmentItem } from '@cbhi/domain/testing';
import { expect, onTestFinished, test } from 'vitest';
import { call, startTestServer } from '../testing';
import { spawnServer } from '../testing/process';

const PHONES = 50;
const ROUNDS = 6;
const OWN_RECEIPTS = 3;

test.skipIf(!process.env.DATABASE_URL)(
  'two servers and 50 phones issue no number twice, accept no receipt twice and skip no row',
  async () => {
    const office = await startTestServer({ startAt: Date.now() });
    onTestFinished(() => office.close());
    const start = async () => {
      const server = await spawnServer(office.target);
      onTestFinished(server.kill);
      return server.url;
    };
    const urls = await Promise.all([start(), start()]);
    const people = createSamplePeople(1, addisDay(Date.now()));
    const accepted = [];

    const ask = async (server, method, path, options) => {
      const { status, body } = await call(urls[server % 2] + path, method, options);
      expect(status).toBe(200);
      return body;
    };
    const pull = async (phone, server) => {
      for (let more = true; more;) {
        const query = new URLSearchParams({ kebele: phone.kebeleId, since: phone.cursor });
        const page = await ask(server, 'GET', `/households?${query}`, { token: phone.token });
        phone.pulled.push(...unpackHouseholds(page.households).map(({ id }) => id));
        phone.cursor = page.cursor;
        more = page.more;
      }
    };
    const work = async (phone, place) => {
      const { token, kebeleId } = phone;
      const terms = { newId: randomUUID, kebeleId, period: office.period, capturedAt: Date.now() };
      for (let round = 0; round < ROUNDS; round++) {
        const own = Array.from({ length: OWN_RECEIPTS }, () => randomUUID());
        const items = [`shared ${round}`, ...own].map((receiptNumber) =>
          paidEnrollmentItem({ ...terms, receiptNumber, head: people.household(1)[0] }),
        );
        // Each batch reaches both servers at once, as a retry after a timeout can.
        const push = (server) => ask(server, 'POST', '/sync', { token, body: { items } });
        const [one, other] = await Promise.all([push(0), push(1), pull(phone, place + round)]);
        expect(other.results).toEqual(one.results);
        one.results.forEach(({ error, householdNumber }, n) => {
          if (error) expect([n, error]).toEqual([0, 'receipt_used']);
          else accepted.push({ id: items[n].recordId, kebeleId, householdNumber });
        });
      }
    };

    const phones = await Promise.all(
      Array.from({ length: PHONES }, async (_, n) => ({
        token: await office.token(n % 2 ? 'officer2' : 'officer'),
        kebeleId: office.kebeleIds[n % 2],
        cursor: '',
        pulled: [],
      })),
    );
    await Promise.all(phones.map(work));
    await Promise.all(phones.map(pull));

    const expected = ROUNDS * (PHONES * OWN_RECEIPTS + 1);
    expect(accepted).toHaveLength(expected);
    expect(new Set(accepted.map((one) => one.householdNumber)).size).toBe(expected);
    const payments = await office.db.selectFrom('payments').select('receiptKey').execute();
    expect(payments).toHaveLength(expected);
    expect(new Set(payments.map((row) => row.receiptKey)).size).toBe(expected);
    for (const { kebeleId, pulled } of phones) {
      const inKebele = accepted.filter((one) => one.kebeleId === kebeleId);
      expect(pulled.sort()).toEqual(inKebele.map(({ id }) => id).sort());
    }
  },
);

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { listIndigentCases } from '../oversight/indigent-cases';
import { loadIndigentEntries } from '../reference';
import { startOffice } from '../testing/command-line';
import { enrollment, push } from '../testing/items';

const LIST = ['L-1,አበበች ከበደ,Ambo Mesk,Gote 2', 'L-2,Tola Gidey,K1,', 'L-3,Hana Girma,bachima,'];

async function setUp() {
  const { server, folder, cbhi } = await startOffice();
  const importList = (rows, options = '') => {
    writeFileSync(join(folder, 'list.csv'), ['Reference,Name,Kebele,Village', ...rows].join('\n'));
    return cbhi(`import indigent list.csv --period ${server.period.id} ${options}`.trim());
  };
  const references = async () =>
    (await loadIndigentEntries(server.db, server.period)).map((entry) => entry.reference);
  const sync = async (username, body) =>
    (await server.call('POST', '/sync', { token: await server.token(username), body })).body;
  return { server, importList, references, sync };
}

test("a phone gets its own kebeles' entries once, and an idle sync carries none", async () => {
  const { server, importList, sync } = await setUp();
  const before = await sync('officer', { items: [], revision: 0 });
  expect(before.reference.indigentLists).toEqual([]);
  expect((await importList(LIST)).out).toContain('Imported 3 families (3 new');

  const { reference, revision } = await sync('officer', { items: [], revision: before.revision });
  const kebeleId = server.kebeleIds[0];
  expect(reference.indigentLists).toEqual([
    {
      periodId: server.period.id,
      entries: [
        { reference: 'L-1', headName: 'አበበች ከበደ', village: 'Gote 2', kebeleId },
        { reference: 'L-2', headName: 'Tola Gidey', village: 'Ambo Mesk', kebeleId },
      ],
    },
  ]);
  expect((await importList(LIST)).out).toContain('(0 new, 0 changed, 3 unchanged)');
  expect(JSON.stringify(await sync('officer', { items: [], revision })).length).toBeLessThan(300);
});

test('a later file adds and corrects, and only --replace removes', async () => {
  const { importList, references } = await setUp();
  await importList(LIST);
  const later = ['l-2,Tola Gidey Bikila,K1,', 'L-4,Sara Teka,K2,'];
  expect((await importList(later, '--replace --dry-run')).out).toContain('Removed: 2');
  expect((await importList(later)).out).toContain('(1 new, 1 changed, 0 unchanged). Removed: 0');
  expect(await references()).toEqual(['L-1', 'l-2', 'L-3', 'L-4']);
  expect((await importList([...later, 'L-1,,K1,'], '--replace')).err).toContain('Mend them first');
  await importList(later, '--replace');
  expect(await references()).toEqual(['l-2', 'L-4']);
});

test('rows that cannot be trusted are left out, and named', async () => {
  const { importList, references } = await setUp();
  await importList(LIST);
  const rows = [
    'L-5,Sara Teka,K1,',
    'L-5,Abel Teka,K2,',
    ',Abel,K1,',
    'L-1,Abel,K2,',
    'L-6,Abel,Wenz Dar,',
  ];
  const { out } = await importList(rows);
  expect(out).toMatch(/row 3: row 2 has the same reference.*\n.*row 4: no reference/);
  expect(out).toContain('row 5: the list has the reference L-1 in another kebele');
  expect(out).toContain('Wenz Dar,,,1,L-6');
  expect(out).toContain('Rows left out: 4');
  expect(await references()).toEqual(['L-1', 'L-2', 'L-3', 'L-5']);
});

test('references that are off the list or used twice are accepted, and listed for the supervisor', async () => {
  const { server, importList } = await setUp();
  const items = ['L-1', ' l-1', 'L-2', 'L-3', 'L-9'].map((indigentRef) => {
    server.clock.advance(1000);
    const item = enrollment(server);
    Object.assign(item.payload.membership, { type: 'indigent', indigentRef, payment: undefined });
    return item;
  });
  const results = await push(server, await server.token('officer'), items);
  expect(results.map(({ state }) => state)).toEqual(Array(5).fill('synced'));
  const cases = async () =>
    (await listIndigentCases(server.db, server.period)).map(
      ({ kind, uses }) => `${kind} ${uses.map((use) => use.reference)}`,
    );
  expect(await cases()).toEqual(['used_twice L-1,l-1']);

  await importList(LIST);
  expect(await cases()).toEqual(['off_list L-3', 'off_list L-9', 'used_twice L-1,l-1']);
  await server.call('POST', `/memberships/${items[1].payload.membership.id}/cancel`, {
    token: await server.token('supervisor'),
    body: { reason: 'Not on the list' },
  });
  expect(await cases()).toEqual(['off_list L-3', 'off_list L-9']);
});

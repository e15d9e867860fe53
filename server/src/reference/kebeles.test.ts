import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { addKebeles } from '.';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const mecha = { region: 'Amhara', zone: 'West Gojjam', woreda: 'Mecha' };
const revisions = async () =>
  new Map(
    (await server.db.selectFrom('schemes').selectAll().execute()).map((one) => [
      one.id,
      one.revision,
    ]),
  );

describe('adding kebeles', () => {
  it('makes a scheme for each woreda, whose name may repeat across zones', async () => {
    const report = await addKebeles(server.db, [
      { ...mecha, woreda: ' MECHA', zone: 'WestGojjam', code: 'N1', name: 'Same woreda' },
      { ...mecha, zone: 'Awi', code: 'N2', name: 'Another woreda' },
    ]);
    expect(report).toMatchObject({ added: 2, schemesAdded: 1 });
    const { body } = await server.call('GET', '/kebeles', {
      token: await server.token('supervisor'),
    });
    expect(body.kebeles).toMatchObject([{ code: 'K1' }, { code: 'K2' }, { code: 'N1', ...mecha }]);
  });

  it("renames by code, and tells that scheme's phones alone", async () => {
    const before = await revisions();
    expect(await addKebeles(server.db, [{ ...mecha, code: 'K1', name: 'አምቦ መስክ' }])).toMatchObject({
      changed: 1,
    });
    expect(await revisions()).toEqual(
      before.set(server.schemeId, before.get(server.schemeId)! + 1),
    );
    const { body } = await server.call('GET', '/kebeles', { token: await server.token('officer') });
    expect(body.kebeles).toMatchObject([{ id: server.kebeleIds[0], name: 'አምቦ መስክ' }]);
  });

  it("reports a code that is another woreda's, and moves nothing", async () => {
    const row = { ...mecha, woreda: 'Dera', code: 'K1', name: 'Moved' };
    expect(await addKebeles(server.db, [row])).toMatchObject({
      added: 0,
      schemesAdded: 0,
      conflicts: [{ row, owner: mecha }],
    });
  });

  it('moves a kebele out of a mistyped woreda, which has no users', async () => {
    const row = { ...mecha, code: 'N1', name: 'Kudmi' };
    await addKebeles(server.db, [{ ...row, woreda: 'Mecha.' }]);
    expect(await addKebeles(server.db, [row])).toMatchObject({ changed: 1, conflicts: [] });
    const { body } = await server.call('GET', '/kebeles', {
      token: await server.token('supervisor'),
    });
    expect(body.kebeles).toContainEqual(expect.objectContaining(row));
  });

  it('changes nothing the second time', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({
      ...mecha,
      woreda: `Woreda ${index % 100}`,
      code: `C${index}`,
      name: `Kebele ${index}`,
    }));
    expect(await addKebeles(server.db, rows)).toMatchObject({ added: 5000, schemesAdded: 100 });
    const before = await revisions();
    expect(await addKebeles(server.db, rows)).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 5000,
    });
    expect(await revisions()).toEqual(before);
  });
});

import { randomUUID } from 'node:crypto';
import { ITEM_TYPES } from '@cbhi/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { enrollment, itemNow, push } from '../testing/items';
import { addUser, deactivateUser } from '../users';

const NAME = 'Zewditu Kassahun';
const HEAD = { fullName: NAME, sex: 'F', dateOfBirth: '1990-03-01', relationship: 'head' };
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const RECORD_TABLES = [
  'kebeles',
  'users',
  'assignments',
  'periodVersions',
  'households',
  'members',
  'memberships',
  'payments',
  'refunds',
  'handovers',
  'eligibleHouseholds',
  'changeLog',
  'checks',
  'duplicateFlags',
  'photos',
];

let server, real, unreal, officer, supervisor, intruders;

const requests = (ids) => ({
  'GET /kebeles': ['/kebeles'],
  'GET /periods': [`/periods?kebele=${ids.kebele}`],
  'GET /officers': ['/officers'],
  'GET /households': [`/households?kebele=${ids.kebele}`],
  'GET /households/:number': [`/households/${ids.number}`],
  'GET /photos/:memberId': [`/photos/${ids.member}`],
  'GET /duplicate-flags': ['/duplicate-flags'],
  'GET /server-status': ['/server-status'],
  'GET /cards': [`/cards?number=${ids.number}`],
  'GET /held-items': ['/held-items'],
  'GET /report': [`/report?period=${ids.period}`],
  'GET /report.xlsx': [`/report.xlsx?period=${ids.period}`],
  'PUT /periods/:id/eligible': [
    `/periods/${ids.period}/eligible`,
    { kebeles: [{ id: ids.kebele, eligible: 600 }] },
  ],
  'GET /periods/:id/totals': [`/periods/${ids.period}/totals`],
  'POST /sync': ['/sync', { items: [], revision: 0, cursors: { [ids.kebele]: '' } }],
  'PUT /photos/:memberId': [`/photos/${ids.member}`, JPEG, { 'content-type': 'image/jpeg' }],
  'POST /duplicate-flags/:id/preview': [`/duplicate-flags/${ids.flag}/preview`, {}],
  'POST /duplicate-flags/:id/resolve': [`/duplicate-flags/${ids.flag}/resolve`, { action: 'keep' }],
  'POST /held-items/:officerId/:itemId/resolve': [
    `/held-items/${ids.officer}/${ids.held}/resolve`,
    { action: 'accept' },
  ],
  'GET /cash': [`/cash?officer=${ids.officer}`],
  'GET /cash/entries': [`/cash/entries?officer=${ids.officer}`],
  'GET /cash/officers': ['/cash/officers'],
  'POST /handovers/:id/confirm': [`/handovers/${ids.handover}/confirm`, {}],
  'POST /payments/:id/correct': [
    `/payments/${ids.payment}/correct`,
    { amount: '9', reason: 'Slip' },
  ],
  'POST /held-items/resolve': [
    '/held-items/resolve',
    { items: [{ officerId: ids.officer, id: ids.held }], decision: { action: 'accept' } },
  ],
  'GET /households/:id/history': [`/households/${ids.household}/history`],
  'GET /checks': ['/checks'],
  'POST /checks/seen': ['/checks/seen', { ids: [ids.check.slice(0, 22)] }],
  'POST /payments/:id/void': [`/payments/${ids.payment}/void`, { reason: 'Wrong family' }],
  'POST /memberships/:id/reprice': [
    `/memberships/${ids.membership}/reprice`,
    { type: 'indigent', indigentRef: 'I-1', reason: 'Listed' },
  ],
  'POST /memberships/:id/cancel': [`/memberships/${ids.membership}/cancel`, { reason: 'Moved' }],
  'POST /households/:id/move': [`/households/${ids.household}/move`, { kebeleId: ids.kebele }],
  'POST /households/:id/transfer': [
    `/households/${ids.household}/transfer`,
    { members: [{ memberId: ids.member, relationship: 'head' }], newHeadId: ids.child },
  ],
  'PUT /periods': ['/periods', { id: ids.period, premiumPerHousehold: '1.00' }],
  'PUT /periods/:id': [`/periods/${ids.period}`, { status: 'closed' }],
  'PUT /assignments': ['/assignments', { userId: ids.officer, kebeleIds: [] }],
  'POST /officers/:id/deactivate': [`/officers/${ids.officer}/deactivate`, {}],
  'POST /officers/:id/reactivate': [`/officers/${ids.officer}/reactivate`, {}],
  'POST /officers/:id/reset-password': [`/officers/${ids.officer}/reset-password`, {}],
  'POST /officers': ['/officers', { username: 'new', displayName: 'New', kebeleIds: [ids.kebele] }],
  // These two name no record, and act only on the caller's own scheme and sign-in.
  'POST /periods': [
    '/periods',
    {
      windowStart: '2031-01-01',
      windowEnd: '2031-02-01',
      coverageStart: '2031-01-01',
      coverageEnd: '2031-12-31',
      premiumPerHousehold: '1',
    },
  ],
  'POST /auth/revoke': ['/auth/revoke', {}],
});

const handover = () => itemNow(server, 'handover', randomUUID(), { amount: '5', reference: 'S-1' });

const items = (ids) => ({
  enroll: enrollment(server, { kebeleId: ids.kebele }),
  renew: itemNow(server, 'renew', randomUUID(), {
    householdId: ids.household,
    periodId: ids.period,
    periodVersion: 1,
    type: 'paying',
  }),
  pay: itemNow(server, 'pay', randomUUID(), {
    membershipId: ids.membership,
    receiptNumber: 'R-9',
    amount: '5',
  }),
  addMember: itemNow(server, 'addMember', ids.child, {
    householdId: ids.household,
    fullName: 'Abel Girma',
    sex: 'M',
    dateOfBirth: '2020-01-01',
    relationship: 'child',
  }),
  updateMember: itemNow(server, 'updateMember', ids.member, {
    changes: { fullName: { to: 'Someone Else' } },
  }),
  removeMember: itemNow(server, 'removeMember', ids.member, { reason: 'died' }),
  updateHousehold: itemNow(server, 'updateHousehold', ids.household, {
    changes: { village: { to: 'Elsewhere' } },
  }),
  refund: itemNow(server, 'refund', randomUUID(), { membershipId: ids.membership, amount: '5' }),
  restoreMember: itemNow(server, 'restoreMember', ids.member, {}),
  changeHead: itemNow(server, 'changeHead', ids.member, {}),
  handover: handover(),
  discard: itemNow(server, 'discard', ids.refused, {}),
});

function send(route, ids, token) {
  const [path, body, headers] = requests(ids)[route];
  return server.call(route.split(' ')[0], path, { token, body, headers });
}

async function records() {
  const rowsOf = (table) =>
    server.db.selectFrom(table).selectAll().where('schemeId', '=', server.schemeId);
  const tables = RECORD_TABLES.map((table) => rowsOf(table).execute());
  return Promise.all([
    ...tables,
    rowsOf('syncItems').where('userId', '=', server.userIds.officer).execute(),
  ]);
}

const guardedRoutes = () =>
  server.app.routeTable
    // A clinic's routes take no user's token, and fhir.test.ts tries them.
    .filter(({ access }) => access !== 'public' && access !== 'clinic')
    .map(({ method, url }) => `${method} ${url}`);

beforeAll(async () => {
  server = await startTestServer();
  officer = await server.token('officer');
  supervisor = await server.token('supervisor');
  const first = enrollment(server, { head: HEAD, receiptNumber: 'R-1' });
  first.payload.membership.payment.method = 'bank';
  const refused = enrollment(server, { head: HEAD, receiptNumber: 'R-1' });
  const held = enrollment(server, { head: HEAD, capturedAt: 0 });
  const handed = handover();
  const [{ householdNumber }] = await push(server, officer, [
    first,
    enrollment(server, { head: HEAD }),
    refused,
    held,
    handed,
  ]);
  real = {
    kebele: server.kebeleIds[0],
    period: server.period.id,
    officer: server.userIds.officer,
    number: householdNumber,
    household: first.recordId,
    member: first.payload.members[0].id,
    child: randomUUID(),
    membership: first.payload.membership.id,
    payment: first.payload.membership.payment.id,
    flag: (await server.db.selectFrom('duplicateFlags').select('id').executeTakeFirstOrThrow()).id,
    held: held.id,
    check: (await server.db.selectFrom('checks').select('id').executeTakeFirstOrThrow()).id,
    handover: handed.recordId,
    refused: refused.id,
  };
  unreal = {
    ...Object.fromEntries(Object.keys(real).map((key) => [key, randomUUID()])),
    number: 'H-999999',
  };
  await send('PUT /photos/:memberId', real, officer);

  const leaver = {
    schemeId: server.schemeId,
    username: 'leaver',
    displayName: 'Leaver',
    role: 'officer',
    password: 'long enough',
    kebeleIds: [real.kebele],
  };
  const leaverId = await addUser(server.db, leaver, server.clock.now());
  const leaverToken = await server.token('leaver');
  await deactivateUser(server.db, leaverId, server.clock.now());
  intruders = {
    stranger: () => server.token('officer2'),
    outsider: () => server.token('otherSupervisor'),
    deactivated: async () => leaverToken,
    nobody: async () => undefined,
  };
});
afterAll(() => server.close());

test('every guarded route and every item type has an attempt here', () => {
  expect(guardedRoutes().sort()).toEqual(Object.keys(requests(real)).sort());
  expect(ITEM_TYPES.map((type) => type.kind).sort()).toEqual(Object.keys(items(real)).sort());
});

test('only the sign-in, the health check, the description and the web app are public', () => {
  const open = server.app.routeTable.filter(({ access }) => access === 'public');
  expect(
    open
      .map(({ url }) => url)
      .filter(
        (url) => !/^\/(auth\/(?!revoke)|fhir\/metadata$|health$|openapi\.json$|app|$)/.test(url),
      ),
  ).toEqual([]);
});

describe.each([
  ['an officer never assigned to the kebele', 'stranger'],
  ['a supervisor of another scheme', 'outsider'],
  ['a deactivated user', 'deactivated'],
  ['nobody', 'nobody'],
])('%s', (_title, who) => {
  test('changes no record and learns nothing through any route', async () => {
    const before = await records();
    const secrets = [NAME, real.number, real.kebele, real.household, real.member, real.officer];
    for (const route of guardedRoutes().filter(
      (one) => one !== 'POST /periods' || who !== 'outsider',
    )) {
      const reply = await send(route, real, await intruders[who]());
      const blind = await send(route, unreal, await intruders[who]());
      expect({ route, status: reply.status, body: reply.body }).toEqual({
        route,
        status: blind.status,
        body: blind.body,
      });
      expect(reply.status, route).toBeLessThan(500);
      for (const secret of secrets) expect(JSON.stringify(reply.body), route).not.toContain(secret);
    }
    expect(await records()).toEqual(before);
  });

  test('changes no record and learns nothing through any item', async () => {
    const before = await records();
    const answerTo = async (item) => {
      const { status, body } = await server.call('POST', '/sync', {
        token: await intruders[who](),
        body: { items: [item] },
      });
      return { status, ...body.results?.[0], id: undefined };
    };
    // A hand-over names no record, and changes only its sender's own book.
    for (const { kind } of ITEM_TYPES.filter((type) => type.kind !== 'handover')) {
      const answer = await answerTo(items(real)[kind]);
      expect(answer, kind).toEqual(await answerTo(items(unreal)[kind]));
      if (kind !== 'discard') expect(answer.state, kind).not.toBe('synced');
    }
    expect(await records()).toEqual(before);
  });
});

test('an officer is refused every supervisor route in their own scheme', async () => {
  for (const { method, url } of server.app.routeTable.filter(
    ({ access }) => access === 'supervisor',
  )) {
    expect((await send(`${method} ${url}`, real, officer)).status, url).toBe(403);
  }
});

test('the same attempts succeed for those who may make them, so they were well formed', async () => {
  const results = await push(server, officer, Object.values(items(real)));
  expect(results.map((result) => result.error ?? result.state)).toEqual([
    'synced',
    'already_enrolled',
    'synced',
    'synced',
    'synced',
    'new_head_required',
    'synced',
    'synced',
    'synced',
    'synced',
    'synced',
    'synced',
  ]);
  for (const route of Object.keys(requests(real)))
    expect((await send(route, real, supervisor)).status, route).toBe(200);
});

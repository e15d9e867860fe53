import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  makeItem,
  startOfAddisDay,
  toInstant,
  type ItemResult,
  type MemberDetails,
  type Period,
  type SyncItem,
} from '@cbhi/domain';
import type { TestServer, TestUser } from '@cbhi/server/testing';

export interface HouseholdSeed {
  head?: Partial<MemberDetails>;
  dependents?: Partial<MemberDetails>[];
  village?: string;
  cardNumber?: string;
  receiptNumber?: string;
  /** In birr, as on the wire. "0.00" records no payment. */
  amount?: string;
  /** Makes the membership indigent. */
  indigentRef?: string;
  band?: string;
  /** Enrolled in last year's period, and so due for renewal. */
  lastYear?: boolean;
  by?: Extract<TestUser, 'officer' | 'officer2'>;
}

export interface SeededHousehold {
  id: string;
  householdNumber: string;
  membershipId: string;
  /** The head's comes first. */
  memberIds: string[];
}

const HEAD = {
  fullName: 'Almaz Tesfaye',
  sex: 'F',
  dateOfBirth: '1990-03-15',
  relationship: 'head',
} as const;
const CHILD = {
  fullName: 'Dawit Kebede',
  sex: 'M',
  dateOfBirth: '2015-06-01',
  relationship: 'child',
} as const;

async function send(server: TestServer, username: TestUser, item: SyncItem): Promise<string> {
  const { body } = await server.call<{ results?: ItemResult[] }>('POST', '/sync', {
    token: await server.token(username),
    body: { items: [item] },
  });
  const number = body.results?.[0]?.householdNumber;
  if (!number) throw new Error(`The server refused the seed: ${JSON.stringify(body)}`);
  return number;
}

/** Returns the period as it stands after the change. */
export async function changePeriod(
  server: TestServer,
  periodId: string,
  changes: Record<string, unknown>,
): Promise<Pick<Period, 'id' | 'version'>> {
  const { body } = await server.call<{ period?: Period }>('PUT', `/periods/${periodId}`, {
    token: await server.token('supervisor'),
    body: changes,
  });
  if (!body.period) throw new Error(`The server refused the change: ${JSON.stringify(body)}`);
  return body.period;
}

async function enroll(
  server: TestServer,
  seed: HouseholdSeed,
  period: Pick<Period, 'id' | 'version'>,
): Promise<SeededHousehold> {
  const { by = 'officer', amount = '250.00', indigentRef, village = 'Addis Amba' } = seed;
  const [id, membershipId] = [randomUUID(), randomUUID()];
  const members = [
    { ...HEAD, ...seed.head },
    ...(seed.dependents ?? []).map((dependent) => ({ ...CHILD, ...dependent })),
  ].map((member) => ({ ...member, id: randomUUID() }));
  const receiptNumber = seed.receiptNumber ?? `S-${id.slice(0, 8)}`;
  const payment = Number(amount) > 0 ? { id: randomUUID(), receiptNumber, amount } : null;
  const item = makeItem('enroll', {
    id: randomUUID(),
    recordId: id,
    payload: {
      capturedAt: toInstant(server.clock.now()),
      kebeleId: server.kebeleIds[by === 'officer' ? 0 : 1],
      temporaryNumber: `T-${id.slice(0, 8)}`,
      village,
      cardNumber: seed.cardNumber,
      members,
      membership: {
        id: membershipId,
        periodId: period.id,
        periodVersion: period.version,
        ...(indigentRef
          ? { type: 'indigent', indigentRef }
          : { type: 'paying', payment, band: seed.band }),
      },
    },
  });
  const householdNumber = await send(server, by, item);
  return { id, householdNumber, membershipId, memberIds: members.map((member) => member.id) };
}

/** Enrolls a household through `POST /sync`, as another phone would. Call it before signing in. */
export async function seedHousehold(
  server: TestServer,
  seed: HouseholdSeed = {},
): Promise<SeededHousehold> {
  if (!seed.lastYear) return enroll(server, seed, server.period);
  const now = server.clock.now();
  const { id, windowStart } = server.lastPeriod;
  server.clock.set(startOfAddisDay(windowStart) + DAY_MS);
  const household = await enroll(server, seed, await changePeriod(server, id, { status: 'open' }));
  await changePeriod(server, id, { status: 'closed' });
  server.clock.set(now);
  return household;
}

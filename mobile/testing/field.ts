import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ApiError, type ApiClient, type Household, type Member } from '@cbhi/domain';
import { startTestServer, type TestServer } from '@cbhi/server/testing';
import { onTestFinished } from 'vitest';
import { createHttp } from '../services/api/http';
import { createApiClient } from '../services/api/officer';
import { createSupervisorApi, type SupervisorApi } from '../services/api/supervisor';
import { enrollHousehold, type EnrollmentInput } from '../services/capture/enrollHousehold';
import { updateMember, type MemberUpdate } from '../services/capture/updateMember';
import { searchHouseholds } from '../services/queries/search';
import { enrollmentInput, startPhone, type Phone } from './phone';

export interface Field {
  server: TestServer;
  /** The officer's, after its first sync. */
  phone: Phone;
  kebeleId: string;
  supervisor(): Promise<SupervisorApi>;
  /** A phone of the second officer, who is moved to the same kebele. */
  colleague(): Promise<Phone>;
}

const alwaysOnline = async (): Promise<boolean> => true;

/** A real server and a phone, which last for the running test. */
export async function startField(): Promise<Field> {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [kebeleId] = server.kebeleIds;
  const supervisor = async (): Promise<SupervisorApi> =>
    createSupervisorApi(createHttp(server.url, alwaysOnline), await server.token('supervisor'));
  const colleague = async (): Promise<Phone> => {
    await (await supervisor()).assign(server.userIds.officer2, [kebeleId]);
    return startPhone(server, 'officer2');
  };
  return { server, phone: await startPhone(server), kebeleId, supervisor, colleague };
}

/** Enrolls a household in the phone's first kebele. */
export async function enroll(
  phone: Phone,
  overrides: Partial<EnrollmentInput> = {},
): Promise<Household> {
  const [kebeleId = ''] = (await phone.state()).profile.kebeleIds;
  return enrollHousehold(phone, enrollmentInput(kebeleId, overrides));
}

export function editHead(
  phone: Phone,
  { id, members }: Household,
  details: MemberUpdate['details'],
): Promise<Household> {
  return updateMember(phone, { householdId: id, memberId: (members[0] as Member).id, details });
}

/** What Find shows. */
export async function find(phone: Phone, typed = '', kebeleIds?: string[]): Promise<Household[]> {
  const scope = kebeleIds ?? (await phone.state()).profile.kebeleIds;
  return (await searchHouseholds(phone, { typed, kebeleIds: scope, limit: 5000 })).households;
}

/** Each queue entry's error, or its state when it has none. */
export async function verdicts(phone: Phone): Promise<string[]> {
  return (await phone.queue()).map((entry) => entry.error ?? entry.state);
}

/** One sync over a line that misbehaves in these calls. */
export async function syncThrough(
  phone: Phone,
  faults: (real: ApiClient) => Partial<ApiClient>,
): ReturnType<Phone['sync']> {
  const real = phone.api;
  phone.api = { ...real, ...faults(real) };
  try {
    return await phone.sync();
  } finally {
    phone.api = real;
  }
}

export function losingTheReply(real: ApiClient): Partial<ApiClient> {
  return {
    sync: async (token, request) => {
      await real.sync(token, request);
      throw new ApiError('network_error');
    },
  };
}

/** The app's own client, talking to something in the server's place, such as a carrier's proxy. */
export async function clientOf(answer: RequestListener, timeout?: number): Promise<ApiClient> {
  const proxy = createServer(answer);
  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    proxy.close();
    proxy.closeAllConnections();
  });
  const { port } = proxy.address() as AddressInfo;
  return createApiClient(
    createHttp(`http://127.0.0.1:${port}`, alwaysOnline, { silenceMs: timeout }),
  );
}

export function clientAnswered(status: number, headers = {}, body = ''): Promise<ApiClient> {
  return clientOf((request, response) => {
    request.resume().on('end', () => response.writeHead(status, headers).end(body));
  });
}

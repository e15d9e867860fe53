import { randomUUID } from 'node:crypto';
import type { DuplicateFlag, FlagResolution, MemberInput } from '@cbhi/domain';
import type { TestReply, TestServer } from './index';
import { enrollment, push } from './items';

type Person = Pick<MemberInput, 'fullName' | 'sex' | 'dateOfBirth' | 'relationship'>;

export const FAMILY: Person[] = [
  { fullName: 'Kebede Alemu Kassa', sex: 'M', dateOfBirth: '1985-03-01', relationship: 'head' },
  { fullName: 'Almaz Tesfaye Girma', sex: 'F', dateOfBirth: '1990-06-15', relationship: 'spouse' },
  { fullName: 'Dawit Kebede Alemu', sex: 'M', dateOfBirth: '2015-09-20', relationship: 'child' },
  { fullName: 'Hana Kebede Alemu', sex: 'F', dateOfBirth: '2021-01-05', relationship: 'child' },
];

/** A household of one, who is like nobody with another number. */
export function stranger(number: number): Person[] {
  const dateOfBirth = `${1950 + number * 3}-05-05`;
  return [{ fullName: 'Tolosa Gemechu', sex: 'M', dateOfBirth, relationship: 'head' }];
}

/** Enrolls and pays for a family, as the officer of the first or the second kebele. */
export async function enrollFamily(
  server: TestServer,
  kebele: 0 | 1,
  people: Person[],
  details: { cardNumber?: string } = {},
): Promise<{ id: string; number: string; memberIds: string[] }> {
  const item = enrollment(server, { kebeleId: server.kebeleIds[kebele] });
  const members = people.map((person) => ({ id: randomUUID(), ...person }));
  const token = await server.token(kebele === 0 ? 'officer' : 'officer2');
  const payload = { ...item.payload, ...details, members };
  const [result] = await push(server, token, [{ ...item, payload }]);
  if (!result?.householdNumber) throw new Error(`The family was refused: ${result?.error}`);
  return {
    id: item.recordId,
    number: result.householdNumber,
    memberIds: members.map(({ id }) => id),
  };
}

export async function listFlags(server: TestServer): Promise<DuplicateFlag[]> {
  const token = await server.token('supervisor');
  return (await server.call<{ flags: DuplicateFlag[] }>('GET', '/duplicate-flags', { token })).body
    .flags;
}

export async function resolveFlag(
  server: TestServer,
  flagId: string,
  body: FlagResolution,
): Promise<TestReply<Record<string, unknown>>> {
  const token = await server.token('supervisor');
  return server.call('POST', `/duplicate-flags/${flagId}/resolve`, { token, body });
}

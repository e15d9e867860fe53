import { randomUUID } from 'node:crypto';
import {
  makeItem,
  toInstant,
  type ActionKind,
  type HouseholdRecord,
  type ItemResult,
  type SyncItem,
} from '@cbhi/domain';
import { paidEnrollmentItem, type EnrollmentTerms } from '@cbhi/domain/testing';
import type { TestServer } from './index';

export function enrollment(
  server: TestServer,
  terms: Partial<EnrollmentTerms> = {},
): SyncItem<'enroll'> {
  return paidEnrollmentItem({
    newId: randomUUID,
    kebeleId: server.kebeleIds[0],
    period: server.period,
    capturedAt: server.clock.now(),
    receiptNumber: `R-${randomUUID().slice(0, 8)}`,
    ...terms,
  });
}

/** Any other item, captured now. The payload is not checked, so that tests can send a wrong one. */
export function itemNow(
  server: TestServer,
  kind: ActionKind,
  recordId: string,
  payload: object,
): SyncItem {
  const captured = { capturedAt: toInstant(server.clock.now()), ...payload };
  return makeItem(kind, { id: randomUUID(), recordId, payload: captured } as SyncItem);
}

export async function push(
  server: TestServer,
  token: string,
  items: unknown[],
): Promise<ItemResult[]> {
  const { status, body } = await server.call<{ results: ItemResult[] }>('POST', '/sync', {
    token,
    body: { items },
  });
  if (status !== 200) throw new Error(`POST /sync answered ${status}`);
  return body.results;
}

/** In its wire form: amounts are strings. */
export async function fetchHousehold(
  server: TestServer,
  token: string,
  number: string,
): Promise<HouseholdRecord> {
  return (
    await server.call<{ household: HouseholdRecord }>('GET', `/households/${number}`, { token })
  ).body.household;
}

import type { HeldDecision, ItemResult, SyncItem, Totals, UnacceptedItem } from '@cbhi/domain';
import type { TestReply, TestServer } from './index';
import { push } from './items';

/** Sends as a new sign-in, so that it also works after a restore. */
export async function pushAs(
  server: TestServer,
  username: string,
  ...items: unknown[]
): Promise<ItemResult[]> {
  return push(server, await server.token(username), items);
}

export function outcomesOf(results: ItemResult[]): string[] {
  return results.map((result) => result.error ?? result.state);
}

export async function supervise<Body>(
  server: TestServer,
  method: string,
  path: string,
  body?: object,
): Promise<TestReply<Body>> {
  return server.call<Body>(method, path, { token: await server.token('supervisor'), body });
}

export function decide(
  server: TestServer,
  item: Pick<SyncItem, 'id'>,
  decision: HeldDecision = { action: 'accept' },
): Promise<TestReply<unknown>> {
  const path = `/held-items/${server.userIds.officer}/${item.id}/resolve`;
  return supervise(server, 'POST', path, decision);
}

/** In its wire form: amounts are strings. */
export async function unacceptedCash(server: TestServer): Promise<UnacceptedItem[]> {
  const path = `/periods/${server.period.id}/totals`;
  return (await supervise<Totals>(server, 'GET', path)).body.unacceptedCash;
}

import { ApiError, type PageReply } from '@cbhi/domain';
import { readFacts } from '../database/facts';
import { receive } from './inbox';
import type { Link } from './link';

/** Pulls a kebele's remaining pages. Each travels while the one before it is being stored. */
export async function pullKebele({ device, api, token }: Link, kebeleId: string): Promise<void> {
  const { pulls, epoch } = await device.db.read(readFacts);
  let page: PageReply | undefined = await api.pull(token, kebeleId, pulls[kebeleId]?.cursor ?? '');
  while (page) {
    if (page.epoch !== epoch) throw new ApiError('bad_reply');
    const arrival = {
      pages: [{ ...page, kebeleId }],
      currentKebeleIds: page.more ? [] : [kebeleId],
      changedIds: [],
    };
    const next: Promise<PageReply> | undefined = page.more
      ? api.pull(token, kebeleId, page.cursor)
      : undefined;
    const stored = device.db.write(async (sql) =>
      receive(sql, device.userId, await readFacts(sql), arrival),
    );
    // Neither may be left running, or its failure unheard, when the other fails.
    await Promise.allSettled([next, stored]);
    await stored;
    page = await next;
  }
}

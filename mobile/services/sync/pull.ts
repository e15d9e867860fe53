import { ApiError } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import type { Link } from './link';
import { openPage, storePages, type Page } from './storePages';

async function store({ device }: Link, page: Page): Promise<void> {
  const currentKebeleIds = page.more ? [] : [page.kebeleId];
  await device.db.write(async (sql) =>
    storePages(sql, device.userId, await readDeviceState(sql), {
      pages: [page],
      currentKebeleIds,
      changedIds: [],
    }),
  );
}

/** Stores a kebele's first page and pulls the rest. Each travels while the one before it is being stored. */
export async function pullKebele(link: Link, firstPage: Page): Promise<void> {
  const { device, api, token } = link;
  const { epoch } = await device.db.read(readDeviceState);
  let page = firstPage;
  while (page.more) {
    const fetched = api.pull(token, page.kebeleId, page.cursor);
    const stored = store(link, page);
    // Neither may be left running, or its failure unheard, when the other fails.
    await Promise.allSettled([fetched, stored]);
    await stored;
    const next = await fetched;
    if (next.epoch !== epoch) throw new ApiError('bad_reply');
    page = openPage({ ...next, kebeleId: page.kebeleId });
  }
  await store(link, page);
}

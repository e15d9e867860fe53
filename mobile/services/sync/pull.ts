import { ApiError } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import { beginExchange, exchange, type Exchange } from './exchange';
import type { Link } from './link';
import type { Batch } from './outbox';
import { openPage, storePages, type Page } from './storePages';

const NOTHING: Batch = { entries: [], items: [], last: false };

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
async function pullKebele(link: Link, firstPage: Page): Promise<void> {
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

async function pullKebeles(link: Link, firstPages: Page[]): Promise<void> {
  for (const firstPage of firstPages) await pullKebele(link, firstPage);
}

/**
 * Pulls what an exchange left behind. One page of the cash book travels beside the households, which
 * saves a round trip. It is stored after them, since its reply may start a new epoch.
 */
export async function pullTheRest(
  link: Link,
  { behind, moreCash }: Pick<Exchange, 'behind' | 'moreCash'>,
): Promise<void> {
  const households = pullKebeles(link, behind);
  if (!moreCash) return households;
  const cashPage = beginExchange(link, NOTHING);
  await Promise.allSettled([households, cashPage]);
  await households;
  const storeCashPage = await cashPage;
  let stored = await storeCashPage();
  while (stored.moreCash) stored = await exchange(link, NOTHING);
}

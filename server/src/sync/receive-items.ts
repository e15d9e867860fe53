import { refuse, type ItemResult, type Problem } from '@cbhi/domain';
import { isDiskFull, type Database } from '../db';
import { readIncoming, type Incoming } from './incoming';
import { receiveBatch, type Sender } from './receive-batch';

export interface ReceiveOptions {
  /** Nothing is decided by a clock that may be wrong. New work is kept, and waits. */
  clockDoubted?: boolean;
  /** Told of each error that one item caused. Without it, such an error fails the whole batch. */
  onItemError?(error: unknown): void;
}

function failing(incoming: Incoming, problem: Problem): Incoming {
  return { ...incoming, action: refuse(problem) };
}

/**
 * One item that the code cannot handle would otherwise fail its batch at every try, and with it all
 * the work queued behind. If even its failure cannot be stored, the database is at fault, and the
 * error ends the request.
 */
async function receiveEachAlone(
  batch: readonly Incoming[],
  receive: (items: Incoming[]) => Promise<ItemResult[]>,
  onItemError: (error: unknown) => void,
): Promise<ItemResult[]> {
  const results: ItemResult[] = [];
  for (const incoming of batch) {
    const result = await receive([incoming]).catch((error: unknown) => {
      if (isDiskFull(error)) throw error;
      onItemError(error);
      return receive([failing(incoming, 'server_error')]);
    });
    results.push(...result);
  }
  return results;
}

/** A result for each item, in order. An item is applied whole or not at all, and at most once. */
export async function receiveItems(
  db: Database,
  sender: Sender,
  items: readonly unknown[],
  now: number,
  { clockDoubted, onItemError }: ReceiveOptions = {},
): Promise<ItemResult[]> {
  const all = items.map(readIncoming);
  const batch = all
    .filter((incoming) => incoming.id !== '')
    .map((incoming) => (clockDoubted ? failing(incoming, 'server_clock') : incoming));
  const receive = async (some: Incoming[]): Promise<ItemResult[]> =>
    some.length === 0 ? [] : receiveBatch(db, sender, some, now);

  const results = await receive(batch).catch((error: unknown) => {
    if (!onItemError || isDiskFull(error)) throw error;
    return receiveEachAlone(batch, receive, onItemError);
  });
  return all.map(({ id, sentId }) =>
    id === ''
      ? { id: sentId, state: 'failed', error: 'invalid_item' }
      : (results.shift() as ItemResult),
  );
}

import { toInstant, type ItemResult, type Problem } from '@cbhi/domain';
import { sql } from 'kysely';
import { insertRows, type Database, type SyncItemsTable } from '../db';
import { canBecome, stateAfterFailure, type ItemState, type StoredItem } from './item-states';

export interface ItemOwner {
  schemeId: string;
  userId: string;
}

/** What is stored about an item whatever its result. */
export interface Arrival {
  id: string;
  body: string | null;
  position: number;
  arrivedAt: number;
  /** The supervisor who accepted it, or the item that it corrects. */
  decidedBy?: string | null;
}

const BLANK = {
  error: null,
  householdNumber: null,
  ack: null,
  body: null,
  replacedBy: null,
  discardedAt: null,
  decidedBy: null,
  note: null,
};

/**
 * The stored items of one sender that a batch names. This file has every change of an item's state,
 * and all the SQL of `sync_items`. Changes stay in memory until `save`.
 */
export class ItemStore {
  private readonly changedIds = new Set<string>();
  private readonly storedIds: Set<string>;

  private constructor(
    private readonly owner: ItemOwner,
    private readonly items: Map<string, StoredItem>,
  ) {
    this.storedIds = new Set(items.keys());
  }

  /** Loads these items, and the corrections that have taken their place. */
  static async load(db: Database, owner: ItemOwner, ids: string[]): Promise<ItemStore> {
    const select = (wanted: string[]): Promise<StoredItem[]> =>
      db
        .selectFrom('syncItems')
        .selectAll()
        .where('schemeId', '=', owner.schemeId)
        .where('userId', '=', owner.userId)
        .where('id', 'in', wanted)
        .execute();
    const named = await select(ids);
    const correctionIds = named.flatMap((item) => item.replacedBy ?? []);
    const corrections = correctionIds.length === 0 ? [] : await select(correctionIds);
    return new ItemStore(owner, new Map([...named, ...corrections].map((one) => [one.id, one])));
  }

  get(id: string | null | undefined): StoredItem | undefined {
    return this.items.get(id ?? '');
  }

  /** To a client, every state but `accepted` is `failed`, and the error tells them apart. */
  resultOf(id: string): ItemResult {
    const { state, error, householdNumber, ack, note } = this.get(id) as StoredItem;
    return {
      id,
      state: state === 'accepted' ? 'synced' : 'failed',
      error: error ?? undefined,
      householdNumber: householdNumber ?? undefined,
      ack: ack ?? undefined,
      note: note ?? undefined,
    };
  }

  /**
   * For items that a restore or a supervisor put back among the held ones. The officer may since have
   * corrected them or given the cash back. Now that the phone is syncing, they wait for it to resend.
   */
  leaveToPhone(): void {
    for (const { id, error } of this.items.values())
      if (error === 'held_restored' || error === 'held_reopened')
        this.move(id, 'waiting', { error: 'blocked' });
  }

  accept(arrival: Arrival): void {
    this.judged(arrival, 'accepted', null);
  }

  /** From here on the acknowledgement proves what the item said, so the item need not be kept. */
  acknowledge(id: string, householdNumber: string | null, ack: string): void {
    this.put({ ...(this.get(id) as StoredItem), householdNumber, ack, body: null });
  }

  fail(arrival: Arrival, problem: Problem, acknowledged = false): void {
    this.judged(arrival, stateAfterFailure(problem, acknowledged), problem);
  }

  reject(id: string, supervisorId: string, note: string): void {
    this.move(id, 'rejected', { error: 'rejected', decidedBy: supervisorId, note });
  }

  reopen(id: string): void {
    this.move(id, 'held', { error: 'held_reopened', decidedBy: null, note: null });
  }

  /** Its discard waits for the supervisor, who can then only reject it: the cash may have gone back. */
  markGivenUp(id: string): void {
    this.move(id, 'held', { error: 'held_discarded' });
  }

  markCorrected(id: string, correctionId: string): void {
    this.move(id, 'corrected', { replacedBy: correctionId });
  }

  /** An officer cannot discard work that is accepted, or that waits for a supervisor. */
  discard(id: string, position: number, now: number): void {
    const at = toInstant(now);
    const item = this.get(id);
    if (!canBecome(item, 'discarded')) return;
    // The item may still be on its way, and must not be accepted when it arrives.
    const unseen = { error: 'already_decided', position, receivedAt: at };
    // Another of the officer's phones may still be resending it, and must learn that it waits in vain.
    const final = item?.state === 'waiting' && { error: 'already_decided' };
    this.move(id, 'discarded', { ...(!item && unseen), ...final, discardedAt: at });
  }

  async save(trx: Database): Promise<void> {
    const ids = [...this.changedIds];
    const rewritten = ids.filter((id) => this.storedIds.has(id));
    if (rewritten.length > 0) {
      await trx
        .deleteFrom('syncItems')
        .where('schemeId', '=', this.owner.schemeId)
        .where('userId', '=', this.owner.userId)
        .where('id', 'in', rewritten)
        .execute();
    }
    const rows = ids.map((id) => this.get(id) as StoredItem);
    await insertRows(trx, 'syncItems', rows);
  }

  private judged(arrival: Arrival, state: ItemState, error: Problem | null): void {
    const { id, body, position, arrivedAt, decidedBy = null } = arrival;
    this.move(id, state, { error, body, position, decidedBy, receivedAt: toInstant(arrivedAt) });
  }

  private move(id: string, state: ItemState, fields: Partial<SyncItemsTable>): void {
    const item = this.get(id);
    if (!canBecome(item, state))
      throw new Error(`A sync item cannot go from ${item?.state ?? 'new'} to ${state}`);
    const { schemeId, userId } = this.owner;
    this.put({ ...BLANK, ...item, ...fields, schemeId, userId, id, state } as StoredItem);
  }

  private put(item: StoredItem): void {
    this.items.set(item.id, item);
    this.changedIds.add(item.id);
  }
}

// Spelt as in the index `sync_items_unaccepted`, which SQLite would otherwise not use.
const UNACCEPTED = sql<boolean>`state not in ('accepted', 'corrected')`;

export interface ItemSelection {
  state?: ItemState;
  userId?: string;
  newestFirst?: boolean;
  limit?: number;
  /** With `limit`. */
  offset?: number;
}

/** A scheme's items that are neither accepted nor corrected, by default oldest first. */
export function selectUnaccepted(
  db: Database,
  schemeId: string,
  only: ItemSelection = {},
): Promise<StoredItem[]> {
  const order = only.newestFirst ? 'desc' : 'asc';
  let query = db
    .selectFrom('syncItems')
    .selectAll()
    .where('schemeId', '=', schemeId)
    .where(UNACCEPTED)
    .orderBy('receivedAt', order)
    .orderBy('position', order);
  if (only.state) query = query.where('state', '=', only.state);
  if (only.userId) query = query.where('userId', '=', only.userId);
  return (only.limit ? query.limit(only.limit).offset(only.offset ?? 0) : query).execute();
}

// Spelt as in the index `sync_items_kept`. Of accepted items, only a discard keeps its body.
const KEPT = sql<boolean>`body is not null and state <> 'corrected'`;

/** The items that are still stored whole, oldest first: unaccepted work, and discards. */
export async function selectKept(
  db: Database,
  schemeId: string,
  userId?: string,
): Promise<StoredItem[]> {
  const query = db.selectFrom('syncItems').selectAll().where('schemeId', '=', schemeId).where(KEPT);
  const items = await (userId ? query.where('userId', '=', userId) : query).execute();
  return items.sort((a, b) => a.receivedAt.localeCompare(b.receivedAt) || a.position - b.position);
}

/** When the sender's latest accepted work on any of these households arrived. */
export async function lastAcceptedOn(
  db: Database,
  { schemeId, userId }: ItemOwner,
  householdNumbers: string[],
): Promise<number | undefined> {
  const item = await db
    .selectFrom('syncItems')
    .select('receivedAt')
    .where('schemeId', '=', schemeId)
    .where('userId', '=', userId)
    .where('householdNumber', 'in', householdNumbers)
    .orderBy('receivedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return item && Date.parse(item.receivedAt);
}

/**
 * A backup's held items may since have been accepted, corrected or discarded, and only their phones
 * know. So each waits, its cash still listed, until its phone sends it again and it is judged anew.
 * A closed account's phone may never do that, so its items stay with the supervisor, marked as such.
 */
export async function reopenHeldItems(trx: Database): Promise<void> {
  await trx
    .updateTable('syncItems')
    .set({ state: 'waiting', error: 'blocked' })
    .where('state', '=', 'held')
    .where('userId', 'in', trx.selectFrom('users').select('id').where('deactivatedAt', 'is', null))
    .execute();
  await trx
    .updateTable('syncItems')
    .set({ error: 'held_restored' })
    .where('state', '=', 'held')
    .execute();
}

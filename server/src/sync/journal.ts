import type { ItemResult } from '@cbhi/domain';
import { insertRows, type Database, type SyncItemsTable } from '../db';

export interface ItemOwner {
  schemeId: string;
  userId: string;
}

/** One sender's stored results that a batch names, and their corrections, with its changes on top. */
export class Journal {
  private readonly changedIds = new Set<string>();
  private readonly storedIds: Set<string>;

  private constructor(
    private readonly owner: ItemOwner,
    private readonly rows: Map<string, SyncItemsTable>,
  ) {
    this.storedIds = new Set(rows.keys());
  }

  static async open(db: Database, owner: ItemOwner, ids: string[]): Promise<Journal> {
    const load = (wanted: string[]): Promise<SyncItemsTable[]> =>
      db
        .selectFrom('syncItems')
        .selectAll()
        .where('schemeId', '=', owner.schemeId)
        .where('userId', '=', owner.userId)
        .where('id', 'in', wanted)
        .execute();
    const named = await load(ids);
    const correctionIds = named.flatMap((row) => row.replacedBy ?? []);
    const corrections = correctionIds.length === 0 ? [] : await load(correctionIds);
    return new Journal(owner, new Map([...named, ...corrections].map((row) => [row.id, row])));
  }

  get(id: string | undefined): SyncItemsTable | undefined {
    return this.rows.get(id ?? '');
  }

  record(
    fields: Pick<SyncItemsTable, 'id' | 'state' | 'error' | 'body' | 'receivedAt' | 'position'>,
  ): void {
    const { schemeId, userId } = this.owner;
    const blank = {
      householdNumber: null,
      ack: null,
      replacedBy: null,
      discardedAt: null,
      decidedBy: null,
      note: null,
    };
    this.rows.set(fields.id, { ...blank, ...this.get(fields.id), ...fields, schemeId, userId });
    this.changedIds.add(fields.id);
  }

  amend(id: string, fields: Partial<SyncItemsTable>): void {
    this.rows.set(id, { ...(this.get(id) as SyncItemsTable), ...fields });
    this.changedIds.add(id);
  }

  resultOf(id: string): ItemResult {
    const { state, error, householdNumber, ack, note } = this.get(id) as SyncItemsTable;
    return {
      id,
      state,
      error: error ?? undefined,
      householdNumber: householdNumber ?? undefined,
      ack: ack ?? undefined,
      note: note ?? undefined,
    };
  }

  async save(trx: Database): Promise<void> {
    const { schemeId, userId } = this.owner;
    const ids = [...this.changedIds];
    const rewritten = ids.filter((id) => this.storedIds.has(id));
    if (rewritten.length > 0) {
      await trx
        .deleteFrom('syncItems')
        .where('schemeId', '=', schemeId)
        .where('userId', '=', userId)
        .where('id', 'in', rewritten)
        .execute();
    }
    await insertRows(
      trx,
      'syncItems',
      ids.map((id) => this.get(id) as SyncItemsTable),
    );
  }
}

import { isEdit, type EditAction, type HouseholdAction } from '@cbhi/domain';
import type { Database, FieldEditsTable } from '../db';

/** An accepted edit's place among the other edits of the same record. */
export interface EditPlace {
  /** The server's time in milliseconds, raised where needed to follow the edit before it. */
  order: number;
  /** The fields on which another edit wins. */
  overruledFields: string[];
}

function fieldsOf(action: EditAction): string[] {
  return Object.keys(action.payload.changes);
}

/**
 * The place of the edit that last set each field. Say phone A renames a member, phone B corrects the
 * name, and a restore loses both. If B happens to sync first, A's resent edit must not undo B's.
 */
export class EditOrder {
  private readonly changed = new Map<string, FieldEditsTable>();

  private constructor(
    private readonly schemeId: string,
    private readonly orders: Map<string, number>,
  ) {}

  static async load(
    db: Database,
    schemeId: string,
    actions: readonly HouseholdAction[],
  ): Promise<EditOrder> {
    const recordIds = actions.filter(isEdit).map((action) => action.recordId);
    const query = db
      .selectFrom('fieldEdits')
      .selectAll()
      .where('schemeId', '=', schemeId)
      .where('recordId', 'in', recordIds);
    const rows = recordIds.length === 0 ? [] : await query.execute();
    const orders = rows.map((row) => [`${row.recordId} ${row.field}`, row.editOrder] as const);
    return new EditOrder(schemeId, new Map(orders));
  }

  /** The order for an edit that is accepted for the first time. */
  next(action: EditAction, now: number): number {
    return Math.max(now, ...fieldsOf(action).map((field) => this.orderOf(action, field) + 1));
  }

  fieldsEditedAfter(action: EditAction, order: number): string[] {
    return fieldsOf(action).filter((field) => this.orderOf(action, field) > order);
  }

  record(action: EditAction, { order, overruledFields }: EditPlace): void {
    const { recordId } = action;
    for (const field of fieldsOf(action).filter((one) => !overruledFields.includes(one))) {
      const key = `${recordId} ${field}`;
      this.orders.set(key, order);
      this.changed.set(key, { schemeId: this.schemeId, recordId, field, editOrder: order });
    }
  }

  async save(trx: Database): Promise<void> {
    if (this.changed.size === 0) return;
    await trx
      .insertInto('fieldEdits')
      .values([...this.changed.values()])
      .onConflict((conflict) =>
        conflict
          .columns(['schemeId', 'recordId', 'field'])
          .doUpdateSet((eb) => ({ editOrder: eb.ref('excluded.editOrder') })),
      )
      .execute();
  }

  private orderOf({ recordId }: EditAction, field: string): number {
    return this.orders.get(`${recordId} ${field}`) ?? 0;
  }
}

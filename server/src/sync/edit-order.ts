import { isEdit, isLifeEvent, type Household, type HouseholdAction } from '@cbhi/domain';
import type { Database, FieldEditsTable } from '../db';

/** An accepted edit's place among the other edits of the same record. */
export interface EditPlace {
  /** The server's time in milliseconds, raised where needed to follow the edit before it. */
  order: number;
  /** The fields on which another edit wins. */
  overruledFields: string[];
}

/** The fields of one record that an item sets. */
export interface Edited {
  recordId: string;
  fields: string[];
}

/** A change of head counts as an edit of the household, and a removal or its undoing as one of the member. */
export function editedBy(
  action: HouseholdAction,
  household: Household | undefined,
): Edited | undefined {
  const { recordId } = action;
  if (isEdit(action)) return { recordId, fields: Object.keys(action.payload.changes) };
  if (action.kind === 'changeHead')
    return household && { recordId: household.id, fields: ['head'] };
  return isLifeEvent(action) ? { recordId, fields: ['removedReason'] } : undefined;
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
    const recordIds = actions.flatMap((one) =>
      isEdit(one) || isLifeEvent(one) ? one.recordId : [],
    );
    if (recordIds.length === 0) return new EditOrder(schemeId, new Map());
    const owners = await db
      .selectFrom('members')
      .select('householdId')
      .where('schemeId', '=', schemeId)
      .where('id', 'in', recordIds)
      .execute();
    const rows = await db
      .selectFrom('fieldEdits')
      .selectAll()
      .where('schemeId', '=', schemeId)
      .where('recordId', 'in', [...recordIds, ...owners.map((row) => row.householdId)])
      .execute();
    const orders = rows.map((row) => [`${row.recordId} ${row.field}`, row.editOrder] as const);
    return new EditOrder(schemeId, new Map(orders));
  }

  /** The order for an edit that is accepted for the first time. */
  next({ recordId, fields }: Edited, now: number): number {
    return Math.max(now, ...fields.map((field) => this.orderOf(recordId, field) + 1));
  }

  fieldsEditedAfter({ recordId, fields }: Edited, order: number): string[] {
    return fields.filter((field) => this.orderOf(recordId, field) > order);
  }

  record({ recordId, fields }: Edited, { order, overruledFields }: EditPlace): void {
    for (const field of fields.filter((one) => !overruledFields.includes(one))) {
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

  private orderOf(recordId: string, field: string): number {
    return this.orders.get(`${recordId} ${field}`) ?? 0;
  }
}

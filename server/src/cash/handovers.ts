import {
  addisDayOf,
  captureTime,
  firstProblem,
  formatMoney,
  handoverProblems,
  RefusedError,
  toInstant,
  type Action,
  type CashChange,
  type CashEntry,
  type HandoverCount,
  type Problem,
} from '@cbhi/domain';
import { inScheme, insertRows, type Database, type HandoversTable, type SchemesTable } from '../db';
import { noteChangedDays } from '../households';
import type { Caller } from '../users';
import { userNames } from './names';

export function handoverEntryOf(row: HandoversTable): CashEntry {
  const { id, amount, counted, reference, handedAt: at } = row;
  const entry = { id, kind: 'handover', at, reference } as const;
  return counted === null
    ? { ...entry, state: 'recorded', amount }
    : { ...entry, state: 'confirmed', amount: counted, changes: JSON.parse(row.counts) };
}

/** The hand-overs of one request. They stay in memory until `save`. */
export class NewHandovers {
  private readonly rows: HandoversTable[] = [];

  private constructor(
    private readonly scheme: SchemesTable,
    private readonly userId: string,
    private readonly takenIds: Set<string>,
  ) {}

  static async load(
    trx: Database,
    scheme: SchemesTable,
    userId: string,
    actions: readonly Action[],
  ): Promise<NewHandovers> {
    const ids = actions.flatMap((action) => (action.kind === 'handover' ? action.recordId : []));
    const query = trx.selectFrom('handovers').select('id').where('schemeId', '=', scheme.id);
    const taken = ids.length === 0 ? [] : await query.where('id', 'in', ids).execute();
    return new NewHandovers(scheme, userId, new Set(taken.map(({ id }) => id)));
  }

  /** A doubtful clock holds up no hand-over, since a supervisor counts each one anyway. */
  add({ recordId: id, payload }: Action<'handover'>, arrivedAt: number): Problem | undefined {
    const problem = this.takenIds.has(id) ? 'id_in_use' : firstProblem(handoverProblems(payload));
    if (problem) return problem;
    this.takenIds.add(id);
    this.rows.push({
      schemeId: this.scheme.id,
      id,
      amount: payload.amount,
      reference: payload.reference.trim(),
      handedBy: this.userId,
      handedAt: toInstant(captureTime(Date.parse(payload.capturedAt), arrivedAt)),
      counted: null,
      counts: '[]',
      sequence: this.scheme.sequence,
    });
    return undefined;
  }

  async save(trx: Database, now: number): Promise<void> {
    await insertRows(trx, 'handovers', this.rows);
    const days = this.rows.map(({ handedAt }) => addisDayOf(handedAt));
    await noteChangedDays(trx, this.scheme.id, days, now);
  }
}

/** Confirms a hand-over, or records what was really counted. A miscount is mended by counting again. */
export function countHandover(
  db: Database,
  { schemeId, userId }: Caller,
  id: string,
  count: HandoverCount,
  now: number,
): Promise<void> {
  return inScheme(db, schemeId, async (trx, { sequence }) => {
    const handover = await trx
      .selectFrom('handovers')
      .selectAll()
      .where('schemeId', '=', schemeId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
    const before = handover.counted ?? handover.amount;
    const { counted = before, reason } = count;
    if (counted === handover.counted) throw new RefusedError('already_decided');
    if (counted !== before && !reason) throw new RefusedError('reason_required');
    if (counted !== before)
      await noteChangedDays(trx, schemeId, [addisDayOf(handover.handedAt)], now);

    const by = (await userNames(trx, [userId]))(userId);
    const made = { by, byId: userId, at: toInstant(now), reason: reason?.trim() };
    const change: CashChange =
      counted === before
        ? { what: 'confirmed', ...made }
        : { what: 'amount', from: formatMoney(before), to: formatMoney(counted), ...made };
    await trx
      .updateTable('handovers')
      .set({ counted, counts: JSON.stringify([...JSON.parse(handover.counts), change]), sequence })
      .where('schemeId', '=', schemeId)
      .where('id', '=', id)
      .execute();
  });
}

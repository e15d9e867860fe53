import {
  addisDay,
  applyAction,
  captureTerms,
  cashEntryOf,
  cashOf,
  clockAfterSeeing,
  contextAt,
  findById,
  headOf,
  makeItem,
  readClock,
  receiptAddedBy,
  RefusedError,
  receiptsOf,
  receiptUseProblem,
  valueOrThrow,
  type Action,
  type Household,
  type HouseholdAction,
  type Period,
  type SyncItem,
} from '@cbhi/domain';
import type { Sql } from '../database/connection';
import { deleteDraft } from '../database/drafts';
import { readDeviceState, updateDeviceState, type DeviceState } from '../database/deviceState';
import {
  readHousehold,
  readHouseholdBefore,
  readHouseholds,
  rebuildHouseholds,
  showHousehold,
} from '../database/households';
import type { PhoneHousehold } from '../database/householdView';
import { lookUp, lookupKeys } from '../database/indexes';
import { putPhotos } from '../database/photos';
import {
  actionOf,
  addEntries,
  cashOn,
  isWithdrawable,
  readEntry,
  type QueueEntry,
} from '../database/queue';
import type { Device } from '../device';
import { discardOf } from './discards';

export interface CaptureOptions {
  /** The unsent or refused item that this one takes the place of. */
  corrects?: string;
  /** The draft that this completes. It goes in the same transaction. */
  draft?: string;
}

/** What a use case may ask while it composes its item. */
export interface CaptureContext {
  sql: Sql;
  state: DeviceState;
  /** Whether the phone holds the household already. */
  known: boolean;
  corrected: { entry: QueueEntry; action: Action } | undefined;
  /** The household before this action. */
  household(): Household;
  /** The terms for a new membership. Refuses when no window is open. */
  period(): Period;
  /** A correction keeps its payment's id, so that the cash can never count twice. */
  paymentId(): string;
}

type PayloadOf<Item> = Item extends { payload: infer Payload }
  ? Omit<Payload, 'capturedAt'>
  : never;

export type ComposedItem = {
  [Kind in HouseholdAction['kind']]: {
    kind: Kind;
    recordId: string;
    payload: PayloadOf<SyncItem<Kind>>;
    period?: Period;
    /** Stored values that change with the action. */
    state?: Partial<DeviceState>;
    photos?: { id: string; photoUri?: string | null }[];
  };
}[HouseholdAction['kind']];

function required<T>(value: T | undefined, problem: RefusedError['problem']): T {
  if (value === undefined) throw new RefusedError(problem);
  return value;
}

export async function readWithdrawable(sql: Sql, itemId: string): Promise<QueueEntry> {
  const entry = await readEntry(sql, itemId);
  return required(entry && isWithdrawable(entry) ? entry : undefined, 'already_decided');
}

/** `household` is as the action leaves it. Returns the period that the action's cash is for. */
async function checkReceipt(
  sql: Sql,
  action: HouseholdAction,
  household: Household,
): Promise<string | undefined> {
  const receipt = receiptAddedBy(action, household);
  if (!receipt) return undefined;
  const holderIds = await lookUp(sql, lookupKeys.receipt(receipt.periodId, receipt.receiptKey));
  const holders = holderIds.length > 0 ? await readHouseholds(sql, holderIds) : [];
  const problem = receiptUseProblem(receipt, [household, ...holders].flatMap(receiptsOf));
  if (problem) throw new RefusedError(problem);
  return receipt.periodId;
}

/**
 * Checks one officer action against every rule, then saves it and its queue entry in one transaction.
 * It rejects with a `RefusedError` and changes nothing when a rule refuses.
 */
export function capture(
  device: Device,
  householdId: string,
  options: CaptureOptions,
  compose: (context: CaptureContext) => ComposedItem | null | Promise<ComposedItem | null>,
): Promise<Household> {
  return device.db.write(async (sql) => {
    const state = await readDeviceState(sql);
    const clock = readClock(state.clock, device.phoneTime());
    const entry = options.corrects ? await readWithdrawable(sql, options.corrects) : undefined;
    const corrected = entry && { entry, action: actionOf(entry) };
    const terms = captureTerms(state.periods, addisDay(clock.now), entry);
    const kept = terms.keepsTime ? entry : undefined;
    const before: PhoneHousehold | undefined = entry
      ? await readHouseholdBefore(sql, entry, device.userId)
      : await readHousehold(sql, householdId);
    const context = contextAt(
      device.userId,
      kept ? Date.parse(kept.item.payload.capturedAt) : clock.now,
    );

    const composed = await compose({
      sql,
      state,
      known: before !== undefined,
      corrected,
      household: () => required(before, 'not_found'),
      period: () => required(terms.period, 'window_closed'),
      paymentId: () => (corrected && cashOf(corrected.action)?.id) ?? device.newId(),
    });
    if (options.draft) await deleteDraft(sql, options.draft);
    if (!composed) return required(before, 'not_found');

    // Say A was corrected by B, and this corrects B. It can name only B, and after a restore the
    // server might know only A and go on listing its cash. So A is discarded by name.
    const serverKnows = entry !== undefined && entry.status !== 'unsent';
    if (serverKnows && entry.item.replaces)
      await addEntries(sql, [discardOf(device, entry, entry.item.replaces, clock.now)]);

    const timeUncertain = kept ? kept.item.payload.timeUncertain : clock.uncertain || undefined;
    const item = makeItem(composed.kind, {
      id: device.newId(),
      recordId: composed.recordId,
      baseVersion: before?.version ?? 0,
      replaces: serverKnows ? entry.id : entry?.item.replaces,
      payload: { capturedAt: context.at, timeUncertain, ...composed.payload },
    } as SyncItem<HouseholdAction['kind']>);
    const action = actionOf({ item }) as HouseholdAction;
    const { household } = valueOrThrow(
      applyAction(before, action, { ...context, period: composed.period }),
    );
    if (!kept && !state.profile.kebeleIds.includes(household.kebeleId))
      throw new RefusedError('kebele_not_assigned');
    const paidPeriodId = await checkReceipt(sql, action, household);

    await addEntries(sql, [
      {
        position: entry?.position ?? null,
        id: item.id,
        householdId: household.id,
        kebeleId: household.kebeleId,
        kind: action.kind,
        item,
        period: composed.period ?? findById(state.periods, paidPeriodId) ?? null,
        day: context.day,
        headName: headOf(household)?.fullName ?? '',
        householdNumber: household.householdNumber,
      },
    ]);
    // A correction that drops a payment must not make its cash vanish unseen.
    const cash = entry && cashOn(entry);
    if (cash && cash.id !== cashEntryOf(item, 'pending')?.id)
      await addEntries(sql, [
        discardOf(device, entry, entry.id, clock.now, { cash, fate: state.droppedCash[entry.id] }),
      ]);
    await putPhotos(sql, household.id, composed.photos ?? []);
    await updateDeviceState(sql, {
      ...composed.state,
      clock: clockAfterSeeing(state.clock, clock.now),
    });
    // A correction may have later entries on top of it, and a setback has a second view to update.
    if (entry || before?.setback) await rebuildHouseholds(sql, device.userId, [household.id]);
    else await showHousehold(sql, device.userId, household, before);
    return household;
  });
}

import { discardedCashOf, makeItem, toInstant, type CashEntry, type CashFate } from '@cbhi/domain';
import { updateDeviceState } from '../database/deviceState';
import type { NewEntry } from '../database/queue';
import type { Device } from '../device';

type About = Omit<NewEntry, 'position' | 'id' | 'kind' | 'item' | 'period'>;

/**
 * Tells the server that the officer has given up `recordId`, which is this entry or the item that it
 * corrected, and where any cash on it went.
 */
export function discardOf(
  device: Device,
  about: About,
  recordId: string,
  now: number,
  { cash, fate }: { cash?: CashEntry | null; fate?: CashFate } = {},
): NewEntry {
  const payload = {
    capturedAt: toInstant(now),
    cash: cash ? discardedCashOf(cash, fate) : undefined,
  };
  const item = makeItem('discard', { id: device.newId(), recordId, payload });
  return { ...about, position: null, id: item.id, kind: 'discard', item, period: null };
}

/** A form asks this when the payment is dropped, and the answer is needed only once the correction is saved. */
export function noteDroppedCash(device: Device, itemId: string, fate: CashFate): Promise<void> {
  return device.db.writeQuietly((sql) =>
    updateDeviceState(sql, { droppedCash: { [itemId]: fate } }),
  );
}

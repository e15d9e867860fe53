import { makeItem, toInstant } from '@cbhi/domain';
import type { NewEntry, QueueEntry } from '../database/queue';
import type { Device } from '../device';

/** Tells the server that the officer has given up `recordId`: this entry, or the item it corrected. */
export function discardOf(
  device: Device,
  entry: QueueEntry,
  recordId: string,
  now: number,
): NewEntry {
  const payload = { capturedAt: toInstant(now) };
  const item = makeItem('discard', { id: device.newId(), recordId, payload });
  return { ...entry, position: null, id: item.id, kind: 'discard', item, period: null };
}

import { canBecome, type ItemStore, type StoredItem } from '../items';
import { sentAs } from './copies';
import { linksOf, type Incoming } from './incoming';

function hasSameCaptureTime({ item }: Incoming, stored: StoredItem): boolean {
  const first: unknown = sentAs(stored)?.payload?.capturedAt;
  return first !== undefined && first === item.payload?.capturedAt;
}

/**
 * The failed item that this one corrects, if both give the same capture time. The correction is then
 * judged as if it had arrived with that item. Otherwise an enrollment that was refused for a mistyped
 * receipt on the window's last day, and corrected a month later, would be held as late.
 */
export function originalOf(incoming: Incoming, store: ItemStore): StoredItem | undefined {
  const original = store.get(linksOf(incoming).replaces);
  if (!original || !canBecome(original, 'corrected') || original.error === 'rejected')
    return undefined;
  return hasSameCaptureTime(incoming, original) ? original : undefined;
}

/** When this work first reached the server, under this id or the one that it corrects. */
export function firstArrivalOf(incoming: Incoming, store: ItemStore): number | undefined {
  const first = [store.get(incoming.id), originalOf(incoming, store)].find(
    // A time that the server doubted when it wrote it down proves nothing.
    (stored) => stored && stored.error !== 'server_clock' && hasSameCaptureTime(incoming, stored),
  );
  return first && Date.parse(first.receivedAt);
}

/**
 * The failed items that this one takes the place of: the one that it names, and any earlier correction
 * of that. Null when one of them is accepted or held, since the same cash would then count twice.
 */
export function itemsReplacedBy(incoming: Incoming, store: ItemStore): StoredItem[] | null {
  const named = store.get(linksOf(incoming).replaces);
  const items = [named, store.get(named?.replacedBy)].flatMap((stored) =>
    stored && stored.id !== incoming.id ? [stored] : [],
  );
  const successorId = items.at(-1)?.replacedBy ?? incoming.id;
  const replaceable = items.every((item) => canBecome(item, 'corrected'));
  return successorId === incoming.id && replaceable ? items : null;
}

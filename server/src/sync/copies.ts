import { isDeepStrictEqual } from 'node:util';
import type { SyncItem } from '@cbhi/domain';
import type { Acknowledgements } from './acknowledgements';
import { contentOf, type Incoming } from './incoming';
import type { StoredItem } from '../items';

/** The stored item as it was sent. Accepted work is not kept, nor is an item that is too large. */
export function sentAs(stored: StoredItem | undefined): SyncItem | undefined {
  return stored?.body ? JSON.parse(stored.body) : undefined;
}

/** Whether the stored result was given for this content, and so may be replayed for it. */
export function isSameItem(
  { item, body, action }: Incoming,
  stored: StoredItem,
  acknowledgements: Acknowledgements,
): boolean {
  const first = sentAs(stored);
  if (first) return body !== null && isDeepStrictEqual(contentOf(first), contentOf(item));
  if (stored.ack) return body !== null && acknowledgements.read(item, stored.ack) !== null;
  // Release 1.0 kept nothing of a discard but its result.
  return stored.state !== 'accepted' || (action.ok && action.value.kind === 'discard');
}

/**
 * An old request can arrive after a newer one. By then the officer may have seen the newer copy fail
 * and given the cash back, so the old copy must not be accepted.
 */
export function isOutdatedCopy({ item }: Incoming, stored: StoredItem): boolean {
  const latest: unknown = sentAs(stored)?.resend;
  return typeof latest === 'number' && !(typeof item.resend === 'number' && item.resend > latest);
}

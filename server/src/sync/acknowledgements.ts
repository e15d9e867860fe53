import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SyncItem } from '@cbhi/domain';

// 96 bits.
const MAC_LENGTH = 16;

export interface Acknowledged {
  /** The permanent number, when the item enrolled a household. */
  issuedNumber: string;
  arrivedAt: number;
}

/** Covers the sender and the content, so it vouches for nothing but the very item that was accepted. */
export function signAcknowledgement(
  secret: string,
  userId: string,
  item: SyncItem,
  facts: Acknowledged,
): string {
  const claim = `${facts.issuedNumber}.${facts.arrivedAt.toString(36)}`;
  const signed = JSON.stringify([
    claim,
    userId,
    item.id,
    item.table,
    item.op,
    item.recordId,
    item.payload,
  ]);
  return `${claim}.${createHmac('sha256', secret).update(signed).digest('base64url').slice(0, MAC_LENGTH)}`;
}

/** Null when the item has none, or one that this server did not sign. */
export function readAcknowledgement(
  secret: string,
  userId: string,
  item: SyncItem,
): Acknowledged | null {
  if (!item.ack) return null;
  const [issuedNumber = '', arrival = ''] = item.ack.split('.');
  const facts = { issuedNumber, arrivedAt: parseInt(arrival, 36) };
  const expected = Buffer.from(signAcknowledgement(secret, userId, item, facts));
  const given = Buffer.from(item.ack);
  return expected.length === given.length && timingSafeEqual(expected, given) ? facts : null;
}

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { paidEnrollmentItem } from '../testing';
import { receivedSyncReplySchema } from './api';
import { makeItem } from './items';
import { readItem } from './read-item';

const enrollment = (change) => {
  const item = paidEnrollmentItem({
    newId: randomUUID,
    kebeleId: randomUUID(),
    period: { id: randomUUID(), version: 1, premiumPerHousehold: 25_000 },
    capturedAt: 0,
    receiptNumber: 'R-1',
  });
  change(item, item.payload);
  return item;
};
const edit = (changes) =>
  makeItem('updateMember', {
    id: randomUUID(),
    recordId: randomUUID(),
    payload: { capturedAt: '2027-01-06T07:00:00Z', changes },
  });

test.each([
  ['a type', enrollment((item) => (item.table = 'visits'))],
  ['an operation', enrollment((item) => (item.op = 'upsert'))],
  ['a field beside the payload', enrollment((item) => (item.priority = 1))],
  ['a member’s field', enrollment((_, p) => (p.members[0].faydaId = '1234'))],
  ['a payment’s field', enrollment((_, p) => (p.membership.payment.wallet = 'x'))],
  ['a field named like a built-in', enrollment((_, p) => (p.constructor = 1))],
  ['a choice', enrollment((_, p) => (p.members[0].relationship = 'lodger'))],
  [
    'a field in the place of a required one',
    enrollment((_, p) => Object.assign(p, { village: undefined, gote: 2 })),
  ],
  ['an edited field', edit({ faydaId: { to: '1' } })],
  ['an edit of a derived field', edit({ status: { to: 'active' } })],
  ['a choice in an edit', edit({ sex: { to: 'X' } })],
])('an item with %s that is not known is unsupported', (_, item) => {
  expect(readItem(item)).toEqual({ ok: false, problem: 'unsupported' });
});

test.each([
  enrollment((item) => delete item.table),
  enrollment((_, p) => delete p.members[0].sex),
  enrollment((_, p) => (p.members[0].sex = 7)),
  enrollment((_, p) => (p.membership = [1])),
])('a malformed item is invalid, not unsupported', (item) => {
  expect(readItem(item)).toEqual({ ok: false, problem: 'invalid_item' });
});

test('claims about what the server works out, and any earlier value, are no obstacle', () => {
  expect(readItem(enrollment((_, p) => (p.membership.premiumDue = '1.00'))).ok).toBe(true);
  expect(readItem(edit({ sex: { from: { any: 'thing' }, to: 'F' } })).ok).toBe(true);
});

test('results are read even when the pages, or another result, cannot be', () => {
  const reply = receivedSyncReplySchema.parse({
    serverTime: '2027-01-06T07:00:00Z',
    epoch: 'e',
    revision: 3,
    results: [
      { id: 'a', state: 'synced' },
      { id: 'b', state: 'parked' },
    ],
    pages: [{ shape: 'new' }],
  });
  expect(reply).toEqual({
    serverTime: '2027-01-06T07:00:00Z',
    epoch: 'e',
    results: [{ id: 'a', state: 'synced' }],
    unreadable: true,
  });
});

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createRelease1Database, RELEASE_1_END, runOn, serveDatabase } from '../testing';
import { ItemStore } from './item-store';

test('each result that release 1.0 stored gets its named state', async () => {
  const cases = [
    ['accepted', "'synced', null, null, null, null"],
    ['waiting', "'failed', 'blocked', '{}', null, null"],
    ['waiting', "'failed', 'invalid_item', '{}', null, null"],
    ['waiting', `'failed', 'receipt_used', '{"ack":"a"}', null, null`],
    ['held', "'failed', 'held_late', '{}', null, null"],
    ['refused', "'failed', 'receipt_used', '{}', null, null"],
    ['rejected', "'failed', 'rejected', '{}', null, null"],
    ['discarded', "'failed', 'not_found', '{}', null, 'then'"],
    ['corrected', "'failed', 'rejected', '{}', 'other', 'then'"],
  ];
  const insert = `insert into sync_items (scheme_id, user_id, id, received_at, position,
    state, error, body, replaced_by, discarded_at) values ${cases.map(
      ([, columns], index) => `('s', 'u', '${index}', '2027-01-01', ${index}, ${columns})`,
    )}`;
  const database = await createRelease1Database();
  if ('url' in database.target) await runOn(database.target.url, insert);
  else new Sqlite(database.target.file).exec(insert).close();

  const server = await serveDatabase(database, { startAt: RELEASE_1_END });
  onTestFinished(() => server.close());
  const ids = Object.keys(cases);
  const store = await ItemStore.load(server.db, { schemeId: 's', userId: 'u' }, ids);
  expect(ids.map((id) => store.get(id).state)).toEqual(cases.map(([state]) => state));

  expect(() => store.markCorrected('0', 'x')).toThrow('cannot go from accepted to corrected');
  store.discard('4', 0, RELEASE_1_END);
  expect(store.get('4').state).toBe('held');
});

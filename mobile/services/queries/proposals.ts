import { countNames, type KnownName, type Sex, type SyncItem } from '@cbhi/domain';
import { readDeviceState } from '../database/deviceState';
import { cashOn, readLastEnrollment, readLatest } from '../database/queue';
import type { Device } from '../device';

// Two receipt books' worth of work, so that an officer can go back to an unfinished one.
const RECENT_ENTRIES = 100;

export async function readKnownNames(device: Device, kebeleId: string): Promise<KnownName[]> {
  // One row for each sex, since thousands of rows are slow to hand over from the database.
  const rows = await device.db.read((sql) =>
    sql.all<{ sex: Sex; names: string }>(
      `SELECT substr(key, 1, 1) AS sex, group_concat(value, char(10)) AS names
       FROM listings, json_each(people) WHERE kebeleId = ? GROUP BY 1`,
      kebeleId,
    ),
  );
  return countNames(
    rows.flatMap(({ sex, names }) => names.split('\n').map((fullName) => ({ fullName, sex }))),
  );
}

/**
 * The receipts that this officer has written lately: the saved ones, refused or not, with the latest
 * first, and then those that were given up. Those alone may be months old, and show no place in a book.
 */
export function listRecentReceipts(device: Device): Promise<string[]> {
  return device.db.read(async (sql) => {
    const saved = (await readLatest(sql, RECENT_ENTRIES))
      .map(cashOn)
      .flatMap((cash) => (cash?.kind === 'receipt' && cash.reference) || []);
    return saved.length > 0 ? [...saved, ...(await readDeviceState(sql)).spentReceipts] : [];
  });
}

/** The village of the last household that this officer enrolled in the kebele. */
export async function readLastVillage(device: Device, kebeleId: string): Promise<string> {
  const last = await device.db.read((sql) => readLastEnrollment(sql, kebeleId));
  return last ? (last.item as SyncItem<'enroll'>).payload.village.trim() : '';
}

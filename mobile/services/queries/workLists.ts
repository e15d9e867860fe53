import type { IsoDate } from '@cbhi/domain';
import type { Device } from '../device';

export type WorkList = 'all' | 'notRenewed' | 'owing';
export type WorkCounts = Record<WorkList, number>;

/**
 * Conditions on `listings`, with one parameter each. A household that nobody is left in, as after a
 * merge, is on neither list.
 */
export const NOT_RENEWED_IN = 'hasMembers AND instr(periodIds, ?) = 0';
export const OWING_ON = 'hasMembers AND owingUntil >= ?';

/** Each village of the kebele by name, with the length of its lists. */
export function countByVillage(
  device: Device,
  kebeleId: string,
  openPeriodId: string | undefined,
  today: IsoDate,
): Promise<(WorkCounts & { village: string })[]> {
  return device.db.read((sql) =>
    sql.all(
      `SELECT min(village) AS village, count(*) AS "all",
         count(*) FILTER (WHERE ${NOT_RENEWED_IN}) AS notRenewed,
         count(*) FILTER (WHERE ${OWING_ON}) AS owing
       FROM listings WHERE kebeleId = ? AND mergedInto IS NULL
       GROUP BY village COLLATE NOCASE ORDER BY village COLLATE NOCASE`,
      openPeriodId ?? null,
      today,
      kebeleId,
    ),
  );
}

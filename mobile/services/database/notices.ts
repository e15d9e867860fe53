import { headOf, membershipDifferences, type MembershipDifference } from '@cbhi/domain';
import type { Device } from '../device';
import { IN_LIST, putRows, type Sql } from './connection';
import type { Rebuilt } from './households';

/** Tells the officer that the server overruled a membership they had worked on. */
export interface Notice {
  id: number;
  householdId: string;
  headName: string;
  differences: MembershipDifference[];
}

export async function noteDifferences(sql: Sql, rebuilt: Rebuilt[]): Promise<void> {
  const rows = rebuilt.flatMap(({ shown, household }) => {
    const differences = shown ? membershipDifferences(shown, household) : [];
    const headName = headOf(household)?.fullName ?? '';
    return differences.length > 0 ? [[household.id, { headName, differences }]] : [];
  });
  await putRows(sql, 'notices', ['householdId', 'notice'], rows);
}

export async function forgetNotices(sql: Sql, householdIds: string[]): Promise<void> {
  await sql.run(`DELETE FROM notices WHERE householdId ${IN_LIST}`, JSON.stringify(householdIds));
}

export async function listNotices(device: Device): Promise<Notice[]> {
  const rows = await device.db.read((sql) =>
    sql.all<{ id: number; householdId: string; notice: string }>(
      'SELECT * FROM notices ORDER BY id',
    ),
  );
  return rows.map(({ id, householdId, notice }) => ({ id, householdId, ...JSON.parse(notice) }));
}

export async function dismissNotice(device: Device, id: number): Promise<void> {
  await device.db.write((sql) => sql.run('DELETE FROM notices WHERE id = ?', id));
}

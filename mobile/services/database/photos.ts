import type { Device } from '../device';
import { IN_LIST, putRows, type Sql } from './connection';

export interface Photo {
  memberId: string;
  householdId: string;
  uri: string;
  state: 'waiting' | 'sent' | 'missing';
  attempts: number;
}

/** Queues each photo that is new or retaken. */
export async function putPhotos(
  sql: Sql,
  householdId: string,
  members: { id: string; photoUri?: string | null }[],
): Promise<void> {
  if (!members.some((member) => member.photoUri)) return;
  const known = new Map(
    (await readPhotos(sql, householdId)).map((photo) => [photo.memberId, photo.uri]),
  );
  const rows = members
    .filter(({ id, photoUri }) => photoUri && known.get(id) !== photoUri)
    .map(({ id, photoUri }) => [id, householdId, photoUri, 'waiting', 0]);
  await putRows(sql, 'photos', ['memberId', 'householdId', 'uri', 'state', 'attempts'], rows);
}

/** The files stay, for the caller to remove once the transaction has succeeded. */
export async function forgetPhotos(sql: Sql, memberIds: string[]): Promise<void> {
  await sql.run(`DELETE FROM photos WHERE memberId ${IN_LIST}`, JSON.stringify(memberIds));
}

export function readPhotos(sql: Sql, householdId: string): Promise<Photo[]> {
  return sql.all<Photo>('SELECT * FROM photos WHERE householdId = ?', householdId);
}

/** Files go after their rows have gone for good, so that no row is ever left without its file. */
export async function removePhotos(device: Device, condition: string): Promise<void> {
  const removed = await device.db.writeQuietly((sql) =>
    sql.all<{ uri: string }>(`DELETE FROM photos WHERE ${condition} RETURNING uri`),
  );
  for (const { uri } of removed) await device.files.remove(uri);
}

/** The household has left the phone, and no kept item could bring it back after a restore. */
export const ORPHANED = `householdId NOT IN (SELECT id FROM households)
  AND householdId NOT IN (SELECT householdId FROM queue WHERE kind <> 'discard')`;

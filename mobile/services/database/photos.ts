import type { Device } from '../device';
import { IN_LIST, putRows, type Sql } from './connection';
import { householdsInQueue, isNamedInQueue, MAX_ATTEMPTS } from './queue';

export interface Photo {
  memberId: string;
  householdId: string;
  uri: string;
  state: 'waiting' | 'sent' | 'missing';
  attempts: number;
  /** From its upload. Sent back after a restore, so that it cannot replace a later photo. */
  ack: string | null;
}

export interface PhotoCounts {
  photosWaiting: number;
  photosMissing: number;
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

export async function countPhotos(sql: Sql): Promise<PhotoCounts> {
  const [counts] = await sql.all<PhotoCounts>(
    `SELECT count(*) FILTER (WHERE state = 'waiting') AS photosWaiting,
       count(*) FILTER (WHERE state = 'missing') AS photosMissing FROM photos`,
  );
  return counts as PhotoCounts;
}

export function readPhotosToSend(sql: Sql): Promise<Photo[]> {
  return sql.all(`SELECT * FROM photos WHERE state = 'waiting' AND attempts < ${MAX_ATTEMPTS}`);
}

export async function recordUpload(
  sql: Sql,
  { memberId, uri }: Photo,
  { state, ack }: Pick<Photo, 'state' | 'ack'>,
): Promise<void> {
  // A photo retaken meanwhile has another address, and stays waiting.
  await sql.run(
    'UPDATE photos SET state = ?, ack = ?, attempts = attempts + 1 WHERE memberId = ? AND uri = ?',
    state,
    ack,
    memberId,
    uri,
  );
}

export async function restartPhotoAttempts(sql: Sql): Promise<void> {
  await sql.run('UPDATE photos SET attempts = 0 WHERE attempts > 0');
}

export async function sendPhotosAgain(sql: Sql): Promise<void> {
  await sql.run("UPDATE photos SET state = 'waiting', attempts = 0 WHERE state = 'sent'");
}

export async function movePhotos(sql: Sql, fromId: string, toId: string): Promise<void> {
  await sql.run('UPDATE photos SET householdId = ? WHERE householdId = ?', toId, fromId);
}

/**
 * Removes the chosen photos among those whose household has left the phone, with no item left that
 * could bring it back after a restore.
 */
export async function removeOrphanedPhotos(
  device: Device,
  isChosen: (photo: Photo) => boolean,
): Promise<void> {
  const removed = await device.db.writeQuietly(async (sql) => {
    const homeless = await sql.all<Photo>(
      'SELECT * FROM photos WHERE householdId NOT IN (SELECT id FROM households)',
    );
    if (homeless.length === 0) return [];
    const queued = await householdsInQueue(
      sql,
      homeless.map((photo) => photo.householdId),
    );
    const orphans: Photo[] = [];
    for (const photo of homeless.filter((one) => !queued.has(one.householdId) && isChosen(one))) {
      // After a merge the photo is filed under the kept household, and its item under the other.
      if (!(await isNamedInQueue(sql, photo.memberId))) orphans.push(photo);
    }
    await forgetPhotos(
      sql,
      orphans.map((photo) => photo.memberId),
    );
    return orphans;
  });
  // Only after the commit, so that no row is ever left without its file.
  for (const { uri } of removed) await device.files.remove(uri);
}

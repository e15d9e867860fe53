import { ApiError } from '@cbhi/domain';
import type { Photo } from '../database/photos';
import { MAX_ATTEMPTS, UNSYNCED } from '../database/queue';
import type { Link } from './link';

const STOPS_THE_QUEUE = ['offline', 'network_error', 'rate_limited', 'unauthorized'];

async function upload(
  { device, api, token }: Link,
  { memberId, uri }: Photo,
): Promise<Photo['state']> {
  const jpeg = await device.files.read(uri);
  if (!jpeg) return 'missing';
  try {
    await api.uploadPhoto(token, memberId, jpeg);
    return 'sent';
  } catch (error) {
    if (!(error instanceof ApiError) || STOPS_THE_QUEUE.includes(error.problem)) throw error;
    return 'waiting';
  }
}

/** Photos go last and give way to records, so that none ever delays a household's number. */
export async function uploadPhotos(link: Link, shouldYield: () => boolean): Promise<void> {
  const { db } = link.device;
  const photos = await db.read((sql) =>
    sql.all<Photo>(
      `SELECT * FROM photos WHERE state = 'waiting' AND attempts < ? AND householdId NOT IN
         (SELECT householdId FROM queue WHERE ${UNSYNCED} AND kind IN ('enroll', 'addMember'))`,
      MAX_ATTEMPTS,
    ),
  );
  for (const photo of photos) {
    if (shouldYield()) return;
    const state = await upload(link, photo);
    // A photo retaken meanwhile has another address, and stays waiting.
    await db.write((sql) =>
      sql.run(
        'UPDATE photos SET state = ?, attempts = attempts + 1 WHERE memberId = ? AND uri = ?',
        state,
        photo.memberId,
        photo.uri,
      ),
    );
  }
}

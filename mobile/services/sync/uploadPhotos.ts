import { ApiError, createdIdsOf, isHouseholdAction, type Problem } from '@cbhi/domain';
import type { Sql } from '../database/connection';
import {
  readPhotosToSend,
  recordUpload,
  removeOrphanedPhotos,
  type Photo,
} from '../database/photos';
import { actionOf, readUnsynced } from '../database/queue';
import { failureOf } from './failures';
import type { Link } from './link';

/** The next photo would meet the same failure. */
function stopsUploads({ problem }: ApiError): boolean {
  return problem === 'network_error' || failureOf(problem) === 'wait';
}

/**
 * A photo goes once the server knows its member, from an accepted item or a held one. It cannot wait
 * for the supervisor's decision, since a deactivated officer may never sync again.
 */
async function readReadyPhotos(sql: Sql): Promise<Photo[]> {
  const photos = await readPhotosToSend(sql);
  if (photos.length === 0) return [];
  const unknownIds = new Set(
    (await readUnsynced(sql)).flatMap((entry) => {
      const action = actionOf(entry);
      return entry.status === 'held' || !isHouseholdAction(action) ? [] : createdIdsOf(action);
    }),
  );
  return photos.filter(({ memberId }) => !unknownIds.has(memberId));
}

/** Returns the server's reason if it did not take the photo. */
async function upload({ device, api, token }: Link, photo: Photo): Promise<Problem | undefined> {
  const record = (state: Photo['state'], ack = photo.ack): Promise<void> =>
    device.db.write((sql) => recordUpload(sql, photo, { state, ack }));
  const jpeg = await device.files.read(photo.uri);
  if (!jpeg) return void (await record('missing'));
  try {
    const { ack } = await api.uploadPhoto(token, photo.memberId, jpeg, photo.ack ?? undefined);
    return void (await record('sent', ack));
  } catch (error) {
    if (!(error instanceof ApiError) || stopsUploads(error)) throw error;
    await record('waiting');
    return error.problem;
  }
}

/** Photos go last and give way to records, so that none ever delays a household's number. */
export async function uploadPhotos(link: Link, shouldYield: () => boolean): Promise<void> {
  const unwantedIds = new Set<string>();
  for (const photo of await link.device.db.read(readReadyPhotos)) {
    if (shouldYield()) break;
    if ((await upload(link, photo)) === 'not_found') unwantedIds.add(photo.memberId);
  }
  // A waiting photo outlives its household on the phone, as when the officer is moved, until it is sent.
  await removeOrphanedPhotos(
    link.device,
    ({ state, memberId }) => state !== 'waiting' || unwantedIds.has(memberId),
  );
}

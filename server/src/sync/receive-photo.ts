import { createHash } from 'node:crypto';
import { GRACE_MS, RefusedError } from '@cbhi/domain';
import { inTransaction, readInstallation, type Database } from '../db';
import { loadAssignments } from '../reference';
import type { Caller } from '../users';
import { lastAcceptedOn } from '../items';
import { keepWithItem, storePhoto, type Photo } from './photos';
import { sign, verify } from './signatures';

interface Subject {
  kebeleId: string;
  householdId: string;
  /** When the photo that the member has now was stored. */
  uploadedAt: string | null;
}

function findSubject(
  db: Database,
  schemeId: string,
  memberId: string,
): Promise<Subject | undefined> {
  return db
    .selectFrom('members')
    .leftJoin('photos', (join) =>
      join.on('photos.schemeId', '=', schemeId).on('photos.memberId', '=', memberId),
    )
    .select(['kebeleId', 'householdId', 'uploadedAt'])
    .where('members.schemeId', '=', schemeId)
    .where('members.id', '=', memberId)
    .executeTakeFirst();
}

/**
 * For an officer who no longer works in the member's kebele. Their photo counts as having come with
 * their last accepted work on that household, so it replaces none that a colleague has sent since.
 * With no such work it may be the member's first photo, within the days allowed for late work.
 */
async function timeOfLatePhoto(
  db: Database,
  caller: Caller,
  { householdId, kebeleId }: Subject,
  now: number,
): Promise<number | undefined> {
  const households = await db
    .selectFrom('households')
    .select('householdNumber')
    .where('schemeId', '=', caller.schemeId)
    .where((eb) => eb.or({ id: householdId, mergedInto: householdId }))
    .execute();
  const numbers = households.map((household) => household.householdNumber);
  const workedAt = await lastAcceptedOn(db, caller, numbers);
  if (workedAt !== undefined || caller.deactivated) return workedAt;
  const justMoved = (await loadAssignments(db, caller)).some(
    (one) => one.kebeleId === kebeleId && one.ended && now <= one.ended.at + GRACE_MS,
  );
  return justMoved ? 0 : undefined;
}

/**
 * Stores a photo and returns its acknowledgement, which records when it was stored. A phone sends that
 * back as `ack` after a restore, so that its old photo does not replace a colleague's newer one.
 */
export function receivePhoto(
  db: Database,
  caller: Caller,
  photo: Photo & { ack: string | undefined },
  now: number,
): Promise<string | undefined> {
  const about = [
    caller.userId,
    photo.memberId,
    createHash('sha256').update(photo.jpeg).digest('hex'),
  ];
  return inTransaction(db, async (trx) => {
    const { secret } = await readInstallation(trx);
    const acknowledge = (time: number): string => sign(secret, time.toString(36), about);
    const store = async (time: number): Promise<string> => {
      await storePhoto(trx, caller, photo, time);
      return acknowledge(time);
    };

    const subject = await findSubject(trx, caller.schemeId, photo.memberId);
    const claim = photo.ack ? verify(secret, photo.ack, about) : null;
    const firstSentAt = claim === null ? undefined : parseInt(claim, 36);
    if (subject && firstSentAt !== undefined) return store(firstSentAt);
    if (subject && !caller.deactivated && caller.kebeleIds.includes(subject.kebeleId))
      return store(subject.uploadedAt ? Math.max(now, Date.parse(subject.uploadedAt) + 1) : now);
    if (await keepWithItem(trx, caller, photo, firstSentAt ?? now)) {
      // With an acknowledgement, a known member's photo could be replaced without the supervisor.
      return subject || caller.deactivated ? photo.ack : acknowledge(firstSentAt ?? now);
    }
    const time = subject && (await timeOfLatePhoto(trx, caller, subject, now));
    if (time === undefined) throw new RefusedError('not_found');
    return store(time);
  });
}

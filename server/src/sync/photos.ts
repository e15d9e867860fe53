import { knownPartOf, toInstant, type Action } from '@cbhi/domain';
import type { Database } from '../db';
import { sentAs } from './copies';
import { selectUnaccepted, type ItemOwner, type ItemStore } from '../items';

export interface Photo {
  memberId: string;
  jpeg: Buffer;
}

/** Stores a member's photo, unless the one that is there came after `time`. */
export async function storePhoto(
  db: Database,
  { schemeId, userId }: ItemOwner,
  { memberId, jpeg }: Photo,
  time: number,
): Promise<void> {
  const upload = { jpeg, uploadedBy: userId, uploadedAt: toInstant(time) };
  await db
    .insertInto('photos')
    .values({ schemeId, memberId, ...upload })
    .onConflict((conflict) =>
      conflict
        .columns(['schemeId', 'memberId'])
        .doUpdateSet(upload)
        .where('photos.uploadedAt', '<', upload.uploadedAt),
    )
    .execute();
}

function memberIdsOf(action: Action | undefined): string[] {
  if (action?.kind === 'enroll') return action.payload.members.map((member) => member.id);
  return action?.kind === 'addMember' || action?.kind === 'updateMember' ? [action.recordId] : [];
}

/**
 * Keeps a photo out of sight beside its sender's undecided item about that member, and says whether
 * there is one. A deactivated officer's phone may be gone by the time that the supervisor accepts it.
 */
export async function keepWithItem(
  db: Database,
  { schemeId, userId }: ItemOwner,
  { memberId, jpeg }: Photo,
  now: number,
): Promise<boolean> {
  const item = (await selectUnaccepted(db, schemeId, { userId })).find(
    (one) =>
      (one.state === 'held' || one.state === 'waiting') &&
      one.body?.toLowerCase().includes(memberId) &&
      memberIdsOf(knownPartOf(sentAs(one))).includes(memberId),
  );
  if (!item) return false;
  const upload = { itemId: item.id, jpeg, uploadedAt: toInstant(now) };
  await db
    .insertInto('waitingPhotos')
    .values({ schemeId, userId, memberId, ...upload })
    .onConflict((conflict) =>
      conflict.columns(['schemeId', 'userId', 'memberId']).doUpdateSet(upload),
    )
    .execute();
  return true;
}

/** Gives the members of accepted items their waiting photos, and deletes those of discarded items. */
export async function releaseWaitingPhotos(
  trx: Database,
  owner: ItemOwner,
  accepted: readonly { action: Action }[],
  store: ItemStore,
): Promise<void> {
  const own = { schemeId: owner.schemeId, userId: owner.userId };
  const waiting = await trx
    .selectFrom('waitingPhotos')
    .select(['memberId', 'itemId'])
    .where((eb) => eb.and(own))
    .execute();
  if (waiting.length === 0) return;
  const acceptedIds = new Set(accepted.flatMap(({ action }) => memberIdsOf(action)));
  for (const { memberId, itemId } of waiting) {
    if (!acceptedIds.has(memberId) && store.get(itemId)?.state !== 'discarded') continue;
    const photo = await trx
      .deleteFrom('waitingPhotos')
      .where((eb) => eb.and({ ...own, memberId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (acceptedIds.has(memberId))
      await storePhoto(trx, owner, photo, Date.parse(photo.uploadedAt));
  }
}

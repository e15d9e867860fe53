import {
  emptyReplySchema,
  GRACE_MS,
  idSchema,
  LIMITS,
  RefusedError,
  toInstant,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Database } from '../db';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { loadAssignments } from '../reference';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const config = { access: 'user' } as const;
const params = z.object({ memberId: idSchema });

async function kebeleOfMember(db: Database, schemeId: string, memberId: string): Promise<string> {
  const { kebeleId } = await db
    .selectFrom('members')
    .select('kebeleId')
    .where('schemeId', '=', schemeId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
  return kebeleId;
}

export const photoRoutes: Feature = (app, { db, now }) => {
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, jpeg, done) =>
    done(null, jpeg),
  );

  app.put(
    '/photos/:memberId',
    {
      config,
      bodyLimit: LIMITS.photoBytes,
      schema: {
        summary: "Store a member's photo, sent as image/jpeg",
        params,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, params: { memberId }, body: jpeg }) => {
      const { schemeId, userId } = caller;
      const kebeleId = await kebeleOfMember(db, schemeId, memberId);
      const assignments = (await loadAssignments(db, caller)).filter(
        (one) => one.kebeleId === kebeleId,
      );
      // Photos follow their households, so an officer who has just been moved may still send the first one.
      if (!assignments.some(({ ended }) => !ended || now() <= ended.at + GRACE_MS))
        throw new RefusedError('not_found');
      if (!Buffer.isBuffer(jpeg) || !jpeg.subarray(0, JPEG_START.length).equals(JPEG_START))
        throw new RefusedError('invalid_request');
      const photo = { jpeg, uploadedBy: userId, uploadedAt: toInstant(now()) };
      const mayReplace = caller.kebeleIds.includes(kebeleId);
      await db
        .insertInto('photos')
        .values({ schemeId, memberId, ...photo })
        .onConflict((conflict) =>
          mayReplace
            ? conflict.columns(['schemeId', 'memberId']).doUpdateSet(photo)
            : conflict.doNothing(),
        )
        .execute();
      return {};
    },
  );

  app.get(
    '/photos/:memberId',
    { config, schema: { summary: "A member's photo", params } },
    async ({ caller, params: { memberId } }, reply) => {
      requireKebele(caller, await kebeleOfMember(db, caller.schemeId, memberId));
      const { jpeg } = await db
        .selectFrom('photos')
        .select('jpeg')
        .where('schemeId', '=', caller.schemeId)
        .where('memberId', '=', memberId)
        .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};

import { idSchema, LIMITS, photoReplySchema, RefusedError } from '@cbhi/domain';
import * as z from 'zod';
import type { Database } from '../db';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { receivePhoto } from '../sync';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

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
      config: { access: 'sync' },
      bodyLimit: LIMITS.photoBytes,
      schema: {
        summary: "Store a member's photo, sent as image/jpeg",
        params,
        querystring: z.object({ ack: z.string().max(200).optional() }),
        response: { 200: photoReplySchema },
      },
    },
    async ({ caller, params: { memberId }, query: { ack }, body: jpeg }) => {
      if (!Buffer.isBuffer(jpeg) || !jpeg.subarray(0, JPEG_START.length).equals(JPEG_START))
        throw new RefusedError('invalid_request');
      return { ack: await receivePhoto(db, caller, { memberId, jpeg, ack }, now()) };
    },
  );

  app.get(
    '/photos/:memberId',
    { config: { access: 'user' }, schema: { summary: "A member's photo", params } },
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

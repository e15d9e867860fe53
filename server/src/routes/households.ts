import {
  addisDay,
  cursorSchema,
  householdRecord,
  householdReplySchema,
  idSchema,
  pageReplySchema,
  RefusedError,
} from '@cbhi/domain';
import * as z from 'zod';
import { readInstallation, readSnapshot } from '../db';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { loadOwners } from '../households/load';
import { PAGE_SIZE, readPage } from '../households/pages';

export const householdRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/households',
    {
      config: { access: 'user' },
      schema: {
        summary: "One page of a kebele's changed households",
        querystring: z.object({ kebele: idSchema, since: cursorSchema.default('') }),
        response: { 200: pageReplySchema },
      },
    },
    ({ caller, query }) => {
      requireKebele(caller, query.kebele);
      return readSnapshot(db, async (trx) => {
        const { epoch } = await readInstallation(trx);
        const page = await readPage(
          trx,
          { schemeId: caller.schemeId, epoch },
          query.kebele,
          query.since,
          PAGE_SIZE,
        );
        return { ...page, epoch };
      });
    },
  );

  app.get(
    '/households/:number',
    {
      config: { access: 'user' },
      schema: {
        summary: 'A household, by its permanent or temporary number',
        params: z.object({ number: z.string().regex(/^[\x20-\x7e]{1,80}$/) }),
        response: { 200: householdReplySchema },
      },
    },
    ({ caller, params }) =>
      readSnapshot(db, async (trx) => {
        const { schemeId } = caller;
        const typed = params.number.trim();
        const spellings = [typed, typed.toUpperCase()];
        const column = spellings[1]?.startsWith('T-') ? 'temporaryNumber' : 'householdNumber';
        const { id } = await trx
          .selectFrom('households')
          .select('id')
          .where('schemeId', '=', schemeId)
          // Given a list, SQLite would search the whole scheme in place of the number's index.
          .where((eb) => eb.or(spellings.map((spelling) => eb(column, '=', spelling))))
          // A temporary number is opaque, so both spellings may be in use.
          .orderBy((eb) => eb(column, '=', typed), 'desc')
          .executeTakeFirstOrThrow(() => new RefusedError('not_found'));
        const household = (await loadOwners(trx, schemeId, [id])).find((one) => !one.mergedInto);
        if (!household) throw new RefusedError('not_found');
        requireKebele(caller, household.kebeleId);
        const photos = await trx
          .selectFrom('photos')
          .select('memberId')
          .where('schemeId', '=', schemeId)
          .where(
            'memberId',
            'in',
            household.members.map((member) => member.id),
          )
          .execute();
        const photoUriOf = (memberId: string): string | null =>
          photos.some((photo) => photo.memberId === memberId) ? `/photos/${memberId}` : null;
        return { household: householdRecord(household, addisDay(now()), photoUriOf) };
      }),
  );
};

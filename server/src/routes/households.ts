import {
  addisDay,
  cursorSchema,
  householdRecord,
  householdReplySchema,
  idSchema,
  pageReplySchema,
} from '@cbhi/domain';
import * as z from 'zod';
import { readInstallation, readSnapshot } from '../db';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { plainPart } from '../http/wire-form';
import { requireHouseholdByNumber } from '../households/by-number';
import { PAGE_SIZE, readPage } from '../households/pages';

const pageSchema = pageReplySchema.extend({
  households: plainPart(pageReplySchema.shape.households),
});

export const householdRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/households',
    {
      config: { access: 'user' },
      schema: {
        summary: "One page of a kebele's changed households",
        querystring: z.object({ kebele: idSchema, since: cursorSchema.default('') }),
        response: { 200: pageSchema },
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
        summary: 'A household, by its permanent, temporary or card number',
        params: z.object({ number: z.string().regex(/^\P{C}{1,80}$/u) }),
        response: { 200: householdReplySchema },
      },
    },
    ({ caller, params }) =>
      readSnapshot(db, async (trx) => {
        const { schemeId } = caller;
        const household = await requireHouseholdByNumber(trx, caller, params.number);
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

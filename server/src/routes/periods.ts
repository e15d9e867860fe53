import {
  idSchema,
  periodReplySchema,
  periodSettingsSchema,
  periodsReplySchema,
  periodUpdateSchema,
  RefusedError,
} from '@cbhi/domain';
import * as z from 'zod';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { loadPeriods, recordDelivery, savePeriod } from '../reference';

const forUsers = { access: 'user' } as const;
const forSupervisors = { access: 'supervisor' } as const;
const idParams = z.object({ id: idSchema });

/** Without the defaults, which would overwrite what a partial body leaves out. */
const { premiumPerExtraMember, includedMembers, status, extraRule, bands, registrationFee } =
  periodSettingsSchema.shape;
const periodEditSchema = periodUpdateSchema
  .extend({
    premiumPerExtraMember: premiumPerExtraMember.unwrap(),
    includedMembers: includedMembers.unwrap(),
    status: status.unwrap(),
    extraRule: extraRule.unwrap(),
    bands: bands.unwrap(),
    registrationFee: registrationFee.unwrap(),
  })
  .partial();

export const periodRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/periods',
    {
      config: forUsers,
      schema: {
        summary: "The scheme's periods, with drafts for a supervisor",
        querystring: z.object({ kebele: idSchema.optional() }),
        response: { 200: periodsReplySchema },
      },
    },
    async ({ caller, query, clockDoubted }) => {
      if (query.kebele) requireKebele(caller, query.kebele);
      const periods = await loadPeriods(db, caller);
      if (!clockDoubted)
        await recordDelivery(db, caller.sessionId, ['periods'], caller.revision, now());
      return { periods };
    },
  );

  const response = { 200: periodReplySchema };
  app.post(
    '/periods',
    {
      config: forSupervisors,
      schema: { summary: 'Create a period', body: periodSettingsSchema, response },
    },
    async ({ caller, body }) => ({ period: await savePeriod(db, caller, body, now()) }),
  );

  const summary = 'Edit, open or close a period';
  app.put(
    '/periods',
    {
      config: forSupervisors,
      schema: { summary, body: periodEditSchema.extend({ id: idSchema }), response },
    },
    async ({ caller, body }) => ({ period: await savePeriod(db, caller, body, now()) }),
  );

  app.put(
    '/periods/:id',
    {
      config: forSupervisors,
      schema: { summary, params: idParams, body: periodEditSchema, response },
    },
    async ({ caller, params: { id }, body }) => {
      if (body.id && body.id !== id) throw new RefusedError('invalid_request');
      return { period: await savePeriod(db, caller, { ...body, id }, now()) };
    },
  );
};

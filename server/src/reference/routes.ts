import {
  assignmentSchema,
  emptyReplySchema,
  idSchema,
  kebelesReplySchema,
  officersReplySchema,
  periodReplySchema,
  periodSettingsSchema,
  periodsReplySchema,
  periodUpdateSchema,
  RefusedError,
} from '@cbhi/domain';
import * as z from 'zod';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { deactivateUser, listUsers } from '../users';
import { requireOfficer, setAssignments } from './assignments';
import { recordDelivery } from './deliveries';
import { loadKebeles } from './kebeles';
import { loadPeriods, savePeriod } from './periods';

const forUsers = { access: 'user' } as const;
const forSupervisors = { access: 'supervisor' } as const;
const idParams = z.object({ id: idSchema });

/** Without the defaults, which would overwrite what a partial body leaves out. */
const { premiumPerExtraMember, includedMembers, status } = periodSettingsSchema.shape;
const periodEditSchema = periodUpdateSchema
  .extend({
    premiumPerExtraMember: premiumPerExtraMember.unwrap(),
    includedMembers: includedMembers.unwrap(),
    status: status.unwrap(),
  })
  .partial();

export const referenceRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/kebeles',
    {
      config: forUsers,
      schema: { summary: "The caller's kebeles", response: { 200: kebelesReplySchema } },
    },
    async ({ caller }) => {
      const kebeles = await loadKebeles(db, caller);
      await recordDelivery(db, caller.sessionId, ['kebeles'], caller.revision, now());
      return { kebeles };
    },
  );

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
    async ({ caller, query }) => {
      if (query.kebele) requireKebele(caller, query.kebele);
      const periods = await loadPeriods(db, caller);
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

  app.get(
    '/officers',
    {
      config: forSupervisors,
      schema: { summary: "The scheme's officers", response: { 200: officersReplySchema } },
    },
    async ({ caller }) => {
      const users = await listUsers(db, caller.schemeId);
      return { officers: users.filter((user) => user.role === 'officer') };
    },
  );

  app.put(
    '/assignments',
    {
      config: forSupervisors,
      schema: {
        summary: "Replace an officer's kebeles",
        body: assignmentSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, body }) => {
      await setAssignments(db, caller.schemeId, body, now());
      return {};
    },
  );

  app.post(
    '/officers/:id/deactivate',
    {
      config: forSupervisors,
      schema: {
        summary: "Close an officer's account",
        params: idParams,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, params }) => {
      await requireOfficer(db, caller.schemeId, params.id);
      await deactivateUser(db, params.id, now());
      return {};
    },
  );
};

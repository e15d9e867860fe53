import { assignmentSchema, emptyReplySchema, idSchema, officersReplySchema } from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { requireOfficer, setAssignments } from '../reference';
import { deactivateUser, listUsers } from '../users';

const config = { access: 'supervisor' } as const;
const idParams = z.object({ id: idSchema });

export const officerRoutes: Feature = (app, { db, now }) => {
  app.get(
    '/officers',
    {
      config,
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
      config,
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
      config,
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

import {
  assignmentSchema,
  emptyReplySchema,
  idSchema,
  newOfficerSchema,
  officersReplySchema,
  passwordResetSchema,
  signInDetailsReplySchema,
  usernameKey,
} from '@cbhi/domain';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { requireOfficer, setAssignments } from '../reference';
import {
  addUser,
  deactivateUser,
  generatePassword,
  listUsers,
  reactivateUser,
  resetPassword,
} from '../users';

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

  app.post(
    '/officers',
    {
      config,
      schema: {
        summary: 'Add an officer',
        body: newOfficerSchema,
        response: { 200: signInDetailsReplySchema },
      },
    },
    async ({ caller: { schemeId, language }, body }) => {
      const password = body.password ?? generatePassword();
      const officer = { language, ...body, schemeId, password, role: 'officer' as const };
      const id = await addUser(db, officer, now());
      return { id, username: usernameKey(body.username), password };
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

  app.post(
    '/officers/:id/reactivate',
    {
      config,
      schema: {
        summary: "Reopen an officer's account",
        params: idParams,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ caller, params }) => {
      await requireOfficer(db, caller.schemeId, params.id);
      await reactivateUser(db, params.id);
      return {};
    },
  );

  app.post(
    '/officers/:id/reset-password',
    {
      config,
      schema: {
        summary: 'Give an officer a new password, and sign them out everywhere',
        params: idParams,
        body: passwordResetSchema,
        response: { 200: signInDetailsReplySchema },
      },
    },
    async ({ caller, params: { id }, body: { password = generatePassword() } }) => {
      await requireOfficer(db, caller.schemeId, id);
      return { id, username: await resetPassword(db, id, password), password };
    },
  );
};

import { CLIENT_ID, emptyReplySchema, tokenReplySchema } from '@cbhi/domain';
import formbody from '@fastify/formbody';
import * as z from 'zod';
import type { Feature } from '../http/feature';
import { closeSession } from '../users';
import { authorizeRoutes, FORM_BYTES } from '../auth/authorize';
import { redeemCode } from '../auth/codes';

const tokenRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(CLIENT_ID).optional(),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});

export const authRoutes: Feature = async (app, services) => {
  const { db, now } = services;
  await app.register(formbody, { bodyLimit: FORM_BYTES });
  await authorizeRoutes(app, services);

  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      bodyLimit: FORM_BYTES,
      schema: {
        summary: 'Exchange a sign-in code for a token',
        consumes: ['application/x-www-form-urlencoded'],
        body: tokenRequestSchema,
        response: { 200: tokenReplySchema },
      },
    },
    ({ body: { code, code_verifier: codeVerifier, redirect_uri: redirectUri } }) =>
      redeemCode(db, { code, codeVerifier, redirectUri }, now()),
  );

  app.post(
    '/auth/revoke',
    {
      config: { access: 'user' },
      schema: { summary: 'Sign out', response: { 200: emptyReplySchema } },
    },
    async ({ caller }) => {
      await closeSession(db, caller.sessionId);
      return {};
    },
  );
};

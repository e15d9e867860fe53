import { CLIENT_ID, tokenReplySchema } from '@cbhi/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { phoneTimeOf } from '../http/access';
import { explain } from '../http/errors';
import type { Feature } from '../http/feature';
import { TOKEN_LIFETIME_MS } from '../users';
import { FORM_BYTES } from './authorize';
import { redeemCode } from './codes';

const GRANT_TYPE = 'authorization_code';

const requestSchema = z.object({
  grant_type: z.literal(GRANT_TYPE),
  client_id: z.literal(CLIENT_ID).optional(),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});

/** The app's fields, and beside them those of RFC 6749, section 5.1. */
const replySchema = tokenReplySchema.extend({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.int(),
});

/** RFC 6749, section 5.2, has codes of its own for two of the ways in which a request can be wrong. */
function refusalOf(
  error: FastifyError,
  { body }: FastifyRequest,
): { status: number; body: { error: string; message: string } } {
  const { grant_type: grantType, client_id: clientId } = (body ?? {}) as Record<string, unknown>;
  const refusal = (code: string, message: string) => ({
    status: 400,
    body: { error: code, message },
  });
  if (error.validation && clientId && clientId !== CLIENT_ID) {
    return refusal('invalid_client', `The client_id must be ${CLIENT_ID}.`);
  }
  if (error.validation && grantType && grantType !== GRANT_TYPE) {
    return refusal('unsupported_grant_type', `The grant_type must be ${GRANT_TYPE}.`);
  }
  return explain(error);
}

/** It sends no WWW-Authenticate header, since a standard client that sees one passes over the body. */
function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalOf(error, request);
  if (status >= 500) throw error;
  // The standard allows a description only printable ASCII, less quotes and backslashes.
  const description = body.message.replace(/[^ !#-[\]-~]/g, "'");
  reply.code(status).send({ ...body, error_description: description });
}

export const tokenRoute: Feature = (app, { db, now, clock }) => {
  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      bodyLimit: FORM_BYTES,
      schema: {
        summary: 'Exchange a sign-in code for a token',
        consumes: ['application/x-www-form-urlencoded'],
        body: requestSchema,
        response: { 200: replySchema },
      },
      errorHandler: refuse,
    },
    async (request, reply) => {
      const { code, code_verifier: codeVerifier, redirect_uri: redirectUri } = request.body;
      const session = await redeemCode(db, { code, codeVerifier, redirectUri }, now());
      const doubted = await clock.hear(session.user.id, phoneTimeOf(request));
      reply.header('pragma', 'no-cache');
      return {
        ...session,
        clockDoubted: doubted || undefined,
        access_token: session.accessToken,
        token_type: 'Bearer' as const,
        expires_in: TOKEN_LIFETIME_MS / 1000,
      };
    },
  );
};

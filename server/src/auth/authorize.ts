import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { CLIENT_ID, LANGUAGES, usernameKey, type Language } from '@cbhi/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Feature, Services } from '../http/feature';
import { allowOnPage } from '../http/protection';
import { findUser, verifyPassword } from '../users';
import { issueCode } from './codes';
import { admitGuess, forgetGuesses, GUESS_WINDOW_MS } from '../users/guesses';
import type { Notice } from './labels';
import { signInPage, type PageState } from './page';
import { FONT_PATH, STYLE } from './style';

export const FORM_BYTES = 8192;
const APP_REDIRECT = 'cbhi://signed-in';
const FONT_FILE =
  '@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-400-normal.woff2';
const STYLE_HASH = `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`;

const STATUSES: Record<Notice, number> = {
  badLink: 400,
  wrongPassword: 401,
  deactivated: 403,
  tooManyGuesses: 429,
};

const parametersSchema = z.object({
  response_type: z.literal('code').default('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().max(1000).optional(),
});
const querySchema = parametersSchema.extend({ ui_locales: z.string().optional() });
type OAuthParameters = z.output<typeof parametersSchema>;

const credentialsSchema = z.object({
  username: z.string().catch(''),
  password: z.string().catch(''),
  /** Sent by the form that follows the notice of a closed account. */
  handOver: z.stringbool().catch(false),
});

/** OAuth allows its parameters in the query or the form. */
function fieldsOf({ query, body }: FastifyRequest): Record<string, unknown> {
  return { ...(query as object), ...(body as object) };
}

function languageOf(request: FastifyRequest): Language {
  const wishes = [fieldsOf(request).ui_locales, request.headers['accept-language']];
  const tags = wishes.flatMap((wish) => (typeof wish === 'string' ? wish.split(/[\s,;-]+/) : []));
  return (tags.find((tag) => LANGUAGES.includes(tag as Language)) as Language) ?? 'en';
}

/** A code may go to the app, or to this server's own web build, and nowhere else. */
function parametersOf(
  request: FastifyRequest,
  { publicUrl }: Services,
): OAuthParameters | undefined {
  const { data } = parametersSchema.safeParse(fieldsOf(request));
  const origin = publicUrl ?? `${request.protocol}://${request.host}`;
  const allowed = [APP_REDIRECT, `${origin}/app/signed-in`];
  return data && allowed.includes(data.redirect_uri) ? data : undefined;
}

async function checkCredentials(
  { db, now }: Services,
  { username, password, handOver }: z.output<typeof credentialsSchema>,
  parameters: OAuthParameters,
  address: string,
): Promise<{ code: string } | { notice: Notice }> {
  const account = usernameKey(username);
  if (!(await admitGuess(db, account, address, now()))) return { notice: 'tooManyGuesses' };
  const user = await findUser(db, account);
  const verified = await verifyPassword(user?.passwordHash, password);
  if (!user || !verified) return { notice: 'wrongPassword' };
  if (user.deactivatedAt && !handOver) return { notice: 'deactivated' };

  await forgetGuesses(db, account);
  const request = {
    codeChallenge: parameters.code_challenge,
    redirectUri: parameters.redirect_uri,
  };
  const code = await issueCode(db, user, request, now());
  return code ? { code } : { notice: 'wrongPassword' };
}

export const authorizeRoutes: Feature = (app, services) => {
  const show = (reply: FastifyReply, state: Omit<PageState, 'language'>): FastifyReply => {
    allowOnPage(reply, {
      styleSrc: [STYLE_HASH],
      fontSrc: ["'self'"],
      imgSrc: ['data:'],
      // Browsers hold the redirect that follows a form to this list too.
      formAction: ["'self'", 'cbhi:', ...(services.publicUrl ? [services.publicUrl] : [])],
    });
    if (state.notice === 'tooManyGuesses') reply.header('retry-after', GUESS_WINDOW_MS / 1000);
    return reply
      .code(state.notice ? STATUSES[state.notice] : 200)
      .type('text/html; charset=utf-8')
      .send(signInPage({ ...state, language: languageOf(reply.request) }));
  };
  const config = { access: 'public' } as const;

  app.get(
    '/auth/authorize',
    {
      config,
      // A person reads this page, so a bad link gets a page too.
      attachValidation: true,
      schema: {
        summary: 'The sign-in page (authorization code with PKCE)',
        querystring: querySchema,
      },
    },
    (request, reply) => {
      const parameters = parametersOf(request, services);
      return show(reply, parameters ? { parameters } : { notice: 'badLink' });
    },
  );

  app.post(
    '/auth/authorize',
    { config, bodyLimit: FORM_BYTES, schema: { hide: true } },
    async (request, reply) => {
      const parameters = parametersOf(request, services);
      if (!parameters) return show(reply, { notice: 'badLink' });
      const credentials = credentialsSchema.parse({ ...(request.body as object) });
      const outcome = await checkCredentials(services, credentials, parameters, request.ip);
      if ('notice' in outcome) {
        return show(reply, { ...outcome, parameters, username: credentials.username });
      }
      const { redirect_uri: redirectUri, state } = parameters;
      const answer = new URLSearchParams({ ...outcome, ...(state && { state }) });
      return reply.redirect(`${redirectUri}?${answer}`, 303);
    },
  );

  app.get(FONT_PATH, { config, schema: { hide: true } }, async (_request, reply) => {
    const font = await readFile(createRequire(import.meta.url).resolve(FONT_FILE));
    return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
  });
};

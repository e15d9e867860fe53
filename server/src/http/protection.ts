import { HOUR_MS, RefusedError } from '@cbhi/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { callerOf } from './access';

/** Requests a minute for one user: room for a supervisor's first pull of a whole woreda. */
export const DEFAULT_RATE_LIMIT = 600;
/** Many phones share one carrier address, so it gets this many users' worth. */
const USERS_PER_ADDRESS = 10;

type Directives = Record<string, string[]>;
const ALLOW_NOTHING: Directives = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };

/** Only the headers that protect a JSON reply: officers pay for every byte of every sync. */
export async function secureHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: ALLOW_NOTHING },
    strictTransportSecurity: { includeSubDomains: false },
    // An opener policy would cut the sign-in popup off from the web app.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}

/** Opens the content policy as far as one page needs. */
export function allowOnPage(reply: FastifyReply, directives: Directives): void {
  reply.helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...ALLOW_NOTHING, baseUri: ["'none'"], ...directives },
    },
    referrerPolicy: { policy: 'no-referrer' },
  });
}

/** Fastify applies its body limit to the decompressed stream as well. */
export async function gzipBothWays(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    customTypes: /^text\/|json|javascript|wasm|^font\/ttf/,
  });
}

/** The limiter times its minute by the clock, so each setting of the clock needs counts of its own. */
function clockSetting(): number {
  return Math.round((Date.now() - performance.timeOrigin - performance.now()) / HOUR_MS);
}

/** Counted in each process, by user once signed in and otherwise by address. */
export async function limitRates(app: FastifyInstance, perUser: number): Promise<void> {
  const noHeaders = {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  };
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    keyGenerator: (request) => `${callerOf(request)?.userId ?? request.ip} ${clockSetting()}`,
    max: (request) => (callerOf(request) ? perUser : perUser * USERS_PER_ADDRESS),
    addHeaders: noHeaders,
    addHeadersOnExceeding: noHeaders,
    errorResponseBuilder: () => new RefusedError('rate_limited'),
  });
  app.addHook('onRequest', app.rateLimit());
}

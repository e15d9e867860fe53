import { LIMITS, MINUTE_MS } from '@cbhi/domain';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { enforceAccess, identifyCallers, recordRoutes } from './http/access';
import { speakCompactJson } from './http/compact-json';
import type { Feature, Services } from './http/feature';
import { FEATURES } from './routes';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { describeRoutes } from './http/meta';
import { DEFAULT_RATE_LIMIT, gzipBothWays, limitRates, secureHeaders } from './http/protection';
import { refuseUnreadable, refuseUnroutable, shapeReplies } from './http/replies';
import { startWatches, systemUptime } from './http/watches';

/** Long enough to send a full batch over a weak signal. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;
const SILENCE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface AppOptions extends Omit<Services, 'clock' | 'disk'> {
  /** Milliseconds that pass evenly, whatever `now` is set to. By default the computer's. */
  uptime?: () => number;
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses or ranges of the TLS proxies whose forwarding headers are believed. */
  trustedProxy?: string[];
  /** Requests a minute for each user. */
  rateLimit?: number;
  /** Without it, nothing is logged. */
  log?: LogStream;
  features?: readonly Feature[];
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { tls, trustedProxy, rateLimit, log, features = FEATURES, uptime, ...given } = options;
  const serverOptions: FastifyServerOptions = {
    trustProxy: trustedProxy,
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // By default such a key refuses the whole body, and so one item would fail its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    // Fastify's own 503 has neither our error code nor the time.
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => refuseUnroutable(reply, given.now()),
    clientErrorHandler: (error, socket) => refuseUnreadable(error, socket, given.now()),
    ...(tls && { https: tls }),
  };
  const app = Fastify(serverOptions);
  const services = { ...given, ...startWatches(given, uptime ?? systemUptime, app.log) };

  recordRoutes(app);
  logRequests(app);
  shapeReplies(app, services);
  speakCompactJson(app);
  await secureHeaders(app);
  await gzipBothWays(app);
  await describeRoutes(app);
  // In this order, so that refused callers are counted too.
  identifyCallers(app, services);
  await limitRates(app, rateLimit ?? DEFAULT_RATE_LIMIT);
  enforceAccess(app);

  for (const feature of features) {
    await app.register(async (scope) => feature(scope.withTypeProvider(), services));
  }
  await app.ready();
  return app;
}

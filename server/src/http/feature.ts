import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type * as z from 'zod';
import type { ClockWatch } from '../clock';
import type { Database, DiskWatch } from '../db';

/** Handlers see decoded values both ways, and leave `serverTime` to the app. */
interface WireTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends z.ZodType ? z.output<this['schema']> : unknown;
  serializer: this['schema'] extends z.ZodType
    ? Omit<z.output<this['schema']>, 'serverTime'>
    : unknown;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  WireTypeProvider
>;

export interface Services {
  db: Database;
  now: () => number;
  clock: ClockWatch;
  disk: DiskWatch;
  /** The origin at which users reach the server. By default, the one that each request names. */
  publicUrl?: string;
  /** The folder of the web build. Without it, none is served. */
  webDir?: string;
}

/** Adds a feature's routes, in a scope of their own. */
export type Feature = (app: App, services: Services) => void | Promise<void>;

import { RefusedError } from '@cbhi/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findCaller, type Caller } from '../users/sessions';
import type { Services } from './feature';

/** `sync` is `user`, but also admits a deactivated user, whose last queue is held for review. */
export type Access = 'public' | 'user' | 'supervisor' | 'sync';

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route but a public one. */
    caller: Caller;
  }
  interface FastifyInstance {
    routeTable: RouteEntry[];
  }
}

/** Only the not-found handler has no access of its own. */
function accessOf(request: FastifyRequest): Access {
  return request.routeOptions.config.access ?? 'public';
}

export function callerOf(request: FastifyRequest): Caller | undefined {
  return request.caller;
}

/** A route that does not say who may call it stops the server from starting. */
export function recordRoutes(app: FastifyInstance): void {
  app.decorate('routeTable', []);
  app.addHook('onRoute', ({ method, url, config }) => {
    const access = config?.access;
    if (!access) throw new Error(`${method} ${url} must declare config.access`);
    for (const one of [method].flat()) {
      if (one !== 'HEAD') app.routeTable.push({ method: one, url, access });
    }
  });
}

export function identifyCallers(app: FastifyInstance, { db, now }: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    if (accessOf(request) === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(db, token, now()));
    if (caller) request.caller = caller;
  });
}

/** Runs before the body is read. */
export function enforceAccess(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    const access = accessOf(request);
    if (access === 'public') return;
    const caller = callerOf(request);
    if (!caller || (caller.deactivated && access !== 'sync'))
      throw new RefusedError('unauthorized');
    if (access === 'supervisor' && caller.role !== 'supervisor')
      throw new RefusedError('forbidden');
  });
}

/** A kebele outside the caller's scope looks like one that does not exist. */
export function requireKebele(caller: Caller, kebeleId: string): void {
  if (!caller.kebeleIds.includes(kebeleId)) throw new RefusedError('not_found');
}

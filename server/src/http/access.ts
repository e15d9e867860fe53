import { PHONE_TIME_HEADER, RefusedError } from '@cbhi/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readReachedAt } from '../clock';
import { findClinic, type Clinic } from '../users/clinic-keys';
import { findCaller, type Caller } from '../users/sessions';
import type { Services } from './feature';

/** `sync` is `user`, but also admits a deactivated user, whose last queue is held for review. `clinic` takes a clinic's key, and no user's token. */
export type Access = 'public' | 'user' | 'supervisor' | 'sync' | 'clinic';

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
    /** Set in place of `caller` on a clinic's route. */
    clinic: Clinic;
    /** The server's clock may be wrong, so nothing final may be decided by it. */
    clockDoubted: boolean;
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

export function phoneTimeOf(request: FastifyRequest): number | undefined {
  const given = String(request.headers[PHONE_TIME_HEADER]);
  return /^\d{1,15}$/.test(given) ? Number(given) : undefined;
}

export function identifyCallers(app: FastifyInstance, { db, now, clock }: Services): void {
  app.decorateRequest('caller');
  app.decorateRequest('clinic');
  app.decorateRequest('clockDoubted', false);
  app.addHook('onRequest', async (request) => {
    if (accessOf(request) === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) return;
    if (accessOf(request) === 'clinic') {
      const clinic = await findClinic(db, token);
      if (!clinic) return;
      request.clinic = clinic;
      request.clockDoubted = await clock.hear(clinic.keyId, undefined);
      return;
    }
    const caller = await findCaller(db, token, now());
    // A clock that is far ahead expires every token, and their phones must still be heard.
    const holder = caller ?? (await findCaller(db, token, await readReachedAt(db)));
    if (!holder) return;
    const phoneTime = holder.deactivated ? undefined : phoneTimeOf(request);
    request.clockDoubted = await clock.hear(holder.userId, phoneTime);
    if (caller) request.caller = caller;
  });
}

/** Runs before the body is read. */
export function enforceAccess(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    const access = accessOf(request);
    if (access === 'public' || (access === 'clinic' && request.clinic)) return;
    const caller = callerOf(request);
    if (!caller && request.clockDoubted) throw new RefusedError('server_clock');
    if (!caller || (caller.deactivated && access !== 'sync'))
      throw new RefusedError('unauthorized');
    if (access === 'supervisor' && caller.role !== 'supervisor')
      throw new RefusedError('forbidden');
    // A supervisor's changes are dated, and later work is judged by those dates.
    if (access === 'supervisor' && request.method !== 'GET' && request.clockDoubted)
      throw new RefusedError('server_clock');
  });
}

/** A kebele outside the caller's scope looks like one that does not exist. */
export function requireKebele(caller: Caller, kebeleId: string): void {
  if (!caller.kebeleIds.includes(kebeleId)) throw new RefusedError('not_found');
}

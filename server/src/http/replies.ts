import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { toInstant } from '@cbhi/domain';
import type { ConnectionError, FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { isDiskFull } from '../db';
import { explain, failureOf } from './errors';
import type { Services } from './feature';

const RETRY_AFTER_SECONDS = 60;

const STATUS_BY_NODE_CODE: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

function stamped(body: unknown, now: number): object {
  return { ...(body as object), serverTime: toInstant(now) };
}

/** Requests are decoded and replies encoded by their zod schemas, and every failure has one shape. */
export function shapeReplies(app: FastifyInstance, { now, disk }: Services): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(z.encode(schema, body)),
  );
  app.addHook('preSerialization', async (_request, _reply, body) => stamped(body, now()));
  // A route may allow caching, but never of its failures.
  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode >= 400 || !reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
  });

  app.setNotFoundHandler((_request, reply) => reply.code(404).send(failureOf('not_found').body));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, body } = explain(error);
    if (isDiskFull(error)) disk.noteFailedWrite();
    if (status >= 500) request.log.error({ err: error }, body.message);
    if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    return reply.code(status).type('application/json').send(body);
  });
}

/** For a URL that the router cannot read, which no hook sees. */
export function refuseUnroutable(reply: FastifyReply, now: number): void {
  const { status, body } = failureOf('invalid_request');
  reply.code(status).header('cache-control', 'no-store').send(stamped(body, now));
}

/** For a request that Node gives up on, which has only its socket to answer through. */
export function refuseUnreadable(error: ConnectionError, socket: Socket, now: number): void {
  const { status, body } = failureOf('invalid_request', STATUS_BY_NODE_CODE[error.code]);
  const json = JSON.stringify(stamped(body, now));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', json].join('\r\n'));
  socket.destroy();
}

import type { FastifyError, FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** An error's message and details can quote names, numbers and SQL values: keep its kind and frames. */
function describeError(error: FastifyError): { type: string; message: string; stack: string } {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.name,
    message: String(error.code ?? ''),
    stack: frames.filter((line) => /^\s+at /.test(line)).join('\n'),
  };
}

export function loggerOptions(stream: LogStream | undefined): FastifyServerOptions['logger'] {
  if (!stream) return false;
  return { stream, serializers: { err: describeError, req: ({ method }) => ({ method }) } };
}

/** The route's pattern stands for the URL, which can hold a household number or a sign-in code. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  });
}

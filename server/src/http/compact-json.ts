import { COMPACT_JSON_TYPE, compactJson, expandJson, RefusedError } from '@cbhi/domain';
import type { FastifyBodyParser, FastifyInstance } from 'fastify';
import * as z from 'zod';
import { takeTurn } from './take-turn';

/** A reply with fewer texts gains little, and an idle sync's would grow. */
const FEWEST_TEXTS = 200;

/** Lets a phone send compact JSON, and get it back by naming it in `Accept`. */
export function speakCompactJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const parseCompact: FastifyBodyParser<string> = (request, text, done) =>
    parseJson(request, text, (error, compact) => {
      if (error) return done(error);
      let body: unknown;
      try {
        body = expandJson(compact);
      } catch {
        return done(new RefusedError('invalid_request'));
      }
      done(null, body);
    });
  // These are the large batches. Each waits its turn as text, which takes the least memory.
  app.addContentTypeParser<string>(
    COMPACT_JSON_TYPE,
    { parseAs: 'string' },
    (request, text, done) => void takeTurn().then(() => parseCompact(request, text, done)),
  );

  app.addHook('preSerialization', async (request, reply, body) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (!schema || request.headers.accept !== COMPACT_JSON_TYPE) return body;
    const compact = compactJson(z.encode(schema, body));
    if (compact.texts.reduce((sum, { length }) => sum + length, 0) < FEWEST_TEXTS) return body;
    reply.type(COMPACT_JSON_TYPE).serializer((value) => JSON.stringify(value));
    return compact;
  });
}

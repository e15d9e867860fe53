import { errorReplySchema, ITEM_TYPES, syncRequestSchema } from '@cbhi/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Feature } from './feature';

/** The route takes items as unknown, so that a malformed one fails alone. */
const documentedSyncRequest = syncRequestSchema.extend({
  items: z.array(z.union(ITEM_TYPES.map(({ kind, wire }) => wire.meta({ title: kind })))),
});

/** A codec's input is its form on the wire, in replies too. */
function onWire(schema: unknown): unknown {
  if (!(schema instanceof z.ZodType)) return schema;
  const documented = schema === syncRequestSchema ? documentedSyncRequest : schema;
  return z.toJSONSchema(documented, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });
}

function withWireForms(parts: object): FastifySchema {
  return Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, onWire(part)]));
}

/** Must come before the routes that it describes. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'CBHI Enrollment API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, url, route }) => ({
      url,
      schema: {
        ...withWireForms(schema),
        response: withWireForms({ ...(schema.response as object), default: errorReplySchema }),
        security: route.config?.access === 'public' ? [] : [{ token: [] }],
      },
    }),
  });
}

export const metaRoutes: Feature = (app) => {
  // Sent as text, since OpenAPI has no place for `serverTime`.
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    reply.type('application/json').send(JSON.stringify(app.swagger())),
  );
};

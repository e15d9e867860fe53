import { errorReplySchema, ITEM_TYPES, syncRequestSchema } from '@cbhi/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Feature } from './feature';
import { describeWireForm } from './wire-form';

/** The route takes items as unknown, so that a malformed one fails alone. */
const documentedSyncRequest = syncRequestSchema.extend({
  items: z.array(z.union(ITEM_TYPES.map(({ kind, wire }) => wire.meta({ title: kind })))),
});

function onWire(schema: unknown): unknown {
  if (!(schema instanceof z.ZodType)) return schema;
  return describeWireForm(schema === syncRequestSchema ? documentedSyncRequest : schema);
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

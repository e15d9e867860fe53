import {
  accept,
  cancellationSchema,
  cancelMembership,
  emptyReplySchema,
  idSchema,
  moveHousehold,
  moveSchema,
  reasonBodySchema,
  repricingSchema,
  transferReplySchema,
  transferSchema,
  voidPayment,
} from '@cbhi/domain';
import * as z from 'zod';
import { requireKebele } from '../http/access';
import type { Feature } from '../http/feature';
import { changeHousehold } from '../oversight/changes';
import { reprice } from '../oversight/reprice';
import { transferPeople } from '../oversight/transfers';

function options<Body extends z.ZodType>(summary: string, body: Body) {
  const schema = {
    summary,
    params: z.object({ id: idSchema }),
    body,
    response: { 200: emptyReplySchema },
  };
  return { config: { access: 'supervisor' } as const, schema };
}

/** What a supervisor can do to one household. */
export const householdChangeRoutes: Feature = (app, { db, now }) => {
  app.post(
    '/memberships/:id/cancel',
    options('Cancel a membership', cancellationSchema),
    async ({ caller, params: { id }, body }) => {
      await changeHousehold(db, caller, id, now(), (household, context) =>
        cancelMembership(household, id, body.reason, context, body.noRefund),
      );
      return {};
    },
  );

  app.post(
    '/memberships/:id/reprice',
    options("Correct a membership's type or band", repricingSchema),
    async ({ caller, params, body }) => {
      await reprice(db, caller, params.id, body, now());
      return {};
    },
  );

  app.post(
    '/payments/:id/void',
    options('Void a payment', reasonBodySchema),
    async ({ caller, params: { id }, body }) => {
      await changeHousehold(db, caller, id, now(), (household, context) =>
        voidPayment(household, id, body.reason, context),
      );
      return {};
    },
  );

  app.post(
    '/households/:id/move',
    options('Move a household to another kebele', moveSchema),
    async ({ caller, params, body }) => {
      requireKebele(caller, body.kebeleId);
      await changeHousehold(db, caller, params.id, now(), (household, context) =>
        accept(moveHousehold(household, body.kebeleId, context)),
      );
      return {};
    },
  );

  const transfer = options('Take people to another household, or to a new one', transferSchema);
  app.post(
    '/households/:id/transfer',
    { ...transfer, schema: { ...transfer.schema, response: { 200: transferReplySchema } } },
    async ({ caller, params, body }) => {
      const { id, householdNumber } = await transferPeople(db, caller, params.id, body, now());
      return { householdId: id, householdNumber };
    },
  );
};

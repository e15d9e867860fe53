import * as z from 'zod';
import { LIMITS } from '../limits';
import { replyOf } from './api';
import { idSchema } from './fields';
import { pageQuerySchema } from './oversight';
import { heldDecisionSchema } from './supervision';

export const heldQuerySchema = pageQuerySchema.extend({
  state: z.enum(['held', 'rejected']).default('held'),
});
export type HeldQuery = z.output<typeof heldQuerySchema>;

const heldItemKeySchema = z.object({ officerId: idSchema, id: idSchema });
export type HeldItemKey = z.output<typeof heldItemKeySchema>;

export const heldDecisionsSchema = z.object({
  items: z.array(heldItemKeySchema).min(1).max(LIMITS.batchItems),
  decision: heldDecisionSchema,
});

/** For each item in order, null or why the decision did not go through. */
export const heldDecisionsReplySchema = replyOf({ errors: z.array(z.string().nullable()) });

/** Held work that its officer has discarded can only be rejected. */
export function mayBeAccepted({ error }: { error?: string | null }): boolean {
  return error !== 'held_discarded';
}

import * as z from 'zod';
import { MEMBERSHIP_TYPES } from '../household/model';
import { replyOf } from './api';
import { idSchema, reasonSchema, relationshipsSchema, textSchema } from './fields';

export const cancellationSchema = z.object({
  reason: reasonSchema,
  /** Nothing that was paid is owed back. */
  noRefund: z.boolean().optional(),
});

export const repricingSchema = z.object({
  type: z.enum(MEMBERSHIP_TYPES),
  /** Null for the period's own amounts. Left out, the band stays. */
  band: textSchema.nullish(),
  indigentRef: textSchema.nullish(),
  indigentNote: textSchema.nullish(),
  reason: reasonSchema,
});

export const moveSchema = z.object({ kebeleId: idSchema });

export const transferSchema = z.object({
  /** Who goes, each with their relationship to the head of the household that they join. */
  members: relationshipsSchema.min(1),
  /** Left out, they are split off as a new household, by default in the same kebele and village. */
  toHouseholdId: idSchema.optional(),
  kebeleId: idSchema.optional(),
  village: textSchema.optional(),
  /** For the household that they leave, when its head goes. */
  newHeadId: idSchema.optional(),
  relationships: relationshipsSchema.optional(),
});
export type Transfer = z.output<typeof transferSchema>;

export const transferReplySchema = replyOf({ householdId: idSchema, householdNumber: z.string() });

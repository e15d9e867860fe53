import * as z from 'zod';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../values/language';
import { replyOf } from './api';
import { idSchema, instantSchema, textSchema } from './fields';

const officerSchema = z.object({
  id: idSchema,
  username: z.string(),
  displayName: z.string(),
  active: z.boolean(),
  kebeleIds: z.array(idSchema),
  lastSyncAt: instantSchema.nullable(),
  /** At that sync. Null from release 1.0 and from an outside client. */
  appVersion: z.string().nullable(),
});
export type Officer = z.output<typeof officerSchema>;
export const officersReplySchema = replyOf({ officers: z.array(officerSchema) });

/** The officer's whole set of kebeles. */
export const assignmentSchema = z.object({
  userId: idSchema,
  kebeleIds: z.array(idSchema).max(LIMITS.kebelesPerUser),
});

/** Without a password, the server makes one. */
export const passwordResetSchema = z.object({ password: textSchema.optional() });

export const newOfficerSchema = passwordResetSchema.extend({
  username: textSchema,
  displayName: textSchema,
  language: z.enum(LANGUAGES).optional(),
  kebeleIds: assignmentSchema.shape.kebeleIds.default([]),
});
export type NewOfficer = z.input<typeof newOfficerSchema>;

/** The only time that the password can be read. */
export const signInDetailsReplySchema = replyOf({
  id: idSchema,
  username: z.string(),
  password: z.string(),
});
export type SignInDetails = z.output<typeof signInDetailsReplySchema>;

import * as z from 'zod';
import { replyOf } from './api';
import { instantSchema } from './fields';

/** The phone's own clock, uncorrected, in milliseconds since 1970. The server checks its clock by it. */
export const PHONE_TIME_HEADER = 'phone-time';

/** `disputed`: one phone disagrees, and only its own work waits. `doubted`: all new work waits. */
export const CLOCK_STATES = ['trusted', 'disputed', 'doubted'] as const;
export type ClockState = (typeof CLOCK_STATES)[number];

export const serverStatusReplySchema = replyOf({
  clock: z.enum(CLOCK_STATES),
  diskFull: z.boolean(),
  /** Null on PostgreSQL, which its own tools back up, and in the demo. `at` is null until the first backup. */
  backup: z.object({ at: instantSchema.nullable() }).nullable(),
});
export type ServerStatus = z.output<typeof serverStatusReplySchema>;

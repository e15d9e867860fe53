import * as z from 'zod';
import { EXTRA_RULES } from '../household/model';
import { indigentListSchema } from '../indigent-list';
import { LIMITS } from '../limits';
import { DEFAULT_INCLUDED_MEMBERS, PERIOD_STATUSES } from '../period';
import { MINUTE_MS } from '../values/dates';
import { LANGUAGES } from '../values/language';
import { cashPageSchema } from './cash';
import {
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  textSchema,
  versionSchema,
} from './fields';
import { packedHouseholdsSchema } from './packing';

export const ROLES = ['officer', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

export const CLIENT_ID = 'cbhi-app';

/** A phone waits this long for a reply that keeps coming over a weak link. */
export const LONGEST_CALL_MS = 30 * MINUTE_MS;

/** Every JSON reply carries the server's time. */
export function replyOf<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object({ ...shape, serverTime: instantSchema });
}

export const emptyReplySchema = replyOf({});
export const errorReplySchema = replyOf({ error: z.string(), message: z.string() });

export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
  /** A supervisor's are all of the scheme's kebeles. */
  kebeleIds: z.array(idSchema),
  language: z.enum(LANGUAGES),
});
export type Profile = z.output<typeof profileSchema>;

export const tokenReplySchema = replyOf({
  accessToken: z.string(),
  expiresAt: instantSchema,
  user: profileSchema,
  /** Unique to this sign-in. It starts the phone's temporary household numbers. */
  deviceNumber: z.int(),
  /**
   * Names the user's database on a phone. Colleagues know a user's id but not this, so they cannot
   * open that database by pointing the phone at a server of their own.
   */
  storeId: idSchema,
  /** The phone must not set its own time by this reply's. */
  clockDoubted: z.boolean().optional(),
});
export type TokenReply = z.output<typeof tokenReplySchema>;

export const kebeleSchema = z.object({
  id: idSchema,
  schemeId: idSchema,
  code: z.string(),
  name: z.string(),
  woreda: z.string(),
  zone: z.string(),
  region: z.string(),
});
export type Kebele = z.output<typeof kebeleSchema>;

export const periodSettingsSchema = z.object({
  windowStart: dateSchema,
  windowEnd: dateSchema,
  coverageStart: dateSchema,
  coverageEnd: dateSchema,
  premiumPerHousehold: moneySchema,
  premiumPerExtraMember: moneySchema.default(0),
  includedMembers: z.int().default(DEFAULT_INCLUDED_MEMBERS),
  extraRule: z.enum(EXTRA_RULES).default('headcount'),
  bands: z
    .array(
      z.object({
        name: textSchema.trim(),
        premiumPerHousehold: moneySchema,
        premiumPerExtraMember: moneySchema.default(0),
      }),
    )
    .max(LIMITS.bands, 'too_large')
    .default([]),
  registrationFee: moneySchema.default(0),
  status: z.enum(PERIOD_STATUSES).default('draft'),
});
export const periodSchema = periodSettingsSchema.extend({
  id: idSchema,
  schemeId: idSchema,
  version: versionSchema,
});

export const kebelesReplySchema = replyOf({ kebeles: z.array(kebeleSchema) });
export const periodsReplySchema = replyOf({ periods: z.array(periodSchema) });

export const cursorSchema = z.string().max(100);

const page = {
  households: packedHouseholdsSchema,
  /** Households that have moved to another kebele, for the phone to drop. */
  movedAwayIds: z.array(z.string()).optional(),
  /** The next `since`. */
  cursor: cursorSchema,
  more: z.boolean(),
  /** How many households are still to come after this page. */
  remaining: z.int(),
};
export const pageReplySchema = replyOf({ ...page, epoch: z.string() });
export type PageReply = z.output<typeof pageReplySchema>;

const kebelePageSchema = z.object({ kebeleId: idSchema, ...page });
export type KebelePage = z.output<typeof kebelePageSchema>;

export const syncRequestSchema = z.object({
  /** Read one by one, so that a malformed item fails alone. */
  items: z.array(z.unknown()).max(LIMITS.batchItems, 'too_large'),
  /** The epoch that the phone knows. If the server's differs, no item is taken. */
  epoch: z.string().max(100).optional(),
  /** The revision of the reference data that the phone holds; 0 for none. */
  revision: versionSchema.optional(),
  /** By kebele id. When present, the reply carries the first changes of every kebele in scope. */
  cursors: z.record(idSchema, cursorSchema).optional(),
  /** Asks for the changes to the caller's cash book. Empty for the whole book. */
  cashCursor: cursorSchema.optional(),
});
export type SyncRequest = z.input<typeof syncRequestSchema>;

export const itemResultSchema = z.object({
  id: z.string(),
  state: z.enum(['synced', 'failed']),
  error: z.string().optional(),
  householdNumber: z.string().optional(),
  /** Signed proof of acceptance, which the phone sends back after a restore. */
  ack: z.string().optional(),
  /** The supervisor's reason for a rejection. */
  note: z.string().optional(),
});
export type ItemResult = z.output<typeof itemResultSchema>;

const referenceSchema = z.object({
  user: profileSchema,
  kebeles: z.array(kebeleSchema),
  periods: z.array(periodSchema),
  /** Of the open periods that have one. */
  indigentLists: z.array(indigentListSchema).optional(),
});
export type Reference = z.output<typeof referenceSchema>;

const resultsPart = {
  /** The request's `latestResendIn`, by which a client can tell an earlier reply from this one. */
  resend: z.number().optional(),
  results: z.array(itemResultSchema),
  epoch: z.string(),
  /**
   * The server's sync format. A 1.0 server names none. When it is not the request's, there are no
   * pages: a higher number than the app's means "update the app", a lower one "update the server".
   */
  format: z.int().optional(),
  /** The server doubts its own clock, so `serverTime` must not be learnt from. */
  clockDoubted: z.boolean().optional(),
  /** The account is closed: its items are held for the supervisor, and nothing else is returned. */
  deactivated: z.boolean().optional(),
};

const downloadsPart = {
  /** Rises whenever the scheme's periods, kebeles, users or assignments change. */
  revision: versionSchema.optional(),
  /** Present when the request named another revision. */
  reference: referenceSchema.optional(),
  /** A page for each kebele that has changes past its cursor, or that had no cursor. */
  pages: z.array(kebelePageSchema).optional(),
  cash: cashPageSchema.optional(),
};
const downloadsSchema = z.object(downloadsPart);

/** The highest count among a request's items, which the server takes unread. */
export function latestResendIn(items: readonly unknown[]): number | undefined {
  const counts = items.map((item): unknown => Object(item).resend);
  const whole = counts.filter((count): count is number => Number.isSafeInteger(count));
  return whole.length > 0 ? Math.max(...whole) : undefined;
}

/** What the server writes. */
export const syncReplySchema = replyOf({ ...resultsPart, ...downloadsPart });
export type SyncReply = z.output<typeof syncReplySchema> & {
  /** Set by the reader: the reference data or the pages made no sense, and both are left out. */
  unreadable?: boolean;
};

/**
 * How a phone reads that reply. One value that it does not know, in a page or in one result, must not
 * make accepted work look failed, so the results are read one by one and apart from the rest.
 */
export const receivedSyncReplySchema = replyOf({ ...resultsPart, results: z.array(z.unknown()) })
  .loose()
  .transform(({ results, revision, reference, pages, cash, ...rest }): SyncReply => {
    const downloads = downloadsSchema.safeParse({ revision, reference, pages, cash });
    return {
      ...rest,
      results: results.flatMap((result) => itemResultSchema.safeParse(result).data ?? []),
      ...(downloads.data ?? { unreadable: true }),
    };
  });

/** `ack` goes back as `?ack=` when the same photo is sent again, so that it cannot replace a later one. */
export const photoReplySchema = replyOf({ ack: z.string().optional() });

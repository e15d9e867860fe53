import * as z from 'zod';
import { CASH_FATES, CASH_KINDS } from '../cash/entry';
import {
  MEMBERSHIP_TYPES,
  PAYMENT_METHODS,
  RELATIONSHIPS,
  REMOVAL_REASONS,
} from '../household/model';
import { LIMITS } from '../limits';
import {
  idSchema,
  instantSchema,
  memberFields,
  moneySchema,
  relationshipsSchema,
  textSchema,
  versionSchema,
} from './fields';

const capture = {
  capturedAt: instantSchema,
  /** The phone's clock could not be trusted when this was captured. */
  timeUncertain: z.boolean().optional(),
};

const memberDetails = { ...memberFields, phone: textSchema.nullish() };
const newMember = {
  ...memberDetails,
  dobEstimated: z.boolean().optional(),
  disabled: z.boolean().optional(),
};

const householdDetails = {
  village: textSchema,
  cardNumber: textSchema.nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
};

const cash = {
  receiptNumber: textSchema.nullish(),
  amount: moneySchema,
  method: z.enum(PAYMENT_METHODS).optional(),
};

/** The cash on work that an officer gives up, and where it went. The server may never have seen that work. */
export const discardedCashSchema = z.object({
  id: idSchema,
  kind: z.enum(CASH_KINDS),
  method: cash.method,
  amount: moneySchema,
  at: instantSchema,
  reference: textSchema.optional(),
  householdNumber: textSchema.optional(),
  headName: textSchema.optional(),
  fate: z.enum(CASH_FATES).optional(),
});

/** How the others are related to a new head. */
const relationships = relationshipsSchema.optional();

const membershipTerms = {
  periodId: idSchema,
  periodVersion: versionSchema,
  type: z.enum(MEMBERSHIP_TYPES),
  band: textSchema.nullish(),
  /** The people who were priced; by default, everyone. Any other member is a later dependent. */
  soldForIds: z.array(idSchema).max(LIMITS.householdMembers, 'household_too_large').optional(),
  indigentRef: textSchema.nullish(),
  indigentNote: textSchema.nullish(),
  payment: z.object({ id: idSchema, ...cash }).nullish(),
};

/** The members as the phone had them, which decided who is core. */
const pricedAs = z
  .array(
    z.object({
      id: idSchema,
      relationship: memberDetails.relationship,
      dateOfBirth: memberDetails.dateOfBirth,
      disabled: z.boolean(),
    }),
  )
  .max(LIMITS.householdMembers, 'household_too_large')
  .optional();

type Edits<Fields extends Record<string, z.ZodType>> = {
  [Field in keyof Fields]: z.ZodOptional<
    z.ZodObject<{ from: z.ZodOptional<z.ZodUnknown>; to: Fields[Field] }>
  >;
};

/** `{field: {from, to}}`. An unknown field is refused, since dropping it would lose an edit silently. */
function editsOf<Fields extends Record<string, z.ZodType>>(fields: Fields) {
  const edits = Object.entries(fields).map(([field, to]) => [
    field,
    z.object({ from: z.unknown().optional(), to }).optional(),
  ]);
  return z.strictObject(Object.fromEntries(edits) as Edits<Fields>);
}

function itemOf<
  const Kind extends string,
  const Table extends string,
  const Op extends string,
  Payload extends z.ZodRawShape,
>(kind: Kind, table: Table, op: Op, payload: Payload) {
  const wire = z.object({
    id: idSchema,
    table: z.literal(table),
    op: z.literal(op),
    recordId: idSchema,
    baseVersion: versionSchema.optional(),
    /** The failed item that this one corrects. */
    replaces: idSchema.optional(),
    /** The same household's item that must be accepted first. */
    after: idSchema.optional(),
    /** The server's earlier acknowledgement, sent back after a restore. */
    ack: z.string().max(200).optional(),
    /** Rises with each resend, so that an overtaken copy cannot change the verdict. */
    resend: versionSchema.optional(),
    payload: z.object({ ...capture, ...payload }),
  });
  return { kind, table, op, wire };
}

/** One item is one officer action. */
export const ITEM_TYPES = [
  itemOf('enroll', 'households', 'insert', {
    kebeleId: idSchema,
    temporaryNumber: z.string().regex(/^T-[\x21-\x7e]{1,60}$/),
    ...householdDetails,
    members: z
      .array(z.object({ id: idSchema, ...newMember }))
      .max(LIMITS.householdMembers, 'household_too_large'),
    membership: z.object({ id: idSchema, ...membershipTerms }),
  }),
  itemOf('renew', 'memberships', 'insert', { householdId: idSchema, ...membershipTerms, pricedAs }),
  itemOf('pay', 'payments', 'insert', {
    membershipId: idSchema /** The later dependent whom it is taken for. */,
    memberId: idSchema.nullish(),
    ...cash,
  }),
  itemOf('refund', 'refunds', 'insert', { membershipId: idSchema, amount: moneySchema }),
  itemOf('addMember', 'members', 'insert', {
    householdId: idSchema,
    ...newMember,
    payment: z.object({ id: idSchema, membershipId: idSchema, ...cash }).nullish(),
  }),
  itemOf('updateMember', 'members', 'update', { changes: editsOf(memberDetails) }),
  itemOf('removeMember', 'members', 'delete', {
    reason: z.enum(REMOVAL_REASONS),
    newHeadId: idSchema.nullish(),
    relationships,
  }),
  itemOf('restoreMember', 'removals', 'delete', {
    relationship: z.enum(RELATIONSHIPS).optional(),
    /** The reason of the removal that the officer saw. */
    undoes: z.enum(REMOVAL_REASONS).nullish(),
  }),
  itemOf('changeHead', 'heads', 'update', { relationships }),
  itemOf('updateHousehold', 'households', 'update', { changes: editsOf(householdDetails) }),
  itemOf('handover', 'handovers', 'insert', { amount: moneySchema, reference: textSchema }),
  itemOf('discard', 'syncItems', 'delete', { cash: discardedCashSchema.optional() }),
] as const;

type ItemType = (typeof ITEM_TYPES)[number];
export type ActionKind = ItemType['kind'];
type WireOf<Kind extends ActionKind> = Extract<ItemType, { kind: Kind }>['wire'];

/** An item as it travels and as both sides store it. */
export type SyncItem<Kind extends ActionKind = ActionKind> = z.input<WireOf<Kind>>;

/** An item once read: its kind is known and its money is in santim. */
export type Action<Kind extends ActionKind = ActionKind> = {
  [Each in Kind]: z.output<WireOf<Each>> & { kind: Each };
}[Kind];

export type HouseholdAction = Action<Exclude<ActionKind, 'handover' | 'discard'>>;

export function isHouseholdAction(action: Action): action is HouseholdAction {
  return action.kind !== 'handover' && action.kind !== 'discard';
}

export function makeItem<Kind extends ActionKind>(
  kind: Kind,
  fields: Omit<SyncItem<Kind>, 'table' | 'op'>,
): SyncItem<Kind> {
  const { table, op } = ITEM_TYPES.find((one) => one.kind === kind) as ItemType;
  return { table, op, ...fields } as SyncItem<Kind>;
}

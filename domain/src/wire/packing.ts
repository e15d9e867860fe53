import * as z from 'zod';
import {
  EXTRA_RULES,
  PAYMENT_METHODS,
  MEMBERSHIP_KINDS,
  MEMBERSHIP_TYPES,
  RELATIONSHIPS,
  REMOVAL_REASONS,
  SEXES,
  type Household,
  type Member,
} from '../household/model';
import { ApiError } from './client';
import { packedPlacesSchema, packPlaces, unpackPlaces } from './places';
import { NONE_SENT, type SentMembers } from './sent-members';

const text = z.array(z.string());
const optionalText = z.array(z.string().nullable());
const whole = z.array(z.number());
const optionalNumber = z.array(z.number().nullable());
const flag = z.array(z.boolean());

function tableOf<Columns extends Record<string, z.ZodArray>>(columns: Columns) {
  return z.object(columns).refine((table) => {
    const lengths = Object.values<unknown[]>(table as Record<string, unknown[]>).map(
      (c) => c.length,
    );
    return lengths.every((length) => length === lengths[0]);
  });
}

const tables = {
  households: tableOf({
    id: text,
    householdNumber: text,
    temporaryNumber: text,
    kebeleId: text,
    village: text,
    cardNumber: optionalText,
    lat: optionalNumber,
    lng: optionalNumber,
    createdBy: text,
    createdAt: text,
    updatedAt: text,
    version: whole,
    mergedInto: optionalText,
    splitFrom: optionalText,
    formerKebeles: z.array(z.array(z.object({ kebeleId: z.string(), leftAt: z.string() }))),
    /** The members are left out, being just as the request enrolled them. */
    membersAsSent: flag,
    members: whole,
    memberships: whole,
  }),
  members: tableOf({
    id: text,
    fullName: text,
    sex: z.array(z.enum(SEXES)),
    dateOfBirth: text,
    dobEstimated: flag,
    relationship: z.array(z.enum(RELATIONSHIPS)),
    phone: optionalText,
    disabled: flag,
    removedReason: z.array(z.enum(REMOVAL_REASONS).nullable()),
    removedOn: optionalText,
    mergedInto: optionalText,
    keptCover: z.array(
      z.array(
        z.object({
          membershipId: z.string(),
          from: z.string(),
          until: z.string(),
          extra: z.literal(true).optional(),
        }),
      ),
    ),
  }),
  memberships: tableOf({
    id: text,
    periodId: text,
    periodVersion: whole,
    imported: flag,
    band: optionalText,
    kind: z.array(z.enum(MEMBERSHIP_KINDS)),
    type: z.array(z.enum(MEMBERSHIP_TYPES)),
    indigentRef: optionalText,
    indigentNote: optionalText,
    coverageStart: text,
    coverageEnd: text,
    premiumPerHousehold: whole,
    premiumPerExtraMember: whole,
    includedMembers: whole,
    extraRule: z.array(z.enum(EXTRA_RULES)),
    registrationFee: whole,
    places: z.array(packedPlacesSchema),
    enrolledBy: text,
    enrolledAt: text,
    late: flag,
    cancelReason: optionalText,
    noRefund: flag,
    payments: whole,
    refunds: whole,
  }),
  payments: tableOf({
    id: text,
    receiptNumber: text,
    amount: whole,
    method: z.array(z.enum(PAYMENT_METHODS)),
    memberId: optionalText,
    receivedBy: text,
    receivedAt: text,
    voidReason: optionalText,
  }),
  refunds: tableOf({ id: text, amount: whole, refundedBy: text, refundedAt: text }),
};

/**
 * Households as five tables of columns, which compress far better than rows. A parent's `members`,
 * `memberships`, `payments` or `refunds` cell says how many of that table's next rows are its own.
 */
export const packedHouseholdsSchema = z.object(tables);
export type PackedHouseholds = z.output<typeof packedHouseholdsSchema>;

type TableName = keyof typeof tables;
type Row = Record<string, unknown>;

function isTable(column: string): column is TableName {
  return column in tables;
}

function columnsOf(table: TableName): string[] {
  return Object.keys(tables[table].shape);
}

const MEMBER_FIELDS = columnsOf('members').filter(
  (column) => column !== 'keptCover',
) as (keyof Member)[];

function areSame(members: Member[], others: Member[] | undefined): boolean {
  return (
    members.length === others?.length &&
    members.every(
      (member, at) =>
        member.keptCover.length === 0 &&
        MEMBER_FIELDS.every((field) => member[field] === others[at]?.[field]),
    )
  );
}

export function packHouseholds(
  households: readonly Household[],
  sent: SentMembers = NONE_SENT,
): PackedHouseholds {
  const packed: Partial<Record<TableName, Record<string, unknown[]>>> = {};
  const pack = (table: TableName, rows: Row[]): void => {
    const columns: Record<string, unknown[]> = (packed[table] = {});
    for (const column of columnsOf(table)) {
      const cells = rows.map((row) => row[column]);
      columns[column] = isTable(column) ? (cells as Row[][]).map((own) => own.length) : cells;
      // `flat` takes several times as long.
      if (isTable(column)) pack(column, ([] as Row[]).concat(...(cells as Row[][])));
    }
  };
  pack(
    'households',
    households.map((household) => {
      const membersAsSent = areSame(household.members, sent.get(household.id));
      const memberships = household.memberships.map((one) => ({
        ...one,
        places: packPlaces(one.places, household.members),
      }));
      return {
        membersAsSent,
        ...household,
        memberships,
        members: membersAsSent ? [] : household.members,
      };
    }),
  );
  return packed as PackedHouseholds;
}

export function unpackHouseholds(
  packed: PackedHouseholds,
  sent: SentMembers = NONE_SENT,
): Household[] {
  const unpack = (table: TableName): Row[] => {
    const columns = packed[table] as Record<string, unknown[]>;
    const fields = columnsOf(table).filter((column) => column !== 'membersAsSent');
    const blank: Row = Object.fromEntries(fields.map((field) => [field, null]));
    const rows = packed[table].id.map((): Row => ({ ...blank }));
    for (const column of fields) {
      const cells = columns[column] as unknown[];
      const children = isTable(column) ? unpack(column) : null;
      let next = 0;
      rows.forEach((row, index) => {
        row[column] = children
          ? children.slice(next, (next += cells[index] as number))
          : cells[index];
      });
    }
    return rows;
  };
  return (unpack('households') as unknown as Household[]).map((household, at) => {
    const members = packed.households.membersAsSent[at]
      ? sent.get(household.id)
      : household.members;
    if (!members) throw new ApiError('bad_reply');
    household.members = members;
    for (const one of household.memberships) one.places = unpackPlaces(one.places, members);
    return household;
  });
}

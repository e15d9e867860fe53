import * as z from 'zod';
import {
  MEMBERSHIP_KINDS,
  MEMBERSHIP_TYPES,
  RELATIONSHIPS,
  REMOVAL_REASONS,
  SEXES,
  type Household,
  type Member,
} from '../household/model';
import { ApiError } from './client';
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
    removedReason: z.array(z.enum(REMOVAL_REASONS).nullable()),
    mergedInto: optionalText,
  }),
  memberships: tableOf({
    id: text,
    periodId: text,
    kind: z.array(z.enum(MEMBERSHIP_KINDS)),
    type: z.array(z.enum(MEMBERSHIP_TYPES)),
    indigentRef: optionalText,
    indigentNote: optionalText,
    coverageStart: text,
    coverageEnd: text,
    premiumPerHousehold: whole,
    premiumPerExtraMember: whole,
    includedMembers: whole,
    basePremium: whole,
    addedMemberIds: z.array(text),
    replacementIds: z.array(text),
    enrolledBy: text,
    enrolledAt: text,
    late: flag,
    cancelReason: optionalText,
    payments: whole,
  }),
  payments: tableOf({
    id: text,
    receiptNumber: text,
    amount: whole,
    receivedBy: text,
    receivedAt: text,
    voidReason: optionalText,
  }),
};

/**
 * Households as four tables of columns, which compress far better than rows. A parent's `members`,
 * `memberships` or `payments` cell says how many of that table's next rows are its own.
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

const MEMBER_FIELDS = columnsOf('members') as (keyof Member)[];

function areSame(members: Member[], others: Member[] | undefined): boolean {
  return (
    members.length === others?.length &&
    members.every((member, at) =>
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
      if (isTable(column)) pack(column, (cells as Row[][]).flat());
    }
  };
  pack(
    'households',
    households.map((household) => {
      const membersAsSent = areSame(household.members, sent.get(household.id));
      return { ...household, membersAsSent, members: membersAsSent ? [] : household.members };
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
    if (!packed.households.membersAsSent[at]) return household;
    const members = sent.get(household.id);
    if (!members) throw new ApiError('bad_reply');
    return { ...household, members };
  });
}

import { unpackPlaces, type Member, type Membership, type Payment } from '@cbhi/domain';
import type { Tables } from '../db';

// Each field is spelt out, since a rest pattern would take as long as the query.

// prettier-ignore
export const MEMBER_COLUMNS = [
  'householdId', 'position', 'id', 'fullName', 'sex', 'dateOfBirth', 'dobEstimated', 'relationship',
  'phone', 'disabled', 'removedReason', 'removedOn', 'mergedInto', 'keptCover',
] as const;

export function memberOf(row: Pick<Tables['members'], (typeof MEMBER_COLUMNS)[number]>): Member {
  return {
    id: row.id,
    fullName: row.fullName,
    sex: row.sex,
    dateOfBirth: row.dateOfBirth,
    dobEstimated: row.dobEstimated === 1,
    relationship: row.relationship,
    phone: row.phone,
    disabled: row.disabled === 1,
    removedReason: row.removedReason,
    removedOn: row.removedOn,
    mergedInto: row.mergedInto,
    keptCover: row.keptCover === '[]' ? [] : JSON.parse(row.keptCover),
  };
}

// prettier-ignore
export const MEMBERSHIP_COLUMNS = [
  'householdId', 'position', 'id', 'periodId', 'periodVersion', 'imported', 'band', 'kind', 'type',
  'indigentRef', 'indigentNote', 'coverageStart', 'coverageEnd', 'premiumPerHousehold',
  'premiumPerExtraMember', 'includedMembers', 'extraRule', 'registrationFee', 'places', 'enrolledBy',
  'enrolledAt', 'late', 'cancelReason', 'noRefund',
] as const;

/** Without its payments and refunds. */
export function membershipOf(
  row: Pick<Tables['memberships'], (typeof MEMBERSHIP_COLUMNS)[number]>,
  members: readonly Member[],
): Membership {
  return {
    id: row.id,
    periodId: row.periodId,
    periodVersion: row.periodVersion,
    imported: row.imported === 1,
    band: row.band,
    kind: row.kind,
    type: row.type,
    indigentRef: row.indigentRef,
    indigentNote: row.indigentNote,
    coverageStart: row.coverageStart,
    coverageEnd: row.coverageEnd,
    premiumPerHousehold: row.premiumPerHousehold,
    premiumPerExtraMember: row.premiumPerExtraMember,
    includedMembers: row.includedMembers,
    extraRule: row.extraRule,
    registrationFee: row.registrationFee,
    places: unpackPlaces(JSON.parse(row.places), members),
    enrolledBy: row.enrolledBy,
    enrolledAt: row.enrolledAt,
    late: row.late === 1,
    cancelReason: row.cancelReason,
    noRefund: row.noRefund === 1,
    payments: [],
    refunds: [],
  };
}

// prettier-ignore
export const PAYMENT_COLUMNS = [
  'membershipId', 'position', 'id', 'receiptNumber', 'amount', 'method', 'memberId', 'receivedBy',
  'receivedAt', 'voidReason',
] as const;

export function paymentOf(
  row: Pick<Tables['payments'], (typeof PAYMENT_COLUMNS)[number]>,
): Payment {
  return {
    id: row.id,
    receiptNumber: row.receiptNumber,
    amount: row.amount,
    method: row.method,
    memberId: row.memberId,
    receivedBy: row.receivedBy,
    receivedAt: row.receivedAt,
    voidReason: row.voidReason,
  };
}

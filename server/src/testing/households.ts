import { randomUUID } from 'node:crypto';
import { toInstant, type Period } from '@cbhi/domain';
import type { HouseholdsTable, MembershipsTable } from '../db';
import type { TestServer } from './index';

/** Bare rows, for tests that need a household on record without syncing one. */
export function householdRow(server: TestServer): HouseholdsTable {
  const id = randomUUID();
  const at = toInstant(server.clock.now());
  return {
    schemeId: server.schemeId,
    id,
    kebeleId: server.kebeleIds[0],
    householdNumber: `H-${id}`,
    temporaryNumber: `T-${id}`,
    cardNumber: null,
    village: 'Gote 2',
    lat: 11.412345678,
    lng: 37.163456789,
    createdBy: server.userIds.officer,
    createdAt: at,
    updatedAt: at,
    version: 1,
    mergedInto: null,
    splitFrom: null,
    formerKebeles: '[]',
    sequence: 1,
  };
}

export function membershipRow(household: HouseholdsTable, period: Period): MembershipsTable {
  return {
    schemeId: household.schemeId,
    id: randomUUID(),
    householdId: household.id,
    position: 0,
    periodId: period.id,
    kind: 'new',
    type: 'paying',
    indigentRef: null,
    indigentNote: null,
    premiumPerHousehold: period.premiumPerHousehold,
    premiumPerExtraMember: period.premiumPerExtraMember,
    includedMembers: period.includedMembers,
    coverageStart: period.coverageStart,
    coverageEnd: period.coverageEnd,
    periodVersion: period.version,
    imported: 0,
    band: null,
    extraRule: period.extraRule,
    registrationFee: 0,
    places: '[]',
    noRefund: 0,
    enrolledBy: household.createdBy,
    enrolledAt: household.createdAt,
    late: 0,
    cancelReason: null,
  };
}

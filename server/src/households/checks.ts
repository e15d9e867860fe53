import { createHash } from 'node:crypto';
import type { Check } from '@cbhi/domain';
import { insertRows, type ChecksTable, type Database } from '../db';

export function checkRow(schemeId: string, check: Check): ChecksTable {
  const { kind, key, at, userId, householdIds, facts } = check;
  return {
    schemeId,
    id: createHash('sha256').update(`${kind} ${key}`).digest('base64url').slice(0, 22),
    kind,
    at,
    userId,
    householdIds: JSON.stringify(householdIds),
    facts: JSON.stringify(facts),
    seenBy: null,
    seenAt: null,
  };
}

export function storeChecks(trx: Database, schemeId: string, checks: Check[]): Promise<void> {
  const rows = checks.map((check) => checkRow(schemeId, check));
  return insertRows(trx, 'checks', rows, { skipExisting: true });
}

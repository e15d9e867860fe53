import { setTimeout as sleep } from 'node:timers/promises';
import {
  contextAt,
  IMPORT_USER_ID,
  importedHousehold,
  permanentNumber,
  shiftDate,
  temporaryNumber,
  valueOrThrow,
  type ActionContext,
  type Household,
  type IsoDate,
} from '@cbhi/domain';
import { inScheme, takeSerials, type Database, type SchemesTable } from '../db';
import { flagDuplicates } from '../duplicates/flagging';
import { saveHouseholds } from '../households';
import { arePhonesSyncing } from '../sync';
import type { PlannedHousehold } from './register-plan';

/** Phones' numbers start at 1. */
const IMPORT_DEVICE = 0;

/**
 * A batch holds the lock that every sync needs. Alone, large ones are quickest, as each commit rewrites
 * much of every index. Beside phones they are small, and the lock is free most of the time.
 */
const PACES = {
  alone: { households: 500, restPerLockedMs: 0 },
  besidePhones: { households: 4, restPerLockedMs: 3 },
};
/** A server that is waiting for SQLite's write lock tries again about this often. */
const LEAST_REST_MS = 25;

export interface SavedBatch {
  households: number;
  /** How many of the planned households have now been dealt with. */
  done: number;
}

function build(
  planned: PlannedHousehold,
  coveredUntil: IsoDate,
  context: ActionContext,
): Household {
  const { id, newId, kebele, village, listed } = planned;
  const { cardNumber, type, people } = listed;
  const members = people.map((person) => ({ id: newId(), ...person }));
  const membership = type
    ? { type, coveredUntil, coveredIds: members.map((member) => member.id) }
    : // The file does not say when it lapsed, only that it was before that year.
      {
        type: 'paying' as const,
        coveredUntil: shiftDate(coveredUntil, -1, 'year'),
        coveredIds: [],
      };
  const input = { id, kebeleId: kebele.id, temporaryNumber: '', village, cardNumber, members };
  return valueOrThrow(importedHousehold(input, { ...membership, id: newId() }, context));
}

async function saveBatch(trx: Database, scheme: SchemesTable, batch: Household[]): Promise<number> {
  // Another import of the same file may be running.
  const stored = await trx
    .selectFrom('households')
    .select('id')
    .where('schemeId', '=', scheme.id)
    .where(
      'id',
      'in',
      batch.map(({ id }) => id),
    )
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  const fresh = batch.filter(({ id }) => !storedIds.has(id));
  const now = Date.now();
  await flagDuplicates(trx, scheme.id, [], fresh, now);
  const first = await takeSerials(trx, 'household', fresh.length, now);
  const numbered = fresh.map((household, index) => ({
    ...household,
    householdNumber: permanentNumber(first + index),
    temporaryNumber: temporaryNumber(IMPORT_DEVICE, first + index),
  }));
  await saveHouseholds(trx, scheme, [], numbered, now);
  return fresh.length;
}

/** Each batch commits alone, so phones sync in between, and an interrupted import loses only one. */
export async function* saveRegister(
  db: Database,
  schemeId: string,
  planned: readonly PlannedHousehold[],
  coveredUntil: IsoDate,
): AsyncGenerator<SavedBatch> {
  const context = contextAt(IMPORT_USER_ID, Date.now());
  // Duplicates are looked for kebele by kebele, so a batch within one kebele reads the least.
  const byKebele = [...planned].sort((a, b) => a.kebele.code.localeCompare(b.kebele.code, 'en'));
  let restMs = 0;
  for (let done = 0; done < byKebele.length;) {
    const rest = sleep(Math.max(restMs, LEAST_REST_MS));
    const pace = PACES[(await arePhonesSyncing(db, Date.now())) ? 'besidePhones' : 'alone'];
    const batch = byKebele
      .slice(done, done + pace.households)
      .map((household) => build(household, coveredUntil, context));
    await rest;
    const lockedAt = performance.now();
    const households = await inScheme(db, schemeId, (trx, scheme) => saveBatch(trx, scheme, batch));
    restMs = (performance.now() - lockedAt) * pace.restPerLockedMs;
    done += batch.length;
    yield { households, done };
  }
}

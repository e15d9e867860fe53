import { permanentNumber } from '@cbhi/domain';
import { takeSerials, type Database } from '../db';

export interface Enrolled {
  householdId: string;
  /** The number that it was given before a restore. */
  formerNumber: string | undefined;
}

/** Permanent numbers by household id. */
export async function issueNumbers(
  trx: Database,
  enrolled: Enrolled[],
  now: number,
): Promise<Map<string, string>> {
  const claimed = enrolled.flatMap(({ formerNumber }) => formerNumber || []);
  const rows =
    claimed.length === 0
      ? []
      : await trx
          .selectFrom('households')
          .select('householdNumber')
          .where('householdNumber', 'in', claimed)
          .execute();
  const taken = new Set(rows.map((row) => row.householdNumber));

  const numbers = new Map<string, string>();
  for (const { householdId, formerNumber } of enrolled) {
    if (!formerNumber || taken.has(formerNumber)) continue;
    numbers.set(householdId, formerNumber);
    taken.add(formerNumber);
  }
  const fresh = enrolled.filter(({ householdId }) => !numbers.has(householdId));
  const first = fresh.length === 0 ? 0 : await takeSerials(trx, 'household', fresh.length, now);
  fresh.forEach(({ householdId }, index) =>
    numbers.set(householdId, permanentNumber(first + index)),
  );
  return numbers;
}

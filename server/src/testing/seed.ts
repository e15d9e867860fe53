import {
  addisDay,
  PLAIN_TARIFF,
  shiftDate,
  type Period,
  type PeriodSettings,
  type Role,
} from '@cbhi/domain';
import { inTransaction, type Database } from '../db';
import { addKebeles, savePeriod } from '../reference';
import { addUser, hashPassword } from '../users';

export const TEST_PASSWORD = 'test-password';
let passwordHash: Promise<string> | undefined;

export type TestUser = 'officer' | 'officer2' | 'supervisor' | 'otherSupervisor';

export interface Seed {
  schemeId: string;
  /** `officer` holds the first and `officer2` the second. */
  kebeleIds: [string, string];
  userIds: Record<TestUser, string>;
  /** Its window runs from 30 days before the start to 30 days after. */
  period: Period;
  /** The same a year earlier, now closed. */
  lastPeriod: Period;
  /** The scheme of `otherSupervisor`, with one kebele and no period. */
  otherSchemeId: string;
  otherKebeleId: string;
}

function periodAround(day: string, status: PeriodSettings['status']): PeriodSettings {
  const start = shiftDate(day, -30, 'day');
  return {
    windowStart: start,
    windowEnd: shiftDate(day, 30, 'day'),
    coverageStart: start,
    coverageEnd: shiftDate(shiftDate(start, 1, 'year'), -1, 'day'),
    premiumPerHousehold: 25_000,
    premiumPerExtraMember: 5_000,
    includedMembers: 5,
    ...PLAIN_TARIFF,
    status,
  };
}

export async function seedDatabase(db: Database, now: number): Promise<Seed> {
  const secret = { passwordHash: await (passwordHash ??= hashPassword(TEST_PASSWORD)) };
  return inTransaction(db, async (trx) => {
    const zone = { region: 'Amhara', zone: 'West Gojjam' };
    await addKebeles(trx, [
      { ...zone, woreda: 'Mecha', code: 'K1', name: 'Ambo Mesk' },
      { ...zone, woreda: 'Mecha', code: 'K2', name: 'Bachima' },
      { ...zone, woreda: 'Bure', code: 'K3', name: 'Wangedam' },
    ]);
    const kebele = (code: string) =>
      trx.selectFrom('kebeles').selectAll().where('code', '=', code).executeTakeFirstOrThrow();
    const [first, second, other] = [await kebele('K1'), await kebele('K2'), await kebele('K3')];
    const { schemeId } = first;

    const add = (username: TestUser, displayName: string, role: Role, at: typeof first) =>
      addUser(
        trx,
        { ...secret, username, displayName, role, schemeId: at.schemeId, kebeleIds: [at.id] },
        now,
      );
    const userIds = {
      officer: await add('officer', 'Hirut Bekele', 'officer', first),
      officer2: await add('officer2', 'Tolosa Gemechu', 'officer', second),
      supervisor: await add('supervisor', 'Mulugeta Alemu', 'supervisor', first),
      otherSupervisor: await add('otherSupervisor', 'Selam Hagos', 'supervisor', other),
    };

    const author = { schemeId, userId: userIds.supervisor };
    const today = addisDay(now);
    const lastYear = periodAround(shiftDate(today, -1, 'year'), 'closed');
    return {
      schemeId,
      kebeleIds: [first.id, second.id],
      userIds,
      lastPeriod: await savePeriod(trx, author, lastYear, now),
      period: await savePeriod(trx, author, periodAround(today, 'open'), now),
      otherSchemeId: other.schemeId,
      otherKebeleId: other.id,
    };
  });
}

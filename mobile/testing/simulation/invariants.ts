import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, findById, type Household } from '@cbhi/domain';
import { TEST_START } from '@cbhi/server/testing';
import { isWithdrawable, type QueueEntry } from '../../services/database/queue';
import { photoOf } from './plans';
import { pocketsAgree } from './pockets';
import { readServerState } from './serverState';
import type { Deed, Officer, World } from './world';

type Tracked = Deed & { entry: QueueEntry };

function repeats(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function* exactlyOnce(accepted: Tracked[], onServer: string[]): Generator<string> {
  const confirmed = accepted.flatMap(({ facts }) => facts);
  for (const fact of confirmed) if (!onServer.includes(fact)) yield `missing: ${fact}`;
  for (const fact of onServer) if (!confirmed.includes(fact)) yield `unexplained: ${fact}`;
  for (const fact of repeats(onServer)) yield `doubled: ${fact}`;
}

function* removalsHold(accepted: Tracked[], households: Household[]): Generator<string> {
  const members = households.flatMap((household) => household.members);
  // Work on a record that was merged or transferred may reach the person's later records.
  const withLaterRecords = (id: string | null | undefined): string[] =>
    id ? [id, ...withLaterRecords(findById(members, id)?.mergedInto)] : [];
  const namedIds = accepted.map(({ plan }) => plan.removedMemberId);
  const reachedIds = namedIds.flatMap(withLaterRecords);
  const restoredIds = accepted.flatMap(({ plan }) => withLaterRecords(plan.restoredMemberId));
  for (const { id, removedReason } of members.filter(({ mergedInto }) => !mergedInto)) {
    if (removedReason && !reachedIds.includes(id)) yield `removal unexplained: ${id}`;
    if (!removedReason && namedIds.includes(id) && !restoredIds.includes(id))
      yield `removal missing: ${id}`;
  }
}

function* rulesHold(households: Household[]): Generator<string> {
  // A household that the supervisor split off has one number for both.
  const numbers = households.flatMap((one) => [
    ...new Set([one.householdNumber, one.temporaryNumber]),
  ]);
  for (const number of repeats(numbers)) yield `number used twice: ${number}`;
  const receipts = households
    .flatMap(({ memberships }) => memberships)
    .flatMap(({ periodId, payments }) =>
      payments.filter((one) => !one.voidReason).map((one) => `${one.receiptNumber} ${periodId}`),
    );
  for (const receipt of repeats(receipts)) yield `receipt used twice: ${receipt}`;
  for (const { id, members, memberships } of households) {
    const active = members.filter(({ removedReason }) => !removedReason);
    const heads = active.filter(({ relationship }) => relationship === 'head');
    if (active.length > 0 && heads.length !== 1) yield `not one head: ${id}`;
    const periodIds = memberships.filter((one) => !one.cancelReason).map((one) => one.periodId);
    if (repeats(periodIds).length > 0) yield `two live memberships: ${id}`;
  }
}

function* numbersKept(accepted: Tracked[], households: Household[]): Generator<string> {
  for (const { entry, numberTold } of accepted.filter((deed) => deed.entry.kind === 'enroll')) {
    const number = households.find(({ id }) => id === entry.householdId)?.householdNumber;
    if (number !== entry.householdNumber || number !== (numberTold ?? number))
      yield `number changed: ${entry.householdId}`;
  }
}

/** Whatever any clock said, no cash is dated before the run began or days after it ended. */
function* datesArePossible({ server }: World, households: Household[]): Generator<string> {
  const payments = households.flatMap((one) => one.memberships).flatMap((one) => one.payments);
  for (const { id, receivedAt } of payments) {
    const time = Date.parse(receivedAt);
    if (time < TEST_START - DAY_MS || time > server.clock.now() + 2 * DAY_MS)
      yield `impossible date: payment ${id} at ${receivedAt}`;
  }
}

async function* photosArrive(
  { server }: World,
  accepted: Tracked[],
  households: Household[],
): AsyncGenerator<string> {
  const photos = await server.db.selectFrom('photos').select(['memberId', 'jpeg']).execute();
  const members = households.flatMap((household) => household.members);
  // A merge or a transfer passes a photo on to the person's later record.
  const withEarlierRecords = (id: string): string[] => [
    id,
    ...members.filter((one) => one.mergedInto === id).flatMap((one) => withEarlierRecords(one.id)),
  ];
  for (const { memberId, jpeg } of photos)
    if (!withEarlierRecords(memberId).some((id) => photoOf(id).equals(jpeg)))
      yield `wrong photo: ${memberId}`;
  const dueIds = accepted.flatMap(({ plan, photosErased }) =>
    photosErased ? [] : (plan.photographedIds ?? []),
  );
  for (const id of dueIds)
    if (!photos.some(({ memberId }) => memberId === id)) yield `missing photo: ${id}`;
}

function* noDeadEnds(queue: QueueEntry[]): Generator<string> {
  const unsynced = queue.filter(({ state }) => state !== 'synced');
  const refused = unsynced.filter((entry) => entry.error !== null && isWithdrawable(entry));
  for (const { id, householdId, kind, state, error } of unsynced) {
    if (!refused.some((entry) => entry.householdId === householdId))
      yield `no way forward: ${kind} ${id} is ${state} with ${error}`;
  }
}

async function* phoneEqualsServer(
  { server }: World,
  { phone }: Officer,
  queue: QueueEntry[],
  households: Household[],
): AsyncGenerator<string> {
  const assignments = await server.db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'assignments.userId')
    .select('kebeleId')
    .where('deactivatedAt', 'is', null)
    .where('userId', '=', phone.userId)
    .where('endedAt', 'is', null)
    .execute();
  const due = households.filter((one) => assignments.some((to) => to.kebeleId === one.kebeleId));
  const rows = await phone.db.read((sql) =>
    sql.all<{ id: string; base: string | null; view: string | null }>('SELECT * FROM households'),
  );
  const refusedIds = queue.filter(({ state }) => state !== 'synced').map((one) => one.householdId);
  for (const household of due) {
    const row = rows.find(({ id }) => id === household.id);
    const json = refusedIds.includes(household.id) ? row?.base : (row?.view ?? row?.base);
    if (!isDeepStrictEqual(JSON.parse(json ?? 'null'), household))
      yield `phone differs from server: ${household.id}`;
  }
  for (const { id } of rows) {
    if (!due.some((household) => household.id === id) && !refusedIds.includes(id))
      yield `phone holds a stray household: ${id}`;
  }
}

/** Every way in which a quiet world breaks the promise. */
export async function* violationsIn(world: World): AsyncGenerator<string> {
  const { households, facts } = await readServerState(world.server);
  const deeds: Tracked[] = [];
  for (const officer of world.officers) {
    const queue = await officer.phone.queue();
    for (const [id, deed] of officer.deeds) {
      const entry = queue.find((one) => one.id === id);
      if (entry) deeds.push({ ...deed, entry });
      else yield `lost from its phone: ${id}`;
    }
    yield* noDeadEnds(queue);
    yield* phoneEqualsServer(world, officer, queue, households);
  }
  const accepted = deeds.filter(({ entry }) => entry.state === 'synced');
  yield* exactlyOnce(
    accepted,
    facts.filter((fact) => !world.madeBySupervisor.has(fact)),
  );
  yield* removalsHold(accepted, households);
  yield* numbersKept(accepted, households);
  yield* rulesHold(households);
  yield* datesArePossible(world, households);
  yield* photosArrive(world, accepted, households);
  yield* pocketsAgree(world);
}

import {
  addisDay,
  clockAfterSeeing,
  firstProblem,
  formatMoney,
  handoverProblems,
  makeItem,
  readClock,
  RefusedError,
  toInstant,
  type Santim,
} from '@cbhi/domain';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { addEntries, NO_KEBELE } from '../database/queue';
import type { Device } from '../device';

export interface HandoverInput {
  amount: Santim;
  reference: string;
}

/** Returns the hand-over's id. It waits behind no household's work, so its own id orders it. */
export function handOver(device: Device, input: HandoverInput): Promise<string> {
  return device.db.write(async (sql) => {
    const problem = firstProblem(handoverProblems(input));
    if (problem) throw new RefusedError(problem);
    const { clock, profile } = await readDeviceState(sql);
    const { now } = readClock(clock, device.phoneTime());
    const reference = input.reference.trim();
    const item = makeItem('handover', {
      recordId: device.newId(),
      id: device.newId(),
      payload: { capturedAt: toInstant(now), amount: formatMoney(input.amount), reference },
    });
    await addEntries(sql, [
      {
        position: null,
        id: item.id,
        householdId: item.recordId,
        kebeleId: NO_KEBELE,
        kind: 'handover',
        item,
        period: null,
        day: addisDay(now),
        headName: profile.displayName,
        householdNumber: reference,
      },
    ]);
    await updateDeviceState(sql, { clock: clockAfterSeeing(clock, now) });
    return item.recordId;
  });
}

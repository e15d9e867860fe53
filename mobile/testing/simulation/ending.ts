import { MINUTE_MS } from '@cbhi/domain';
import { isWithdrawable } from '../../services/database/queue';
import { discard } from './fieldwork';
import { sync } from './steps';
import { decideHeldItem, listDecidable, supervise } from './supervision';
import type { World } from './world';

const MOST_ROUNDS = 60;

/** The epoch counts too: a phone that resends all after a restore ends with the queue that it began with. */
async function queueStates({ officers }: World): Promise<string> {
  const states = officers.map(({ phone }) =>
    phone.db.read((sql) => sql.all('SELECT id, status, error FROM queue')),
  );
  const signIns = officers.map(async ({ phone }) => [phone.token, (await phone.state()).epoch]);
  return JSON.stringify(await Promise.all([...states, ...signIns]));
}

/** An item that cannot be accepted stays held, and comes up again until it is rejected. */
async function decideAllHeld(world: World): Promise<boolean> {
  let decided = await supervise(world, decideHeldItem);
  while ((await listDecidable(world.supervisor)).items.length > 0)
    decided = (await supervise(world, decideHeldItem)) ?? decided;
  return decided !== undefined;
}

/** The faults stop, the supervisor decides what is held, and all sync until a round changes nothing. */
export async function becomeQuiet(world: World): Promise<void> {
  world.server.clock.setError(0);
  for (const { phone, network } of world.officers) {
    phone.clockError = 0;
    network.meanwhile = undefined;
    await network.deliverDelayed();
  }
  for (let round = 0; round < MOST_ROUNDS; round++) {
    world.server.clock.advance(MINUTE_MS);
    const before = await queueStates(world);
    const decided = await decideAllHeld(world);
    for (const officer of world.officers) await sync(world, officer, true);
    if (!decided && before === (await queueStates(world))) return;
  }
  throw new Error('The phones never became quiet');
}

/** Officers give up all that was refused, which must leave every phone exactly like the server. */
export async function discardRefused(world: World): Promise<void> {
  for (let round = 0; round < MOST_ROUNDS; round++) {
    let discarded = false;
    for (const officer of world.officers) {
      for (const { id } of (await officer.phone.queue()).filter(isWithdrawable)) {
        await discard(officer, id);
        discarded = true;
      }
    }
    if (!discarded) return;
    await becomeQuiet(world);
  }
  throw new Error('The queues never emptied');
}

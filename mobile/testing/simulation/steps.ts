import { DAY_MS, MINUTE_MS } from '@cbhi/domain';
import { TEST_START } from '@cbhi/server/testing';
import { noteTimeSeen } from '../../services/account/noteTimeSeen';
import { doFieldwork } from './fieldwork';
import { NETWORK_FAULTS } from './network';
import { supervise } from './supervision';
import { signOut, updateApp } from './upkeep';
import type { Officer, World } from './world';

/** Phones keep acknowledged items for 90 days, and the checks need them all. */
const LAST_LONG_SILENCE = TEST_START + 40 * DAY_MS;
const STATEMENTS_IN_A_CAPTURE = 22;
const STATEMENTS_IN_A_SYNC = 45;

export interface Step {
  /** Absent when there was nothing to do. */
  action?: string;
  fault?: string;
}

/** A 401 leads to sign-in, as it does in the app. */
export async function sync({ server }: World, officer: Officer, restart: boolean): Promise<void> {
  const { problem } = await officer.phone.sync({ restart });
  if (problem === 'unauthorized')
    await officer.phone.signIn(await server.session(officer.username));
}

async function syncStep(world: World, officer: Officer, faulty: boolean): Promise<Step> {
  const { random } = world;
  const { phone, network, battery } = officer;
  const run = (): Promise<void> => sync(world, officer, random.chance(0.5));
  const action = 'sync';
  if (random.chance(0.2)) {
    network.meanwhile = async () => {
      if (await doFieldwork(world, officer)) world.note('work during a sync');
    };
  }
  if (!faulty) return run().then(() => ({ action }));

  const fault = random.pick([...NETWORK_FAULTS, 'kill', 'kill', 'kill', '401'] as const);
  if (fault === 'kill') {
    const died = await battery.runFor(random.between(0, STATEMENTS_IN_A_SYNC), run);
    return { action, fault: died ? 'kill in a sync' : undefined };
  }
  if (fault === '401') {
    await phone.api.signOut(phone.token).catch(() => undefined);
    return run().then(() => ({ action, fault }));
  }
  network.fault = { name: fault, spared: random.chance(0.1) ? 1 : 0 };
  await run();
  const struck = network.fault === undefined;
  network.fault = undefined;
  return { action, fault: struck ? fault : undefined };
}

async function fieldStep(world: World, officer: Officer, faulty: boolean): Promise<Step> {
  const { random } = world;
  const step: Step = {};
  const work = async (): Promise<void> => void (step.action = await doFieldwork(world, officer));
  if (faulty && random.chance(0.7)) {
    const died = await officer.battery.runFor(random.between(0, STATEMENTS_IN_A_CAPTURE), work);
    return died ? { action: 'interrupted work', fault: 'kill in a save' } : step;
  }
  if (faulty) {
    const days = random.pick([-20_000, -3, -0.02, 0, 0, 0.02, 2, 40, 3000]);
    officer.phone.clockError = days * DAY_MS;
    await noteTimeSeen(officer.phone);
    step.fault = 'clock jump';
  }
  await work();
  return step;
}

function passTime({ random, server, note }: World): void {
  const silence = random.chance(0.005) && server.clock.now() < LAST_LONG_SILENCE;
  if (silence) note('long silence');
  server.clock.advance(silence ? 16 * DAY_MS : random.between(1, 60) * MINUTE_MS);
}

/** Now and then the server's clock is wrong for a dozen actions or so. */
function tendServerClock({ random, server: { clock }, note }: World): void {
  if (clock.serverNow() !== clock.now()) {
    if (random.chance(0.08)) clock.setError(0);
  } else if (random.chance(0.004)) {
    clock.setError(random.pick([-730, -20, -0.85, 0.85, 20, 730]) * DAY_MS);
    note('wrong server clock');
  }
}

/** One action by somebody. `faultsWanted` makes a fault likely; a fault counts only if it struck. */
export async function takeStep(world: World, faultsWanted: boolean): Promise<Step> {
  const { random, officers } = world;
  passTime(world);
  tendServerClock(world);
  const officer = random.pick(officers);
  if (random.chance(0.1)) await officer.network.deliverDelayed();
  switch (random.weighted({ fieldwork: 60, sync: 27, supervision: 15, signOut: 2, update: 1 })) {
    case 'fieldwork':
      return fieldStep(world, officer, faultsWanted && random.chance(0.25));
    case 'sync':
      return syncStep(world, officer, faultsWanted && random.chance(0.65));
    case 'supervision':
      return { action: await supervise(world) };
    case 'signOut':
      return { action: await signOut(world, officer) };
    case 'update':
      return { action: await updateApp(officer) };
  }
}

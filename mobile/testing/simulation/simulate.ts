import { takeSnapshot } from '@cbhi/server/testing';
import { becomeQuiet, discardRefused } from './ending';
import { violationsIn } from './invariants';
import { takeStep } from './steps';
import { closeWorld, createWorld, type World } from './world';

const FAULT_SHARE = 1 / 5;
const RESTORE_EVERY = 4;

export interface Scenario {
  seed: number;
  /** At least this many. The run goes on until a fifth of its actions have met a fault. */
  actions: number;
  /** Runs after every action. Tests use it to break the system on purpose. */
  tamper?(world: World): Promise<unknown>;
}

export interface Report {
  actions: number;
  faults: number;
  events: Record<string, number>;
  violations: string[];
}

async function noteNumbersTold({ officers }: World): Promise<void> {
  for (const { phone, deeds } of officers) {
    for (const { id, kind, state, householdNumber } of await phone.queue()) {
      const deed = deeds.get(id);
      if (deed && kind === 'enroll' && state === 'synced') deed.numberTold ??= householdNumber;
    }
  }
}

/** The supervisor's changes are on no phone, so a restore loses the later ones. */
async function backUp(world: World): Promise<() => Promise<void>> {
  const restore = await takeSnapshot(world.server);
  const mended = new Map(world.mended);
  return () => restore().then(() => void (world.mended = mended));
}

async function play(world: World, scenario: Scenario, report: Report): Promise<void> {
  const { seed, actions, tamper } = scenario;
  const { random, note } = world;
  const backUpAt = seed % RESTORE_EVERY === 0 ? random.between(0, actions - 1) : Infinity;
  const restoreAt = backUpAt === Infinity ? Infinity : random.between(backUpAt, actions - 1);
  let restore: (() => Promise<void>) | undefined;

  while (report.actions < actions || report.faults < report.actions * FAULT_SHARE) {
    const { action, fault } = await takeStep(
      world,
      report.faults < (report.actions + 30) * FAULT_SHARE,
    );
    if (!action) continue;
    note(action);
    if (fault) {
      note(fault);
      report.faults++;
    }
    if (report.actions === backUpAt) restore = await backUp(world);
    if (report.actions === restoreAt) {
      await noteNumbersTold(world);
      await restore?.();
      note('restore');
    }
    report.actions++;
    await tamper?.(world);
  }
}

/** Several phones and a supervisor work through faults; then the promise is checked, twice. */
export async function simulate(scenario: Scenario): Promise<Report> {
  const world = await createWorld(scenario.seed);
  const report: Report = { actions: 0, faults: 0, events: world.events, violations: [] };
  try {
    await play(world, scenario, report);
    for (const windDown of [becomeQuiet, discardRefused]) {
      await windDown(world);
      for await (const violation of violationsIn(world)) report.violations.push(violation);
      if (report.violations.length > 0) break;
    }
    return report;
  } finally {
    await closeWorld(world);
  }
}

import { parseArgs } from 'node:util';
import { simulate } from './simulate';

const PROGRESS_EVERY = 50;

function readOptions(): Record<'seeds' | 'from' | 'step' | 'actions', number> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '20' },
      from: { type: 'string', default: '1' },
      step: { type: 'string', default: '1' },
      actions: { type: 'string', default: '200' },
    },
  });
  const read = (name: keyof typeof values): number => {
    if (!/^[1-9]\d*$/.test(values[name])) throw new Error(`--${name} takes a whole number above 0`);
    return Number(values[name]);
  };
  return { seeds: read('seeds'), from: read('from'), step: read('step'), actions: read('actions') };
}

async function main(): Promise<void> {
  const { seeds, from, step, actions } = readOptions();
  const total = { seeds: 0, actions: 0, faults: 0, failedSeeds: [] as number[] };
  const events: Record<string, number> = {};
  for (let seed = from; total.seeds < seeds; seed += step) {
    const report = await simulate({ seed, actions }).catch((error: Error) => ({
      actions: 0,
      faults: 0,
      events: {},
      violations: [error.stack],
    }));
    total.seeds++;
    total.actions += report.actions;
    total.faults += report.faults;
    for (const [event, count] of Object.entries(report.events))
      events[event] = (events[event] ?? 0) + count;
    if (report.violations.length > 0) total.failedSeeds.push(seed);
    for (const violation of report.violations) console.log(`Seed ${seed}: ${violation}`);
    if (total.seeds % PROGRESS_EVERY === 0) console.log(JSON.stringify(total));
  }
  console.table(Object.fromEntries(Object.entries(events).sort()));
  console.log(JSON.stringify(total));
  process.exitCode = total.failedSeeds.length > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});

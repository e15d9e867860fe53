import { describe, expect, it } from 'vitest';
import { simulate } from './simulate';

// Every fourth seed has a restore, which is where most faults have been found.
const SEEDS = [1, 2, 5, 64, 112, 124, 399, 436, 468];

describe('several phones and a server, with faults', () => {
  it.each(SEEDS)('keep every confirmed record exactly once, with seed %i', async (seed) => {
    const report = await simulate({ seed, actions: 200 });
    expect(report.violations).toEqual([]);
    expect(report.faults).toBeGreaterThanOrEqual(report.actions / 5);
  });

  it('are caught out when the server forgets which items it has accepted', async () => {
    const { violations } = await simulate({
      seed: 1,
      actions: 200,
      tamper: ({ server }) =>
        server.db.deleteFrom('syncItems').where('state', '=', 'accepted').execute(),
    });
    expect(violations).toContainEqual(expect.stringMatching(/^(unexplained|doubled): /));
  });

  it('are caught out when the server loses a payment', async () => {
    const { violations } = await simulate({
      seed: 1,
      actions: 100,
      tamper: ({ server }) => server.db.deleteFrom('payments').execute(),
    });
    expect(violations).toContainEqual(expect.stringMatching(/^missing: payment/));
    expect(violations).toContainEqual(expect.stringMatching(/^cash: /));
  });
});

import { uptime } from 'node:os';
import type { FastifyBaseLogger } from 'fastify';
import { ClockWatch } from '../clock';
import { DiskWatch } from '../db';
import { shortenLifetimes } from '../users/lifetimes';
import type { Services } from './feature';

/** Unlike a process's timers, it goes on counting while the computer sleeps. */
export function systemUptime(): number {
  return uptime() * 1000;
}

export function startWatches(
  { db, now }: Pick<Services, 'db' | 'now'>,
  uptime: () => number,
  log: FastifyBaseLogger,
): Pick<Services, 'clock' | 'disk'> {
  const clock = new ClockWatch({
    db,
    now,
    uptime,
    onTrusted: (time) => shortenLifetimes(db, time),
    onChange({ state, reason }) {
      if (state === 'trusted') log.info("This computer's clock is trusted again.");
      else log.warn(`This computer's clock is ${state}. ${reason} Check its date and time.`);
    },
  });
  return { clock, disk: new DiskWatch(db) };
}

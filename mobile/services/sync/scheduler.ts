import { MINUTE_MS } from '@cbhi/domain';
import { MAX_ATTEMPTS } from '../database/queue';
import { failureOf } from './failures';
import type { SyncOptions, SyncOutcome } from './runSync';

export type SyncTrigger = 'manual' | 'reconnected' | 'foreground' | 'saved' | 'retry' | 'slowTimer';

const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 5 * MINUTE_MS;
const SLOW_TIMER_MS = 15 * MINUTE_MS;

/** These give work that has used its five tries five more. */
const RESTARTS: SyncTrigger[] = ['manual', 'reconnected', 'foreground', 'slowTimer'];

/** Decides when to sync: one run at a time, again if asked meanwhile, and later after a failure. */
export class SyncScheduler {
  private running: Promise<void> | null = null;
  private wanted: { restart: boolean } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private toldToWait = false;
  private stopped = false;

  /** `run` must not reject. */
  constructor(
    private readonly run: (options: SyncOptions) => Promise<SyncOutcome>,
    private readonly random: () => number = Math.random,
  ) {}

  /** Resolves once a run that began after this call has ended. */
  request(trigger: SyncTrigger): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.toldToWait && trigger !== 'manual' && trigger !== 'retry') return Promise.resolve();
    const restart = RESTARTS.includes(trigger);
    this.wanted = { restart: restart || (this.wanted?.restart ?? false) };
    this.running ??= this.drain();
    return this.running;
  }

  /** Asks for no more runs. One that is under way ends by itself. */
  stop(): void {
    this.stopped = true;
    this.wanted = null;
    clearTimeout(this.timer);
  }

  private async drain(): Promise<void> {
    while (this.wanted) {
      const { restart } = this.wanted;
      this.wanted = null;
      clearTimeout(this.timer);
      if (restart) this.failures = 0;
      this.planRetry(
        await this.run({ restart, shouldYield: () => this.wanted !== null || this.stopped }),
      );
    }
    this.running = null;
  }

  private planRetry({ problem, retryAfterMs = 0 }: SyncOutcome): void {
    this.failures = problem ? this.failures + 1 : 0;
    this.toldToWait = problem === 'rate_limited';
    if (this.toldToWait && !this.wanted?.restart) this.wanted = null;
    if (this.stopped || problem === null || problem === 'unauthorized') return;
    const failure = failureOf(problem);
    const soon = failure === 'wait' || (failure === 'retry' && this.failures < MAX_ATTEMPTS);
    const backoff = Math.min(FIRST_DELAY_MS * 2 ** (this.failures - 1), LONGEST_DELAY_MS);
    const [trigger, wait] = soon
      ? (['retry', backoff] as const)
      : (['slowTimer', SLOW_TIMER_MS] as const);
    // Jitter keeps the phones of a woreda from coming back all at once.
    const delay = retryAfterMs + wait * (0.5 + this.random());
    this.timer = setTimeout(() => void this.request(trigger), delay);
  }
}

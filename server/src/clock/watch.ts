import { MINUTE_MS, type ClockState } from '@cbhi/domain';
import { LruMap } from 'toad-cache';
import * as z from 'zod';
import { unlessDiskFull, type Database } from '../db';
import { agree, judgeClock, TOLERANCE_MS, type ClockEvidence, type ClockVerdict } from './judge';
import { readReachedAt, saveReachedAt } from './records';

const PHONES_REMEMBERED = 25;
/** So that a sync seldom pays for a second write. */
const RECORD_EVERY_MS = 10 * MINUTE_MS;

const capturedSchema = z.object({ payload: z.object({ capturedAt: z.string() }) });

export interface ClockWatchOptions {
  db: Database;
  now(): number;
  /** Counts milliseconds evenly, whatever the clock is set to. */
  uptime(): number;
  onChange(verdict: ClockVerdict): void;
  /** Called when the clock is first trusted, and again after each time that it has been set. */
  onTrusted(now: number): Promise<void>;
}

/** Checks one process's clock against the database's records and the phones that call. */
export class ClockWatch {
  /** How far each user's phone is ahead of this clock. */
  private readonly phoneLeads = new LruMap<number>(PHONES_REMEMBERED);
  // These three are readings of `now - uptime`, which changes only when the clock is set.
  private heardAt: number | undefined;
  private agreedAt: number | undefined;
  private trustedAt: number | undefined;
  private state: ClockState = 'trusted';

  constructor(private readonly options: ClockWatchOptions) {}

  async check(): Promise<ClockVerdict> {
    const { db, onChange, onTrusted } = this.options;
    const reachedAt = await readReachedAt(db);
    const { now, setting } = this.readTime();
    const phoneTimes = [...this.phoneLeads.keys()].map(
      (userId) => now + (this.phoneLeads.get(userId) as number),
    );
    const sinceAgreement = this.sinceAgreement(setting);
    const verdict = judgeClock({ now, reachedAt, phoneTimes, sinceAgreement });
    if (verdict.state !== this.state) onChange(verdict);
    this.state = verdict.state;
    if (verdict.state !== 'trusted') {
      this.trustedAt = undefined;
      return verdict;
    }

    const agreed = phoneTimes.some((time) => agree(time, now));
    if (agreed) this.agreedAt = setting;
    await unlessDiskFull(async () => {
      if (agreed && Math.abs(now - reachedAt) > RECORD_EVERY_MS) await saveReachedAt(db, now);
      if (this.trustedAt !== undefined && agree(this.trustedAt, setting)) return;
      await onTrusted(now);
      this.trustedAt = setting;
    });
    return verdict;
  }

  /** Takes a phone's word, if it gave one. Returns whether its request must not rely on this clock. */
  async hear(userId: string, phoneTime: number | undefined): Promise<boolean> {
    const { now } = this.readTime();
    if (phoneTime !== undefined) this.phoneLeads.set(userId, phoneTime - now);
    const { state } = await this.check();
    return (
      state === 'doubted' || (state === 'disputed' && this.phoneLeads.get(userId) !== undefined)
    );
  }

  /** Release 1.0 does not tell its time, but its items show how far time has at least come. */
  async noteItems(items: unknown[]): Promise<void> {
    if (items.length === 0 || this.state !== 'trusted') return;
    const { now } = this.readTime();
    const captures = items
      .map((item) => Date.parse(capturedSchema.safeParse(item).data?.payload.capturedAt ?? ''))
      .filter((time) => time <= now + TOLERANCE_MS);
    const reached = Math.min(now, Math.max(0, ...captures));
    const { db } = this.options;
    if (reached > (await readReachedAt(db)) + RECORD_EVERY_MS) await saveReachedAt(db, reached);
  }

  /** What phones said of the clock before it was set says nothing of it now. */
  private readTime(): { now: number; setting: number } {
    const now = this.options.now();
    const setting = now - this.options.uptime();
    if (this.heardAt === undefined || !agree(this.heardAt, setting)) {
      this.phoneLeads.clear();
      this.heardAt = setting;
    }
    return { now, setting };
  }

  private sinceAgreement(setting: number): ClockEvidence['sinceAgreement'] {
    if (this.agreedAt === undefined) return 'unknown';
    return agree(this.agreedAt, setting) ? 'ran_evenly' : 'jumped';
  }
}

import type { Problem } from '@cbhi/domain';
import { create } from 'zustand';
import type { PhoneFault } from '@/platform/storageErrors';
import type { SyncPhase } from '@/services/sync/runSync';
import type { SyncScheduler, SyncTrigger } from '@/services/sync/scheduler';

interface SyncState {
  /** Null between runs. */
  phase: SyncPhase | null;
  /** Why the last run stopped short. */
  problem: Problem | PhoneFault | null;
  scheduler: SyncScheduler | null;
}

export const IDLE_SYNC: SyncState = { phase: null, problem: null, scheduler: null };

export const useSync = create<SyncState>(() => IDLE_SYNC);

export async function requestSync(trigger: SyncTrigger): Promise<void> {
  await useSync.getState().scheduler?.request(trigger);
}

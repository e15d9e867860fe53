import type { Problem } from '@cbhi/domain';
import { create } from 'zustand';
import type { CardsApi } from '@/services/api/cards';
import type { SupervisorApi } from '@/services/api/supervisor';
import type { Device } from '@/services/device';
import type { Workspace } from '@/services/queries/workspace';

export interface SignedInUser {
  device: Device;
  supervisor: SupervisorApi;
  cards: CardsApi;
  /** Kept current as the database changes and as time passes. */
  workspace: Workspace;
}

/** Why the officer is at the sign-in screen, when it is not simply that nobody has signed in. */
export type SignInNotice =
  | { reason: 'expired' | 'revoked' | 'open_elsewhere' | 'storage' | 'app_fault' | 'key_store' }
  | { reason: 'key_lost'; storeId: string }
  | { reason: 'refused'; problem: Problem; serverMessage?: string };

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  notice: SignInNotice | null;
  /** Outlives the session by a moment, so that screens on their way out still have one to draw. */
  user: SignedInUser | null;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  notice: null,
  user: null,
}));

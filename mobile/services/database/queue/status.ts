import { isHoldReason, isProblem, isProvisional, type ItemResult } from '@cbhi/domain';

export type QueueStatus =
  /** Only this phone has it, so it can still be edited or deleted. */
  | 'unsent'
  /** It went out and no answer came. The server may have it, so it can no longer change. */
  | 'sent'
  /** Five tries brought no answer. */
  | 'undelivered'
  /** The server waits for the household's earlier item. */
  | 'blocked'
  /** The server cannot judge it yet: it is older than the app, or doubts its own clock. */
  | 'deferred'
  /** A supervisor will decide. */
  | 'held'
  /** It breaks a rule. The officer corrects or discards it. */
  | 'refused'
  /** Rejected, or refused for a reason that can pass, and sent again. It cannot change until the answer comes. */
  | 'rechecking'
  /** A supervisor said no. It can only be discarded, and until then is sent again in case they reopen it. */
  | 'rejected'
  /** The server applied it, and the phone has not pulled the result yet. */
  | 'accepted'
  /** The pulled household includes it. It is kept only in case a restore loses it. */
  | 'archived';

/** The three words that the Sync screen uses. */
export type SyncState = 'pending' | 'failed' | 'synced';

/** What became of work that the server has seen and not accepted. Such work gives no cover. */
export type Setback = 'held' | 'refused' | 'rejected';

export const MEANINGS: Record<QueueStatus, { state: SyncState; setback?: Setback }> = {
  unsent: { state: 'pending' },
  sent: { state: 'pending' },
  undelivered: { state: 'failed' },
  blocked: { state: 'pending' },
  deferred: { state: 'pending' },
  held: { state: 'failed', setback: 'held' },
  refused: { state: 'failed', setback: 'refused' },
  rechecking: { state: 'pending', setback: 'refused' },
  rejected: { state: 'failed', setback: 'rejected' },
  accepted: { state: 'synced' },
  archived: { state: 'synced' },
};

export const MAX_ATTEMPTS = 5;

export function statusAfter({ state, error }: ItemResult): QueueStatus {
  if (state === 'synced') return 'accepted';
  if (isHoldReason(error)) return 'held';
  if (error === 'blocked' || error === 'rejected') return error;
  return error === 'unsupported' || error === 'server_clock' ? 'deferred' : 'refused';
}

export function setbackOf(entry: {
  status: QueueStatus;
  error?: string | null;
}): Setback | undefined {
  const { status, error } = entry;
  if (status === 'rechecking' && error === 'rejected') return 'rejected';
  return MEANINGS[status].setback;
}

/** Whether the officer may delete or correct it: the server has not applied it, and no supervisor is about to. */
export function isWithdrawable({ status, kind }: { status: QueueStatus; kind: string }): boolean {
  // Deleting an unsent discard would leave the server believing that the work is still wanted.
  if (status === 'unsent') return kind !== 'discard';
  return status === 'refused' || status === 'rejected';
}

/** Whether the next sync sends it. The server never calls a phone, so asking again is how it learns. */
export function wantsSending({
  status,
  error,
  ack,
}: {
  status: QueueStatus;
  error: string | null;
  ack: string | null;
}): boolean {
  // A code from a newer server may be one that passes, and asking again is harmless.
  if (status === 'refused') return isProvisional(error, ack !== null) || !isProblem(error);
  return ['unsent', 'sent', 'blocked', 'deferred', 'held', 'rechecking', 'rejected'].includes(
    status,
  );
}

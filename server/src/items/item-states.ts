import { isHoldReason, isProvisional, type Problem } from '@cbhi/domain';
import type { SyncItemsTable } from '../db';

export type StoredItem = Readonly<SyncItemsTable>;
export type ItemState = StoredItem['state'];

const JUDGED = ['accepted', 'waiting', 'held', 'refused'] as const;

/** Where an item may go from each state. docs/architecture.md draws it. */
const NEXT: Record<ItemState | 'new', readonly ItemState[]> = {
  // A discard can arrive before the item that it gives up.
  new: [...JUDGED, 'discarded'],
  waiting: [...JUDGED, 'corrected', 'discarded'],
  held: [...JUDGED, 'rejected'],
  refused: ['corrected', 'discarded'],
  rejected: ['held', 'corrected', 'discarded'],
  discarded: ['corrected'],
  // When its correction is refused too, the next correction takes the place of both.
  corrected: ['corrected'],
  accepted: [],
};

export function canBecome(item: StoredItem | undefined, state: ItemState): boolean {
  return NEXT[item?.state ?? 'new'].includes(state);
}

export function stateAfterFailure(problem: Problem, acknowledged: boolean): ItemState {
  if (isHoldReason(problem)) return 'held';
  return isProvisional(problem, acknowledged) ? 'waiting' : 'refused';
}

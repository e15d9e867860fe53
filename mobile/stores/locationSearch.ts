import { create } from 'zustand';
import { captureLocation } from '@/platform/location';
import type { NoPosition, Position } from '@/platform/position';

/** By household. A search outlasts the wizard's first step, where it is started and shown. */
export const useLocationSearch = create<Record<string, 'searching' | NoPosition | undefined>>(
  () => ({}),
);

const running = new Map<string, AbortController>();

/** Call it when the family's form is left: the officer may be walking to the next house. */
export function stopLocationSearch(householdId: string): void {
  running.get(householdId)?.abort();
  running.delete(householdId);
  useLocationSearch.setState({ [householdId]: undefined });
}

export async function searchLocation(
  householdId: string,
  onFound: (position: Position) => void,
): Promise<void> {
  const search = new AbortController();
  running.set(householdId, search);
  useLocationSearch.setState({ [householdId]: 'searching' });
  const found = await captureLocation(search.signal);
  if (search.signal.aborted) return;
  const failed = typeof found === 'string';
  useLocationSearch.setState({ [householdId]: failed ? found : undefined });
  if (!failed) onFound(found);
}

import { create } from 'zustand';
import { captureLocation } from '@/platform/location';
import type { NoPosition, Position } from '@/platform/position';

/** By household. A search outlasts the wizard's first step, where it is started and shown. */
export const useLocationSearch = create<Record<string, 'searching' | NoPosition | undefined>>(
  () => ({}),
);

export async function searchLocation(
  householdId: string,
  onFound: (position: Position) => void,
): Promise<void> {
  useLocationSearch.setState({ [householdId]: 'searching' });
  const found = await captureLocation();
  const failed = typeof found === 'string';
  useLocationSearch.setState({ [householdId]: failed ? found : undefined });
  if (!failed) onFound(found);
}

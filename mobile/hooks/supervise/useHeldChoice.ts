import {
  mayBeAccepted,
  type HeldDecision,
  type HeldItemKey,
  type UnacceptedItem,
} from '@cbhi/domain';
import { useCallback, useState } from 'react';
import type { SupervisorApi } from '@/services/api/supervisor';

export const heldKeyOf = ({ officerId, id }: HeldItemKey): string => `${officerId} ${id}`;

interface HeldChoice {
  chosen: UnacceptedItem[];
  toggle: (item: UnacceptedItem) => void;
  toggleAll: () => void;
  decide: (api: SupervisorApi, decision: HeldDecision) => Promise<void>;
  /** Of the last decision on many. */
  outcome: { count: number; failures: { item: UnacceptedItem; error: string }[] } | undefined;
  clear: () => void;
}

/** Which of the items on screen are ticked. One that is not on screen is never decided. */
export function useHeldChoice(shown: UnacceptedItem[]): HeldChoice {
  const [keys, setKeys] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<HeldChoice['outcome']>();
  const chosen = shown.filter((item) => keys.includes(heldKeyOf(item)));
  const toggle = useCallback((item: UnacceptedItem) => {
    const key = heldKeyOf(item);
    setKeys((all) => (all.includes(key) ? all.filter((one) => one !== key) : [...all, key]));
  }, []);
  return {
    chosen,
    toggle,
    toggleAll: () => setKeys(chosen.length < shown.length ? shown.map(heldKeyOf) : []),
    async decide(api, decision) {
      const items = decision.action === 'accept' ? chosen.filter(mayBeAccepted) : chosen;
      const errors = await api.decideHeldItems(items, decision);
      const failures = items.flatMap((item, index) => {
        const error = errors[index];
        return error ? [{ item, error }] : [];
      });
      setOutcome({ count: items.length, failures });
      setKeys([]);
    },
    outcome,
    clear() {
      setKeys([]);
      setOutcome(undefined);
    },
  };
}

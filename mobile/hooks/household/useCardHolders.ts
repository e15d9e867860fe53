import { isCardNumber, type Household } from '@cbhi/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice, useDeviceQuery, useSignedIn } from '@/hooks/useDevice';
import { findCardHolders } from '@/services/queries/checks';

/** Card 1 is on the way to card 123, and must not draw a warning in passing. */
const TYPING_PAUSE_MS = 600;

export interface CardHolders {
  onPhone: Household[];
  /** False too while there is no connection to ask by. */
  elsewhere: boolean;
}

/** Who else holds a card number, once typing has paused. */
export function useCardHolders(householdId: string, cardNumber: string): CardHolders {
  const [checked, setChecked] = useState(cardNumber);
  useEffect(() => {
    const timer = setTimeout(() => setChecked(cardNumber), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [cardNumber]);

  const enabled = checked === cardNumber && isCardNumber(cardNumber);
  const onPhone = useDeviceQuery(findCardHolders, [checked, householdId], {
    enabled,
  });
  const cards = useSignedIn('cards');
  const elsewhere = useQuery({
    queryKey: ['cards', useDevice().userId, checked],
    queryFn: () => cards.isHeldElsewhere(checked),
    enabled,
  });
  if (!enabled) return { onPhone: [], elsewhere: false };
  return { onPhone: onPhone.data ?? [], elsewhere: elsewhere.data ?? false };
}

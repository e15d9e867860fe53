import type { FlashListProps } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement } from 'react';
import { LongList } from '@/platform/LongList';
import { LIST_LOOK } from './listLook';

const DRAW_DISTANCE = 250;

/** A long list of cards, for a Page with `scroll={false}`. */
export function PageList<Item>(props: FlashListProps<Item>): ReactElement {
  // The rows in sight are shown first, and those beyond the edge follow.
  const drawDistance = useDeferredValue(props.data?.length ? DRAW_DISTANCE : 0, 0);
  return (
    <LongList
      drawDistance={drawDistance}
      // New rows arrive at the top, where they must be seen and not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      {...LIST_LOOK}
      {...props}
    />
  );
}

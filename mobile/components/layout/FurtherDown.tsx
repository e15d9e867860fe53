import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a long page: it is drawn once the top has been shown. */
export function FurtherDown({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { useDeferredValue, type ReactNode } from 'react';

/** For the end of a long page, which starts out of sight: it is drawn once the top has been shown. */
export function FurtherDown({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';

/**
 * Pauses a list while another screen covers it. In a browser a covered screen has no layout, so
 * FlashList would find every row 0 high, draw them all and ask for more.
 */
export function WhileOnTop({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

import { useEffect, useState } from 'react';
import { onForeground } from '@/platform/network';
import { hasScreenLock } from '@/platform/screenLock';

/** Whether the phone has a screen lock, or null until that is known. It can change only while the app is away. */
export function useScreenLock(): boolean | null {
  const [hasLock, setHasLock] = useState<boolean | null>(null);
  useEffect(() => {
    const check = (): void => void hasScreenLock().then(setHasLock, () => setHasLock(false));
    check();
    return onForeground(check);
  }, []);
  return hasLock;
}

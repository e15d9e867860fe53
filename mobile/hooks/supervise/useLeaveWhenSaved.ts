import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

/** Returns to `list` once a form is saved, and asks before its unsaved changes are left behind. */
export function useLeaveWhenSaved(list: Href & string, dirty: boolean, saved: boolean): void {
  useDiscardGuard(dirty && !saved);
  useEffect(() => {
    if (saved) router.dismissTo(list);
  }, [saved, list]);
}

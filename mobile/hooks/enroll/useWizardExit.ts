import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { undoBrowserBack } from '@/platform/history';
import { DEVICE_QUERIES, queryClient } from '@/services/queryClient';

/** Turns the system's back into `onBack`, and returns the way to really leave. */
export function useWizardExit(onBack: () => void): () => void {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(false);

  usePreventRemove(!leaving, ({ data: { action } }) => {
    // A jump to another screen may pass: the draft is saved, and Home offers to resume it.
    if (!['GO_BACK', 'POP', 'RESET'].includes(action.type)) return navigation.dispatch(action);
    if (action.type === 'RESET') undoBrowserBack();
    onBack();
  });

  useEffect(() => {
    if (!leaving) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [leaving]);

  // Drafts are written without waking other screens, so they learn of this one now.
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({
        queryKey: [DEVICE_QUERIES],
        predicate: ({ queryKey }) => queryKey[2] === 'draft',
      }),
    [],
  );

  return () => setLeaving(true);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { undoBrowserBack } from '@/platform/history';
import { DEVICE_QUERIES, queryClient } from '@/services/queryClient';

type Exit = 'saved' | 'left';

/** Turns the system's back into `onBack`, and returns the way to really leave. */
export function useWizardExit(householdId: string, onBack: () => void): (exit: Exit) => void {
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit | null>(null);

  usePreventRemove(exit === null, ({ data: { action } }) => {
    // A jump to another screen may pass: the draft is saved, and Home offers to resume it.
    if (!['GO_BACK', 'POP', 'RESET'].includes(action.type)) return navigation.dispatch(action);
    if (action.type === 'RESET') undoBrowserBack();
    onBack();
  });

  useEffect(() => {
    if (exit === 'saved') router.replace(`/enroll/done?id=${householdId}`);
    else if (exit && router.canGoBack()) router.back();
    else if (exit) router.replace('/');
  }, [exit, householdId]);

  // Drafts are written without waking other screens, so they learn of this one now.
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({
        queryKey: [DEVICE_QUERIES],
        predicate: ({ queryKey }) => queryKey[2] === 'draft',
      }),
    [],
  );

  return setExit;
}

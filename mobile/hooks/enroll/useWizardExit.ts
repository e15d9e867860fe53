import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { undoBrowserBack } from '@/platform/history';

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

  return () => setLeaving(true);
}

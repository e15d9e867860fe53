import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { undoBrowserBack } from '@/platform/history';

/** Turns the system's back into `onBack`, until `leaving` takes the officer out. */
export function useWizardExit(leaving: boolean, onBack: () => void): void {
  const navigation = useNavigation();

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
}

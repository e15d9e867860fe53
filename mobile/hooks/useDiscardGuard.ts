import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/stores/dialog';
import { useFailureToast } from './useFailureToast';
import { useWording } from './useWording';

/** Asks before a form's unsaved changes are left behind. `onDiscard` gives false to stay after all. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => Promise<boolean>): void {
  const { t } = useWording();
  const showFailure = useFailureToast();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('household.discardTitle'),
      message: t('household.discardMessage'),
      confirmLabel: t('household.discard'),
      cancelLabel: t('household.keepEditing'),
      danger: true,
    });
    if (!discard) return;
    if ((await onDiscard?.().catch(showFailure)) === false) return;
    navigation.dispatch(data.action);
  });
}

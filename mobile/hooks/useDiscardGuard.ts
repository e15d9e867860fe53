import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/stores/dialog';
import { useFailureToast } from './useFailureToast';
import { useWording } from './useWording';

/** Asks before a form's unsaved changes are left behind. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => Promise<void>): void {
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
    await onDiscard?.().catch(showFailure);
    navigation.dispatch(data.action);
  });
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/dialog';

/** Asks before a form's unsaved changes are left behind. */
export function useDiscardGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('household.discardTitle'),
      message: t('household.discardMessage'),
      confirmLabel: t('household.discard'),
      cancelLabel: t('household.keepEditing'),
      danger: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}

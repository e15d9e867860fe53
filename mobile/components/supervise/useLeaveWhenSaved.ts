import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui';

/** Returns to `list` once a form is saved, and asks before its unsaved changes are left behind. */
export function useLeaveWhenSaved(list: Href & string, dirty: boolean, saved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(dirty && !saved, ({ data }) => {
    void confirm({
      title: t('supervise.leaveTitle'),
      confirmLabel: t('supervise.leave'),
      cancelLabel: t('supervise.stay'),
      danger: true,
    }).then((leave) => leave && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (saved) router.dismissTo(list);
  }, [saved, list]);
}

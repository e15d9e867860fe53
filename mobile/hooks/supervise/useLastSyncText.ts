import type { Officer } from '@cbhi/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Only release 1.0 does not say which version it is. */
const UNNAMED_VERSION = '1.0';

export function useLastSyncText({ lastSyncAt, appVersion }: Officer): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (!lastSyncAt) return t('supervise.officers.neverSynced');
  return t('supervise.officers.lastSync', {
    time: format.dateTime(lastSyncAt),
    version: appVersion ?? UNNAMED_VERSION,
  });
}

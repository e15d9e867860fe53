import type { Officer } from '@cbhi/domain';
import { useWording } from '@/hooks/useWording';

/** Only release 1.0 does not say which version it is. */
const UNNAMED_VERSION = '1.0';

export function useLastSyncText({ lastSyncAt, appVersion }: Officer): string {
  const { t, format } = useWording();
  if (!lastSyncAt) return t('supervise.officers.neverSynced');
  return t('supervise.officers.lastSync', {
    time: format.dateTime(lastSyncAt),
    version: appVersion ?? UNNAMED_VERSION,
  });
}

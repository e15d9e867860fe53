import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { logError, readLog } from '@/platform/log';
import { shareFile } from '@/platform/shareFile';
import { toast } from '@/stores/toast';
import { useWording } from './useWording';

export function useShareLog(): () => void {
  const { t } = useWording();
  return () => {
    const heading = `CBHI Enrollment ${Constants.expoConfig?.version}, system ${Platform.Version}`;
    const content = `${heading}\n${readLog()}\n`;
    shareFile({ name: 'cbhi-log.txt', mimeType: 'text/plain', content }).catch((error) => {
      logError('share', error);
      toast(t('fault.notShared'), 'danger');
    });
  };
}

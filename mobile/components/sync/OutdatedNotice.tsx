import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

/** Says which side to update when the app and the server have different sync formats. */
export function OutdatedNotice(): ReactElement | null {
  const { t } = useWording();
  const { outdated } = useWorkspace();
  if (!outdated) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-download-outline"
      title={t(`sync.outdated.${outdated}`)}
      message={t(`sync.outdated.${outdated}Help`)}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';

/** Says which side to update when the app and the server have different sync formats. */
export function OutdatedNotice(): ReactElement | null {
  const { t } = useTranslation();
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';

export function SaveFailure({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return (
    error && <Notice tone="danger" title={t('supervise.notSaved')} message={problemText(error)} />
  );
}

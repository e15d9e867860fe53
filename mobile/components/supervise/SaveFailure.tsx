import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';

export function SaveFailure({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useWording();
  const problemText = useProblemText();
  return (
    error && <Notice tone="danger" title={t('supervise.notSaved')} message={problemText(error)} />
  );
}

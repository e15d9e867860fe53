import type { ReactElement } from 'react';
import { NothingHere, ErrorState, LoadingState } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { requestSync, useSync } from '@/stores/sync';

/** Home while there is no kebele to work in: the first reply is awaited, or it named none. */
export function AwaitingKebele(): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const { loaded } = useWorkspace();
  const { phase, problem } = useSync();
  const sync = (): void => void requestSync('manual');
  if (loaded) {
    return (
      <NothingHere
        icon="location-outline"
        title={t('home.noKebele')}
        message={problemText(problem) ?? t('home.noKebeleHelp')}
        action={{ label: t('sync.now'), busy: phase !== null, onPress: sync }}
      />
    );
  }
  if (phase || !problem) return <LoadingState label={t('home.preparing')} />;
  return <ErrorState title={t('home.notReady')} message={problemText(problem)} onRetry={sync} />;
}

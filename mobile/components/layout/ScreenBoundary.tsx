import { router } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button, NothingHere } from '@/components/ui';
import { useShareLog } from '@/hooks/useShareLog';
import { useWording } from '@/hooks/useWording';
import { logError } from '@/platform/log';
import { Page } from './Page';
import { TopRow } from './TopRow';

export function FaultPage({
  onRetry,
  onHome,
}: {
  onRetry: () => void;
  onHome?: () => void;
}): ReactElement {
  const { t } = useWording();
  const shareLog = useShareLog();
  return (
    <Page top={<TopRow />}>
      <NothingHere
        icon="alert-circle-outline"
        tone="danger"
        title={t('fault.title')}
        message={t('fault.help')}
      />
      {onHome && <Button icon="home-outline" label={t('fault.goHome')} onPress={onHome} />}
      <Button kind="second" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button kind="link" icon="share-outline" label={t('fault.shareLog')} onPress={shareLog} />
    </Page>
  );
}

class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    logError('screen', error);
  }

  private readonly retry = (): void => this.setState({ failed: false });

  private readonly goHome = (): void => {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    this.retry();
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <FaultPage onRetry={this.retry} onHome={this.goHome} />;
  }
}

/** A navigator's `screenLayout`. A screen that fails leaves the others, and the sync, running. */
export function withScreenBoundary({ children }: { children: ReactElement }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

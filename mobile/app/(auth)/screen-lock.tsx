import type { ReactElement } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { Button, Card, LanguagePicker, Notice } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { lockSettings } from '@/platform/screenLock';
import { useSession } from '@/stores/session';

export default function ScreenLockScreen(): ReactElement {
  const { t } = useWording();
  const signedIn = useSession((session) => session.phase === 'signedIn');
  const { system, open } = lockSettings;
  return (
    <Page
      top={<TopRow />}
      footer={
        open && <Button label={t('screenLock.open')} icon="settings-outline" onPress={open} />
      }
    >
      <Hero title={t('screenLock.title')} subtitle={t('screenLock.why')} />
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title={t('screenLock.how')}
        message={t(`screenLock.${system}`)}
      />
      {signedIn ? (
        <Notice icon="sync-outline" title={t('screenLock.kept')} />
      ) : (
        <Card>
          <LanguagePicker />
        </Card>
      )}
    </Page>
  );
}

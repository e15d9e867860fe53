import { useEffect, useState, type ReactElement } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { ServerAddressSheet } from '@/components/session/ServerAddressSheet';
import { SignInNotices } from '@/components/session/SignInNotices';
import { AppVersion } from '@/components/settings/AppVersion';
import { Button, Card, IconButton, LanguagePicker } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWording } from '@/hooks/useWording';
import { finishInterruptedSignIn, signIn } from '@/session';

export default function SignInScreen(): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const [choosingServer, setChoosingServer] = useState(false);

  useEffect(() => {
    void finishInterruptedSignIn(() => setBusy(true)).then(() => setBusy(false));
  }, []);

  function start(): void {
    setBusy(true);
    void signIn().then(() => setBusy(false));
  }

  return (
    <Page
      top={
        <TopRow>
          <IconButton
            icon="server-outline"
            label={t('signIn.server')}
            onPress={() => setChoosingServer(true)}
          />
        </TopRow>
      }
      footer={
        <>
          <Button
            label={t('signIn.submit')}
            icon="log-in-outline"
            busy={busy}
            disabled={!online}
            onPress={start}
          />
          <AppVersion />
        </>
      }
    >
      <Hero eyebrow={t('signIn.eyebrow')} title={t('signIn.title')} subtitle={t('signIn.hint')} />
      <SignInNotices online={online} />
      <Card>
        <LanguagePicker />
      </Card>
      <ServerAddressSheet visible={choosingServer} onClose={() => setChoosingServer(false)} />
    </Page>
  );
}

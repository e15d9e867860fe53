import type { ReactElement } from 'react';
import { confirm } from '@/stores/dialog';
import { Button, Notice } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { useShareLog } from '@/hooks/useShareLog';
import { useWording } from '@/hooks/useWording';
import { resumeSession, startOver } from '@/session';
import { useSession, type SignInNotice } from '@/stores/session';

function LostKey({ storeId }: { storeId: string }): ReactElement {
  const { t } = useWording();

  async function offer(): Promise<void> {
    const agreed = await confirm({
      title: t('signIn.startOverTitle'),
      message: t('signIn.startOverHelp'),
      confirmLabel: t('signIn.startOver'),
      danger: true,
    });
    if (agreed) await startOver(storeId);
  }

  return (
    <Notice
      tone="danger"
      icon="key-outline"
      title={t('signIn.keyLost')}
      message={t('signIn.keyLostHelp')}
      action={{ label: t('signIn.startOver'), onPress: () => void offer() }}
    />
  );
}

function Reason({ notice }: { notice: SignInNotice }): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const shareLog = useShareLog();
  const retry = { label: t('common.retry'), onPress: () => void resumeSession() };
  switch (notice.reason) {
    case 'expired':
      return (
        <Notice
          icon="key-outline"
          title={t('signIn.expired')}
          message={`${t('signIn.expiredHelp')} ${t('signIn.expiredClock')}`}
          action={retry}
        />
      );
    case 'revoked':
      return (
        <Notice icon="key-outline" title={t('signIn.expired')} message={t('signIn.revokedHelp')} />
      );
    case 'open_elsewhere':
      return (
        <Notice
          tone="warning"
          title={t('signIn.elsewhere')}
          message={t('signIn.elsewhereHelp')}
          action={retry}
        />
      );
    case 'storage':
      return (
        <Notice
          tone="danger"
          title={t('signIn.storage')}
          message={t('signIn.storageHelp')}
          action={retry}
        />
      );
    case 'app_fault':
      return (
        <Notice
          tone="danger"
          title={t('signIn.storage')}
          message={t('signIn.faultHelp')}
          action={retry}
        >
          <Button kind="link" label={t('fault.shareLog')} onPress={shareLog} />
        </Notice>
      );
    case 'key_store':
      return (
        <Notice
          tone="danger"
          title={t('signIn.keyStore')}
          message={t('signIn.keyStoreHelp')}
          action={retry}
        />
      );
    case 'key_lost':
      return <LostKey storeId={notice.storeId} />;
    case 'refused':
      return (
        <Notice
          tone="danger"
          title={t('signIn.refused')}
          message={notice.serverMessage ?? problemText(notice.problem)}
        />
      );
  }
}

/** Why the officer is here, and what stands in the way. An unreachable server counts as offline. */
export function SignInNotices({ online }: { online: boolean }): ReactElement {
  const { t } = useWording();
  const notice = useSession((session) => session.notice);
  const unreachable = notice?.reason === 'refused' && notice.problem === 'offline';
  return (
    <>
      {(!online || unreachable) && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('signIn.connect')}
          message={t('signIn.connectHelp')}
        />
      )}
      {notice && !unreachable && <Reason notice={notice} />}
    </>
  );
}

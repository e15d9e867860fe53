import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { confirm } from '@/stores/dialog';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useDevice } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { listWaitingDrafts, needsAttention, UNFINISHED_LABELS } from '@/forms/waitingDrafts';
import { countQueue, listQueue } from '@/services/queries/queue';
import { signOut } from '@/session';

const MOST_NAMED = 10;

export function SignOutButton(): ReactElement {
  const { t } = useWording();
  const device = useDevice();

  // Read at the tap, so that the question names exactly what would be lost.
  async function ask(): Promise<boolean> {
    const { photosWaiting } = await countQueue(device);
    const records = (await listQueue(device)).filter((entry) => entry.state !== 'synced');
    const drafts = (await listWaitingDrafts(device)).filter(needsAttention);
    const cancelLabel = t('settings.stay');
    if (records.length === 0 && photosWaiting === 0 && drafts.length === 0) {
      return confirm({
        title: t('settings.signOutTitle'),
        message: t('settings.signOutHelp'),
        confirmLabel: t('settings.signOut'),
        cancelLabel,
      });
    }
    const losses = records
      .slice(0, MOST_NAMED)
      .map(({ headName, kind }) => `${headName} · ${t(`actionKind.${kind}`)}`);
    if (records.length > MOST_NAMED)
      losses.push(t('settings.more', { n: records.length - MOST_NAMED }));
    if (photosWaiting > 0) losses.push(t('sync.photosWaiting', { n: photosWaiting }));
    for (const { kind, fullName } of drafts) {
      const unfinished = t(UNFINISHED_LABELS[kind]);
      losses.push(`${fullName || t('drafts.noName')} · ${unfinished}`);
    }
    return confirm({
      danger: true,
      title:
        records.length > 0
          ? t('settings.unsyncedTitle', { n: records.length })
          : t('settings.signOutTitle'),
      message: `${losses.map((loss) => `– ${loss}`).join('\n')}\n\n${t('settings.unsyncedHelp')}`,
      confirmLabel: t('settings.eraseAndSignOut'),
      cancelLabel,
    });
  }

  const leaving = useMutation({
    mutationFn: async () => {
      if (await ask()) await signOut();
    },
    onError: useFailureToast(),
  });

  return (
    <Button
      kind="second"
      icon="log-out-outline"
      label={t('settings.signOut')}
      busy={leaving.isPending}
      onPress={() => leaving.mutate()}
    />
  );
}

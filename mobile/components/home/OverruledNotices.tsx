import type { MembershipDifference } from '@cbhi/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useDevice, useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { dismissNotice, listNotices } from '@/services/database/notices';

// The rest follow as these are closed, so that a long run of them cannot bury Home.
const SHOWN_AT_ONCE = 3;

/** The officer may have told the family what the phone showed, so each stays until it is closed. */
export function OverruledNotices(): ReactElement {
  const { t, format } = useWording();
  const device = useDevice();
  const notices = useDeviceQuery(listNotices, []).data ?? [];
  const dismiss = useMutation({
    mutationFn: (id: number) => dismissNotice(device, id),
    onError: useFailureToast(),
  });

  function describe(difference: MembershipDifference): string {
    if (difference.field === 'cancelled') return t('home.difference.cancelled');
    const values =
      difference.field === 'coverageEnd'
        ? { from: format.date(difference.from), to: format.date(difference.to) }
        : { from: format.money(difference.from), to: format.money(difference.to) };
    return t(`home.difference.${difference.field}`, values);
  }

  return (
    <>
      {notices.slice(0, SHOWN_AT_ONCE).map(({ id, householdId, headName, differences }) => (
        <Notice
          key={id}
          icon="swap-horizontal-outline"
          title={t('home.overruled', { name: headName })}
          message={differences.map(describe).join('\n')}
        >
          <Button
            kind="second"
            label={t('syncItem.open')}
            onPress={() => router.push(`/household/${householdId}`)}
          />
          <Button kind="link" label={t('common.close')} onPress={() => dismiss.mutate(id)} />
        </Notice>
      ))}
    </>
  );
}

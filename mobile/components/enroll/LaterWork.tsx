import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { viewHousehold } from '@/services/queries/household';

/** A correction shows the enrollment alone, so a later payment or dependent would seem lost. */
export function LaterWork({ householdId }: { householdId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: view } = useDeviceQuery('household', viewHousehold, [householdId]);
  const later = view?.unsynced.filter(({ kind }) => kind !== 'enroll') ?? [];
  if (later.length === 0) return null;
  return (
    <Notice
      testID="later-work"
      tone="warning"
      title={t('enroll.laterWork')}
      message={t('enroll.laterWorkHelp')}
    >
      <Text variant="label">{later.map(({ kind }) => t(`actionKind.${kind}`)).join(' · ')}</Text>
    </Notice>
  );
}

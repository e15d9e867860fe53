import { useState, type ReactElement } from 'react';
import { IndigentListSheet } from '@/components/membership/IndigentListSheet';
import { ListRow } from '@/components/ui';
import { useWaitingText } from '@/hooks/membership/useWaitingText';
import { useDeviceQuery, useKebele, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { readIndigentList } from '@/services/queries/indigentList';

/** Shown only while the open period has a list with families of this kebele. */
export function IndigentListRow(): ReactElement | null {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const periodId = useWorkspace().openPeriod?.id ?? '';
  const kebeleId = useKebele()?.id ?? '';
  const families = useDeviceQuery(readIndigentList, [periodId, kebeleId]).data ?? [];
  const waiting = useWaitingText(families);
  if (families.length === 0) return null;
  return (
    <>
      <ListRow
        card
        icon="list-outline"
        title={t('indigentList.title')}
        subtitle={waiting}
        onPress={() => setOpen(true)}
      />
      {open && <IndigentListSheet families={families} onClose={() => setOpen(false)} />}
    </>
  );
}

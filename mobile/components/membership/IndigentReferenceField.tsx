import { headOf, indigentEntryFinder, referenceKey } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Button, Notice, TextField } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { findHolders } from '@/services/queries/checks';
import { readIndigentList } from '@/services/queries/indigentList';
import { IndigentListSheet } from './IndigentListSheet';

export interface IndigentApplicant {
  id: string;
  kebeleId: string;
  headName?: string;
}

interface IndigentReferenceFieldProps {
  value: string;
  error?: string | null;
  onChange: (reference: string) => void;
  onSubmit: () => void;
  periodId: string;
  household: IndigentApplicant;
}

/** Typed, or picked from the period's list. A doubtful reference is a warning, and never stops the work. */
export function IndigentReferenceField(props: IndigentReferenceFieldProps): ReactElement | null {
  const { value, error, onChange, onSubmit, periodId, household } = props;
  const { t } = useWording();
  const [picking, setPicking] = useState(false);
  const key = referenceKey(value);
  const list = useDeviceQuery(readIndigentList, [periodId, household.kebeleId]);
  const holders = useDeviceQuery(findHolders, ['indigent', periodId, key], {
    enabled: key !== '',
  });
  // Whether the keyboard opens by itself depends on there being a list.
  if (list.isPending) return null;

  const families = list.data;
  const canPick = !!families?.length;
  const listed = families && indigentEntryFinder(families)(household.kebeleId, value);
  const holder = holders.data?.find(({ id }) => id !== household.id);
  return (
    <>
      {canPick && (
        <Button
          kind="second"
          icon="list-outline"
          label={t('indigentList.pick')}
          onPress={() => setPicking(true)}
        />
      )}
      <TextField
        label={t('membership.indigentRef')}
        hint={listed ? t('indigentList.listedAs', { name: listed.headName }) : undefined}
        error={error}
        value={value}
        autoFocus={key === '' && !canPick}
        autoCapitalize="characters"
        returnKeyType="next"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {families && key !== '' && !listed && (
        <Notice
          tone="warning"
          title={t('indigentList.offList')}
          message={t('indigentList.offListHelp')}
        />
      )}
      {holder && (
        <Notice
          tone="warning"
          title={t('membership.referenceUsed')}
          message={t('membership.referenceUsedBy', {
            name: headOf(holder)?.fullName,
            number: holder.householdNumber,
          })}
        />
      )}
      {picking && families && (
        <IndigentListSheet
          families={families}
          headName={household.headName}
          onClose={() => setPicking(false)}
          onPick={({ reference }) => {
            setPicking(false);
            onChange(reference);
          }}
        />
      )}
    </>
  );
}

import { findById, MEMBERSHIP_TYPES, type Membership } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { ChoiceChips, TextField } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { ReasonButton } from './ReasonButton';

export function RepriceButton({ membership }: { membership: Membership }): ReactElement {
  const { t } = useWording();
  const [type, setType] = useState(membership.type);
  const [band, setBand] = useState(membership.band ?? '');
  const [indigentRef, setIndigentRef] = useState(membership.indigentRef ?? '');
  const period = findById(useWorkspace().periods, membership.periodId);
  const bands = new Set([
    '',
    membership.band ?? '',
    ...(period?.bands ?? []).map(({ name }) => name),
  ]);
  return (
    <ReasonButton
      kind="second"
      label={t(bands.size > 1 ? 'supervise.household.repriceBand' : 'supervise.household.reprice')}
      consequence={t('supervise.household.repriceMessage')}
      done={t('household.saved')}
      change={(api, reason) =>
        api.repriceMembership(membership.id, { type, band: band || null, indigentRef, reason })
      }
    >
      <ChoiceChips
        label={t('membership.type')}
        options={MEMBERSHIP_TYPES.map((value) => ({ value, label: t(`membershipType.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {type === 'indigent' && (
        <TextField
          label={t('membership.indigentRef')}
          value={indigentRef}
          onChangeText={setIndigentRef}
        />
      )}
      {bands.size > 1 && (
        <ChoiceChips
          label={t('membership.band')}
          options={[...bands].map((value) => ({
            value,
            label: value || t('membership.standardBand'),
          }))}
          value={band}
          onChange={setBand}
        />
      )}
    </ReasonButton>
  );
}

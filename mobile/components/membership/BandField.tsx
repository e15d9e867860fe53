import { findBand, type Period } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

interface BandFieldProps {
  period: Period;
  band: string | null | undefined;
  onChange: (band: string | null) => void;
}

/** Nothing when the period has no bands. */
export function BandField({ period, band, onChange }: BandFieldProps): ReactElement | null {
  const { t, format } = useWording();
  if (period.bands.length === 0) return null;
  // A band's name is never empty, so the empty one stands for the period's own amounts.
  const options = [{ ...period, name: '' }, ...period.bands].map(
    ({ name, premiumPerHousehold }) => ({
      value: name,
      label: `${name || t('membership.standardBand')} · ${format.money(premiumPerHousehold)}`,
    }),
  );
  return (
    <ChoiceChips
      label={t('membership.band')}
      options={options}
      value={findBand(period, band ?? '')?.name ?? ''}
      onChange={(name) => onChange(name || null)}
    />
  );
}

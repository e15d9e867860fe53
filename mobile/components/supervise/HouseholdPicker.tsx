import { headOf, type Household } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ChoiceChips, TextField } from '@/components/ui';
import { useHouseholdSearch } from '@/hooks/household/useHouseholdSearch';
import { useWording } from '@/hooks/useWording';

const SHOWN = 5;

interface HouseholdPickerProps {
  exceptId: string;
  value: Household | undefined;
  onChange: (household: Household | undefined) => void;
  error?: string;
}

export function HouseholdPicker({
  exceptId,
  value,
  onChange,
  error,
}: HouseholdPickerProps): ReactElement {
  const { t } = useWording();
  const { found, searchFor } = useHouseholdSearch({ list: 'all' }, SHOWN + 1);
  const matches = found?.typed.trim()
    ? found.households.filter(({ id }) => id !== exceptId).slice(0, SHOWN)
    : [];
  return (
    <>
      <TextField
        label={t('find.title')}
        placeholder={t('find.placeholder')}
        error={error}
        onChangeText={(typed) => {
          onChange(undefined);
          searchFor(typed);
        }}
      />
      {matches.length > 0 && (
        <ChoiceChips
          label={t('find.count', { n: matches.length })}
          labelHidden
          options={matches.map((one) => ({
            value: one.id,
            label: `${headOf(one)?.fullName} · ${one.householdNumber}`,
          }))}
          value={value?.id}
          onChange={(id) => onChange(matches.find((one) => one.id === id))}
        />
      )}
    </>
  );
}

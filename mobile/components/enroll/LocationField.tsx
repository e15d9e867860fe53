import type { ReactElement } from 'react';
import { Column } from '@/components/layout';
import { Button, FieldNote, IconButton, ListRow } from '@/components/ui';
import { positionText } from '@/i18n/format';
import { searchLocation, useLocationSearch } from '@/stores/locationSearch';
import type { Draft } from '@/forms/enrollmentDraft';
import { useWording } from '@/hooks/useWording';

interface LocationFieldProps {
  householdId: string;
  position: Draft['position'];
  /** A slow fix may arrive after the officer has moved to a later step. */
  onChange: (position: Draft['position']) => void;
}

export function LocationField({
  householdId,
  position,
  onChange,
}: LocationFieldProps): ReactElement {
  const { t } = useWording();
  const search = useLocationSearch((searches) => searches[householdId]);

  if (position) {
    return (
      <ListRow
        card
        icon="location-outline"
        tone="success"
        title={t('enroll.location')}
        subtitle={positionText(position)}
        trailing={
          <IconButton
            danger
            icon="trash-outline"
            label={t('enroll.removeLocation')}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  return (
    <Column gap="xs" aria-live="polite">
      <Button
        kind="second"
        icon="location-outline"
        label={t('enroll.addLocation')}
        busy={search === 'searching'}
        onPress={() => void searchLocation(householdId, onChange)}
      />
      {search && <FieldNote hint={t(`location.${search}`)} />}
    </Column>
  );
}

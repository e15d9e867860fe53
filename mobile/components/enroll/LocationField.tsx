import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/layout';
import { Button, FieldNote, IconButton, ListRow } from '@/components/ui';
import { positionText } from '@/i18n/format';
import { captureLocation } from '@/platform/location';
import type { Draft } from '@/forms/enrollmentDraft';

interface LocationFieldProps {
  position: Draft['position'];
  /** A slow fix may arrive after the officer has moved to a later step. */
  onChange: (position: Draft['position']) => void;
}

export function LocationField({ position, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useState<'locating' | 'locationDenied' | 'locationUnavailable' | null>(
    null,
  );

  async function locate(): Promise<void> {
    setNote('locating');
    const found = await captureLocation();
    if (typeof found === 'string')
      return setNote(found === 'denied' ? 'locationDenied' : 'locationUnavailable');
    setNote(null);
    onChange(found);
  }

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
        busy={note === 'locating'}
        onPress={() => void locate()}
      />
      {note && <FieldNote hint={t(`enroll.${note}`)} />}
    </Column>
  );
}

import type { ReactElement, Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { Row } from '@/components/layout';
import { Pill, TextField } from '@/components/ui';
import { hasProposedVillage, type Draft } from '@/forms/enrollmentDraft';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { listVillages } from '@/services/queries/search';

const MOST_SUGGESTED = 4;

interface VillageFieldProps {
  draft: Draft;
  error?: string;
  onChange: (village: string) => void;
  ref: Ref<TextInput>;
}

/** The village, with the kebele's others a tap away. Typing replaces one that was proposed. */
export function VillageField({ draft, error, onChange, ref }: VillageFieldProps): ReactElement {
  const { t } = useWording();
  const { data: villages = [] } = useDeviceQuery(listVillages, [draft.kebeleId]);
  const proposed = hasProposedVillage(draft);
  const typed = proposed ? '' : draft.village.trim().toLowerCase();
  const suggested = villages
    .filter((name) => name !== draft.village && name.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTED);
  return (
    <>
      <TextField
        ref={ref}
        label={t('enroll.village')}
        hint={proposed ? t('enroll.lastVillage') : undefined}
        error={error}
        value={draft.village}
        selectTextOnFocus={proposed}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={onChange}
        onSubmitEditing={Keyboard.dismiss}
      />
      {suggested.length > 0 && (
        <Row>
          {suggested.map((name) => (
            <Pill key={name} icon="home-outline" label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      )}
    </>
  );
}

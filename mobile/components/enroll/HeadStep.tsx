import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Row } from '@/components/layout';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import { Pill, TextField } from '@/components/ui';
import { useDeviceQuery } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { listVillages } from '@/services/queries/search';
import { homeProblems } from '@/forms/enrollmentDraft';
import { LocationField } from './LocationField';
import type { Wizard } from '@/hooks/enroll/useWizard';

const MOST_SUGGESTED = 4;

export function HeadStep({
  wizard,
  ref,
}: {
  wizard: Wizard;
  ref: Ref<MemberFieldsHandle>;
}): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const fields = useRef<MemberFieldsHandle>(null);
  const village = useRef<TextInput>(null);
  const { draft, today, attempted, update, updateMember } = wizard;
  const { head } = draft;
  const shown = homeProblems(draft, attempted);
  const { data: villages = [] } = useDeviceQuery('villages', listVillages, [draft.kebeleId]);
  const typed = draft.village.trim().toLowerCase();
  const suggested = villages
    .filter((name) => name !== draft.village && name.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTED);

  useImperativeHandle(ref, () => ({
    focusProblem: () => {
      if (!fields.current?.focusProblem()) village.current?.focus();
      return true;
    },
  }));

  return (
    <>
      <MemberFields
        ref={fields}
        form={head}
        today={today}
        attempted={attempted}
        autoFocus={head.fullName === ''}
        onChange={(change) => updateMember(head.id, change)}
        memberId={head.id}
        beforeCamera={() => update({ cameraFor: head.id })}
        onBirthDone={() => village.current?.focus()}
      >
        <DuplicateWarning kebeleId={draft.kebeleId} member={head} />
        <TextField
          ref={village}
          label={t('enroll.village')}
          error={problemText(shown.village)}
          value={draft.village}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(text) => void update({ village: text })}
          onSubmitEditing={Keyboard.dismiss}
        />
        {suggested.length > 0 && (
          <Row>
            {suggested.map((name) => (
              <Pill
                key={name}
                icon="home-outline"
                label={name}
                onPress={() => void update({ village: name })}
              />
            ))}
          </Row>
        )}
      </MemberFields>
      <LocationField
        householdId={draft.householdId}
        position={draft.position}
        onChange={(position) => void update({ position })}
      />
      <TextField
        label={t('enroll.cardNumber')}
        hint={t('enroll.cardHint')}
        error={problemText(shown.cardNumber)}
        value={draft.cardNumber}
        autoCapitalize="characters"
        onChangeText={(cardNumber) => void update({ cardNumber })}
        onSubmitEditing={Keyboard.dismiss}
      />
    </>
  );
}

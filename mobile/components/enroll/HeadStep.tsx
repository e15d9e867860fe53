import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { CardWarning } from '@/components/household/CardWarning';
import { Keyboard, type TextInput } from 'react-native';
import { FurtherDown } from '@/components/layout';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import { TextField } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { homeProblems } from '@/forms/enrollmentDraft';
import { LocationField } from './LocationField';
import { VillageField } from './VillageField';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

export function HeadStep({
  wizard,
  ref,
}: {
  wizard: Wizard;
  ref: Ref<MemberFieldsHandle>;
}): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const fields = useRef<MemberFieldsHandle>(null);
  const village = useRef<TextInput>(null);
  const { draft, today, attempted, update, updateMember } = wizard;
  const { head } = draft;
  const shown = homeProblems(draft, attempted);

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
        kebeleId={draft.kebeleId}
        noteCamera={wizard.noteCamera}
        onBirthDone={() => village.current?.focus()}
      >
        <DuplicateWarning kebeleId={draft.kebeleId} member={head} />
        <VillageField
          ref={village}
          draft={draft}
          error={problemText(shown.village)}
          onChange={(text) => void update({ village: text })}
        />
      </MemberFields>
      <FurtherDown>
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
        <CardWarning householdId={draft.householdId} cardNumber={draft.cardNumber} />
      </FurtherDown>
    </>
  );
}

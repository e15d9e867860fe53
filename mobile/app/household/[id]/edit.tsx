import { editedValues, textProblem, villageProblem, type HouseholdDetails } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { CardWarning } from '@/components/household/CardWarning';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { type Subject } from '@/services/queries/subject';
import { Card, TextField } from '@/components/ui';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { updateHousehold } from '@/services/capture/updateHousehold';

function DetailsForm({ household, corrected }: Subject): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const action = corrected?.action;
  const earlier =
    action?.kind === 'updateHousehold'
      ? editedValues<HouseholdDetails>(action.payload.changes)
      : {};
  const [edits, setEdits] = useState<Partial<HouseholdDetails>>({});
  const details = { ...earlier, ...edits };
  const { village, cardNumber } = { ...household, ...details };
  const villageError = problemText(villageProblem(village));
  const cardError = problemText(textProblem(cardNumber));
  const { submit, busy, error } = useSubmit(updateHousehold, {
    dirty: Object.keys(edits).length > 0,
    doneMessage: t('household.saved'),
  });

  return (
    <FormPage
      title={t('household.updateDetails')}
      household={household}
      corrected={corrected}
      error={error}
      action={{
        label: t('common.save'),
        busy,
        disabled: !!(villageError ?? cardError),
        onPress: () => submit({ householdId: household.id, details }),
      }}
    >
      <Card>
        <TextField
          label={t('household.village')}
          autoFocus
          autoCapitalize="words"
          value={village}
          error={villageError}
          onChangeText={(typed) => setEdits({ ...edits, village: typed })}
        />
        <TextField
          label={t('household.cardNumber')}
          autoCapitalize="characters"
          value={cardNumber ?? ''}
          error={cardError}
          onChangeText={(typed) => setEdits({ ...edits, cardNumber: typed || null })}
        />
      </Card>
      <CardWarning householdId={household.id} cardNumber={cardNumber ?? ''} />
    </FormPage>
  );
}

export default function EditHouseholdScreen(): ReactElement {
  return <HouseholdLoader>{(subject) => <DetailsForm {...subject} />}</HouseholdLoader>;
}

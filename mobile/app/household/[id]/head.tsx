import { activeMembers } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { NewHeadFields } from '@/components/household/NewHeadFields';
import { useNewHead } from '@/hooks/household/useNewHead';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useWording } from '@/hooks/useWording';
import { changeHead } from '@/services/capture/changeHead';
import type { Subject } from '@/services/queries/subject';

function HeadForm({ household, corrected }: Subject): ReactElement {
  const { t } = useWording();
  const action = corrected?.action;
  const choice = useNewHead(
    activeMembers(household),
    action?.kind === 'changeHead' ? { newHeadId: action.recordId, ...action.payload } : {},
  );
  const { head, relationships } = choice;
  const [attempted, setAttempted] = useState(false);
  const { submit, busy, error } = useSubmit(changeHead, {
    dirty: !!head && !corrected,
    doneMessage: t('changeHead.done'),
  });
  const save = (): void => {
    setAttempted(true);
    if (head) submit({ householdId: household.id, newHeadId: head.id, relationships });
  };
  return (
    <FormPage
      title={t('changeHead.title')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label: t('common.save'), busy, onPress: save }}
    >
      <NewHeadFields choice={choice} attempted={attempted} />
    </FormPage>
  );
}

export default function ChangeHeadScreen(): ReactElement {
  return <HouseholdLoader>{(subject) => <HeadForm {...subject} />}</HouseholdLoader>;
}

import { isClosed, uncoveredByReturn, type Member } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { FormPage } from '@/components/household/FormPage';
import { MemberLoader } from '@/components/household/MemberLoader';
import { RelationshipChips } from '@/components/household/RelationshipChips';
import { Card, ListRow, Notice } from '@/components/ui';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useAgeText } from '@/hooks/useAgeText';
import { useWorkspace } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { restoreMember } from '@/services/capture/restoreMember';
import type { Subject } from '@/services/queries/subject';

function ReturnForm({ household, corrected, member }: Subject & { member: Member }): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  const problemText = useProblemText();
  const { today } = useWorkspace();
  const reopens = isClosed(household);
  const uncovered = uncoveredByReturn(household, member, today);
  // Someone else is head now, so a former head's relationship must be asked.
  const [relationship, setRelationship] = useState(
    member.relationship === 'head' ? undefined : (member.relationship as Member['relationship']),
  );
  const [attempted, setAttempted] = useState(false);
  const { submit, busy, error } = useSubmit(restoreMember, {
    dirty: false,
    doneMessage: t('restoreMember.done'),
  });
  const save = (): void => {
    setAttempted(true);
    if (reopens || relationship)
      submit({ householdId: household.id, memberId: member.id, relationship });
  };
  return (
    <FormPage
      title={t('restoreMember.title')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label: t('restoreMember.title'), busy, onPress: save }}
    >
      <ListRow card icon="arrow-undo-outline" title={member.fullName} subtitle={ageText(member)} />
      <Notice tone="info" title={t(reopens ? 'restoreMember.reopens' : 'restoreMember.hint')} />
      {uncovered.length > 0 && (
        <Notice
          tone="warning"
          title={t('restoreMember.uncovers')}
          message={uncovered.map(({ fullName }) => fullName).join('\n')}
        />
      )}
      {!reopens && (
        <Card>
          <RelationshipChips
            label={t('member.relationship')}
            value={relationship}
            onChange={setRelationship}
            error={attempted && !relationship ? problemText('relationship_required') : undefined}
          />
        </Card>
      )}
    </FormPage>
  );
}

export default function RestoreMemberScreen(): ReactElement {
  return <MemberLoader form={ReturnForm} />;
}

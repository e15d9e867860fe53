import { activeMembers, findById, REMOVAL_REASONS, type Member } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/household/FormPage';
import type { Subject } from '@/services/queries/subject';
import { MemberLoader } from '@/components/household/MemberLoader';
import { Card, ChoiceChips, ListRow, Notice } from '@/components/ui';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useAgeText } from '@/hooks/useAgeText';
import { useProblemText } from '@/hooks/useProblemText';
import { removeMember } from '@/services/capture/removeMember';

function RemovalForm({ household, corrected, member }: Subject & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const ageText = useAgeText();
  const earlier = corrected?.action.kind === 'removeMember' ? corrected.action.payload : undefined;
  const [reason, setReason] = useState(earlier?.reason);
  const [chosenId, setChosenId] = useState(earlier?.newHeadId);
  const [tried, setTried] = useState(false);
  const { submit, busy, error } = useSubmit(removeMember, {
    dirty: false,
    doneMessage: t('removeMember.done'),
  });

  const others = activeMembers(household).filter((other) => other.id !== member.id);
  const needsHead = member.relationship === 'head' && others.length > 0;
  const newHeadId = findById(others, chosenId)?.id;
  const headMissing = needsHead && !newHeadId;
  const remove = (): void => {
    setTried(true);
    if (reason && !headMissing)
      submit({ householdId: household.id, memberId: member.id, reason, newHeadId });
  };

  return (
    <FormPage
      title={t('household.removeMember')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ kind: 'danger', label: t('household.removeMember'), busy, onPress: remove }}
    >
      <ListRow
        card
        icon="person-remove-outline"
        tone="danger"
        title={member.fullName}
        subtitle={`${t(`relationship.${member.relationship}`)} · ${ageText(member)}`}
      />
      {others.length === 0 && <Notice tone="warning" title={t('removeMember.lastMember')} />}
      <Card>
        <ChoiceChips
          label={t('removeMember.reason')}
          hint={t('removeMember.premiumHint')}
          error={tried && !reason ? problemText('reason_required') : undefined}
          options={REMOVAL_REASONS.map((value) => ({
            value,
            label: t(`removeMember.reasons.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
        {needsHead && (
          <ChoiceChips
            label={t('removeMember.newHead')}
            hint={t('removeMember.newHeadHint')}
            error={tried && headMissing ? problemText('new_head_required') : undefined}
            options={others.map((other) => ({
              value: other.id,
              label: `${other.fullName} · ${ageText(other)}`,
            }))}
            value={newHeadId}
            onChange={setChosenId}
          />
        )}
      </Card>
    </FormPage>
  );
}

export default function RemoveMemberScreen(): ReactElement {
  return <MemberLoader form={RemovalForm} />;
}

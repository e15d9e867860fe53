import { activeMembers, REMOVAL_REASONS, type Member } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { FormPage } from '@/components/household/FormPage';
import type { Subject } from '@/services/queries/subject';
import { MemberLoader } from '@/components/household/MemberLoader';
import { NewHeadFields } from '@/components/household/NewHeadFields';
import { Card, ChoiceChips, ListRow, Notice } from '@/components/ui';
import { useNewHead } from '@/hooks/household/useNewHead';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useAgeText } from '@/hooks/useAgeText';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { removeMember } from '@/services/capture/removeMember';

function RemovalForm({ household, corrected, member }: Subject & { member: Member }): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  const ageText = useAgeText();
  const earlier = corrected?.action.kind === 'removeMember' ? corrected.action.payload : undefined;
  const [reason, setReason] = useState(earlier?.reason);
  const [tried, setTried] = useState(false);
  const { submit, busy, error } = useSubmit(removeMember, {
    dirty: false,
    doneMessage: t('removeMember.done'),
  });

  const others = activeMembers(household).filter((other) => other.id !== member.id);
  const needsHead = member.relationship === 'head' && others.length > 0;
  const succession = useNewHead(needsHead ? others : [], earlier);
  const newHeadId = succession.head?.id;
  const headMissing = needsHead && !newHeadId;
  const remove = (): void => {
    setTried(true);
    if (reason && !headMissing)
      submit({
        householdId: household.id,
        memberId: member.id,
        reason,
        newHeadId,
        relationships: needsHead ? succession.relationships : undefined,
      });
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
      </Card>
      {needsHead && <NewHeadFields choice={succession} attempted={tried} />}
    </FormPage>
  );
}

export default function RemoveMemberScreen(): ReactElement {
  return <MemberLoader form={RemovalForm} />;
}

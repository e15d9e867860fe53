import { isActive, type Household, type Member } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, IconButton, ListRow, Subheading } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

function FormerMember({
  householdId,
  member,
}: {
  householdId: string;
  member: Member;
}): ReactElement {
  const { t, format } = useWording();
  const { id: memberId, fullName, removedReason, removedOn, mergedInto } = member;
  const merged = mergedInto && removedReason === 'entered_in_error';
  const why = t(
    merged ? 'household.mergedMember' : `removeMember.reasons.${removedReason ?? 'moved'}`,
  );
  const params = { id: householdId, memberId };
  return (
    <ListRow
      testID="former-member"
      title={fullName}
      subtitle={removedOn ? `${why} · ${format.date(removedOn)}` : why}
      trailing={
        !mergedInto && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('restoreMember.named', { name: fullName })}
            onPress={() => router.push({ pathname: '/household/[id]/restore-member', params })}
          />
        )
      }
    />
  );
}

export function FormerMembers({ household }: { household: Household }): ReactElement | null {
  const { t } = useWording();
  const former = household.members.filter((member) => !isActive(member));
  if (former.length === 0) return null;
  return (
    <>
      <Subheading title={t('household.formerMembers')} />
      <Card tight>
        {former.map((member) => (
          <FormerMember key={member.id} householdId={household.id} member={member} />
        ))}
      </Card>
    </>
  );
}

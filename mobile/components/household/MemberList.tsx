import { accountOf, activeMembers, isRunning, type Household, type Member } from '@cbhi/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPhoto } from '@/components/member';
import {
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  Subheading,
  StatusChip,
} from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useWorkspace } from '@/hooks/useDevice';
import type { Photo } from '@/services/database/photos';

interface ListedMemberProps {
  householdId: string;
  member: Member;
  photo: Photo | undefined;
  uncovered: boolean;
  editable: boolean;
}

function ListedMember({
  householdId,
  member,
  photo,
  uncovered,
  editable,
}: ListedMemberProps): ReactElement {
  const { t } = useTranslation();
  const ageText = useAgeText();
  const params = { id: householdId, memberId: member.id };
  const photoNote = photo && photo.state !== 'sent' && t(`household.photo.${photo.state}`);
  const facts = [t(`relationship.${member.relationship}`), t(`sex.${member.sex}`), ageText(member)];
  return (
    <ListRow
      testID="member-row"
      title={member.fullName}
      subtitle={[facts.join(' · '), member.phone].filter(Boolean).join('\n')}
      leading={photo && photo.state !== 'missing' ? <MemberPhoto uri={photo.uri} /> : undefined}
      trailing={
        editable && (
          <>
            <IconButton
              icon="create-outline"
              label={`${t('common.edit')} ${member.fullName}`}
              onPress={() => router.push({ pathname: '/household/[id]/member', params })}
            />
            <IconButton
              icon="person-remove-outline"
              label={t('household.removeNamed', { name: member.fullName })}
              onPress={() => router.push({ pathname: '/household/[id]/remove-member', params })}
            />
          </>
        )
      }
    >
      {(uncovered || photoNote) && (
        <>
          {uncovered && (
            <StatusChip tone="warning" icon="cash-outline" label={t('household.notCovered')} />
          )}
          {photoNote && <StatusChip icon="camera-outline" label={photoNote} />}
        </>
      )}
    </ListRow>
  );
}

interface MemberListProps {
  household: Household;
  photos: Photo[];
  editable?: boolean;
}

/** The active members, head first. */
export function MemberList({ household, photos, editable = true }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useWorkspace();
  const isHead = (member: Member): number => Number(member.relationship === 'head');
  const members = activeMembers(household).sort((a, b) => isHead(b) - isHead(a));
  const uncoveredIds = household.memberships
    .filter((membership) => isRunning(membership, today))
    .flatMap((membership) => accountOf(household, membership).uncoveredMemberIds);
  const add = (): void =>
    router.push({ pathname: '/household/[id]/add-member', params: { id: household.id } });

  return (
    <>
      <Subheading title={t('household.members', { n: members.length })} />
      {members.length > 0 && (
        <Card tight>
          {members.map((member, index) => (
            <Fragment key={member.id}>
              {index > 0 && <Divider />}
              <ListedMember
                householdId={household.id}
                member={member}
                photo={photos.find((photo) => photo.memberId === member.id)}
                uncovered={uncoveredIds.includes(member.id)}
                editable={editable}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {editable && members.length > 0 && (
        <Button
          kind="second"
          icon="person-add-outline"
          label={t('household.addDependent')}
          onPress={add}
        />
      )}
    </>
  );
}

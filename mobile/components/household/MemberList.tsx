import { activeMembers, headFirst, type Member } from '@cbhi/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { MemberPhoto } from '@/components/member';
import {
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  Subheading,
  StatusChip,
  Text,
} from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { personCovers, type PersonCover } from '@/i18n/coverText';
import type { PhoneHousehold } from '@/services/database/householdView';
import type { Photo } from '@/services/database/photos';
import { CoverChip } from './StateChips';

interface ListedMemberProps {
  householdId: string;
  member: Member;
  photo: Photo | undefined;
  cover: PersonCover | undefined;
  editable: boolean;
}

function ListedMember({
  householdId,
  member,
  photo,
  cover,
  editable,
}: ListedMemberProps): ReactElement {
  const { t } = useWording();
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
      {cover?.tone === 'success' ? (
        <Text variant="small" color="link" testID="cover">
          {cover.label}
        </Text>
      ) : (
        cover && <CoverChip cover={cover} />
      )}
      {photoNote && <StatusChip icon="camera-outline" label={photoNote} />}
    </ListRow>
  );
}

interface MemberListProps {
  household: PhoneHousehold;
  photos: Photo[];
  editable?: boolean;
}

/** The active members, head first. */
export function MemberList({ household, photos, editable = true }: MemberListProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { today } = useWorkspace();
  const members = headFirst(activeMembers(household));
  const covers = personCovers(household, today, wording);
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
                cover={covers.get(member.id)}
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
      {editable && members.length > 1 && (
        <Button
          kind="link"
          label={t('changeHead.title')}
          onPress={() =>
            router.push({ pathname: '/household/[id]/head', params: { id: household.id } })
          }
        />
      )}
    </>
  );
}

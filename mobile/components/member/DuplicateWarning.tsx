import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice, Text } from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useDuplicates, type CheckedMember, type Duplicate } from '@/hooks/member/useDuplicates';
import { useWording } from '@/hooks/useWording';

/** It never blocks: namesakes are common. */
function DuplicateNotice({ person, match, household }: Duplicate): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  return (
    <Notice
      testID="duplicate-warning"
      tone="warning"
      icon="people-outline"
      title={t('member.duplicateTitle', { name: person.fullName })}
      message={t('member.duplicateMessage')}
      action={{
        label: t('member.openHousehold', { number: household.householdNumber }),
        onPress: () => router.push(`/household/${household.id}`),
      }}
    >
      <Text variant="label">
        {[match.fullName, t(`sex.${match.sex}`), ageText(match), household.village].join(' · ')}
      </Text>
    </Notice>
  );
}

export function DuplicateNotices({ found }: { found: Duplicate[] }): ReactElement[] {
  return found.map((one) => <DuplicateNotice key={`${one.person.id} ${one.match.id}`} {...one} />);
}

/** Shows who in the kebele may be this person. */
export function DuplicateWarning({
  kebeleId,
  member,
}: {
  kebeleId: string;
  member: CheckedMember;
}): ReactElement {
  return <DuplicateNotices found={useDuplicates(kebeleId, member)} />;
}

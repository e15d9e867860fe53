import { tidyName } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useDeviceQuery } from '@/hooks/useDevice';
import { findPossibleDuplicates } from '@/services/queries/checks';
import type { MemberForm } from './memberForm';

const MOST_SHOWN = 3;

interface DuplicateWarningProps {
  kebeleId: string;
  /** A saved member's id keeps them from matching their own record. */
  member: Pick<MemberForm, 'fullName' | 'sex' | 'dateOfBirth'> & { id: string };
  /** While the person is being saved, another check would only hold up the next screen. */
  paused?: boolean;
}

/** Shows who in the kebele may be this person. It never blocks: namesakes are common. */
export function DuplicateWarning({
  kebeleId,
  member,
  paused,
}: DuplicateWarningProps): ReactElement {
  const { t } = useTranslation();
  const ageText = useAgeText();
  const { id, sex, dateOfBirth } = member;
  const fullName = tidyName(member.fullName);
  const people = fullName && sex && dateOfBirth ? [{ id, fullName, sex, dateOfBirth }] : [];
  const { data: found = [] } = useDeviceQuery(
    'duplicates',
    findPossibleDuplicates,
    [kebeleId, people],
    { keepPrevious: true, enabled: !paused },
  );
  return (
    <>
      {found.slice(0, MOST_SHOWN).map(({ match, household }) => (
        <Notice
          key={match.id}
          testID="duplicate-warning"
          tone="warning"
          icon="people-outline"
          title={t('member.duplicateTitle', { name: fullName })}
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
      ))}
    </>
  );
}

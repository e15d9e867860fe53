import type { ComponentProps, ReactElement } from 'react';
import { MemberPhoto } from '@/components/member';
import { type MemberForm } from '@/forms/memberForm';
import { ListRow } from '@/components/ui';
import { useAgeText } from '@/hooks/useAgeText';
import { useWording } from '@/hooks/useWording';

type MemberSummaryProps = { member: MemberForm } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function MemberSummary({ member, ...row }: MemberSummaryProps): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  const { fullName, relationship, sex, dateOfBirth, dobEstimated, phone, photoUri } = member;
  const facts = [
    relationship && t(`relationship.${relationship}`),
    sex && t(`sex.${sex}`),
    dateOfBirth && ageText({ dateOfBirth, dobEstimated }),
    phone,
  ];
  return (
    <ListRow
      icon="person-outline"
      leading={photoUri ? <MemberPhoto uri={photoUri} /> : undefined}
      title={fullName.trim() || t('enroll.newDependent')}
      subtitle={facts.filter(Boolean).join(' · ')}
      {...row}
    />
  );
}

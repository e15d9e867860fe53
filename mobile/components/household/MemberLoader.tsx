import { findById, type Member } from '@cbhi/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { HouseholdLoader, NoHousehold } from './HouseholdLoader';
import { type Subject } from '@/services/queries/subject';

/** Draws a form for the member that `?memberId=`, or the corrected record, names. */
export function MemberLoader({
  form: Form,
}: {
  form: ComponentType<Subject & { member: Member }>;
}): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return (
    <HouseholdLoader>
      {(subject) => {
        const member = findById(
          subject.household.members,
          subject.corrected?.action.recordId ?? memberId,
        );
        return member ? <Form {...subject} member={member} /> : <NoHousehold />;
      }}
    </HouseholdLoader>
  );
}

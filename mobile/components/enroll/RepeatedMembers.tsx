import { findDuplicates } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { comparablePeople } from '@/hooks/member/useDuplicates';
import { Notice } from '@/components/ui';
import { membersOf } from '@/forms/enrollmentDraft';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

/** The kebele's check knows only saved people. This never blocks: twins can have near names. */
export function RepeatedMembers({ wizard }: { wizard: Wizard }): ReactElement[] {
  const { t } = useWording();
  const people = comparablePeople(membersOf(wizard.draft));
  return people
    .filter(
      (person, place) => findDuplicates(person, people.slice(0, place), wizard.today).length > 0,
    )
    .map(({ id, fullName }) => (
      <Notice
        key={id}
        tone="warning"
        icon="people-outline"
        title={t('enroll.enteredTwice', { name: fullName })}
        action={{ label: t('enroll.fix'), onPress: () => wizard.goTo('dependents') }}
      />
    ));
}

import { findDuplicates, tidyName } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { membersOf } from './draft';
import type { Wizard } from './useWizard';

/** The kebele's check knows only saved people. This never blocks: twins can have near names. */
export function RepeatedMembers({ wizard }: { wizard: Wizard }): ReactElement[] {
  const { t } = useTranslation();
  const people = membersOf(wizard.draft).flatMap(({ id, fullName, sex, dateOfBirth }) =>
    sex && dateOfBirth ? { id, fullName: tidyName(fullName), sex, dateOfBirth } : [],
  );
  return people
    .filter((person, place) => findDuplicates(person, people.slice(0, place)).length > 0)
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

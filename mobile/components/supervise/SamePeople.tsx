import type { FlaggedRelative, SamePerson } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui';
import type { Merge } from '@/hooks/supervise/useMerge';
import { useAgeText } from '@/hooks/useAgeText';
import { useWording } from '@/hooks/useWording';

const NOBODY = 'nobody';

/** Asks of each relative in the dropped household who they are in the kept one. */
export function SamePeople({
  merge,
  pairs,
}: {
  merge: Merge;
  pairs: SamePerson[];
}): ReactElement[] {
  const { t } = useWording();
  const ageText = useAgeText();
  const { kept, dropped, preview } = merge;
  const nameOf = (person: FlaggedRelative): string => `${person.fullName} (${ageText(person)})`;

  return dropped.family.map((person) => {
    const others = pairs.filter(({ dropId }) => dropId !== person.id);
    const free = kept.family.filter(({ id }) => !others.some(({ keepId }) => keepId === id));
    return (
      <ChoiceChips
        key={person.id}
        label={t('supervise.duplicates.whoIs', {
          name: nameOf(person),
          number: dropped.householdNumber,
        })}
        options={[
          ...free.map((relative) => ({ value: relative.id, label: nameOf(relative) })),
          { value: NOBODY, label: t('supervise.duplicates.anotherPerson') },
        ]}
        value={pairs.find(({ dropId }) => dropId === person.id)?.keepId ?? NOBODY}
        disabled={preview.isPlaceholderData}
        onChange={(keepId) =>
          merge.choose({
            samePeople: keepId === NOBODY ? others : [...others, { keepId, dropId: person.id }],
          })
        }
      />
    );
  });
}

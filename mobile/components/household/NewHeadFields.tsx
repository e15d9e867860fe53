import type { ReactElement } from 'react';
import { Card, ChoiceChips, Subheading } from '@/components/ui';
import type { NewHead } from '@/hooks/household/useNewHead';
import { useAgeText } from '@/hooks/useAgeText';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { RelationshipChips } from './RelationshipChips';

export function NewHeadFields({
  choice,
  attempted,
}: {
  choice: NewHead;
  attempted: boolean;
}): ReactElement {
  const { t } = useWording();
  const ageText = useAgeText();
  const problemText = useProblemText();
  const { candidates, head, others } = choice;
  return (
    <>
      <Card>
        <ChoiceChips
          label={t('removeMember.newHead')}
          hint={t('changeHead.hint')}
          error={attempted && !head ? problemText('new_head_required') : undefined}
          options={candidates.map((one) => ({
            value: one.id,
            label: `${one.fullName} · ${ageText(one)}`,
          }))}
          value={head?.id}
          onChange={choice.choose}
        />
      </Card>
      {head && others.length > 0 && (
        <Card>
          <Subheading title={t('changeHead.review', { name: head.fullName })} />
          {others.map(({ member, relationship }) => (
            <RelationshipChips
              key={member.id}
              label={`${member.fullName} · ${ageText(member)}`}
              value={relationship}
              onChange={(chosen) => choice.relate(member.id, chosen)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

import { RELATIONSHIPS, type Relationship } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

interface RelationshipChipsProps {
  label: string;
  value: Relationship | undefined;
  onChange: (relationship: Relationship) => void;
  error?: string;
}

export function RelationshipChips(chips: RelationshipChipsProps): ReactElement {
  const { t } = useWording();
  const options = RELATIONSHIPS.filter((value) => value !== 'head').map((value) => ({
    value,
    label: t(`relationship.${value}`),
  }));
  return <ChoiceChips {...chips} options={options} />;
}

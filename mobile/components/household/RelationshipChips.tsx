import { RELATIONSHIPS, type Relationship } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui';

interface RelationshipChipsProps {
  label: string;
  value: Relationship | undefined;
  onChange: (relationship: Relationship) => void;
  error?: string;
}

export function RelationshipChips(chips: RelationshipChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = RELATIONSHIPS.filter((value) => value !== 'head').map((value) => ({
    value,
    label: t(`relationship.${value}`),
  }));
  return <ChoiceChips {...chips} options={options} />;
}

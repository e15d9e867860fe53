import type { Household } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Subheading } from '@/components/ui';

export function FormerMembers({ household }: { household: Household }): ReactElement | null {
  const { t } = useTranslation();
  const rows = household.members.flatMap(({ id, fullName, removedReason, mergedInto }) => {
    if (removedReason === null) return [];
    const why = t(mergedInto ? 'household.mergedMember' : `removeMember.reasons.${removedReason}`);
    return <ListRow key={id} testID="former-member" title={fullName} subtitle={why} />;
  });
  if (rows.length === 0) return null;
  return (
    <>
      <Subheading title={t('household.formerMembers')} />
      <Card tight>{rows}</Card>
    </>
  );
}

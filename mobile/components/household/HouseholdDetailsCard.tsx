import { findById, type Household } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Subheading, ValueRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { positionText } from '@/i18n/format';

export function HouseholdDetailsCard({ household }: { household: Household }): ReactElement {
  const { t } = useWording();
  const { kebeles } = useWorkspace();
  const { id, householdNumber, temporaryNumber, lat, lng } = household;
  const facts = [
    ['number', householdNumber !== temporaryNumber && householdNumber],
    ['temporaryNumber', temporaryNumber],
    ['cardNumber', household.cardNumber],
    ['kebele', findById(kebeles, household.kebeleId)?.name],
    ['village', household.village],
    ['location', lat !== null && lng !== null && positionText({ lat, lng })],
  ] as const;
  return (
    <>
      <Subheading title={t('household.details')} />
      <Card tight>
        {facts.map(([name, value]) =>
          value ? <ValueRow key={name} label={t(`household.${name}`)} value={value} /> : null,
        )}
      </Card>
      <Button
        kind="second"
        icon="create-outline"
        label={t('household.updateDetails')}
        onPress={() => router.push({ pathname: '/household/[id]/edit', params: { id } })}
      />
    </>
  );
}

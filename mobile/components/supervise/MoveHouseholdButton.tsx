import type { Household, Kebele } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Button, OptionSheet } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { ConfirmButton } from './ConfirmButton';

export function MoveHouseholdButton({ household }: { household: Household }): ReactElement | null {
  const { t } = useWording();
  const others = useWorkspace().kebeles.filter(({ id }) => id !== household.kebeleId);
  const [open, setOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const chosen: Kebele | undefined = others.find(({ id }) => id === chosenId);
  if (others.length === 0) return null;
  return (
    <>
      <Button
        kind="second"
        icon="map-outline"
        label={t('supervise.household.move')}
        onPress={() => setOpen(true)}
      />
      {chosen && (
        <ConfirmButton
          label={t('supervise.household.moveTo', { name: chosen.name })}
          question={t('supervise.household.moveTo', { name: chosen.name })}
          consequence={t('supervise.household.moveMessage')}
          done={t('supervise.household.moved')}
          change={(api) => api.moveHousehold(household.id, chosen.id)}
        />
      )}
      <OptionSheet
        visible={open}
        title={t('supervise.household.move')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={chosenId}
        onChange={setChosenId}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

import type { Officer } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import { toast } from '@/stores/toast';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { KebeleChoices } from './KebeleChoices';
import { OfficerAccount } from './OfficerAccount';
import { SaveFailure } from './SaveFailure';
import { SupervisePage } from './SupervisePage';
import { useLeaveWhenSaved } from '@/hooks/supervise/useLeaveWhenSaved';
import { useWording } from '@/hooks/useWording';

export function AssignmentForm({ officer }: { officer: Officer }): ReactElement {
  const { t } = useWording();
  const [chosen, setChosen] = useState(officer.kebeleIds);
  const save = useSupervisorChange((api) => api.assign(officer.id, chosen));
  const dirty =
    chosen.length !== officer.kebeleIds.length ||
    chosen.some((id) => !officer.kebeleIds.includes(id));
  const [wasActive] = useState(officer.active);
  useLeaveWhenSaved('/supervise/officers', dirty, save.isSuccess || officer.active !== wasActive);

  const submit = (): void =>
    save.mutate(undefined, { onSuccess: () => toast(t('supervise.officers.saved')) });

  return (
    <SupervisePage
      title={officer.displayName}
      subtitle={officer.username}
      footer={
        <>
          <SaveFailure error={save.error} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <OfficerAccount officer={officer} />
      <KebeleChoices chosen={chosen} onChange={setChosen} />
    </SupervisePage>
  );
}

import type { Officer } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Subheading, Text, Touchable } from '@/components/ui';
import { toast } from '@/stores/toast';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/hooks/useDevice';
import { useSupervisorChange } from '@/hooks/useSupervisor';
import { ConfirmButton } from './ConfirmButton';
import { SaveFailure } from './SaveFailure';
import { SupervisePage } from './SupervisePage';
import { useLeaveWhenSaved } from '@/hooks/supervise/useLeaveWhenSaved';

export function AssignmentForm({ officer }: { officer: Officer }): ReactElement {
  const { t } = useTranslation();
  const { kebeles } = useWorkspace();
  const [chosen, setChosen] = useState(officer.kebeleIds);
  const save = useSupervisorChange((api) => api.assign(officer.id, chosen));
  const dirty =
    chosen.length !== officer.kebeleIds.length ||
    chosen.some((id) => !officer.kebeleIds.includes(id));
  useLeaveWhenSaved('/supervise/officers', dirty, save.isSuccess || !officer.active);

  const toggle = (id: string): void =>
    setChosen((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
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
      <Subheading
        title={t('supervise.officers.kebeles')}
        trailing={<Text color="muted">{t('supervise.officers.chosen', { n: chosen.length })}</Text>}
      />
      <Card tight>
        {kebeles.map(({ id, name, code }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={chosen.includes(id)}
            onPress={() => toggle(id)}
            style={styles.kebele}
          >
            <Icon name={chosen.includes(id) ? 'checkbox' : 'square-outline'} size={26} />
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Text variant="small" color="muted">
              {code}
            </Text>
          </Touchable>
        ))}
      </Card>
      <ConfirmButton
        kind="danger"
        label={t('supervise.officers.deactivate')}
        question={t('supervise.officers.deactivateTitle', { name: officer.displayName })}
        consequence={t('supervise.officers.deactivateMessage')}
        done={t('supervise.officers.deactivated')}
        change={(api) => api.deactivateOfficer(officer.id)}
      />
    </SupervisePage>
  );
}

const styles = StyleSheet.create({
  kebele: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});

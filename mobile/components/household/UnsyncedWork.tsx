import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, Subheading } from '@/components/ui';
import { useWithdraw } from '@/hooks/cash/useWithdraw';
import { leaveScreen } from '@/hooks/household/useSubmit';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { isWithdrawable, type QueueEntry } from '@/services/database/queue';
import type { HouseholdView } from '@/services/queries/household';
import { SyncChip } from './StateChips';

/** The household's unsent or refused records. An enrollment among them can be edited or deleted outright. */
export function UnsyncedWork({ unsynced }: HouseholdView): ReactElement | null {
  const { t } = useWording();
  const problemText = useProblemText();
  const { withdraw, busy } = useWithdraw();
  if (unsynced.length === 0) return null;
  const enrollment = unsynced.find((entry) => entry.kind === 'enroll' && isWithdrawable(entry));

  const deleteHousehold = async ({ id, headName }: QueueEntry): Promise<void> => {
    const deleted = await withdraw(id, {
      title: t('household.deleteTitle'),
      confirmLabel: t('household.delete'),
      warnings: [t('household.deleteMessage', { name: headName })],
      done: t('household.deleted'),
    });
    if (deleted) leaveScreen('/find');
  };

  return (
    <>
      <Subheading title={t('household.unsynced')} />
      <Card tight>
        {unsynced.map(({ id, kind, state, error }) => (
          <ListRow
            key={id}
            title={t(`actionKind.${kind}`)}
            subtitle={problemText(error)}
            onPress={() => router.push({ pathname: '/sync-item/[id]', params: { id } })}
          >
            <SyncChip state={state} />
          </ListRow>
        ))}
      </Card>
      {enrollment && enrollment.status !== 'rejected' && (
        <Button
          kind="second"
          icon="create-outline"
          label={t('household.editEnrollment')}
          onPress={() => router.push({ pathname: '/enroll', params: { corrects: enrollment.id } })}
        />
      )}
      {enrollment && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('household.delete')}
          busy={busy}
          onPress={() => void deleteHousehold(enrollment)}
        />
      )}
    </>
  );
}

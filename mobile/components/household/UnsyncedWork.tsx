import { accountOf, sumOf } from '@cbhi/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Subheading } from '@/components/ui';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { leaveScreen } from '@/hooks/household/useSubmit';
import { useSave } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { useProblemText } from '@/hooks/useProblemText';
import { withdrawItem } from '@/services/capture/withdrawItem';
import { isWithdrawable, type QueueEntry } from '@/services/database/queue';
import type { HouseholdView } from '@/services/queries/household';
import { SyncChip } from './StateChips';

/** The household's unsent or refused records. An enrollment among them can be edited or deleted outright. */
export function UnsyncedWork({ household, unsynced }: HouseholdView): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const withdrawal = useSave(withdrawItem);
  if (unsynced.length === 0) return null;
  const enrollment = unsynced.find((entry) => entry.kind === 'enroll' && isWithdrawable(entry));

  const deleteHousehold = async ({ id, headName }: QueueEntry): Promise<void> => {
    const cash = sumOf(
      household.memberships,
      (membership) => accountOf(household, membership).premiumPaid,
    );
    const warnings = [t('household.deleteMessage', { name: headName })];
    if (cash > 0) warnings.push(t('household.deleteCash', { amount: format.money(cash) }));
    const title = t('household.deleteTitle');
    const confirmLabel = t('household.delete');
    if (!(await confirm({ title, message: warnings.join(' '), confirmLabel, danger: true })))
      return;
    await withdrawal.mutateAsync(id).then(
      () => {
        toast(t('household.deleted'));
        leaveScreen('/find');
      },
      (error: Error) => toast(problemText(error) ?? '', 'danger'),
    );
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
          busy={withdrawal.isPending}
          onPress={() => void deleteHousehold(enrollment)}
        />
      )}
    </>
  );
}

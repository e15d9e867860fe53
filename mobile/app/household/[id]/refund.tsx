import { displayMoney, findById, parseMoney, refundProblem } from '@cbhi/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/cash/AmountField';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader, NoHousehold } from '@/components/household/HouseholdLoader';
import { Card, ValueRow } from '@/components/ui';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useWording } from '@/hooks/useWording';
import { recordRefund, refundableOn } from '@/services/capture/recordRefund';
import type { Subject } from '@/services/queries/subject';

function RefundForm({
  subject,
  membershipId,
}: {
  subject: Subject;
  membershipId: string;
}): ReactElement {
  const { t, format } = useWording();
  const { household, corrected } = subject;
  const owed = refundableOn(household, membershipId);
  const earlier = corrected?.action.kind === 'refund' ? corrected.action.payload.amount : undefined;
  const [proposed] = useState(displayMoney(earlier ?? owed));
  const [typed, setTyped] = useState(proposed);
  const { submit, busy, error } = useSubmit(recordRefund, {
    dirty: typed !== proposed,
    doneMessage: t('refund.done'),
  });
  const parsed = parseMoney(typed);
  const amount = parsed.ok ? parsed.value : 0;
  const problem = parsed.ok ? refundProblem(amount, owed) : parsed.problem;
  const save = (): void => {
    if (!problem) submit({ householdId: household.id, membershipId, amount });
  };
  const label = problem ? t('refund.title') : t('refund.action', { amount: format.money(amount) });
  return (
    <FormPage
      title={t('refund.title')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label, busy, onPress: save }}
    >
      <Card>
        <ValueRow large label={t('refund.owed')} value={format.money(owed)} />
        <AmountField
          label={t('refund.amount')}
          hint={t('refund.hint')}
          value={typed}
          onChangeText={setTyped}
          problem={problem}
        />
      </Card>
    </FormPage>
  );
}

export default function RefundScreen(): ReactElement {
  const { membershipId } = useLocalSearchParams<{ membershipId?: string }>();
  return (
    <HouseholdLoader>
      {(subject) => {
        const { household } = subject;
        // A refund's own membership is gone when another phone's renewal took its place.
        const membership =
          findById(household.memberships, membershipId) ??
          household.memberships.find(({ id }) => refundableOn(household, id) > 0);
        if (!membership) return <NoHousehold />;
        return <RefundForm subject={subject} membershipId={membership.id} />;
      }}
    </HouseholdLoader>
  );
}

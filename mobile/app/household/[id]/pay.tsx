import { accountOf, findById, paysNothing, type Membership } from '@cbhi/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CashDraftLoader } from '@/components/household/CashDraftLoader';
import { CashDraftNotices } from '@/components/household/CashDraftNotices';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader, NoHousehold } from '@/components/household/HouseholdLoader';
import { type Subject } from '@/services/queries/subject';
import { CashFields } from '@/components/membership';
import { Card, ChoiceChips, Divider, FieldNote, ValueRow } from '@/components/ui';
import { newCashDraft, type CashDraft } from '@/forms/cashDraft';
import { useCashForm } from '@/hooks/household/useCashForm';
import { useDraftSubmit } from '@/hooks/household/useDraftSubmit';
import { usePayee } from '@/hooks/household/usePayee';
import { useWording } from '@/hooks/useWording';
import { recordPayment } from '@/services/capture/recordPayment';
import type { DraftStore } from '@/stores/draftStore';

function PaymentForm({
  subject,
  membership,
  store,
}: {
  subject: Subject;
  membership: Membership;
  store: DraftStore<CashDraft>;
}): ReactElement {
  const { t, format } = useWording();
  const state = useStore(store);
  const [attempted, setAttempted] = useState(false);
  const { premiumPaid, price } = accountOf(subject.household, membership);
  const payee = usePayee(subject, membership, state);
  const { due, memberId } = payee;
  const cash = useCashForm(subject, state, { due, attempted });
  const { amount } = cash;
  const { submit, busy, error } = useDraftSubmit(recordPayment, state, {
    cash,
    doneMessage: t('pay.done'),
  });
  const needsAmount = amount !== null && paysNothing(amount, due);

  const pay = async (): Promise<void> => {
    setAttempted(true);
    const input = needsAmount ? null : await cash.accept();
    if (input)
      submit({
        householdId: subject.household.id,
        membershipId: membership.id,
        memberId,
        ...input,
      });
  };

  return (
    <FormPage
      title={t('household.recordPayment')}
      eyebrow={t('household.renewFor', { date: format.date(membership.coverageEnd) })}
      household={subject.household}
      corrected={subject.corrected}
      error={error}
      action={{
        label: amount
          ? cash.withReceipt(t('pay.confirm', { amount: cash.paidText }))
          : t('household.recordPayment'),
        busy,
        onPress: () => void pay(),
      }}
    >
      <CashDraftNotices form="pay" state={state} />
      <Card>
        {payee.options.length > 1 && (
          <ChoiceChips
            label={t('pay.for')}
            options={payee.options}
            value={payee.value}
            onChange={payee.choose}
          />
        )}
        <CashFields cash={cash} autoFocus={state.blank || !cash.form.receiptNumber} />
        {attempted && needsAmount && <FieldNote error={t('pay.amountNeeded')} />}
      </Card>
      <Card tight>
        <ValueRow label={t('household.premium')} value={format.money(price.total)} />
        <ValueRow label={t('household.paid')} value={format.money(premiumPaid)} />
        <Divider />
        <ValueRow large label={t('pay.due')} value={format.money(due)} />
      </Card>
    </FormPage>
  );
}

export default function PayScreen(): ReactElement {
  const { membershipId } = useLocalSearchParams<{ membershipId?: string }>();
  return (
    <HouseholdLoader>
      {(subject) => {
        const action = subject.corrected?.action;
        const earlierId = action?.kind === 'pay' ? action.payload.membershipId : undefined;
        const membership = findById(subject.household.memberships, membershipId ?? earlierId);
        return membership ? (
          <CashDraftLoader fresh={newCashDraft('pay', subject, membership.periodId)}>
            {(store) => <PaymentForm subject={subject} membership={membership} store={store} />}
          </CashDraftLoader>
        ) : (
          <NoHousehold />
        );
      }}
    </HouseholdLoader>
  );
}

import {
  headOf,
  kindOfSale,
  isLive,
  membershipHistory,
  peopleToPrice,
  type Period,
} from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FurtherDown } from '@/components/layout';
import { CashFields, PremiumCard, TypeFields } from '@/components/membership';
import type { CashDraft } from '@/forms/cashDraft';
import {
  EMPTY_TYPE,
  isBlankCash,
  membershipOf,
  typeFormOf,
  type TypeForm,
} from '@/forms/membershipForm';
import { saleOf } from '@/forms/sale';
import { Card, Notice, Text } from '@/components/ui';
import { useCashForm } from '@/hooks/household/useCashForm';
import { useDraftSubmit } from '@/hooks/household/useDraftSubmit';
import { useWording } from '@/hooks/useWording';
import { membershipInputOf } from '@/services/capture/inputs';
import { renewMembership } from '@/services/capture/renewMembership';
import type { DraftStore } from '@/stores/draftStore';
import { CashDraftNotices } from './CashDraftNotices';
import { FormPage } from './FormPage';
import type { Subject } from '@/services/queries/subject';
import { MemberList } from './MemberList';

export function RenewalForm({
  subject,
  period,
  store,
}: {
  subject: Subject;
  period: Period;
  store: DraftStore<CashDraft>;
}): ReactElement {
  const { household, photos, corrected } = subject;
  const { t, format } = useWording();
  const state = useStore(store);
  const history = membershipHistory(household);
  const previous = history.find(isLive) ?? history[0];
  const people = peopleToPrice(household, period);
  // A draft's cash must stay in sight, whatever the family was last year.
  const type = isBlankCash(state.draft.cash) ? (previous?.type ?? null) : 'paying';
  // The reference is left empty, since the indigent list is drawn up anew each year.
  const [initial] = useState<TypeForm>(() =>
    corrected?.action.kind === 'renew'
      ? typeFormOf(membershipInputOf(corrected.action), people)
      : { ...EMPTY_TYPE, type, band: previous?.band },
  );
  const typeForm = state.draft.membership ?? initial;
  const [attempted, setAttempted] = useState(false);
  const changeType = (change: Partial<TypeForm>): void =>
    void state.update({ membership: { ...typeForm, ...change } });

  const paying = typeForm.type === 'paying';
  const sale = saleOf(period, kindOfSale(household, period.id), typeForm, people);
  const due = sale.price.total;
  const cash = useCashForm(subject, state, { due, attempted, proposes: paying });
  const { submit, busy, error } = useDraftSubmit(renewMembership, state, {
    cash,
    doneMessage: t('renew.done'),
  });

  const renew = async (): Promise<void> => {
    setAttempted(true);
    const membership = membershipOf(typeForm, paying ? await cash.accept() : null, sale);
    if (membership) submit({ householdId: household.id, membership });
  };
  const label =
    paying && cash.paidText
      ? cash.withReceipt(t('renew.confirmCash', { amount: cash.paidText }))
      : t(paying && cash.amount === 0 ? 'renew.confirmUnpaid' : 'renew.confirm');
  const lastRef = typeForm.type === 'indigent' && !typeForm.indigentRef && previous?.indigentRef;

  return (
    <FormPage
      title={t('renew.title')}
      eyebrow={t('household.renewFor', { date: format.date(period.coverageEnd) })}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label, busy, onPress: () => void renew() }}
    >
      <CashDraftNotices form="renew" state={state} />
      {!!lastRef && (
        <Notice
          title={t('renew.lastRef', { reference: lastRef })}
          message={t('renew.lastRefHint')}
          action={{
            label: t('renew.stillListed'),
            onPress: () => changeType({ indigentRef: lastRef }),
          }}
        />
      )}
      <Card>
        <TypeFields
          form={typeForm}
          onChange={changeType}
          attempted={attempted}
          period={period}
          household={{ ...household, headName: headOf(household)?.fullName }}
          dropCash={cash.drop}
        />
        {paying && <CashFields cash={cash} autoFocus={state.blank || !cash.form.receiptNumber} />}
      </Card>
      {paying && (
        <PremiumCard sale={sale} onLeaveOut={(leftOutIds) => changeType({ leftOutIds })} />
      )}
      {!corrected && (
        <Text variant="small" color="muted">
          {t('renew.checkMembers')}
        </Text>
      )}
      {/* A change made now would be queued after the renewal that is being corrected. */}
      <FurtherDown>
        <MemberList household={household} photos={photos} editable={!corrected} />
      </FurtherDown>
    </FormPage>
  );
}

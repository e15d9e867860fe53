import { activeMembers, isClosed, needsRenewalToJoin, surnameProposals } from '@cbhi/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ExtraPremiumCard } from '@/components/household/ExtraPremiumCard';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import { MemberDraftLoader } from '@/components/member/MemberDraftLoader';
import { Card, Notice } from '@/components/ui';
import { additionDraft, type MemberDraft } from '@/forms/memberDraft';
import { memberDetailsOf, type DraftMember } from '@/forms/memberForm';
import { useExtraPremium } from '@/hooks/household/useExtraPremium';
import { useMemberSubmit } from '@/hooks/member/useMemberSubmit';
import { useTariffs } from '@/hooks/member/useTariffs';
import { useDevice, useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';
import { addDependent } from '@/services/capture/addDependent';
import type { Subject } from '@/services/queries/subject';
import type { DraftStore } from '@/stores/draftStore';

function DependentForm({
  subject,
  store,
}: {
  subject: Subject;
  store: DraftStore<MemberDraft>;
}): ReactElement {
  const { household, corrected } = subject;
  const { t, format } = useWording();
  const { today } = useWorkspace();
  const stored = useStore(store);
  // A household that nobody is left in reopens with a head.
  const reopens = isClosed(household);
  const form: DraftMember = reopens
    ? { ...stored.draft.member, relationship: 'head' }
    : stored.draft.member;
  const state = { ...stored, draft: { ...stored.draft, member: form } };
  const tariffs = useTariffs(household);
  const [attempted, setAttempted] = useState(false);
  const fields = useRef<MemberFieldsHandle>(null);
  const extra = useExtraPremium(subject, state, attempted);
  const { charge, cash } = extra;
  const paysNow = charge !== undefined && extra.pays === 'now';
  const { submit, acceptAges, busy, error } = useMemberSubmit(addDependent, state, {
    household,
    cash,
    doneMessage: t('addMember.done'),
  });

  const add = async (): Promise<void> => {
    setAttempted(true);
    const details = memberDetailsOf(form, today);
    if (!details) return void fields.current?.focusProblem();
    if ((paysNow && !cash.input) || !(await acceptAges())) return;
    const dependent = {
      householdId: household.id,
      member: { ...details, id: form.id, photoUri: form.photoUri },
    };
    if (!paysNow) return submit(dependent);
    const paid = await cash.accept();
    if (paid) submit({ ...dependent, payment: { ...paid, membershipId: charge.membership.id } });
  };
  const label =
    paysNow && cash.paidText
      ? cash.withReceipt(t('addMember.confirmCash', { amount: cash.paidText }))
      : t(reopens ? 'common.save' : 'household.addDependent');

  return (
    <FormPage
      title={t(reopens ? 'enroll.steps.head' : 'household.addDependent')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label, busy, onPress: () => void add() }}
    >
      {state.unsaved && <Notice tone="warning" title={t('enroll.draftNotSaved')} />}
      {needsRenewalToJoin(household, today) && <Notice title={t('addMember.needsRenewal')} />}
      {charge && extra.anyoneCosts && (
        <Notice
          icon="cash-outline"
          title={t('addMember.extra', { amount: format.money(charge.amount) })}
          message={t('addMember.extraHint', { date: format.date(charge.membership.coverageEnd) })}
        />
      )}
      <Card>
        <MemberFields
          ref={fields}
          autoFocus={form.fullName === ''}
          form={form}
          kebeleId={household.kebeleId}
          onChange={(change) => state.updateMember(form.id, change)}
          noteCamera={state.noteCamera}
          today={today}
          tariffs={tariffs}
          attempted={attempted}
          // Most who join later are babies.
          surnames={surnameProposals(form.relationship ?? 'child', activeMembers(household))}
        >
          <DuplicateWarning kebeleId={household.kebeleId} member={form} />
        </MemberFields>
      </Card>
      <ExtraPremiumCard {...extra} fullName={form.fullName} />
    </FormPage>
  );
}

export default function AddDependentScreen(): ReactElement {
  const { today } = useWorkspace();
  const device = useDevice();
  return (
    <HouseholdLoader>
      {(subject) => (
        <MemberDraftLoader fresh={() => additionDraft(subject, today, device.newId())}>
          {(store) => <DependentForm subject={subject} store={store} />}
        </MemberDraftLoader>
      )}
    </HouseholdLoader>
  );
}

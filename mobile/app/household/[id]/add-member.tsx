import { activeMembers, childSurnameIn, tidyDetails, type IsoDate } from '@cbhi/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExtraPremiumCard } from '@/components/household/ExtraPremiumCard';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { type Subject } from '@/services/queries/subject';
import { DuplicateWarning, MemberFields, type MemberFieldsHandle } from '@/components/member';
import {
  emptyMemberForm,
  isBlankMember,
  memberDetailsOf,
  memberFormOf,
  type MemberForm,
} from '@/forms/memberForm';
import { useCashWording } from '@/hooks/membership/useCashWording';
import { Card, Notice } from '@/components/ui';
import { useExtraPremium } from '@/hooks/household/useExtraPremium';
import { useSubmit } from '@/hooks/household/useSubmit';
import { useDevice, useWorkspace } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useFormat';
import { addDependent } from '@/services/capture/addDependent';

function startingForm({ corrected, photos }: Subject, today: IsoDate): MemberForm {
  if (corrected?.action.kind !== 'addMember') return emptyMemberForm();
  const { recordId, payload } = corrected.action;
  return memberFormOf(
    tidyDetails(payload),
    today,
    photos.find((photo) => photo.memberId === recordId)?.uri,
  );
}

function DependentForm({ subject }: { subject: Subject }): ReactElement {
  const { household, corrected } = subject;
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const { today } = useWorkspace();
  const { acceptAmount } = useCashWording();
  const [id] = useState(() => corrected?.action.recordId ?? device.newId());
  const [initial] = useState(() => startingForm(subject, today));
  const [form, setForm] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const fields = useRef<MemberFieldsHandle>(null);
  const extra = useExtraPremium(subject, attempted);
  const { charge, cash } = extra;
  const { check } = cash.fields;
  const paysNow = charge !== undefined && extra.when === 'now';
  const { submit, busy, error } = useSubmit(addDependent, {
    dirty: cash.dirty || (form !== initial && !isBlankMember(form)),
    doneMessage: t('addMember.done'),
  });

  const add = async (): Promise<void> => {
    setAttempted(true);
    const details = memberDetailsOf(form, today);
    if (!details) return void fields.current?.focusProblem();
    const dependent = {
      householdId: household.id,
      member: { ...details, id, photoUri: form.photoUri },
    };
    if (!paysNow) return submit(dependent);
    if (!check.input) return;
    if (!(await acceptAmount(check.input.amount, check.due))) return;
    cash.claimReceipt();
    submit({ ...dependent, payment: { ...check.input, membershipId: charge.membership.id } });
  };
  const label =
    paysNow && check.amount
      ? t('addMember.confirmCash', { amount: format.money(check.amount) })
      : t('household.addDependent');

  return (
    <FormPage
      title={t('household.addDependent')}
      household={household}
      corrected={corrected}
      error={error}
      action={{ label, busy, onPress: () => void add() }}
    >
      {charge && (
        <Notice
          icon="cash-outline"
          title={t('addMember.extra', { amount: format.money(charge.amount) })}
          message={t('addMember.extraHint', { date: format.date(charge.membership.coverageEnd) })}
        />
      )}
      <Card>
        <MemberFields
          ref={fields}
          autoFocus
          form={form}
          onChange={(change) => setForm((typed) => ({ ...typed, ...change }))}
          today={today}
          attempted={attempted}
          surname={childSurnameIn(activeMembers(household))}
        >
          <DuplicateWarning kebeleId={household.kebeleId} member={{ ...form, id }} />
        </MemberFields>
      </Card>
      <ExtraPremiumCard {...extra} />
    </FormPage>
  );
}

export default function AddDependentScreen(): ReactElement {
  return <HouseholdLoader>{(subject) => <DependentForm subject={subject} />}</HouseholdLoader>;
}

import type { Period } from '@cbhi/domain';
import type { ReactElement, ReactNode } from 'react';
import { CardWarning } from '@/components/household/CardWarning';
import { FurtherDown } from '@/components/layout';
import { DuplicateNotices } from '@/components/member';
import { useFamilyDuplicates } from '@/hooks/member/useDuplicates';
import { Balance, LeftOutPeople, PriceLines } from '@/components/membership';
import { Card, IconButton, Notice, Subheading, Text, ValueRow } from '@/components/ui';
import { useProblemText } from '@/hooks/useProblemText';
import { positionText } from '@/i18n/format';
import { membersOf, type Step } from '@/forms/enrollmentDraft';
import { MemberSummary } from './MemberSummary';
import { RepeatedMembers } from './RepeatedMembers';
import type { Wizard } from '@/hooks/enroll/useWizard';
import { useWording } from '@/hooks/useWording';

function Section({
  step,
  wizard,
  children,
}: {
  step: Step;
  wizard: Wizard;
  children: ReactNode;
}): ReactElement {
  const { t } = useWording();
  const title = t(`enroll.steps.${step}`);
  return (
    <Card tight>
      <Subheading
        title={title}
        trailing={
          <IconButton
            icon="create-outline"
            label={t('enroll.editStep', { step: title })}
            onPress={() => wizard.goTo(step)}
          />
        }
      />
      {children}
    </Card>
  );
}

export function ReviewStep({ wizard, period }: { wizard: Wizard; period: Period }): ReactElement {
  const { t, format } = useWording();
  const problemText = useProblemText();
  const { draft, sale, due, problems, goTo } = wizard;
  const { type, indigentRef, indigentNote } = draft.membership;
  const { found } = useFamilyDuplicates(draft.kebeleId, membersOf(draft));
  const amount = wizard.cash.amount ?? 0;
  const optionalRow = (label: string, value: string | null): ReactNode =>
    !!value?.trim() && <ValueRow label={label} value={value} />;
  const premiumDue = (
    <ValueRow testID="premium-due" label={t('membership.premiumDue')} value={format.money(due)} />
  );

  return (
    <>
      {problems.map(({ step, problem, member }) => (
        <Notice
          key={`${step} ${member?.id}`}
          tone="danger"
          title={member?.fullName.trim() || t(`enroll.steps.${step}`)}
          message={problemText(problem)}
          action={{
            label: t('enroll.fix'),
            onPress: () => goTo(step, { openId: member?.id, attempted: true }),
          }}
        />
      ))}
      <DuplicateNotices found={found} />
      <RepeatedMembers wizard={wizard} />
      <CardWarning householdId={draft.householdId} cardNumber={draft.cardNumber} />
      {type === 'paying' && sale && (
        <Section step="premium" wizard={wizard}>
          {(sale.price.lines.length > 1 || !!sale.terms.band) && <PriceLines sale={sale} />}
          {premiumDue}
          <ValueRow
            label={t('membership.received')}
            value={wizard.cash.paidText || format.money(0)}
          />
          {optionalRow(t('membership.receipt'), draft.cash.receiptNumber)}
          <Balance due={due} amount={amount} />
          {amount < due && (
            <Text variant="small" color="warning">
              {t('enroll.pendingNote')}
            </Text>
          )}
          <LeftOutPeople sale={sale} />
        </Section>
      )}
      <Section step="head" wizard={wizard}>
        <MemberSummary member={draft.head} />
        {optionalRow(t('enroll.village'), draft.village)}
        {optionalRow(t('enroll.location'), draft.position && positionText(draft.position))}
        {optionalRow(t('enroll.paperCard'), draft.cardNumber)}
      </Section>
      <FurtherDown>
        <Section step="dependents" wizard={wizard}>
          {draft.dependents.map((member) => (
            <MemberSummary key={member.id} member={member} />
          ))}
          {draft.dependents.length === 0 && <Text color="muted">{t('enroll.none')}</Text>}
        </Section>
        <Section step="type" wizard={wizard}>
          {type && <Text variant="strong">{t(`membershipType.${type}`)}</Text>}
          {type === 'indigent' && (
            <>
              {optionalRow(t('membership.indigentRef'), indigentRef)}
              {!!indigentNote.trim() && <Text color="muted">{indigentNote}</Text>}
              {premiumDue}
            </>
          )}
          <ValueRow
            label={t('membership.coverage')}
            value={t('membership.dateRange', {
              from: format.date(period.coverageStart),
              to: format.date(period.coverageEnd),
            })}
          />
        </Section>
      </FurtherDown>
    </>
  );
}

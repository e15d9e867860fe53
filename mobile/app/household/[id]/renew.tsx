import { captureTerms, liveMembership } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { DraftsNotice } from '@/components/home/DraftsNotice';
import { CashDraftLoader } from '@/components/household/CashDraftLoader';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { type Subject } from '@/services/queries/subject';
import { MembershipCard } from '@/components/household/MembershipCard';
import { RenewalForm } from '@/components/household/RenewalForm';
import { Notice } from '@/components/ui';
import { isEnrolledFor, newCashDraft } from '@/forms/cashDraft';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

function Renewal({ subject }: { subject: Subject }): ReactElement {
  const { t, format } = useWording();
  const { periods, today } = useWorkspace();
  const { household, corrected } = subject;
  const { period } = captureTerms(periods, today, corrected?.entry);
  if (period && !isEnrolledFor(household, period)) {
    return (
      <CashDraftLoader key={period.id} fresh={newCashDraft('renew', subject, period.id)}>
        {(store) => <RenewalForm subject={subject} period={period} store={store} />}
      </CashDraftLoader>
    );
  }

  const existing = period && liveMembership(household, period.id);
  return (
    <FormPage title={t('renew.title')} household={household}>
      {period ? (
        <Notice
          tone="warning"
          title={t('problems.already_enrolled')}
          message={t('household.alreadyCovered', {
            date: format.date((existing ?? period).coverageEnd),
          })}
        />
      ) : (
        <Notice tone="warning" title={t('problems.window_closed')} />
      )}
      <DraftsNotice householdId={household.id} />
      {existing && <MembershipCard household={household} membership={existing} />}
    </FormPage>
  );
}

export default function RenewScreen(): ReactElement {
  return <HouseholdLoader>{(subject) => <Renewal subject={subject} />}</HouseholdLoader>;
}

import { captureTerms, liveMembership, peopleToPrice, isClosed } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { FormPage } from '@/components/household/FormPage';
import { HouseholdLoader } from '@/components/household/HouseholdLoader';
import { type Subject } from '@/services/queries/subject';
import { MembershipCard } from '@/components/household/MembershipCard';
import { RenewalForm } from '@/components/household/RenewalForm';
import { Notice } from '@/components/ui';
import { useWorkspace } from '@/hooks/useDevice';
import { useWording } from '@/hooks/useWording';

function Renewal({ subject }: { subject: Subject }): ReactElement {
  const { t, format } = useWording();
  const { periods, today } = useWorkspace();
  const { household, corrected } = subject;
  const { period } = captureTerms(periods, today, corrected?.entry);
  const existing = period && liveMembership(household, period.id);
  // People who came by a split or a merge may have brought cover for the whole period.
  const covered = period && !isClosed(household) && peopleToPrice(household, period).length === 0;
  if (period && !existing && !covered) return <RenewalForm subject={subject} period={period} />;

  return (
    <FormPage title={t('renew.title')} household={household}>
      {period ? (
        <>
          <Notice
            tone="warning"
            title={t('problems.already_enrolled')}
            message={t('household.alreadyCovered', {
              date: format.date((existing ?? period).coverageEnd),
            })}
          />
          {existing && <MembershipCard household={household} membership={existing} />}
        </>
      ) : (
        <Notice tone="warning" title={t('problems.window_closed')} />
      )}
    </FormPage>
  );
}

export default function RenewScreen(): ReactElement {
  return <HouseholdLoader>{(subject) => <Renewal subject={subject} />}</HouseholdLoader>;
}

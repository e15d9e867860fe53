import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { openDraft, type OpenedDraft } from '@/stores/enrollmentDraft';
import { EnrolledPage } from '@/components/enroll/EnrolledPage';
import { WizardPage } from '@/components/enroll/WizardPage';
import { Page, TopRow } from '@/components/layout';
import { NothingHere, ErrorState, LoadingState } from '@/components/ui';
import { useDevice, useKebele } from '@/hooks/useDevice';

/** Success is drawn in the wizard's route, since a change of route costs more than the save. */
function Enrollment({ opened }: { opened: OpenedDraft }): ReactElement {
  const saved = useStore(opened.store, (state) => state.saved);
  return saved ? <EnrolledPage saved={saved} /> : <WizardPage opened={opened} />;
}

export default function EnrollScreen(): ReactElement {
  const { t } = useTranslation();
  const { corrects } = useLocalSearchParams<{ corrects?: string }>();
  const device = useDevice();
  // The first one known: a sync that takes it away must not take the open page with it.
  const kebele = useKebele();
  const [kebeleId, setKebeleId] = useState(kebele?.id);
  if (kebele && !kebeleId) setKebeleId(kebele.id);
  const visit = useId();
  // Read once a visit: from then on the store is ahead of the database.
  const opening = useQuery({
    queryKey: ['wizard', visit, corrects, kebeleId],
    queryFn: () => openDraft(device, kebeleId, corrects),
    staleTime: 'static',
  });

  if (opening.data) return <Enrollment opened={opening.data} />;
  return (
    <Page top={<TopRow back />}>
      {opening.isPending && <LoadingState />}
      {opening.isError && (
        <ErrorState error={opening.error} onRetry={() => void opening.refetch()} />
      )}
      {opening.isSuccess && (
        <NothingHere
          icon="lock-closed-outline"
          title={t('enroll.cannotEnroll')}
          message={t(corrects ? 'problems.already_decided' : 'problems.kebele_not_assigned')}
        />
      )}
    </Page>
  );
}

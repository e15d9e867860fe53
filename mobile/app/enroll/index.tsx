import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EnrolledPage } from '@/components/enroll/EnrolledPage';
import { WizardPage } from '@/components/enroll/WizardPage';
import { LoadingPage, Page, TopRow } from '@/components/layout';
import { NothingHere, ErrorState } from '@/components/ui';
import { enrollmentDraftName, isEnrollmentDraft } from '@/forms/draftNames';
import { useDevice, useKebele } from '@/hooks/useDevice';
import { useOpenDraft } from '@/hooks/useDrafts';
import { useWording } from '@/hooks/useWording';
import { openCorrection, openEnrollment, type OpenedDraft } from '@/stores/enrollmentDraft';

/** Success is drawn in the wizard's route, since a change of route costs more than the save. */
function Enrollment({ opened }: { opened: OpenedDraft }): ReactElement {
  const saved = useStore(opened.saved);
  // The wizard is covered at once, and taken down only when success has been shown.
  const shown = useDeferredValue(saved);
  return (
    <>
      {!shown && (
        <View aria-hidden={!!saved} style={StyleSheet.absoluteFill}>
          <WizardPage opened={opened} />
        </View>
      )}
      {saved && <EnrolledPage saved={saved} />}
    </>
  );
}

/** Starts a household, resumes `?draft=`, or corrects the queued item `?corrects=`. */
export default function EnrollScreen(): ReactElement {
  const { t } = useWording();
  const { corrects, draft } = useLocalSearchParams<{ corrects?: string; draft?: string }>();
  const device = useDevice();
  const navigation = useNavigation<{ setParams: (params: { draft: string }) => void }>();
  // The first one known: a sync that takes it away must not take the open page with it.
  const kebele = useKebele();
  const [kebeleId, setKebeleId] = useState(kebele?.id);
  if (kebele && !kebeleId) setKebeleId(kebele.id);
  const [name] = useState(() =>
    draft && isEnrollmentDraft(draft) ? draft : enrollmentDraftName(device.newId()),
  );
  const opening = useOpenDraft(
    () => (corrects ? openCorrection(device, corrects) : openEnrollment(device, name, kebeleId)),
    corrects ?? kebeleId,
  );

  // In the address, so that a browser's reload returns to this family. That redraws the navigators,
  // so it waits until the form has been shown.
  const shown = useDeferredValue(!!opening.data);
  useEffect(() => {
    if (shown && !corrects && draft !== name) navigation.setParams({ draft: name });
  }, [shown, corrects, draft, name, navigation]);

  if (opening.data) return <Enrollment opened={opening.data} />;
  if (opening.isPending) return <LoadingPage />;
  return (
    <Page top={<TopRow back />}>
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

import { useIsFocused } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LoadingPage, Page, TopRow } from '@/components/layout';
import { NothingHere, ErrorState } from '@/components/ui';
import { currentAnswer, deviceQuery, useDevice, useDeviceQuery } from '@/hooks/useDevice';
import { useProblemText } from '@/hooks/useProblemText';
import { useWording } from '@/hooks/useWording';
import { viewHousehold } from '@/services/queries/household';
import { readSubject, type Subject } from '@/services/queries/subject';

interface NoHouseholdProps {
  query?: { isPending: boolean; error: Error | null; refetch: () => unknown };
}

/** The page while the household is being read, or when it cannot be. */
export function NoHousehold({ query }: NoHouseholdProps): ReactElement {
  const { t } = useWording();
  const problemText = useProblemText();
  if (query?.isPending) return <LoadingPage />;
  return (
    <Page top={<TopRow back />}>
      {query?.error ? (
        <ErrorState message={problemText(query.error)} onRetry={query.refetch} />
      ) : (
        <NothingHere
          icon="home-outline"
          title={t('household.gone')}
          message={t('household.goneHint')}
        />
      )}
    </Page>
  );
}

/** Reads the route's household, or the record that `?corrects=` names, and then draws its form. */
export function HouseholdLoader({
  children,
}: {
  children: (subject: Subject) => ReactElement;
}): ReactElement {
  const { id, corrects } = useLocalSearchParams<{ id: string; corrects?: string }>();
  // The household's own screen has mostly just read it. Sharing that screen's query would show it
  // the household as it was before this form's save.
  const shown = currentAnswer(deviceQuery(useDevice(), viewHousehold, [id]));
  const query = useDeviceQuery(readSubject, [id, corrects], {
    initialData: corrects ? undefined : shown,
  });
  // A form starts from a fresh read, and keeps what was typed if its record goes meanwhile.
  const [subject, setSubject] = useState<Subject>();
  // It stands still while it saves and leaves, or it would answer its own save with "Already enrolled".
  const saving = useIsMutating() > 0;
  const follows = (useIsFocused() && !saving) || !subject;
  if (follows && query.data && !query.isFetching && query.data !== subject) setSubject(query.data);
  return subject ? (
    children(subject)
  ) : (
    <NoHousehold query={{ ...query, isPending: query.isFetching }} />
  );
}

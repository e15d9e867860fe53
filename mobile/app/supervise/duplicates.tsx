import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagCard } from '@/components/supervise/FlagCard';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { NothingHere, Text } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { requestSync } from '@/stores/sync';

export default function Duplicates(): ReactElement {
  const { t } = useTranslation();
  const query = useSupervisorQuery('listFlags');
  // The cards read each household's status from this phone's copy.
  useEffect(() => void requestSync('foreground'), []);
  return (
    <SupervisePage title={t('supervise.duplicates.title')}>
      <Loaded query={query}>
        {({ flags, more }) => (
          <>
            {flags.length === 0 && (
              <NothingHere
                icon="checkmark-done-outline"
                tone="success"
                title={t('supervise.duplicates.empty')}
                message={t('supervise.duplicates.emptyHint')}
              />
            )}
            {flags.map((flag) => (
              <FlagCard key={flag.id} flag={flag} />
            ))}
            {more && <Text color="muted">{t('supervise.moreWaiting')}</Text>}
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}

import { useState, type ReactElement } from 'react';
import { FlagCard } from '@/components/supervise/FlagCard';
import { Loaded } from '@/components/supervise/Loaded';
import { SupervisePage } from '@/components/supervise/SupervisePage';
import { Button, NothingHere, Text } from '@/components/ui';
import { useSupervisorQuery } from '@/hooks/useSupervisor';
import { useWording } from '@/hooks/useWording';

/** Each card asks the server for its preview. */
const CARDS_AT_ONCE = 5;

export default function Duplicates(): ReactElement {
  const { t } = useWording();
  const query = useSupervisorQuery('listFlags');
  const [shown, setShown] = useState(CARDS_AT_ONCE);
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
            {flags.slice(0, shown).map((flag) => (
              <FlagCard key={flag.id} flag={flag} />
            ))}
            {flags.length > shown && (
              <Button
                kind="second"
                label={t('supervise.duplicates.showMore')}
                onPress={() => setShown(shown + CARDS_AT_ONCE)}
              />
            )}
            {more && flags.length <= shown && (
              <Text color="muted">{t('supervise.moreWaiting')}</Text>
            )}
          </>
        )}
      </Loaded>
    </SupervisePage>
  );
}

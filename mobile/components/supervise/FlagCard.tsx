import type { DuplicateFlag } from '@cbhi/domain';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/layout';
import { Button, Card, Divider, StatusChip, Text } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { ConfirmButton } from './ConfirmButton';
import { FlagComparison } from './FlagComparison';
import { MergeForm } from './MergeForm';

export function FlagCard({ flag }: { flag: DuplicateFlag }): ReactElement {
  const { t } = useWording();
  // A shared number alone is seldom one family, so no merge is laid out until it is asked for.
  const [merging, setMerging] = useState(flag.reasons.includes('people'));
  return (
    <Card testID="flag">
      <Row>
        {flag.reasons.map((reason) => (
          <StatusChip key={reason} label={t(`supervise.duplicates.reason.${reason}`)} />
        ))}
      </Row>
      <FlagComparison earlier={flag.matchMember} later={flag.member} />
      <Divider />
      {merging ? (
        <MergeForm flag={flag} />
      ) : (
        <>
          <Text color="muted">{t('supervise.duplicates.nobodyAlike')}</Text>
          <Button
            kind="second"
            icon="git-merge-outline"
            label={t('supervise.duplicates.headsAreOne')}
            onPress={() => setMerging(true)}
          />
        </>
      )}
      <ConfirmButton
        kind="second"
        icon="people-outline"
        label={t('supervise.duplicates.keep')}
        question={t('supervise.duplicates.keepTitle')}
        consequence={t('supervise.duplicates.keepMessage')}
        done={t('supervise.duplicates.kept')}
        change={(api) => api.resolveFlag(flag.id, { action: 'keep' })}
      />
    </Card>
  );
}

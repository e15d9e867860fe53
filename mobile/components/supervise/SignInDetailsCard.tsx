import type { SignInDetails } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { Card, Text, ValueRow } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

interface SignInDetailsCardProps {
  name: string;
  details: SignInDetails;
}

export function SignInDetailsCard({ name, details }: SignInDetailsCardProps): ReactElement {
  const { t } = useWording();
  return (
    <Card>
      <Text variant="strong">{t('supervise.officers.giveTo', { name })}</Text>
      <ValueRow large label={t('supervise.officers.username')} value={details.username} />
      <ValueRow
        large
        testID="new-password"
        label={t('supervise.officers.password')}
        value={details.password}
      />
      <Text color="muted">{t('supervise.officers.shownOnce')}</Text>
    </Card>
  );
}

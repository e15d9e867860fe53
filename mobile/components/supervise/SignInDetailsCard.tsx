import type { SignInDetails } from '@cbhi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text, ValueRow } from '@/components/ui';

interface SignInDetailsCardProps {
  name: string;
  details: SignInDetails;
}

export function SignInDetailsCard({ name, details }: SignInDetailsCardProps): ReactElement {
  const { t } = useTranslation();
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

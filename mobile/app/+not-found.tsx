import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { Button } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

export default function NotFound(): ReactElement {
  const { t } = useWording();
  return (
    <Page top={<TopRow />}>
      <Hero title={t('notFound.title')} subtitle={t('notFound.message')} />
      <Button
        icon="home-outline"
        label={t('notFound.goHome')}
        onPress={() => router.replace('/')}
      />
    </Page>
  );
}

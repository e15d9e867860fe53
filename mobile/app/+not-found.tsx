import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, Page, TopRow } from '@/components/layout';
import { Button } from '@/components/ui';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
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

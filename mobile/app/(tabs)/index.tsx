import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, Page, TopRow } from '@/components/layout';

export default function HomeTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page top={<TopRow />}>
      <Hero title={t('tabs.home')} />
    </Page>
  );
}

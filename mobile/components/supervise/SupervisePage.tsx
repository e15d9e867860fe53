import type { ReactElement, ReactNode } from 'react';
import { Hero, Page, TopRow } from '@/components/layout';
import { useWording } from '@/hooks/useWording';

interface SupervisePageProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function SupervisePage({
  title,
  subtitle,
  footer,
  children,
}: SupervisePageProps): ReactElement {
  const { t } = useWording();
  return (
    <Page top={<TopRow back />} footer={footer}>
      <Hero slim eyebrow={t('tabs.supervisor')} title={title} subtitle={subtitle} />
      {children}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { AwaitingKebele } from '@/components/home/AwaitingKebele';
import { HomeHero } from '@/components/home/HomeHero';
import { HomeNotices } from '@/components/home/HomeNotices';
import { HomeTiles } from '@/components/home/HomeTiles';
import { OverruledNotices } from '@/components/home/OverruledNotices';
import { TodayCounts } from '@/components/home/TodayCounts';
import { Page, TopRow } from '@/components/layout';
import { useKebele } from '@/hooks/useDevice';

export default function HomeTab(): ReactElement {
  const kebele = useKebele();
  if (!kebele) {
    return (
      <Page top={<TopRow />}>
        <HomeNotices />
        <AwaitingKebele />
      </Page>
    );
  }
  return (
    <Page top={<TopRow />}>
      <HomeHero kebele={kebele} />
      <HomeNotices />
      <TodayCounts kebeleId={kebele.id} />
      <HomeTiles />
      <OverruledNotices />
    </Page>
  );
}
